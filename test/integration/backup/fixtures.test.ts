import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { selectRecords } from '../../../src/db/queries/recordQueries';
import { checkCodeSchema } from '../../../src/domain/recordCheck/checkCode';
import { getRecordDefinition } from '../../../src/domain/records';
import { checkRecords } from '../../../src/services/recordCheck/checkRecords';
import { createEmptyServices, readStoredState, restoreBackupBytes } from '../../fakes/backupHelpers';
import { openDiskServices } from '../../fakes/openDiskServices';
import { saveTestEntry } from '../../fakes/recordBuilders';

const FIXTURES_DIRECTORY = join(__dirname, '../../fixtures');
const VERSIONS = readdirSync(FIXTURES_DIRECTORY).filter((name) => /^\d+\.\d+\.\d+$/.test(name));

describe.each(VERSIONS)('the fixtures of version %s', (version) => {
  const fixtureDirectory = join(FIXTURES_DIRECTORY, version);
  const expected = JSON.parse(readFileSync(join(fixtureDirectory, 'expected.json'), 'utf8'));

  async function expectFixtureData(services) {
    for (const [entityType, expectedIds] of Object.entries(expected.recordIds)) {
      const records = await services.repository.runQuery((handle) => selectRecords(handle, entityType));
      expect(records.map(({ id }) => id)).toEqual(expectedIds);
      for (const record of records) expect(record).toMatchObject(getRecordDefinition(entityType).schema.parse(record));
    }
    expect((await readStoredState(services)).files).toEqual(expected.files);
    await saveTestEntry(services, 'note');
    expect(await checkRecords(services, {}, checkCodeSchema.parse(expected.checkCode))).toMatchObject({
      differences: [],
      earlierCodeStatus: 'unchanged',
    });
  }

  test('the database opens with every record intact, and accepts a new one', async () => {
    const rootDirectory = mkdtempSync(join(tmpdir(), 'evenkeel-'));
    try {
      cpSync(fixtureDirectory, rootDirectory, { recursive: true });
      const services = await openDiskServices(rootDirectory);
      await expectFixtureData(services).finally(services.repository.closeConnection);
    } finally {
      rmSync(rootDirectory, { recursive: true });
    }
  });

  test('the backup restores with every record intact, and accepts a new one', async () => {
    const services = await createEmptyServices();
    await restoreBackupBytes(services, readFileSync(join(fixtureDirectory, 'backup.evenkeel')), expected.recoveryKey);
    await expectFixtureData(services);
  });
});
