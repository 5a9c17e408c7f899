import { useEffect, useEffectEvent, useRef, type ReactElement } from "react";
import SignaturePad from "signature_pad";
import { color } from "@/constants/theme";
import type { PadProps } from "./pad-props";

const PIXELS_PER_POINT = 2;

export default function Pad({ label, width, height, onStroke }: PadProps): ReactElement {
  const canvas = useRef<HTMLCanvasElement>(null);
  const report = useEffectEvent(onStroke);

  useEffect(() => {
    if (!canvas.current) return;
    canvas.current.getContext("2d")?.setTransform(PIXELS_PER_POINT, 0, 0, PIXELS_PER_POINT, 0, 0);
    // The library sets `touch-action: none`, which is what holds the page still.
    const pad = new SignaturePad(canvas.current, {
      penColor: color.ink,
      backgroundColor: color.page,
    });
    pad.addEventListener("endStroke", () => report(pad.toDataURL("image/png")));
    return () => pad.off();
  }, []);

  return (
    <canvas
      ref={canvas}
      role="img"
      aria-label={label}
      width={width * PIXELS_PER_POINT}
      height={height * PIXELS_PER_POINT}
      style={{ width, height }}
    />
  );
}
