import type { ClockFlag } from "@tjd/core/time/device-clock";
import { instant, integer, nullable, real, text } from "../table";

/** For a record that a device made; `receiptOf` fills them. */
export const receiptColumns = {
  receivedAt: instant(),
  clockOffsetMs: nullable(integer()),
  clockFlag: nullable(text<ClockFlag>()),
};

export const positionColumns = {
  lat: nullable(real()),
  lng: nullable(real()),
  accuracyM: nullable(real()),
};
