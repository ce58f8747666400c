import { basename, dirname, relative } from 'node:path';

import { selectReferencedFiles } from '../../../src/db/queries/backupQueries';
import { selectSettings } from '../../../src/db/queries/settingsQueries';
import { listAttachmentPaths } from '../../../src/domain/attachments';
import { checkRecords } from '../../../src/services/recordCheck/checkRecords';
import { deleteStaleFiles } from '../../../src/services/startup';
import { readStoredState } from '../../fakes/backupHelpers';
import { listFilesRecursively } from '../../fakes/temporaryDirectories';

export const NO_PROBLEMS = { integrityCheck: [['ok']], differences: [], missingPaths: [], orphanPaths: [] };

/** Lists every file of a NodeFileStore except the database, including those in its cache directory. */
function listExistingPaths({ dataDirectory }) {
  return listFilesRecursively(dirname(dataDirectory))
    .filter((path) => !basename(path).startsWith('evenkeel.db'))
    .map((path) => relative(dataDirectory, path))
    .sort();
}

function selectRows({ repository }, sql: string) {
  return repository.runQuery(({ connection }) => connection.executeStatement(sql, []));
}

/** Finishes the start-up of `services`, and returns the schema, every row and every file. */
export async function recoverState(services) {
  await deleteStaleFiles(services);
  return {
    ...(await readStoredState(services)),
    paths: listExistingPaths(services.fileStore),
    schema: await selectRows(services, 'SELECT sql FROM sqlite_schema ORDER BY name'),
    version: (await selectRows(services, 'PRAGMA user_version'))[0][0],
    settings: await services.repository.runQuery(selectSettings),
  };
}

export async function findProblems(services) {
  const referencedPaths = (await services.repository.runQuery(selectReferencedFiles)).flatMap(listAttachmentPaths);
  const existingPaths = listExistingPaths(services.fileStore);
  return {
    integrityCheck: await selectRows(services, 'PRAGMA integrity_check'),
    differences: (await checkRecords(services)).differences,
    missingPaths: referencedPaths.filter((path) => !existingPaths.includes(path)),
    orphanPaths: existingPaths.filter((path) => !referencedPaths.includes(path)),
  };
}
