export interface PadProps {
  label: string;
  width: number;
  height: number;
  /** Called after each stroke with everything drawn so far, as a PNG `data:` URI. */
  onStroke: (png: string) => void;
  /** Whether a finger is on the pad, so that the page can stop scrolling. */
  onTouch: (touching: boolean) => void;
}
