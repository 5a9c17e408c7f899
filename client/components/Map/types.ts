import type { Coordinates } from "@tjd/core/fields/position";
import type { IconName } from "@/components/Icon";
import type { Tone } from "@/constants/theme";
import type { Camera, Size } from "./viewport";

export interface MapMarker extends Coordinates {
  id: string;
  label: string;
  /** A second line, such as the position's age. */
  detail?: string;
  icon: IconName;
  tone: Tone;
}

export interface MapLine {
  path: readonly Coordinates[];
  /** A straight line that nobody is known to have driven. */
  assumed?: boolean;
}

/** Google draws the streets and takes the gestures. Markers and lines are ours, drawn on top. */
export interface StreetsProps {
  apiKey: string;
  camera: Camera;
  size: Size;
  onMove(camera: Camera): void;
  onPick?(place: Coordinates): void;
  onLoad(): void;
  onFail(): void;
}
