import type { ReactElement } from 'react';

import { ListRow, QueryContent, Screen, StatusMessage, type PillProps } from '../../../components';
import { useProfile } from '../../../context/ProfileContext';
import { findPatternInEffect, rankPatterns, type Pattern } from '../../../domain/schedule';
import { describePatternStart, patternDefinition } from '../../../domain/schedule/pattern';
import type { ScreenProps } from '../../../navigation/routeTypes';
import { RULE_APPEARANCE } from '../scheduleAppearance';
import { useScheduleRules } from '../useScheduleRules';

export function PatternsScreen({ navigation }: ScreenProps<'Patterns'>): ReactElement {
  const { formatter, today } = useProfile();
  const openEditor = (): void => navigation.navigate('PatternEditor');

  function getPill(pattern: Pattern, patterns: Pattern[]): PillProps {
    if (pattern === findPatternInEffect(patterns, today)) return { label: 'Current', tone: 'positive' };
    const isUpcoming =
      pattern.effectiveFrom &&
      pattern.effectiveFrom > today &&
      pattern === findPatternInEffect(patterns, pattern.effectiveFrom);
    return isUpcoming ? { label: 'Upcoming', tone: 'brand' } : { label: 'Replaced', tone: 'neutral' };
  }

  return (
    <Screen title="Pattern history" action={{ label: 'New pattern', icon: 'add', onPress: openEditor }}>
      <QueryContent query={useScheduleRules()}>
        {({ patterns }) =>
          patterns.length === 0 ? (
            <StatusMessage
              icon="repeat"
              title="No pattern"
              message="Days are unassigned until you enter your regular pattern."
              action={{ label: 'Set up schedule', onPress: openEditor }}
            />
          ) : (
            rankPatterns(patterns)
              .reverse()
              .map((pattern) => (
                <ListRow
                  key={pattern.id}
                  {...RULE_APPEARANCE.pattern}
                  title={patternDefinition.getTitle(pattern)}
                  subtitle={describePatternStart(pattern, formatter)}
                  pill={getPill(pattern, patterns)}
                  onPress={() => navigation.navigate('PatternDetail', { recordId: pattern.id })}
                />
              ))
          )
        }
      </QueryContent>
    </Screen>
  );
}
