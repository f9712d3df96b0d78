/** A rectangle in pixels of the source image. */
export interface CropRectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface JpegRequest {
  sourceUri: string;
  /** A `FileStore` path. */
  outputPath: string;
  maxWidth: number;
  maxHeight: number;
  /** From 0 to 1. */
  quality: number;
  crop?: CropRectangle;
}

export interface EncodedImage {
  width: number;
  height: number;
  sizeBytes: number;
}

export interface ImageEncoder {
  /**
   * Crops, scales down (never up) and writes an upright JPEG without metadata.
   * Rejects with `UnreadableImageError` or `StorageFullError`.
   */
  encodeJpeg(request: JpegRequest): Promise<EncodedImage>;
}
