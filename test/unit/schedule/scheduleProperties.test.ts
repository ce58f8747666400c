import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';

const SCRIPT_PATH = join(__dirname, 'checkScheduleProperties.ts');
const RUN_COUNT = 60;

// Assigning process.env.TZ inside Jest does not change the zone, so each zone runs in a child process.
// Santiago changes its offset at midnight, and Lord Howe by 30 minutes.
test.each([
  ['UTC', 0, 1],
  ['America/Los_Angeles', 480, 2],
  ['America/Santiago', 180, 3],
  ['Australia/Lord_Howe', -660, 4],
  ['Pacific/Kiritimati', -840, 5],
])('days and exchanges agree with the reference implementation under TZ=%s', async (timeZone, timezoneOffset, seed) => {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', SCRIPT_PATH, String(seed), String(RUN_COUNT)],
    {
      env: { ...process.env, TZ: timeZone },
    },
  );
  expect(JSON.parse(stdout)).toEqual({ comparedDayCount: 2 * RUN_COUNT * 40, timezoneOffset });
});
