import { StyleSheet } from "react-native";
import Box from "@/components/Box";
import Svg, { Circle, Line, Path, Rect, Text as SvgText } from "@/components/Svg";
import { color, space, tones } from "@/constants/theme";
import { fontFamily } from "@/constants/typography";
import { BORDERS, COASTS, TOWNS } from "./australia";
import { overlaps, svgPath, type Bounds } from "./layout";
import { gridLines, isInside, projector, type Viewport } from "./viewport";

// Closer than these, the sketch's errors would show.
const LAST_COAST_ZOOM = 7;
const LAST_TOWN_ZOOM = 13;
const WIDEST_GRID = 220;
const TOWN_TEXT = { fontSize: 12, fontFamily: fontFamily.medium, fill: color.muted };
const GRID_TEXT = { fontSize: 10, fontFamily: fontFamily.regular, fill: color.muted };

const widthOf = (text: string): number => 6.5 * text.length + space.sm;

interface BackdropProps {
  view: Viewport;
  /** What is drawn on top, which names keep clear of. */
  taken: readonly Bounds[];
}

/** The map with no streets: latitude and longitude, and the nearest towns, all to scale. */
export default function Backdrop({ view, taken }: BackdropProps) {
  const { width, height, zoom } = view;
  const project = projector(view);
  const { lats, lngs } = gridLines(view, WIDEST_GRID);
  const showsCoast = zoom <= LAST_COAST_ZOOM;

  const used = [...taken];
  const claim = (x: number, baseline: number, text: string): boolean => {
    const box = { x, y: baseline - 12, width: widthOf(text), height: 16 };
    const inView = x >= 0 && box.y >= 0 && x + box.width <= width && baseline < height;
    return inView && !used.some((other) => overlaps(box, other)) && used.push(box) > 0;
  };
  const towns = TOWNS.filter(({ fromZoom }) => zoom >= fromZoom && zoom <= LAST_TOWN_ZOOM)
    .map((town) => ({ name: town.name, ...project(town) }))
    .filter((town) => isInside(town, view))
    .flatMap((town) => {
      if (claim(town.x, town.y + 4, town.name)) return [{ ...town, side: 1 }];
      return claim(town.x - widthOf(town.name), town.y + 4, town.name)
        ? [{ ...town, side: -1 }]
        : [];
    });
  const degrees = [
    ...lngs.map(({ position, label }) => ({ x: position + space.xs, y: 14, label })),
    ...lats.map(({ position, label }) => ({ x: space.sm, y: position - space.xs, label })),
  ].filter(({ x, y, label }) => claim(x, y, label));

  return (
    <Box style={styles.layer} aria-hidden>
      <Svg width={width} height={height}>
        <Rect width={width} height={height} fill={showsCoast ? tones.brand.wash : color.card} />
        {showsCoast &&
          COASTS.map((coast, i) => (
            <Path
              key={i}
              d={`${svgPath(coast.map(project))}Z`}
              fill={color.card}
              stroke={color.edge}
              strokeWidth={1.5}
              strokeLinejoin="round"
            />
          ))}
        {lngs.map(({ position: x, label }) => (
          <Line key={label} x1={x} x2={x} y1={0} y2={height} stroke={color.rule} />
        ))}
        {lats.map(({ position: y, label }) => (
          <Line key={label} x1={0} x2={width} y1={y} y2={y} stroke={color.rule} />
        ))}
        {showsCoast && (
          <Path
            d={BORDERS.map((border) => svgPath(border.map(project))).join("")}
            fill="none"
            stroke={color.edge}
            strokeDasharray="4 3"
          />
        )}
        {degrees.map(({ x, y, label }) => (
          <SvgText key={label} x={x} y={y} {...GRID_TEXT}>
            {label}
          </SvgText>
        ))}
        {towns.map(({ name, x, y }) => (
          <Circle
            key={name}
            cx={x}
            cy={y}
            r={3}
            fill={color.page}
            stroke={color.muted}
            strokeWidth={1.5}
          />
        ))}
        {towns.map(({ name, x, y, side }) => (
          <SvgText
            key={name}
            x={x + side * space.sm}
            textAnchor={side > 0 ? "start" : "end"}
            y={y + 4}
            {...TOWN_TEXT}
          >
            {name}
          </SvgText>
        ))}
      </Svg>
    </Box>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: "none" },
});
