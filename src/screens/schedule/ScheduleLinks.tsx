import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';

import { ListRow } from '../../components';
import { useProfile } from '../../context/ProfileContext';
import type { ScheduleRules } from '../../domain/schedule';
import { formatCount } from '../../domain/text';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { countUnconfirmedDays, SCHEDULE_TOPICS } from '../../services/schedule';
import { RULE_APPEARANCE } from './scheduleAppearance';

/** The rows below the calendar. */
export function ScheduleLinks({ rules }: { rules: ScheduleRules }): ReactElement {
  const navigation = useNavigation();
  const { today } = useProfile();
  const unconfirmedCount = useServiceQuery(countUnconfirmedDays, { key: today, topics: SCHEDULE_TOPICS }).data ?? 0;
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
