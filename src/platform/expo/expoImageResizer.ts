import { ImageManipulator, SaveFormat, type ImageManipulatorContext, type ImageRef } from 'expo-image-manipulator';

import type { ImageResizer } from '../ImageResizer';

async function renderContext(context: ImageManipulatorContext): Promise<ImageRef> {
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

export const expoImageResizer: ImageResizer = {
  async decodeImage(uri) {
    const source = await renderContext(ImageManipulator.manipulate(uri));
    return {
      width: source.width,
      height: source.height,
      async encodeJpeg({ region, maxWidth, quality }) {
        const context = ImageManipulator.manipulate(source).crop(region);
        const image = await renderContext(region.width > maxWidth ? context.resize({ width: maxWidth }) : context);
        try {
          return await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
        } finally {
          image.release();
        }
      },
      releaseImage: () => source.release(),
    };
  },
};
