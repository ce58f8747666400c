import sharp from 'sharp';

import type { ImageResizer } from '../../src/platform/ImageResizer';
import type { InMemoryFileStore } from './InMemoryFileStore';

/** Real image decoding and JPEG encoding under Node. */
export function createSharpImageResizer(
  fileStore: Pick<InMemoryFileStore, 'readUri' | 'addExternalFile'>,
): ImageResizer {
  return {
    async decodeImage(uri) {
      const source = sharp(Buffer.from(fileStore.readUri(uri)), { autoOrient: true });
      const { autoOrient } = await source.metadata();
      return {
        ...autoOrient,
        async encodeJpeg({ region, maxWidth, quality }) {
          const { data, info } = await source
            .clone()
            .extract({ left: region.originX, top: region.originY, width: region.width, height: region.height })
            .resize({ width: maxWidth, withoutEnlargement: true })
            .jpeg({ quality: Math.round(quality * 100) })
            .toBuffer({ resolveWithObject: true });
          return { uri: fileStore.addExternalFile(data), width: info.width, height: info.height };
        },
        releaseImage: () => undefined,
      };
    },
  };
}
