import { MINUTE } from "../time/units";
import type { RuleId } from "./rules";

export const RISKS = ["minor", "substantial", "severe", "critical"] as const;
export type Risk = (typeof RISKS)[number];

/** The most minutes over a work limit, or short of a rest, that each category takes in. */
const BANDS: Record<RuleId, number[] | null> = {
  "5.5h": [Infinity],
  "8h": [Infinity],
  "11h": [45, Infinity],
  "24h-work": [45, 75, 90, Infinity],
  "24h-rest": [45, 75, 90, Infinity],
  "7d-work": [90, 150, 180, Infinity],
  "7d-rest": [45, 75, 90, Infinity],
  "14d-work": [90, 150, 180, Infinity],
  // Published accounts disagree on whether these are graded.
  "14d-night-rests": null,
};

export function riskOf(rule: RuleId, excess: number): Risk | null {
  const bands = BANDS[rule];
  return bands && RISKS[bands.findIndex((most) => excess <= most * MINUTE)]!;
}
