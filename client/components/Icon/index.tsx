import type { ReactNode } from "react";
import { inkOf, type InkTone } from "@/components/Text/ink";
import { size as sizes } from "@/constants/theme";
import Glyph from "./glyph";
import type { IconName } from "./props";

export type { IconName };

interface IconProps {
  name: IconName;
  size?: number;
  tone?: InkTone;
}

/** Always decoration: the words beside it, or its button's label, carry the meaning. */
export default function Icon({ name, size = sizes.icon, tone }: IconProps): ReactNode {
  return <Glyph name={name} size={size} color={inkOf(tone)} />;
}
