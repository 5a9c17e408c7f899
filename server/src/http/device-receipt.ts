import { clockFactsFor, type ClockFacts, type DeviceClock } from "@tjd/core/time/device-clock";
import { iso } from "@tjd/core/time/iso";
import type { FastifyRequest } from "fastify";
import type { Read } from "./context";

interface DeviceReceipt<Time> extends ClockFacts {
  receivedAt: Time;
}

export function deviceClockOf({ headers }: FastifyRequest, now: number): DeviceClock {
  const deviceTime = Date.parse(String(headers["device-time"]));
  const lead = String(headers["device-clock-lead"]);
  return {
    offsetMs: Number.isNaN(deviceTime) ? null : deviceTime - now,
    jumped: headers["device-clock-jumped"] === "1",
    leadMs: /^-?\d{1,15}$/.test(lead) ? Number(lead) : undefined,
  };
}

/** The receipt columns for a record that the caller's device made at `at`. */
export function receiptOf({ now, deviceClock }: Read, at: number): DeviceReceipt<number> {
  return { receivedAt: now, ...clockFactsFor(at, now, deviceClock) };
}

export function presentReceipt(row: DeviceReceipt<number>): DeviceReceipt<string> {
  return {
    receivedAt: iso(row.receivedAt),
    clockOffsetMs: row.clockOffsetMs,
    clockFlag: row.clockFlag,
  };
}
