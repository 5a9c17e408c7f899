export const MOST_ZOOM = 8;
/** What a tap on an unzoomed photo zooms to. */
export const TAP_ZOOM = 2.5;

export interface ZoomablePhotoProps {
  uri: string;
  label: string;
  /** 1 shows the whole photo. */
  zoom: number;
  onZoom(zoom: number): void;
}

export const clampZoom = (zoom: number): number => Math.min(MOST_ZOOM, Math.max(1, zoom));
