import type { ReactNode } from "react";
import type { TextStyle } from "react-native";
import { element } from "@/components/Box/element";
import { useTextScale } from "@/device/display/text-scale";
import type { BaseTextProps } from "./props";

export default function BaseText({
  numberOfLines: lines,
  selectable: _always,
  allowFontScaling: _byUnit,
  maxFontSizeMultiplier: mostScale,
  ...props
}: BaseTextProps): ReactNode {
  const scale = useTextScale();
  const level = props["aria-level"];
  const kind = !lines ? "text" : lines === 1 ? "text one-line" : "text clamped";
  if (lines && lines > 1) props.style = [props.style, { WebkitLineClamp: lines } as TextStyle];
  if (mostScale && scale > mostScale)
    props.style = [props.style, { zoom: mostScale / scale } as TextStyle];
  return element(level ? `h${level}` : "div", kind, Object.assign(props, { dir: "auto" }));
}
