import { iso } from "@tjd/core/time/iso";
import { DAY } from "@tjd/core/time/units";
import { deliverJob } from "@tjd/server/deliveries/testing";
import { startRest, startWork } from "@tjd/server/fatigue/testing";
import type { OwnedShift } from "@tjd/server/gps/point-queries";
import { sendPoints } from "@tjd/server/gps/testing";
import { jobRequest, moveJob, scheduleJob } from "@tjd/server/jobs/testing";
import { approveLoad, checkLoad } from "@tjd/server/loads/testing";
import { makePhoto, uploadFile } from "@tjd/server/media/testing";
import { endShift, reportDefect, startShift } from "@tjd/server/shifts/testing";
import type { Person } from "@tjd/server/testing/person";
import { setTimeout as sleep } from "node:timers/promises";
import type { Ledger } from "./ledger";

export const DEPOT = { lat: -27.5371, lng: 153.0019 };

const POINTS_A_BATCH = 8;
/** Under a driver's daily limit. Later jobs are booked for later days. */
const JOBS_A_DAY = 40;

export interface Crew {
  office: Person;
  driver: Person;
  truck: { id: string };
  ledger: Ledger;
}

let lastStamp = 0;

/** Now, but never the same twice, so that a time names one record. */
const stamp = (): number => (lastStamp = Math.max(lastStamp + 1, Date.now()));

async function sendPhoto({ driver, ledger }: Crew, format: "jpeg" | "png"): Promise<string> {
  const bytes = await makePhoto(320, 240, format);
  const key = await uploadFile(driver, bytes);
  ledger.noteFile(bytes);
  return key;
}

async function sendBatch({ driver, ledger }: Crew, shift: OwnedShift): Promise<void> {
  const points = Array.from({ length: POINTS_A_BATCH }, () => ({ ...DEPOT, at: stamp() }));
  // A repeat of points from the future is dropped only on reading, and the ledger counts rows.
  await sleep(Math.max(0, points.at(-1)!.at - Date.now()));
  await sendPoints(driver, shift.id, points);
  ledger.notePoints(
    shift,
    points.map(({ at }) => at),
  );
}

async function takeBreak({ driver, ledger }: Crew): Promise<void> {
  for (const switchTo of [startRest, startWork]) {
    const startAt = stamp();
    const { kind } = await switchTo(driver, startAt);
    ledger.note("workRestEntries", { driverId: driver.id, kind, startAt });
  }
}

async function carryJob(crew: Crew, shift: OwnedShift, opensAt: number): Promise<string> {
  const { office, driver, truck, ledger } = crew;
  const job = await scheduleJob(office, driver, truck, jobRequest(opensAt));
  const jobId = job.id;
  ledger.note("jobs", { driverId: driver.id, windowStart: opensAt });
  async function reach(status: "accepted" | "at_pickup" | "in_transit" | "at_drop") {
    const at = stamp();
    await moveJob(driver, job, status, { at: iso(at), ...DEPOT });
    ledger.note("jobEvents", { jobId, status, at });
    await sendBatch(crew, shift);
  }

  await reach("accepted");
  await reach("at_pickup");
  await checkLoad(driver, job, { photoKeys: [await sendPhoto(crew, "jpeg")] });
  ledger.note("loadChecks", { jobId });
  await approveLoad(office, job);
  ledger.note("loadDecisions", { jobId });
  await reach("in_transit");
  await takeBreak(crew);
  await reach("at_drop");
  const signatureKey = await sendPhoto(crew, "png");
  await deliverJob(driver, job, { signatureKey, photoKeys: [await sendPhoto(crew, "jpeg")] });
  ledger.note("proofs", { jobId, signatureKey });
  ledger.note("jobs", { id: jobId, status: "delivered" });
  return jobId;
}

/** A driver's nth shift: one job to delivery, with a break, a defect, photos and GPS. Gives the job's id. */
export async function workShift(crew: Crew, nth: number): Promise<string> {
  const { driver, truck, ledger } = crew;
  const startAt = stamp();
  const shift = await startShift(driver, truck, { startAt: iso(startAt) });
  ledger.note("shifts", { driverId: driver.id, startAt });
  const opensAt = stamp() + Math.floor(nth / JOBS_A_DAY) * DAY;
  const jobId = await carryJob(crew, { id: shift.id, driverId: driver.id }, opensAt);

  const openedAt = stamp();
  const text = `Cracked mirror ${nth}`;
  await reportDefect(driver, truck, { text, critical: false, openedAt: iso(openedAt) });
  ledger.note("defects", { vehicleId: truck.id, openedAt });
  await driver.get("/me/workset");
  const endAt = stamp();
  await endShift(driver, shift, { endAt: iso(endAt) });
  ledger.note("shifts", { id: shift.id, endAt });
  return jobId;
}
