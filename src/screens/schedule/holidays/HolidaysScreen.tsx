import { useState, type ReactElement } from 'react';

import { AppText, Chip, ListRow, PagedList, Row, Screen, Sheet, StatusMessage } from '../../../components';
import { useProfile } from '../../../context/ProfileContext';
import { MAX_DATE } from '../../../domain/dates';
import { listHolidayPresets } from '../../../domain/schedule/holidayPresets';
import { listUpcomingHolidays, YEAR_PARITY_LABELS } from '../../../domain/schedule/holidayRule';
import { compareStrings, joinDetails } from '../../../domain/text';
import type { ScreenProps } from '../../../navigation/routeTypes';
import { getParentTile } from '../scheduleAppearance';
import { useScheduleRules } from '../useScheduleRules';

export function HolidaysScreen({ navigation }: ScreenProps<'Holidays'>): ReactElement {
  const { formatter, names, today } = useProfile();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const query = useScheduleRules();
  const rows = query.data?.holidayRules
    .map((rule) => ({ rule, nextDate: listUpcomingHolidays([rule], today, 1)[0]?.startDate }))
    .sort((first, second) => compareStrings(first.nextDate ?? MAX_DATE, second.nextDate ?? MAX_DATE));
  const openSheet = (): void => setIsSheetOpen(true);

  function openForm(presetLabel: string): void {
    setIsSheetOpen(false);
    navigation.navigate('HolidayForm', { presetLabel });
  }

  const explanation = (
    <AppText variant="supporting" color="onSurfaceVariant">
      Holidays outrank the pattern and overrides. Where two overlap, the one added later applies.
    </AppText>
  );
  return (
    <Screen title="Holidays" action={{ label: 'New holiday', icon: 'add', onPress: openSheet }} scrollable={false}>
      <PagedList
        query={{ ...query, data: rows }}
        header={rows?.length ? explanation : undefined}
        getItemKey={({ rule }) => rule.id}
        renderItem={({ rule, nextDate }) => (
          <ListRow
            {...getParentTile(rule.parent, names)}
            title={rule.name}
            subtitle={`${joinDetails(names[rule.parent], YEAR_PARITY_LABELS[rule.yearParity])}\n${nextDate ? `Next: ${formatter.formatDate(nextDate, 'weekdayMedium')}` : 'No longer applies'}`}
            onPress={() => navigation.navigate('HolidayDetail', { recordId: rule.id })}
          />
        )}
        emptyContent={
          <StatusMessage
            icon="star-outline"
            title="No holidays yet"
            message="Add holidays, school breaks and birthdays once, and they come back every year."
            action={{ label: 'Add a holiday', onPress: openSheet }}
          />
        }
      />
      {isSheetOpen && (
        <Sheet title="Which holiday?" onClose={() => setIsSheetOpen(false)}>
          <Row gap="sm" wrap>
            {listHolidayPresets(today).map(({ label, name }) => (
              <Chip key={label} icon={name === '' ? 'add' : undefined} label={label} onPress={() => openForm(label)} />
            ))}
          </Row>
        </Sheet>
      )}
    </Screen>
  );
}
