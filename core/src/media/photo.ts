export const PHOTO_LONG_EDGE_PX = 1600;
export const PHOTO_JPEG_QUALITY = 0.7;

export interface PixelSize {
  width: number;
  height: number;
}

/** The size at which a photo is kept. A small one is never enlarged. */
export function fitPhoto({ width, height }: PixelSize): PixelSize {
  const scale = Math.min(1, PHOTO_LONG_EDGE_PX / Math.max(width, height));
  const scaled = (edge: number): number => Math.max(1, Math.round(edge * scale));
  return { width: scaled(width), height: scaled(height) };
}
