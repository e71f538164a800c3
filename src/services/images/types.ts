export interface Size {
  width: number;
  height: number;
}

export interface ImageBound {
  /** An image is never enlarged. */
  longEdge: number;
  /** JPEG quality, from 0 to 1. */
  quality: number;
  /** Cuts a long strip, such as a till roll, into parts that lie side by side, so it shrinks less. */
  cutsStrips?: boolean;
}

/** An upright image in memory. What is made from it is a JPEG without the original's metadata. */
export interface DecodedImage extends Size {
  /** The URI is for a `FileHold` to adopt. */
  save: (bound: ImageBound) => Promise<Size & { uri: string }>;
  base64: (bound: ImageBound) => Promise<Size & { base64: string }>;
}

export interface Images {
  /** Decodes once and frees the image after the job. Refuses what is not a readable image. */
  decode: <T>(uri: string, job: (image: DecodedImage) => Promise<T>) => Promise<T>;
}
