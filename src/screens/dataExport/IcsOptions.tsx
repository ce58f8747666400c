import type { ReactElement } from 'react';

import { ChipGroup, DateRangeChip, FieldFrame, FormCard, listChoices, Notice } from '../../components';
import { useProfile } from '../../context/ProfileContext';
import { addDaysToDate, addMonthsToDate, type DateRange, type LocalDate } from '../../domain/dates';
import { ICS_CONTENT_LABELS, type IcsRequest } from '../../services/dataExport/exportIcs';

const MONTH_COUNT_CHOICES = [3, 12, 24].map((value) => ({ value, label: `${value} months` }));

export function getUpcomingRange(today: LocalDate, monthCount: number): DateRange {
  return { startDate: today, endDate: addDaysToDate(addMonthsToDate(today, monthCount), -1) };
}

type IcsOptionsProps = { request: IcsRequest; onChange(request: IcsRequest): void };

export function IcsOptions({ request, onChange }: IcsOptionsProps): ReactElement {
  const { today } = useProfile();
  const { startDate, endDate } = request.dateRange;
  const selectedChoice = MONTH_COUNT_CHOICES.find(
    ({ value }) => startDate === today && endDate === getUpcomingRange(today, value).endDate,
  );
  return (
    <>
      <FormCard>
        <FieldFrame label="Include">
          <ChipGroup
            multiple
            label="Include"
            choices={listChoices(ICS_CONTENT_LABELS)}
            value={request.contents}
            onChange={(contents) => onChange({ ...request, contents })}
          />
        </FieldFrame>
        <FieldFrame label="How far ahead">
          <ChipGroup
            label="How far ahead"
            choices={MONTH_COUNT_CHOICES}
            value={selectedChoice?.value}
            onChange={(monthCount) => onChange({ ...request, dateRange: getUpcomingRange(today, monthCount) })}
          />
        </FieldFrame>
        <FieldFrame label="Dates">
          <DateRangeChip value={request.dateRange} onChange={(dateRange) => onChange({ ...request, dateRange })} />
        </FieldFrame>
      </FormCard>
      <Notice
        icon="eye"
        title="Check who can see your calendar"
        message="Calendars often sync online or are shared with family. The file has names, titles, times and places, but none of your notes."
      />
    </>
  );
}
