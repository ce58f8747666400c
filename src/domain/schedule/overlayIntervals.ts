import { MINUTES_PER_DAY, type DaySpan } from './dayIndex';
import type { RuleInterval } from './ruleIntervals';

/** A part of one calendar day, in minute indexes. `interval` is null where no pattern is in effect. */
export type DaySegment = { start: number; end: number; interval: RuleInterval | null };

function overlayInterval(segments: DaySegment[], interval: RuleInterval): DaySegment[] {
  const result: DaySegment[] = [];
  for (const segment of segments) {
    const start = Math.max(segment.start, interval.start);
    const end = Math.min(segment.end, interval.end);
    // Only a pattern can assign unassigned time.
    if (start >= end || (segment.interval === null && interval.source.kind !== 'pattern')) {
      result.push(segment);
      continue;
    }
    if (segment.start < start) result.push({ start: segment.start, end: start, interval: segment.interval });
    result.push({ start, end, interval });
    if (end < segment.end) result.push({ start: end, end: segment.end, interval: segment.interval });
  }
  return result;
}

/** Returns, for each day of `span`, consecutive segments from 00:00 to 24:00. Later `intervals` replace earlier ones. */
export function overlayIntervals(intervals: RuleInterval[], { firstDay, lastDay }: DaySpan): DaySegment[][] {
  const segmentsByDay: DaySegment[][] = [];
  for (let day = firstDay; day <= lastDay; day++) {
    segmentsByDay.push([{ start: day * MINUTES_PER_DAY, end: (day + 1) * MINUTES_PER_DAY, interval: null }]);
  }
  for (const interval of intervals) {
    const startIndex = Math.max(0, Math.floor(interval.start / MINUTES_PER_DAY) - firstDay);
    const endIndex = Math.min(segmentsByDay.length, Math.ceil(interval.end / MINUTES_PER_DAY) - firstDay);
    for (let index = startIndex; index < endIndex; index++) {
      segmentsByDay[index] = overlayInterval(segmentsByDay[index] as DaySegment[], interval);
    }
  }
  return segmentsByDay;
}
