import { clockFlagFor, type ClockFlag, type DeviceClock } from "@tjd/core/time/device-clock";
import { iso } from "@tjd/core/time/iso";
import type { FastifyRequest } from "fastify";
import type { Read } from "./context";

interface DeviceReceipt<Time> {
  receivedAt: Time;
  clockOffsetMs: number | null;
  clockFlag: ClockFlag | null;
}

export function deviceClockOf({ headers }: FastifyRequest, now: number): DeviceClock {
  const deviceTime = Date.parse(String(headers["device-time"]));
  return {
    offsetMs: Number.isNaN(deviceTime) ? null : deviceTime - now,
    jumped: headers["device-clock-jumped"] === "1",
  };
}

/** The receipt columns for a record that the caller's device made at `at`. */
export function receiptOf({ now, deviceClock }: Read, at: number): DeviceReceipt<number> {
  return {
    receivedAt: now,
    clockOffsetMs: deviceClock.offsetMs,
    clockFlag: clockFlagFor(at, now, deviceClock),
  };
}

export function presentReceipt(row: DeviceReceipt<number>): DeviceReceipt<string> {
  return {
    receivedAt: iso(row.receivedAt),
    clockOffsetMs: row.clockOffsetMs,
    clockFlag: row.clockFlag,
  };
}
