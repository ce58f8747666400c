import type { ReactElement } from 'react';

import { RecordDetailScreen, RecordLoader } from '../../../components';
import { useProfile } from '../../../context/ProfileContext';
import { YEAR_PARITY_LABELS } from '../../../domain/schedule/holidayRule';
import type { ScreenProps } from '../../../navigation/routeTypes';
import { PARENT_TONES } from '../../../theme';
import { RULE_APPEARANCE } from '../scheduleAppearance';
import { UpcomingHolidaysCard } from './UpcomingHolidaysCard';

const DELETION = {
  noun: 'holiday',
  message: 'Its days follow your other rules again. Confirmed days keep their parent.',
};

export function HolidayDetailScreen({ route, navigation }: ScreenProps<'HolidayDetail'>): ReactElement {
  const { recordId } = route.params;
  const { names } = useProfile();
  return (
    <RecordLoader entityType="holidayRule" recordId={recordId}>
      {(detail) => {
        const { name, parent, yearParity } = detail.record;
        const pill = { label: `With ${names[parent]}`, tone: PARENT_TONES[parent] };
        return (
          <RecordDetailScreen
            entityType="holidayRule"
            detail={detail}
            header={{ ...RULE_APPEARANCE.holiday, title: name, subtitle: YEAR_PARITY_LABELS[yearParity], pill }}
            onEdit={() => navigation.navigate('HolidayForm', { recordId })}
            deletion={DELETION}
          >
            <UpcomingHolidaysCard rules={[detail.record]} />
          </RecordDetailScreen>
        );
      }}
    </RecordLoader>
  );
}
