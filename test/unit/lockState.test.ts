import fc from 'fast-check';

import { INITIAL_LOCK_STATE, reduceLockState } from '../../src/domain/lock/lockState';

const EVENTS = {
  deactivate: { type: 'deactivated' },
  activate: { type: 'activated' },
  prompt: { type: 'promptOpened' },
  succeed: { type: 'promptClosed', isAccessGranted: true },
  fail: { type: 'promptClosed', isAccessGranted: false },
};

/** Each step of `sequence` is `event:epochSeconds[:uptimeSeconds]`. The uptime defaults to the epoch time. */
function runSequence(sequence: string) {
  return sequence.split(' ').reduce((state, step) => {
    const [name, epochSeconds, uptimeSeconds = epochSeconds] = step.split(':');
    return reduceLockState(state, EVENTS[name], { epochMs: epochSeconds * 1000, uptimeMs: uptimeSeconds * 1000 });
  }, INITIAL_LOCK_STATE);
}

const UNLOCK_SEQUENCE = 'prompt:0 succeed:0';
const OPEN = { isAuthenticated: true, isPromptDue: false };
const LOCKED_WITH_PROMPT = { isAuthenticated: false, isPromptDue: true };
const LOCKED_WITHOUT_PROMPT = { isAuthenticated: false, isPromptDue: false };

test.each([
  ['59 s in the background', 'deactivate:10 activate:69', OPEN],
  ['60 s in the background', 'deactivate:10 activate:70', LOCKED_WITH_PROMPT],
  ['two absences of 40 s', 'deactivate:0 activate:40 deactivate:41 activate:81', OPEN],
  ['an hour in the foreground', 'activate:3600', OPEN],
  ['a second background event just before the resume', 'deactivate:0 deactivate:600 activate:600', LOCKED_WITH_PROMPT],
  ['an hour of deep sleep', 'deactivate:0 activate:3600:2', LOCKED_WITH_PROMPT],
  ['the clock set back to before the departure', 'deactivate:100 activate:99:100', LOCKED_WITH_PROMPT],
  ['the clock set back to just after the departure', 'deactivate:0 activate:5:600', LOCKED_WITH_PROMPT],
  ['the same after deep sleep, with 25 s of uptime', 'deactivate:0 activate:5:25', LOCKED_WITH_PROMPT],
  ['a time correction of 1 s', 'deactivate:0 activate:19:20', OPEN],
  ['a slow successful settings prompt', 'prompt:0 deactivate:0 succeed:90 activate:91', OPEN],
  ['a settings prompt abandoned for 10 minutes', 'prompt:0 deactivate:0 fail:600 activate:600', LOCKED_WITH_PROMPT],
])('an authenticated session after %s', (_description, sequence, expectedState) => {
  expect(runSequence(`${UNLOCK_SEQUENCE} ${sequence}`)).toMatchObject(expectedState);
});

test.each([
  ['no prompt', 'deactivate:0 activate:1', LOCKED_WITH_PROMPT],
  ['a slow success that precedes the resume', 'prompt:0 deactivate:0 succeed:90 activate:91', OPEN],
  ['a slow success that follows the resume', 'prompt:0 deactivate:0 activate:90 succeed:90', OPEN],
  ['a resume while the prompt is open', 'prompt:0 deactivate:0 activate:90', LOCKED_WITHOUT_PROMPT],
  ['a slow cancellation that precedes the resume', 'prompt:0 deactivate:0 fail:90 activate:91', LOCKED_WITHOUT_PROMPT],
  ['a slow cancellation that follows the resume', 'prompt:0 deactivate:0 activate:90 fail:90', LOCKED_WITHOUT_PROMPT],
  ['a prompt canceled by leaving the app', 'prompt:0 deactivate:0 fail:1 activate:600', LOCKED_WITH_PROMPT],
  ['a success with no resume for 10 minutes', 'prompt:0 deactivate:0 succeed:1 activate:600', LOCKED_WITH_PROMPT],
])('a launch followed by %s', (_description, sequence, expectedState) => {
  expect(runSequence(sequence)).toMatchObject(expectedState);
});

test('no sequence without a successful prompt authenticates', () => {
  const step = fc.tuple(fc.constantFrom('deactivate', 'activate', 'prompt', 'fail'), fc.nat(200), fc.nat(200));
  fc.assert(
    fc.property(fc.array(step, { minLength: 1 }), (steps) => {
      expect(runSequence(steps.map((parts) => parts.join(':')).join(' ')).isAuthenticated).toBe(false);
    }),
    { seed: 5 },
  );
});
