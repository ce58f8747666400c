// The operations under test. Each has one commit and is deterministic, so its outcome is one of two exact states.
import { eraseAttachment } from '../../../src/services/attachments/attachmentFiles';
import { recordBackup } from '../../../src/services/backup/backupStatus';
import { createBackup } from '../../../src/services/backup/createBackup';
import { deleteAllData } from '../../../src/services/deleteAll';
import { listDrafts, saveDraft } from '../../../src/services/drafts';
import { markExpensePaid } from '../../../src/services/money';
import { createFamily } from '../../../src/services/people';
import { restoreBackupBytes, TEST_RECOVERY_KEY } from '../../fakes/backupHelpers';
import { saveTestExpense } from '../../fakes/moneyBuilders';
import { createTestImage, importTestFile, saveTestEntry } from '../../fakes/recordBuilders';

const REMOVED_ATTACHMENT_ID = 'removed-attachment';

async function importPhoto(services) {
  return importTestFile(services, 'photo.jpg', await createTestImage(), 'image/jpeg');
}

/** Stores the records that OPERATIONS act on. */
export async function seedRecords(services) {
  await createFamily(services, { myName: 'Sam', coparentName: 'Jordan', children: [{ name: 'Mia' }] });
  const removedFile = { ...(await importPhoto(services)), id: REMOVED_ATTACHMENT_ID };
  await saveTestEntry(services, 'incident', { id: 'incident' }, [removedFile]);
  await saveTestEntry(services, 'incident', { id: 'incident' }, [
    await importTestFile(services, 'order.pdf', Buffer.from('order')),
  ]);
  await saveDraft(services, {
    key: 'draft',
    recordId: 'note',
    title: 'New note',
    route: { name: 'EntryForm' },
    formValues: { attachments: [await importTestFile(services, 'memo.m4a', Buffer.from('memo'))] },
    updatedAt: '2027-01-15T12:00:00-06:00',
  });
  await saveTestExpense(services, { id: 'expense', recurringMonthly: true });
}

const OPERATIONS = {
  async save(services) {
    const [{ recordId, formValues }] = await listDrafts(services);
    await saveTestEntry(services, 'note', { id: recordId }, formValues.attachments);
  },
  edit: (services) => saveTestEntry(services, 'incident', { id: 'incident', description: 'Edited' }, []),
  markPaid: (services) => markExpensePaid(services, 'expense'),
  attach: async (services) => saveTestEntry(services, 'exchange', { id: 'exchange' }, [await importPhoto(services)]),
  eraseFile: (services) => eraseAttachment(services, REMOVED_ATTACHMENT_ID),
  async backup(services) {
    const { manifest, fileProblems } = await createBackup(services, TEST_RECOVERY_KEY);
    if (fileProblems.length > 0) throw new Error(`createBackup reported ${fileProblems.length} fileProblems`);
    await recordBackup(services, manifest);
  },
  restore: (services, backupBytes) => restoreBackupBytes(services, backupBytes),
  deleteAll: deleteAllData,
};

export type OperationName = keyof typeof OPERATIONS;

export const OPERATION_NAMES = Object.keys(OPERATIONS) as OperationName[];

/** Runs the operation with the same UUIDs every time. `backupBytes` is the file that `restore` reads. */
export async function runOperation(services, operationName: OperationName, backupBytes: Uint8Array) {
  let uuidNumber = OPERATION_NAMES.indexOf(operationName) * 1000;
  // The repository holds the same cryptoProvider object, so its method is replaced in place.
  const { cryptoProvider } = services;
  const { generateUuid } = cryptoProvider;
  cryptoProvider.generateUuid = () => `00000000-0000-4000-8000-${String((uuidNumber += 1)).padStart(12, '0')}`;
  try {
    await OPERATIONS[operationName](services, backupBytes);
  } finally {
    cryptoProvider.generateUuid = generateUuid;
  }
}
