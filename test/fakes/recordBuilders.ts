import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import type { AttachmentFile } from '../../src/domain/attachments';
import type { EntryType } from '../../src/domain/entries/logEntry';
import type { InputOf } from '../../src/domain/records';
import { importAttachments } from '../../src/services/attachments/importAttachments';
import { saveRecord } from '../../src/services/records';
import type { Services } from '../../src/services/Services';
import type { InMemoryFileStore } from './InMemoryFileStore';

const DEFAULT_INSTANT = '2027-01-13T17:00:00-06:00';

const DEFAULT_FIELDS: { [Type in EntryType]: InputOf<Type> } = {
  incident: {
    occurredAt: DEFAULT_INSTANT,
    category: 'school',
    scenario: 'Arrived late',
    severity: 1,
    childIds: [],
    description: '',
    witnesses: '',
  },
  exchange: {
    kind: 'pickup',
    scheduledAt: DEFAULT_INSTANT,
    actualAt: DEFAULT_INSTANT,
    noShow: false,
    responsibleParent: 'coparent',
    location: '',
    childCondition: [],
    statements: '',
  },
  communication: {
    channel: 'call',
    topic: [],
    tone: [],
    redFlags: [],
    sentAt: DEFAULT_INSTANT,
    repliedAt: null,
    summary: '',
  },
  note: { title: 'Title', body: '', occurredAt: DEFAULT_INSTANT },
};

/** Saves an entry with `fields` over valid defaults. Passing the `id` of an existing entry edits it. */
export function saveTestEntry<Type extends EntryType>(
  services: Services,
  entryType: Type,
  fields: Partial<InputOf<Type>> & { id?: string } = {},
  attachments?: AttachmentFile[],
) {
  return saveRecord(services, entryType, {
    id: fields.id ?? randomUUID(),
    fields: { ...DEFAULT_FIELDS[entryType], ...fields },
    attachments,
  });
}

export function createTestImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: '#4fd1c5' } })
    .jpeg()
    .toBuffer();
}

type TestServices = Services & { fileStore: Pick<InMemoryFileStore, 'addExternalFile'> };

export function createPickedFile(
  services: TestServices,
  fileName: string,
  bytes: Uint8Array,
  mime = 'application/octet-stream',
) {
  return { uri: services.fileStore.addExternalFile(bytes), fileName, mime, byteCount: bytes.length };
}

export async function importTestFile(services: TestServices, fileName: string, bytes: Uint8Array, mime?: string) {
  const { files, errorMessages } = await importAttachments(
    services,
    [createPickedFile(services, fileName, bytes, mime)],
    0,
  );
  if (!files[0]) throw new Error(`importAttachments failed: ${errorMessages[0]}`);
  return files[0];
}
