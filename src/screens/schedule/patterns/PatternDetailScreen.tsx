import type { ReactElement } from 'react';

import { RecordDetailScreen, RecordLoader } from '../../../components';
import { useProfile } from '../../../context/ProfileContext';
import { describePatternStart, patternDefinition } from '../../../domain/schedule/pattern';
import type { ScreenProps } from '../../../navigation/routeTypes';
import { RULE_APPEARANCE } from '../scheduleAppearance';

const DELETION = {
  noun: 'pattern',
  message: 'Its days follow the pattern before it, or become unassigned. Confirmed days keep their parent.',
};

export function PatternDetailScreen({ route, navigation }: ScreenProps<'PatternDetail'>): ReactElement {
  const { recordId } = route.params;
  const { formatter } = useProfile();
  return (
    <RecordLoader entityType="pattern" recordId={recordId}>
      {(detail) => (
        <RecordDetailScreen
          entityType="pattern"
          detail={detail}
          header={{
            ...RULE_APPEARANCE.pattern,
            title: patternDefinition.getTitle(detail.record),
            subtitle: describePatternStart(detail.record, formatter),
          }}
          onEdit={() => navigation.navigate('PatternEditor', { recordId })}
          deletion={DELETION}
        />
      )}
    </RecordLoader>
  );
}
