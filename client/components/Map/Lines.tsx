import { StyleSheet } from "react-native";
import Box from "@/components/Box";
import Svg, { Path } from "@/components/Svg";
import { color, tones } from "@/constants/theme";
import { arrowsAlong, svgPath, visibleSteps } from "./layout";
import type { MapLine } from "./types";
import { isInside, projector, type Viewport } from "./viewport";

const ARROW_EVERY = 90;
const ARROW = "M-1.5 -2.2L1.5 0L-1.5 2.2";
const PEN = { fill: "none", strokeLinecap: "round", strokeLinejoin: "round" } as const;

export default function Lines({ view, lines }: { view: Viewport; lines: readonly MapLine[] }) {
  const project = projector(view);
  const pathsOf = (assumed: boolean) =>
    lines
      .filter((line) => !!line.assumed === assumed)
      .map(({ path }) => visibleSteps(path.map(project)));
  const driven = pathsOf(false);
  // A lone point between two gaps closes on itself, which draws a dot.
  const drivenPath = driven.map((path) => svgPath(path) + (path.length === 1 ? "Z" : "")).join("");
  const arrows = driven
    .flatMap((path) => arrowsAlong(path, ARROW_EVERY))
    .filter((at) => isInside(at, view));

  return (
    <Box style={styles.layer} aria-hidden>
      <Svg width={view.width} height={view.height}>
        <Path
          d={pathsOf(true).map(svgPath).join("")}
          {...PEN}
          stroke={tones.neutral.mark}
          strokeWidth={2.5}
          strokeDasharray="1 7"
        />
        <Path d={drivenPath} {...PEN} stroke={color.page} strokeWidth={10} />
        <Path d={drivenPath} {...PEN} stroke={tones.brand.mark} strokeWidth={6} />
        {arrows.map(({ x, y, degrees }, i) => (
          <Path
            key={i}
            d={ARROW}
            {...PEN}
            stroke={color.page}
            strokeWidth={1.5}
            transform={`translate(${x} ${y}) rotate(${degrees})`}
          />
        ))}
      </Svg>
    </Box>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: "none" },
});
