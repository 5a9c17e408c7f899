import type { ClockFlag } from "@tjd/core/time/device-clock";
import { flag, instant, integer, nullable, real, text } from "../table";

/** For a record that a device made; `receiptOf` fills them. */
export const receiptColumns = {
  receivedAt: instant(),
  clockOffsetMs: nullable(integer()),
  clockFlag: nullable(text<ClockFlag>()),
};

/** For a record about a job; `versionHad` fills them. */
export const madeOnColumns = {
  jobVersion: integer(),
  jobVersionInferred: flag(),
};

export const positionColumns = {
  lat: nullable(real()),
  lng: nullable(real()),
  accuracyM: nullable(real()),
};
