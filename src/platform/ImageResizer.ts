type ImageRegion = { originX: number; originY: number; width: number; height: number };

/** A re-encoded JPEG, without the source's metadata. Pass `uri` to `FileStore.releaseExternalFile` afterwards. */
type ResizedImage = { uri: string; width: number; height: number };

type DecodedImage = {
  width: number;
  height: number;
  /** Crops to `region`, then scales down to at most `maxWidth`. `quality` is 0 to 1. */
  encodeJpeg(options: { region: ImageRegion; maxWidth: number; quality: number }): Promise<ResizedImage>;
  releaseImage(): void;
};

export type ImageResizer = {
  /** Rejects when `uri` is not a decodable image. */
  decodeImage(uri: string): Promise<DecodedImage>;
};
