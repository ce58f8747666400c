import type { ReactElement } from 'react';

import { RecordDetailScreen, RecordLoader } from '../../components';
import { useProfile } from '../../context/ProfileContext';
import { useServices } from '../../context/ServicesContext';
import { courtEventDefinition } from '../../domain/court/courtEvent';
import { getInstantDate } from '../../domain/dates';
import type { ScreenProps } from '../../navigation/routeTypes';
import { getCurrentInstant } from '../../platform/Clock';
import { COURT_EVENT_ICONS, getCountdownPill } from './courtAppearance';
import { RemindersOffNotice } from './RemindersOffNotice';

export function CourtEventDetailScreen({ route, navigation }: ScreenProps<'CourtEventDetail'>): ReactElement {
  const { recordId } = route.params;
  const { clock } = useServices();
  const { formatter } = useProfile();
  return (
    <RecordLoader entityType="courtEvent" recordId={recordId}>
      {(detail) => (
        <RecordDetailScreen
          entityType="courtEvent"
          detail={detail}
          header={{
            icon: COURT_EVENT_ICONS[detail.record.type],
            tone: 'brand',
            title: courtEventDefinition.getTitle(detail.record),
            subtitle: formatter.formatDate(getInstantDate(detail.record.startsAt), 'full'),
            pill: getCountdownPill(detail.record, getCurrentInstant(clock)),
          }}
          onEdit={() => navigation.navigate('CourtEventForm', { recordId })}
          deletion={{
            noun: 'court date',
            message: 'It will no longer appear in lists or reports, and its reminders will be canceled.',
          }}
        >
          <RemindersOffNotice events={[detail.record]} />
        </RecordDetailScreen>
      )}
    </RecordLoader>
  );
}
