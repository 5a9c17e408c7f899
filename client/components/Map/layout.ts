import { isInside, type Pixel, type Size } from "./viewport";

export type Bounds = Pixel & Size;
export type Cluster<Item> = Pixel & { items: [Item, ...Item[]] };

export const PIN_SIZE = 30;
const LABEL_GAP = 4;

const apart = (a: Pixel, b: Pixel): number => Math.hypot(a.x - b.x, a.y - b.y);

export function overlaps(a: Bounds, b: Bounds): boolean {
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
}

export function pinBox({ x, y }: Pixel): Bounds {
  return { x: x - PIN_SIZE / 2, y: y - PIN_SIZE / 2, width: PIN_SIZE, height: PIN_SIZE };
}

/** Gathers pins that would cover each other, at the place of whichever comes first. */
export function cluster<Item>(pins: readonly (Pixel & { item: Item })[]): Cluster<Item>[] {
  const clusters: Cluster<Item>[] = [];
  for (const { x, y, item } of pins) {
    const near = clusters.find((other) => apart(other, { x, y }) < PIN_SIZE + LABEL_GAP);
    if (near) near.items.push(item);
    else clusters.push({ x, y, items: [item] });
  }
  return clusters;
}

/** The first side of the pin on which its label is in view and covers nothing, if there is one. */
export function placeLabel(
  pin: Pixel,
  label: Size,
  view: Size,
  taken: readonly Bounds[],
): Bounds | null {
  const reach = PIN_SIZE / 2 + LABEL_GAP;
  const level = pin.y - label.height / 2;
  const centred = Math.max(
    LABEL_GAP,
    Math.min(pin.x - label.width / 2, view.width - label.width - LABEL_GAP),
  );
  const corners = [
    { x: pin.x + reach, y: level },
    { x: pin.x - reach - label.width, y: level },
    { x: centred, y: pin.y - reach - label.height },
    { x: centred, y: pin.y + reach },
    ...[pin.y - label.height - LABEL_GAP, pin.y + LABEL_GAP].flatMap((y) => [
      { x: pin.x + reach, y },
      { x: pin.x - reach - label.width, y },
    ]),
  ];
  const fits = (box: Bounds): boolean =>
    box.x >= 0 &&
    box.y >= 0 &&
    box.x + box.width <= view.width &&
    box.y + box.height <= view.height &&
    !taken.some((other) => overlaps(box, other));
  return corners.map((corner) => ({ ...corner, ...label })).find(fits) ?? null;
}

const STRIDE = 10;
const MOST_STRIDES_A_STEP = 200;

/** Small boxes that cover the part of a line that is in view, for labels to keep off. */
export function boxesAlong(path: readonly Pixel[], view: Size): Bounds[] {
  const boxes: Bounds[] = [];
  let from = path[0];
  for (const to of path) {
    if (!from || apart(from, to) < STRIDE) continue;
    const strides = Math.min(MOST_STRIDES_A_STEP, Math.floor(apart(from, to) / STRIDE));
    for (let i = 1; i <= strides; i++) {
      const [x, y] = [
        from.x + ((to.x - from.x) * i) / strides,
        from.y + ((to.y - from.y) * i) / strides,
      ];
      if (isInside({ x, y }, view)) boxes.push({ x: x - 2, y: y - 2, width: 4, height: 4 });
    }
    from = to;
  }
  return boxes;
}

/** Drops the steps too short to see, so that drawing costs no more than the screen can show. */
export function visibleSteps(path: readonly Pixel[]): Pixel[] {
  const kept: Pixel[] = [];
  path.forEach((pixel, i) => {
    const last = kept.at(-1);
    if (!last || i === path.length - 1 || apart(last, pixel) >= 1.5) kept.push(pixel);
  });
  return kept;
}

export function svgPath(path: readonly Pixel[]): string {
  return path.map(({ x, y }, i) => `${i ? "L" : "M"}${x.toFixed(1)} ${y.toFixed(1)}`).join("");
}

/** Where to show the direction of travel: at most one arrow a step, `every` pixels or more apart. */
export function arrowsAlong(
  path: readonly Pixel[],
  every: number,
): (Pixel & { degrees: number })[] {
  const arrows = [];
  let sinceLast = every / 2;
  for (let i = 1; i < path.length; i++) {
    const [from, to] = [path[i - 1]!, path[i]!];
    sinceLast += apart(from, to);
    if (sinceLast < every) continue;
    sinceLast = 0;
    const degrees = (Math.atan2(to.y - from.y, to.x - from.x) * 180) / Math.PI;
    arrows.push({ x: (from.x + to.x) / 2, y: (from.y + to.y) / 2, degrees });
  }
  return arrows;
}
