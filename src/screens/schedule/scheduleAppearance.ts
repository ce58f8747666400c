import type { IconName, TileContent } from '../../components';
import { abbreviateParentNames, type Parent } from '../../domain/people';
import type { Names } from '../../domain/recordDefinition';
import type { DayMark } from '../../domain/schedule/describeDay';
import { PARENT_TONES, type Tone } from '../../theme';

type Appearance = { icon: IconName; tone: Tone };

export const RULE_APPEARANCE = {
  pattern: { icon: 'repeat', tone: 'brand' },
  holiday: { icon: 'star', tone: 'caution' },
  override: { icon: 'layers', tone: 'info' },
} satisfies Record<string, Appearance>;

export const STATUS_APPEARANCE = {
  unconfirmed: { icon: 'calendar', tone: 'neutral' },
  asPlanned: { icon: 'checkmark-circle', tone: 'positive' },
  deviation: { icon: 'alert-circle', tone: 'critical' },
} satisfies Record<string, Appearance>;

/** In legend order. A mark without a `tone` takes its parent's. */
export const MARK_APPEARANCE: Record<DayMark['kind'], { icon: IconName; label: string; tone?: Tone }> = {
  asPlanned: { icon: 'checkmark', label: 'As planned' },
  deviation: { ...STATUS_APPEARANCE.deviation, label: 'Deviation' },
  holiday: { icon: RULE_APPEARANCE.holiday.icon, label: 'Holiday' },
  override: { icon: RULE_APPEARANCE.override.icon, label: 'Override' },
  reassigned: { icon: 'swap-horizontal', label: 'Reassigned' },
  visit: { icon: 'time', label: 'Visit' },
  court: { icon: 'business', label: 'Court date', tone: 'neutral' },
};

/** Returns the avatar of `parent`, or a question mark for an unassigned day. */
export function getParentTile(parent: Parent | null, names: Names): TileContent & { tone: Tone } {
  return parent
    ? { initials: abbreviateParentNames(names)[parent], tone: PARENT_TONES[parent] }
    : { initials: '?', tone: 'neutral' };
}
