import {
  ATTACHMENTS_DIRECTORY,
  MAX_ATTACHMENT_BYTES,
  MAX_ATTACHMENT_COUNT,
  type AttachmentFile,
} from '../../domain/attachments';
import { DiskFullError, getUserMessage, UserError } from '../../domain/errors';
import { getFileExtension } from '../../domain/fileNames';
import { formatByteCount } from '../../domain/text';
import { getCurrentInstant } from '../../platform/Clock';
import type { PickedFile } from '../../platform/FilePicker';
import type { FileStore } from '../../platform/FileStore';
import type { Services } from '../Services';

const THUMBNAIL_SIZE_PX = 320;

type ImageFields = Pick<AttachmentFile, 'thumbnailUri' | 'width' | 'height'>;

const NO_IMAGE_FIELDS: ImageFields = { thumbnailUri: null, width: null, height: null };

/** Never rejects: a copy that cannot be deleted now is removed by `clearLibraryCaches` at the next start-up. */
function releaseCopy(fileStore: FileStore, uri: string): Promise<void> {
  return fileStore.releaseExternalFile(uri).catch(() => undefined);
}

/** Stores a square thumbnail: the center of a landscape image, or the top of a portrait one. */
async function createThumbnail(
  { fileStore, imageResizer }: Services,
  fileUri: string,
  thumbnailUri: string,
): Promise<ImageFields> {
  // An image that the device cannot decode is still evidence, and is attached without a thumbnail.
  const image = await imageResizer.decodeImage(await fileStore.resolveUri(fileUri)).catch(() => null);
  if (!image) return NO_IMAGE_FIELDS;
  const { width, height } = image;
  const side = Math.min(width, height);
  const region = { originX: Math.floor((width - side) / 2), originY: 0, width: side, height: side };
  const thumbnail = await image
    .encodeJpeg({ region, maxWidth: THUMBNAIL_SIZE_PX, quality: 0.7 })
    .finally(image.releaseImage);
  await fileStore.importFile(thumbnail.uri, thumbnailUri).finally(() => releaseCopy(fileStore, thumbnail.uri));
  return { thumbnailUri, width, height };
}

function assertWithinSizeLimit(fileName: string, byteCount: number): void {
  if (byteCount <= MAX_ATTACHMENT_BYTES) return;
  throw new UserError(`byteCount (${byteCount}) exceeds MAX_ATTACHMENT_BYTES (${MAX_ATTACHMENT_BYTES})`, {
    userMessage: `“${fileName}” wasn’t attached. It is over the limit of ${formatByteCount(MAX_ATTACHMENT_BYTES)} for one file.`,
  });
}

function classifyFile(fileName: string, mime: string): AttachmentFile['kind'] {
  if (!mime.startsWith('image/')) return 'other';
  return mime === 'image/png' || /screen.?shot/i.test(fileName) ? 'screenshot' : 'photo';
}

async function importAttachment(services: Services, file: PickedFile, fileName: string): Promise<AttachmentFile> {
  const { fileStore, cryptoProvider } = services;
  const { mime } = file;
  assertWithinSizeLimit(fileName, file.byteCount ?? 0);
  const id = cryptoProvider.generateUuid();
  const fileUri = `${ATTACHMENTS_DIRECTORY}/${id}${getFileExtension(fileName).toLowerCase()}`;
  await fileStore.importFile(file.uri, fileUri);
  try {
    // The size that a picker reports can be missing or wrong.
    assertWithinSizeLimit(fileName, (await fileStore.getFileSize(fileUri)) ?? 0);
    const content = await fileStore.readFile(fileUri);
    const sha256 = await cryptoProvider.hashBytes(content);
    const imageFields = mime.startsWith('image/')
      ? await createThumbnail(services, fileUri, `${ATTACHMENTS_DIRECTORY}/${id}-thumbnail.jpg`)
      : NO_IMAGE_FIELDS;
    return {
      id,
      kind: classifyFile(fileName, mime),
      fileUri,
      fileName,
      mime,
      bytes: content.length,
      sha256,
      ...imageFields,
    };
  } catch (error) {
    // A failed deletion must not replace `error`. Start-up removes the orphan.
    await fileStore.deleteFile(fileUri).catch(() => undefined);
    throw error;
  }
}

function describeImportError(error: unknown, fileName: string): string {
  return error instanceof DiskFullError
    ? `Your phone’s storage is full, so “${fileName}” wasn’t attached. You can still save without it.`
    : getUserMessage(error, `“${fileName}” couldn’t be read, so it wasn’t attached.`);
}

/**
 * Copies `pickedFiles` into app storage and releases the pickers' copies. A file that fails does not affect the
 * others: it produces one element of `errorMessages`.
 */
export async function importAttachments(
  services: Services,
  pickedFiles: PickedFile[],
  existingCount: number,
): Promise<{ files: AttachmentFile[]; errorMessages: string[] }> {
  const files: AttachmentFile[] = [];
  const errorMessages: string[] = [];
  for (const file of pickedFiles) {
    const timestamp = getCurrentInstant(services.clock).slice(0, 19).replace('T', ' ').replace(/:/g, '.');
    const fileName = file.fileName || `Photo ${timestamp}${getFileExtension(file.uri) || '.jpg'}`;
    try {
      if (existingCount + files.length < MAX_ATTACHMENT_COUNT)
        files.push(await importAttachment(services, file, fileName));
      else errorMessages.push(`“${fileName}” wasn’t attached. An entry can hold up to ${MAX_ATTACHMENT_COUNT} files.`);
    } catch (error) {
      errorMessages.push(describeImportError(error, fileName));
    }
    await releaseCopy(services.fileStore, file.uri);
  }
  return { files, errorMessages };
}
