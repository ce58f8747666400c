import { createHash } from 'node:crypto';

import { MAX_ATTACHMENT_BYTES } from '../../src/domain/attachments';
import { eraseAttachment, listAttachmentsById } from '../../src/services/attachments/attachmentFiles';
import { importAttachments } from '../../src/services/attachments/importAttachments';
import { listDrafts, saveDraft } from '../../src/services/drafts';
import { getRecordDetail } from '../../src/services/records';
import { deleteStaleFiles, openServices } from '../../src/services/startup';
import { createTestServices } from '../fakes/createTestServices';
import { createPickedFile, createTestImage, importTestFile, saveTestEntry } from '../fakes/recordBuilders';

function saveDraftWithFiles(services, attachments) {
  const formValues = { title: 'Unsaved', attachments };
  return saveDraft(services, {
    key: 'key',
    recordId: 'id',
    title: 'New note',
    route: { name: 'EntryForm' },
    formValues,
    updatedAt: '2027-01-15T12:00:00-06:00',
  });
}

test('an attachment keeps its bytes, name and SHA-256, and opens after the data directory moves', async () => {
  const services = await createTestServices();
  const image = await createTestImage(900, 600);
  const { id } = await saveTestEntry(services, 'note', {}, [
    await importTestFile(services, '../Café 50%.JPG', image, 'image/jpeg'),
  ]);
  services.fileStore.dataDirectoryUri = 'memory://moved/';

  const [attachment] = (await getRecordDetail(services, 'note', id)).attachments;
  const sha256 = createHash('sha256').update(image).digest('hex');
  expect(attachment).toMatchObject({
    fileName: '../Café 50%.JPG',
    fileUri: `attachments/${attachment.id}.jpg`,
    sha256,
    width: 900,
    height: 600,
  });
  expect(image.equals(services.fileStore.readUri(await services.fileStore.resolveUri(attachment.fileUri)))).toBe(true);
  expect(services.fileStore.externalFiles.size).toBe(0);
});

test('a file of exactly 25 MB is attached, and a larger one is refused even when the picker reports no size', async () => {
  const services = await createTestServices();
  const pickedFiles = [
    { ...createPickedFile(services, 'large.bin', new Uint8Array(MAX_ATTACHMENT_BYTES + 1)), byteCount: null },
    createPickedFile(services, 'limit.bin', new Uint8Array(MAX_ATTACHMENT_BYTES)),
  ];
  const { files, errorMessages } = await importAttachments(services, pickedFiles, 0);

  expect(errorMessages).toEqual([expect.stringMatching(/large\.bin.*25 MB/)]);
  expect([...services.fileStore.files.keys()]).toEqual([files[0].fileUri]);
});

test('the 21st file is refused by name', async () => {
  const services = await createTestServices();
  const pickedFiles = ['a.txt', 'b.txt'].map((fileName) => createPickedFile(services, fileName, new Uint8Array(1)));
  expect(await importAttachments(services, pickedFiles, 19)).toMatchObject({
    files: [{ fileName: 'a.txt' }],
    errorMessages: [expect.stringMatching(/b\.txt.*20 files/)],
  });
});

test('an image that cannot be decoded is attached without a thumbnail', async () => {
  const file = await importTestFile(
    await createTestServices(),
    'scan.heic',
    Buffer.from('not decodable'),
    'image/heic',
  );
  expect(file).toMatchObject({ bytes: 13, thumbnailUri: null });
});

test('eraseAttachment accepts only a removed attachment, and keeps its name and hash', async () => {
  const services = await createTestServices();
  const file = await importTestFile(services, 'mistake.jpg', await createTestImage(), 'image/jpeg');
  const { id } = await saveTestEntry(services, 'note', {}, [file]);
  await expect(eraseAttachment(services, file.id)).rejects.toThrow('must be removed');

  await saveTestEntry(services, 'note', { id }, []);
  expect((await getRecordDetail(services, 'note', id)).history[0].attachments).toMatchObject([file]);
  await eraseAttachment(services, file.id);

  expect(services.fileStore.files.size).toBe(0);
  expect(await listAttachmentsById(services, [file.id])).toMatchObject([
    { fileName: 'mistake.jpg', sha256: file.sha256, erasedAt: expect.any(String) },
  ]);
});

test('deleteStaleFiles keeps the files of records, history and drafts, and deletes the rest', async () => {
  const services = await createTestServices();
  const [currentFile, removedFile, draftFile] = await Promise.all(
    ['a', 'b', 'c', 'orphan'].map((name) => importTestFile(services, name, Buffer.from(name))),
  );
  await saveTestEntry(services, 'note', { id: 'note' }, [currentFile, removedFile]);
  await saveTestEntry(services, 'note', { id: 'note' }, [currentFile]);
  await saveDraftWithFiles(services, [draftFile]);

  await deleteStaleFiles(services);
  expect(new Set(services.fileStore.files.keys())).toEqual(
    new Set([currentFile, removedFile, draftFile].map((file) => file.fileUri)),
  );
});

test('a photo picked while Android destroyed the app joins the waiting draft at start-up', async () => {
  const services = await createTestServices();
  await saveDraftWithFiles(services, []);
  const pendingFile = createPickedFile(services, 'camera.jpg', await createTestImage(), 'image/jpeg');

  const restartedServices = await openServices({
    ...services,
    filePicker: { ...services.filePicker, getPendingFiles: async () => [pendingFile] },
  });
  expect(await listDrafts(restartedServices)).toMatchObject([
    { formValues: { title: 'Unsaved', attachments: [{ fileName: 'camera.jpg' }] } },
  ]);
});
