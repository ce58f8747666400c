import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';

import { ListRow } from '../../components';
import type { ScheduleRules } from '../../domain/schedule';
import { formatCount } from '../../domain/text';
import { RULE_APPEARANCE } from './scheduleAppearance';

export type ScheduleOverview = { rules: ScheduleRules; unconfirmedCount: number };

/** The rows below the calendar. */
export function ScheduleLinks({ rules, unconfirmedCount }: ScheduleOverview): ReactElement {
  const navigation = useNavigation();
  const { holidayRules, overrides, patterns } = rules;
  return (
    <>
      {unconfirmedCount > 0 && (
        <ListRow
          icon="checkmark-done"
          tone="positive"
          title="Catch up"
          subtitle={`${formatCount(unconfirmedCount, 'day')} to confirm`}
          onPress={() => navigation.navigate('CatchUp')}
        />
      )}
      <ListRow
        {...RULE_APPEARANCE.holiday}
        title="Holidays"
        subtitle={holidayRules.length > 0 ? formatCount(holidayRules.length, 'rule') : 'Days that come back every year'}
        onPress={() => navigation.navigate('Holidays')}
      />
      <ListRow
        {...RULE_APPEARANCE.override}
        title="Overrides"
        subtitle={
          overrides.length > 0 ? formatCount(overrides.length, 'date range') : 'Summer break, a trip, a school year'
        }
        onPress={() => navigation.navigate('Overrides')}
      />
      {patterns.length > 0 && (
        <ListRow
          {...RULE_APPEARANCE.pattern}
          title="Pattern history"
          subtitle={formatCount(patterns.length, 'pattern')}
          onPress={() => navigation.navigate('Patterns')}
        />
      )}
    </>
  );
}
