import type { ReactNode } from "react";
import Gradient from "@/components/Gradient";
import Svg, { Circle, Path } from "@/components/Svg";
import { color, gradient } from "@/constants/theme";

/** A truck with a tick cut from its load. */
export default function Logo({ size = 64 }: { size?: number }): ReactNode {
  return (
    <Gradient
      aria-hidden
      colors={gradient.button}
      towards="bottom"
      style={{ width: size, height: size, borderRadius: size / 4 }}
    >
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Path d="M13 17h23a3 3 0 0 1 3 3v22H10V20a3 3 0 0 1 3-3Z" fill={color.ink} />
        <Path d="M41 24h6.2a3 3 0 0 1 2.5 1.4l4.8 7.4a3 3 0 0 1 .5 1.6V42H41Z" fill={color.ink} />
        <Path d="M44 27h3l3.6 5.5H44Z" fill={color.page} />
        <Path
          d="m17.5 28.5 5 5 9-9.5"
          fill="none"
          stroke={color.page}
          strokeWidth={3.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {[19, 46].map((cx) => (
          <Circle
            key={cx}
            cx={cx}
            cy={43.5}
            r={3.8}
            fill={color.page}
            stroke={color.ink}
            strokeWidth={3.4}
          />
        ))}
      </Svg>
    </Gradient>
  );
}
