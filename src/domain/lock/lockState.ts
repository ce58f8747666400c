const LOCK_TIMEOUT_MS = 60_000;

// Allows for network time corrections.
const CLOCK_TOLERANCE_MS = 2000;

/** `epochMs` can be changed by the user, and `uptimeMs` pauses in deep sleep, so the timeout needs both. */
export type ClockReading = { epochMs: number; uptimeMs: number };

/** Tracked whether or not the lock is enabled. */
export type LockState = {
  isAuthenticated: boolean;
  /** The start of the timeout. Null while the app is active. */
  inactiveSince: ClockReading | null;
  /** The lock screen must open the prompt without a tap. */
  isPromptDue: boolean;
  openPromptCount: number;
};

export type LockEvent =
  { type: 'activated' | 'deactivated' | 'promptOpened' } | { type: 'promptClosed'; isAccessGranted: boolean };

export const INITIAL_LOCK_STATE: LockState = {
  isAuthenticated: false,
  inactiveSince: null,
  isPromptDue: true,
  openPromptCount: 0,
};

function hasTimedOut(start: ClockReading, end: ClockReading): boolean {
  const elapsedEpochMs = end.epochMs - start.epochMs;
  const elapsedUptimeMs = end.uptimeMs - start.uptimeMs;
  const wasClockSetBack = elapsedEpochMs < Math.max(0, elapsedUptimeMs - CLOCK_TOLERANCE_MS);
  return wasClockSetBack || Math.max(elapsedEpochMs, elapsedUptimeMs) >= LOCK_TIMEOUT_MS;
}

export function reduceLockState(state: LockState, event: LockEvent, now: ClockReading): LockState {
  const { inactiveSince, openPromptCount } = state;
  switch (event.type) {
    case 'deactivated':
      // iOS reports `background` again just before `active`, which must not restart the timeout.
      return { ...state, inactiveSince: inactiveSince ?? now };
    case 'activated':
      return inactiveSince && hasTimedOut(inactiveSince, now)
        ? { ...state, inactiveSince: null, isAuthenticated: false, isPromptDue: openPromptCount === 0 }
        : { ...state, inactiveSince: null };
    case 'promptOpened':
      return { ...state, isPromptDue: false, openPromptCount: openPromptCount + 1 };
    case 'promptClosed':
      return {
        ...state,
        isAuthenticated: state.isAuthenticated || event.isAccessGranted,
        // The prompt itself deactivates the app. Counting that time would lock again, or reopen a canceled prompt.
        // A failed prompt does not extend an authenticated session.
        inactiveSince: inactiveSince && (event.isAccessGranted || !state.isAuthenticated) ? now : inactiveSince,
        openPromptCount: Math.max(0, openPromptCount - 1),
      };
  }
}
