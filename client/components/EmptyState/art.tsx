import type { ReactNode } from "react";
import Svg, { Circle, Path } from "@/components/Svg";
import { color, gradient, tones } from "@/constants/theme";

const PAINT = { ink: color.ink, paper: color.page, teal: gradient.button[0], none: "none" };

const disc = (x: number, y: number, r: number): string =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0Z`;

const box = (x: number, y: number, width: number, height: number): string =>
  `M${x + 5} ${y}h${width - 10}q5 0 5 5v${height - 10}q0 5-5 5h${10 - width}q-5 0-5-5v${10 - height}q0-5 5-5Z`;

/** Each drawing is a list of outlined shapes on a 128 square, back to front. */
const DRAWINGS = {
  truck: [
    ["none", "M8 98h112M4 52h8M8 64h4"],
    ["paper", box(20, 38, 58, 46)],
    ["ink", "M78 52h17l14 17v15H78Z"],
    ["teal", "M84 56h10l11 14H84Z"],
    ["none", "M32 52h24M32 62h14"],
    ["paper", disc(39, 87, 9) + disc(93, 87, 9)],
    ["ink", disc(39, 87, 1.5) + disc(93, 87, 1.5)],
  ],
  checklist: [
    ["paper", box(32, 24, 64, 84)],
    ["ink", box(50, 17, 28, 13)],
    ["none", "m43 50 4 4 8-9M63 50h21M43 70l4 4 8-9M63 70h21M63 90h12"],
    ["teal", disc(49, 90, 5.5)],
  ],
  route: [
    ["none", "M36 96h46a11 11 0 0 0 0-22H52a11 11 0 0 1 0-22h10M71 52h3"],
    ["ink", disc(30, 96, 7)],
    ["teal", "M92 58S75 44 75 31a17 17 0 0 1 34 0c0 13-17 27-17 27Z"],
    ["paper", disc(92, 31, 6)],
  ],
  done: [
    ["teal", disc(64, 64, 32)],
    ["none", "m50 65 10 10 19-21M104 22v12M98 28h12M22 92v8M18 96h8"],
  ],
  offline: [
    ["paper", "M38 88a19 19 0 0 1-2-38 27 27 0 0 1 52-4 21 21 0 0 1 2 42Z"],
    ["teal", disc(88, 88, 16)],
    ["none", "m82 82 12 12M94 82 82 94"],
  ],
  documents: [
    ["ink", box(26, 22, 56, 72)],
    ["paper", box(38, 32, 58, 74)],
    ["none", "M50 50h34M50 62h34M50 74h18"],
    ["teal", disc(94, 96, 14)],
    ["none", "M94 90v12M88 96h12"],
  ],
} satisfies Record<string, [keyof typeof PAINT, string][]>;

export type ArtName = keyof typeof DRAWINGS;

export default function Art({ name }: { name: ArtName }): ReactNode {
  return (
    <Svg aria-hidden width={128} height={128} viewBox="0 0 128 128">
      <Circle cx={64} cy={64} r={56} fill={tones.brand.fill} opacity={0.5} />
      {DRAWINGS[name].map(([paint, path]) => (
        <Path
          key={path}
          d={path}
          fill={PAINT[paint]}
          stroke={color.ink}
          strokeWidth={3.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}
