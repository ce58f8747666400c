import type { IconName, PillProps } from '../../components';
import { formatCountdown, isUpcoming, type CourtEvent, type CourtEventType } from '../../domain/court/courtEvent';
import { getInstantDate, type Instant } from '../../domain/dates';

export const COURT_EVENT_ICONS: Record<CourtEventType, IconName> = {
  hearing: 'business',
  mediation: 'people',
  filingDeadline: 'document-text',
  attorneyMeeting: 'briefcase',
  other: 'calendar',
};

/** Returns null for a past event. */
export function getCountdownPill(event: CourtEvent, now: Instant): PillProps | null {
  if (!isUpcoming(event, now)) return null;
  return { label: formatCountdown(getInstantDate(event.startsAt), getInstantDate(now)), tone: 'brand' };
}
