import { clamp } from "@/utils/clamp";

const MOST_ZOOM = 8;
/** What a tap on an unzoomed photo zooms to. */
export const TAP_ZOOM = 2.5;

export interface ZoomablePhotoProps {
  uri: string;
  label: string;
  /** 1 shows the whole photo. */
  zoom: number;
  onZoom(zoom: number): void;
}

export const clampZoom = (zoom: number): number => clamp(zoom, 1, MOST_ZOOM);
