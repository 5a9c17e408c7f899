import { packPoints, POINT_BYTES } from "@tjd/core/gps/packing";
import { fixesEvery, START } from "@tjd/core/gps/testing";
import { HOUR } from "@tjd/core/time/units";
import { calculateOnThread } from "@tjd/server/cli/second-thread";
import { rosterCheck } from "@tjd/server/fatigue/calculations";
import * as trails from "@tjd/server/gps/calculations";
import { expect, test } from "vitest";

const calculate = calculateOnThread(new URL("../../dist/calculator.js", import.meta.url));

test.each(Object.values(trails))("the built thread gives the same $name", async (calculation) => {
  const points = fixesEvery(10, 0, 600, (seconds) => seconds * 20);
  const track = {
    stored: packPoints(points, new Uint8Array(points.length * POINT_BYTES)),
    changes: [],
    shift: { startAt: START, endAt: null },
    rests: [{ startAt: START, endAt: null }],
    now: START + HOUR,
  };
  expect(await calculate("firm", calculation, track)).toEqual(calculation.run(track));
});

test("a calculation that fails leaves the next one working", async () => {
  const now = START + 6 * HOUR;
  const roster = {
    zone: "Australia/Sydney",
    edges: [START, now],
    now,
    counting: "law",
  };
  const [failed, next] = [{}, roster].map((input) => calculate("firm", rosterCheck, input));
  await expect(failed).rejects.toThrow();
  expect(await next).toEqual(rosterCheck.run(roster));
});
