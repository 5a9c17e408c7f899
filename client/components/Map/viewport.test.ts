import { metresBetween } from "@tjd/core/gps/geometry";
import { expect, test } from "vitest";
import { cluster, placeLabel } from "./layout";
import { dragged, fitted, gridLines, isInside, projector, scaleBar } from "./viewport";

const size = { width: 336, height: 300 };
const depot = { lat: -27.57, lng: 153.01 };
const viewOf = (places) => ({ ...fitted(places, size), ...size });

test.each([
  ["east", { lat: -27.57, lng: 153.09 }],
  ["south", { lat: -27.66, lng: 153.01 }],
])("the scale bar measures a trip %s to within 0.5 percent", (_, drop) => {
  const view = viewOf([depot, drop]);
  const [a, b] = [depot, drop].map(projector(view));
  const { metres, width } = scaleBar(view, 110);
  const measured = (Math.hypot(a.x - b.x, a.y - b.y) / width) * metres;
  expect(measured / metresBetween(depot, drop)).toBeCloseTo(1, 2);
});

test.each([
  ["one place", [depot]],
  ["one place twice", [depot, depot]],
  [
    "Perth and Hobart",
    [
      { lat: -31.95, lng: 115.86 },
      { lat: -42.88, lng: 147.33 },
    ],
  ],
])("fitting %s shows every place, with a grid", (_, places) => {
  const view = viewOf(places);
  expect(places.map(projector(view)).every((pixel) => isInside(pixel, size, -40))).toBe(true);
  expect(gridLines(view, 220).lngs[0].label).toMatch(/^1\d\d(\.\d+)?°E$/);
});

test("a dragged place stays under the finger", () => {
  const view = viewOf([depot]);
  const { x, y } = projector({ ...view, ...dragged(view, { x: 30, y: -20 }) })(depot);
  expect([x, y].map(Math.round)).toEqual([198, 130]);
});

test("pins that would cover each other become one", () => {
  const pins = [0, 10, 100].map((x) => ({ x, y: 0, item: x }));
  expect(cluster(pins).map(({ items }) => items)).toEqual([[0, 10], [100]]);
});

test("a label moves to the side that has room, or is left out", () => {
  const label = { width: 100, height: 26 };
  expect(placeLabel({ x: 300, y: 100 }, label, size, []).x).toBeLessThan(200);
  expect(placeLabel({ x: 300, y: 100 }, label, size, [{ x: 0, y: 0, ...size }])).toBeNull();
});
