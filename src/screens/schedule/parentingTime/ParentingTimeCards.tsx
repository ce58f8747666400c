import type { ReactElement } from 'react';

import { AppText, Column, DetailCard, DetailRow, Row } from '../../../components';
import { useProfile } from '../../../context/ProfileContext';
import { PARENTS } from '../../../domain/people';
import { calculatePercentages, sumCounts, type ParentCounts, type ParentingTimeTotals } from '../../../domain/schedule';
import { formatCount, joinDetails } from '../../../domain/text';
import { PARENT_TONES } from '../../../theme';
import { ShareBar } from './ShareBar';

function formatNights(count: number): string {
  return formatCount(count, 'night');
}

function formatHours(minuteCount: number): string {
  return formatCount(Math.round(minuteCount / 6) / 10, 'hour');
}

export function ParentingTimeCards({ totals }: { totals: ParentingTimeTotals }): ReactElement {
  const { unconfirmedDayCount, upcomingDayCount, unassignedDayCount } = totals;
  const confirmedCount = sumCounts(totals.actualOvernights);
  const excludedDays = joinDetails(
    unconfirmedDayCount > 0 && `${formatCount(unconfirmedDayCount, 'past day')} not confirmed`,
    upcomingDayCount > 0 && `${formatCount(upcomingDayCount, 'day')} still to come`,
    unassignedDayCount > 0 && `${formatCount(unassignedDayCount, 'day')} without a pattern`,
  );
  return (
    <>
      <DetailCard title={`The plan · ${formatCount(sumCounts(totals.plannedOvernights), 'day')}`}>
        <ParentShares label="Planned overnights" counts={totals.plannedOvernights} formatValue={formatNights} />
        <ParentShares
          label="Planned hours, including visits"
          counts={totals.plannedMinutes}
          formatValue={formatHours}
        />
      </DetailCard>
      <DetailCard title={`What happened · ${formatCount(confirmedCount, 'confirmed day')}`}>
        {confirmedCount > 0 && [
          <ParentShares
            key="actual"
            label="Actual overnights"
            counts={totals.actualOvernights}
            formatValue={formatNights}
          />,
          <ParentShares
            key="planned"
            label="Planned for the same days"
            counts={totals.confirmedPlannedOvernights}
            formatValue={formatNights}
          />,
          <DetailRow key="deviations" label="Days with a deviation" value={String(totals.deviationCount)} />,
        ]}
        {excludedDays !== '' && <DetailRow label="Not counted for either parent" value={excludedDays} />}
      </DetailCard>
    </>
  );
}

type ParentSharesProps = { label: string; counts: ParentCounts; formatValue(count: number): string };

function ParentShares({ label, counts, formatValue }: ParentSharesProps): ReactElement {
  const { names } = useProfile();
  const percentages = calculatePercentages(counts);
  return (
    <Column role="group" aria-label={label} gap="sm">
      <AppText variant="label">{label}</AppText>
      <ShareBar counts={counts} />
      <Row gap="md" align="flex-end">
        {PARENTS.map((parent) => {
          const align = parent === 'me' ? 'left' : 'right';
          return (
            <Column key={parent} fill accessible>
              <AppText variant="captionStrong" color={PARENT_TONES[parent]} align={align}>
                {names[parent]}
              </AppText>
              <AppText variant="cardTitle" align={align}>
                {percentages?.[parent] ?? 0}%
              </AppText>
              <AppText variant="caption" color="onSurfaceVariant" align={align}>
                {formatValue(counts[parent])}
              </AppText>
            </Column>
          );
        })}
      </Row>
    </Column>
  );
}
