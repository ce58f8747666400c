import { cpSync } from 'node:fs';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { applyMigrations, DATABASE_VERSION } from '../../../src/db/migrateDatabase';
import { DiskFullError } from '../../../src/domain/errors';
import { openServices } from '../../../src/services/startup';
import { createBackupBytes, TEST_RECOVERY_KEY } from '../../fakes/backupHelpers';
import { createDiskAdapters, openDiskServices } from '../../fakes/openDiskServices';
import { createTemporaryDirectory, deleteTemporaryDirectories } from '../../fakes/temporaryDirectories';
import { injectFault, listFaultKinds } from './injectFault';
import { OPERATION_NAMES, runOperation, seedRecords } from './operations';
import { findProblems, NO_PROBLEMS, recoverState } from './recoverState';

const COMMIT_CALL = 'executeScript COMMIT';

jest.setTimeout(600_000);
afterEach(deleteTemporaryDirectories);

async function copyInstallation(templateDirectory) {
  const rootDirectory = createTemporaryDirectory();
  cpSync(templateDirectory, rootDirectory, { recursive: true });
  const adapters = createDiskAdapters(rootDirectory);
  await adapters.secretStore.setSecret('recoveryKey', TEST_RECOVERY_KEY);
  return adapters;
}

const checkedStates = new Set();

/** Returns the state after start-up. The record check reads nothing else, so it runs once per distinct state. */
async function restartApp(adapters, fault) {
  const services = await openServices(adapters);
  const state = { ...(await recoverState(services)), recoveryKey: await adapters.secretStore.getSecret('recoveryKey') };
  const stateJson = JSON.stringify(state);
  if (!checkedStates.has(stateJson))
    expect({ fault, ...(await findProblems(services)) }).toEqual({ fault, ...NO_PROBLEMS });
  checkedStates.add(stateJson);
  await services.repository.closeConnection();
  // libsql frees closed connections in finalizers, which run between macrotasks.
  await yieldToEventLoop();
  return { state, stateJson };
}

/** Fails each call of `runAttempt` in each way, on a copy of `templateDirectory`, and restarts the app every time. */
async function expectAtomicity(templateDirectory, runAttempt) {
  const referenceAdapters = await copyInstallation(templateDirectory);
  const reference = injectFault(referenceAdapters, null);
  const before = await restartApp(await copyInstallation(templateDirectory));
  await runAttempt(reference);
  const after = await restartApp(referenceAdapters);
  expect(reference.calls).toContain(COMMIT_CALL);
  const faults = reference.calls.flatMap((call, callIndex) =>
    listFaultKinds(call).map((kind) => ({ kind, callIndex, call })),
  );

  let adapters = await copyInstallation(templateDirectory);
  for (const fault of faults) {
    const injector = injectFault(adapters, fault);
    const error = await runAttempt(injector).catch((reason) => reason);
    expect(injector.calls.length).toBeGreaterThan(fault.callIndex);
    const { state, stateJson } = await restartApp(adapters, fault);
    if (stateJson === after.stateJson) {
      adapters = await copyInstallation(templateDirectory);
      continue;
    }
    if (stateJson !== before.stateJson) expect({ fault, state }).toEqual({ fault, state: before.state });
    // An operation that had no effect must have said so.
    expect({ fault, error }).toEqual({ fault, error: expect.anything() });
    if (fault.kind === 'diskFull' && fault.call === COMMIT_CALL) expect(error).toBeInstanceOf(DiskFullError);
  }
  if (process.env.REPORT_FAULT_COUNTS) {
    const { currentTestName } = expect.getState();
    process.stdout.write(`${currentTestName}: ${reference.calls.length} calls, ${faults.length} faults\n`);
  }
  return { oldState: before.state, newState: after.state };
}

test.each(OPERATION_NAMES)('a failure of any call during %s leaves the old or the new state', async (operationName) => {
  const templateDirectory = createTemporaryDirectory();
  const template = await openDiskServices(templateDirectory);
  await seedRecords(template);
  const backupBytes = await createBackupBytes(template);
  // The restore then keeps some files, adds some and deletes some.
  if (operationName === 'restore')
    for (const name of ['attach', 'eraseFile']) await runOperation(template, name, backupBytes);
  await template.repository.closeConnection();

  const { oldState, newState } = await expectAtomicity(templateDirectory, async ({ adapters, setEnabled }) => {
    const services = await openServices(adapters);
    setEnabled(true);
    try {
      await runOperation(services, operationName, backupBytes);
    } finally {
      setEnabled(false);
      await services.repository.closeConnection();
    }
  });
  expect(newState).not.toEqual(oldState);
});

test.each([0, 1])('a failure of any call during migration from version %i is repaired at start-up', async (version) => {
  const templateDirectory = createTemporaryDirectory();
  const connection = await createDiskAdapters(templateDirectory).sqlDriver.openConnection();
  await applyMigrations(connection, 0, version);
  if (version > 0) await connection.executeScript(`INSERT INTO settings VALUES ('caseName', '"In re Mia"')`);
  await connection.closeConnection();

  const { newState } = await expectAtomicity(templateDirectory, async ({ adapters, setEnabled }) => {
    const attemptConnection = await adapters.sqlDriver.openConnection();
    setEnabled(true);
    try {
      const openConnection = async () => ({ ...attemptConnection, closeConnection: async () => undefined });
      await openServices({ ...adapters, sqlDriver: { openConnection } });
    } finally {
      setEnabled(false);
      await attemptConnection.closeConnection();
    }
  });
  expect(newState).toMatchObject({ version: DATABASE_VERSION, settings: { caseName: version > 0 ? 'In re Mia' : '' } });
});
