import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import { buildSync } from 'esbuild';

import { createRandom } from '../../../dev/demo/createRandom';
import { createBackupBytes } from '../../fakes/backupHelpers';
import { openDiskServices } from '../../fakes/openDiskServices';
import { createTemporaryDirectory, deleteTemporaryDirectories } from '../../fakes/temporaryDirectories';
import { runOperation, seedRecords } from './operations';
import { NO_PROBLEMS, recoverState } from './recoverState';

const KILL_COUNT = Number(process.env.KILL_COUNT ?? 20);
const KILL_SEED = Number(process.env.KILL_SEED ?? 1);

/** Starts and ends with an empty database, so the writer can repeat it. */
const CYCLE = ['restore', 'save', 'edit', 'markPaid', 'attach', 'eraseFile', 'backup', 'restore', 'edit', 'deleteAll'];

let writer;

afterEach(async () => {
  writer?.child.kill('SIGKILL');
  await writer?.exitPromise;
  deleteTemporaryDirectories();
});

/** Runs CYCLE without a fault, and returns the state before each operation and its duration. */
async function recordReferenceCycle(backupPath) {
  const services = await openDiskServices(createTemporaryDirectory());
  await seedRecords(services);
  const backupBytes = await createBackupBytes(services);
  writeFileSync(backupPath, backupBytes);
  await runOperation(services, 'deleteAll', backupBytes);
  const steps = [];
  for (const operationName of CYCLE) {
    const state = await recoverState(services);
    const startMs = performance.now();
    await runOperation(services, operationName, backupBytes);
    steps.push({ operationName, initialState: state, durationMs: performance.now() - startMs });
  }
  await services.repository.closeConnection();
  return steps;
}

/** A bundle starts three times faster than the TypeScript modules do. */
function bundleWriter() {
  const outfile = join(createTemporaryDirectory(), 'writerProcess.cjs');
  const entryPoints = [require.resolve('./writerProcess.ts')];
  buildSync({ entryPoints, outfile, bundle: true, platform: 'node', external: ['libsql', 'sharp'] });
  return outfile;
}

/** Returns the state and the problems that the new process found after its start-up. */
async function startWriter(nodeArguments) {
  const child = spawn(process.execPath, nodeArguments, {
    env: { ...process.env, NODE_PATH: join(__dirname, '../../../node_modules') },
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const lines = createInterface({ input: child.stdout })[Symbol.asyncIterator]();
  writer = { child, lines, exitPromise: once(child, 'close') };
  return JSON.parse((await lines.next()).value);
}

// setTimeout has a resolution of 1 ms, which is about the duration of a save.
function sleepSynchronously(durationMs) {
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, durationMs);
}

/** Kills the writer `delayMs` after `targetCount` of `operationNames`, and returns how many it acknowledged. */
async function runUntilKilled(operationNames, targetCount, delayMs) {
  writer.child.stdin.end(JSON.stringify(operationNames));
  let acknowledgedCount = 0;
  while (!(await writer.lines.next()).done) {
    acknowledgedCount += 1;
    if (acknowledgedCount !== targetCount) continue;
    sleepSynchronously(delayMs);
    writer.child.kill('SIGKILL');
  }
  expect(await writer.exitPromise).toEqual([null, 'SIGKILL']);
  return acknowledgedCount;
}

test(
  `after each of ${KILL_COUNT} kills, every acknowledged operation is stored and the next one is whole or absent`,
  async () => {
    const random = createRandom(KILL_SEED);
    const backupPath = join(createTemporaryDirectory(), 'backup');
    const nodeArguments = [bundleWriter(), createTemporaryDirectory(), backupPath];
    const steps = await recordReferenceCycle(backupPath);
    let stepIndex = 0;
    const getStep = (offset) => steps[(stepIndex + offset) % steps.length];
    const outcomeCounts = {};

    await startWriter(nodeArguments);
    for (let killIndex = 0; killIndex < KILL_COUNT; killIndex += 1) {
      const operationNames = Array.from({ length: 2000 }, (_, offset) => getStep(offset).operationName);
      const targetCount = random.nextInteger(1, steps.length);
      const delayMs = (getStep(targetCount).durationMs * random.nextInteger(0, 1000)) / 1000;
      stepIndex += await runUntilKilled(operationNames, targetCount, delayMs);

      const { state, problems } = await startWriter(nodeArguments);
      const { operationName, initialState } = getStep(0);
      const isCommitted = JSON.stringify(state) === JSON.stringify(getStep(1).initialState);
      expect({ operationName, problems }).toEqual({ operationName, problems: NO_PROBLEMS });
      if (isCommitted) stepIndex += 1;
      else expect({ operationName, state }).toEqual({ operationName, state: initialState });

      outcomeCounts[operationName] ??= { oldState: 0, newState: 0 };
      outcomeCounts[operationName][isCommitted ? 'newState' : 'oldState'] += 1;
    }
    if (process.env.REPORT_FAULT_COUNTS) process.stdout.write(`${JSON.stringify(outcomeCounts)}\n`);
  },
  KILL_COUNT * 30_000,
);
