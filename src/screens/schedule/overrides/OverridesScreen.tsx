import type { ReactElement } from 'react';

import { ListRow, PagedList, Screen, StatusMessage } from '../../../components';
import { useProfile } from '../../../context/ProfileContext';
import { findSoleParent } from '../../../domain/schedule/rotation';
import { compareStrings } from '../../../domain/text';
import type { ScreenProps } from '../../../navigation/routeTypes';
import { PARENT_TONES } from '../../../theme';
import { RULE_APPEARANCE } from '../scheduleAppearance';
import { useScheduleRules } from '../useScheduleRules';

export function OverridesScreen({ navigation }: ScreenProps<'Overrides'>): ReactElement {
  const { formatter, names } = useProfile();
  const query = useScheduleRules();
  const overrides =
    query.data && [...query.data.overrides].sort((first, second) => compareStrings(second.startDate, first.startDate));
  const openForm = (): void => navigation.navigate('OverrideForm');
  return (
    <Screen title="Overrides" action={{ label: 'New override', icon: 'add', onPress: openForm }} scrollable={false}>
      <PagedList
        query={{ ...query, data: overrides }}
        getItemKey={(override) => override.id}
        renderItem={(override) => {
          const parent = findSoleParent(override);
          return (
            <ListRow
              {...RULE_APPEARANCE.override}
              title={override.name}
              subtitle={formatter.formatDateRange(override)}
              pill={
                parent ? { label: names[parent], tone: PARENT_TONES[parent] } : { label: 'Shared', tone: 'neutral' }
              }
              onPress={() => navigation.navigate('OverrideDetail', { recordId: override.id })}
            />
          );
        }}
        emptyContent={
          <StatusMessage
            icon="layers-outline"
            title="No overrides yet"
            message="An override replaces the regular pattern between two dates, such as for summer break."
            action={{ label: 'Add an override', onPress: openForm }}
          />
        }
      />
    </Screen>
  );
}
