import type { ReactNode } from "react";
import { element } from "./element";
import type { BoxProps } from "./props";

export default function Box(props: BoxProps): ReactNode {
  return element("div", "box", props);
}
