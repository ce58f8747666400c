import { ImageManipulator } from 'expo-image-manipulator';

import { expoImageResizer } from '../../src/platform/expo/expoImageResizer';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const REGION = { originX: 0, originY: 0, width: 400, height: 300 };

function mockNextContext() {
  const image = {
    width: 800,
    height: 600,
    release: jest.fn(),
    saveAsync: jest.fn().mockResolvedValue({ uri: 'file:///a.jpg' }),
  };
  const context = {
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: jest.fn().mockResolvedValue(image),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValueOnce(context);
  return { image, context };
}

test.each([
  { maxWidth: 200, expectedResizeCalls: [[{ width: 200 }]] },
  { maxWidth: 1000, expectedResizeCalls: [] },
])(
  'encodeJpeg with maxWidth $maxWidth crops, never enlarges, and releases its bitmaps',
  async ({ maxWidth, expectedResizeCalls }) => {
    const source = mockNextContext();
    const output = mockNextContext();

    const image = await expoImageResizer.decodeImage('file:///original.heic');
    const result = await image.encodeJpeg({ region: REGION, maxWidth, quality: 0.7 });
    image.releaseImage();

    expect(result.uri).toBe('file:///a.jpg');
    expect(output.context.crop).toHaveBeenCalledWith(REGION);
    expect(output.context.resize.mock.calls).toEqual(expectedResizeCalls);
    expect(output.image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7 });
    for (const nativeObject of [source.context, source.image, output.context, output.image])
      expect(nativeObject.release).toHaveBeenCalledTimes(1);
  },
);

test('decodeImage rejects and releases its context when the file is not an image', async () => {
  const { context } = mockNextContext();
  context.renderAsync.mockRejectedValue(new Error('Could not load the image'));
  await expect(expoImageResizer.decodeImage('file:///a.txt')).rejects.toThrow('Could not load');
  expect(context.release).toHaveBeenCalled();
});
