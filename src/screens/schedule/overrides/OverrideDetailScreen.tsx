import type { ReactElement } from 'react';

import { Button, RecordDetailScreen, RecordLoader } from '../../../components';
import { useProfile } from '../../../context/ProfileContext';
import type { ScreenProps } from '../../../navigation/routeTypes';
import { RULE_APPEARANCE } from '../scheduleAppearance';

const DELETION = {
  noun: 'override',
  message: 'Its days follow your other rules again. Confirmed days keep their parent.',
};

export function OverrideDetailScreen({ route, navigation }: ScreenProps<'OverrideDetail'>): ReactElement {
  const { recordId } = route.params;
  const { formatter } = useProfile();
  return (
    <RecordLoader entityType="override" recordId={recordId}>
      {(detail) => (
        <RecordDetailScreen
          entityType="override"
          detail={detail}
          header={{
            ...RULE_APPEARANCE.override,
            title: detail.record.name,
            subtitle: formatter.formatDateRange(detail.record),
          }}
          onEdit={() => navigation.navigate('OverrideForm', { recordId })}
          deletion={DELETION}
        >
          <Button
            variant="secondary"
            icon="copy-outline"
            label="Copy to next year"
            onPress={() => navigation.navigate('OverrideForm', { copiedId: recordId })}
          />
        </RecordDetailScreen>
      )}
    </RecordLoader>
  );
}
