import type { InductionRecord } from "@tjd/core/contracts/inductions";
import { NOTICE_VERSION } from "@tjd/core/gps/tracking";
import { iso } from "@tjd/core/time/iso";
import { DAY, HOUR, MINUTE } from "@tjd/core/time/units";
import { signUpFirm, staffedFirm } from "@tjd/server/accounts/testing";
import { readBack } from "@tjd/server/read-back/testing";
import { addLicence } from "@tjd/server/compliance/testing";
import { sendPoints } from "@tjd/server/gps/testing";
import { addInduction, attempt } from "@tjd/server/inductions/testing";
import { scheduleJob } from "@tjd/server/jobs/testing";
import { withTruck, type JobFirm } from "@tjd/server/jobs/test-firm";
import { uploadPdf, uploadPhoto } from "@tjd/server/media/testing";
import { endShift, startShift } from "@tjd/server/shifts/testing";
import { addTrailer, addVehicle } from "@tjd/server/vehicles/testing";
import { submitRenewal } from "@/sync/operations/compliance";
import { amendWorkRest, declareRest } from "@/sync/operations/fatigue";
import { answerNotice } from "@/sync/operations/gps";
import { replaceFiles, submitAttempt } from "@/sync/operations/inductions";
import { reportSightings } from "@/sync/operations/jobs";
import { approveByCode, approveOwnLoad } from "@/sync/operations/loads";
import { finishCheck, planStart } from "@/sync/operations/shift-check";
import { overrideShift, startShift as queueStart } from "@/sync/operations/shifts";
import * as act from "../simulation/actions";
import type { DiskServer, SavedDevices } from "./firm-on-disk";
import { Hand } from "./hand";

const POINTS_QUEUED = 5;

/** Leaves a finished day on the server, and an induction with a file to replace. */
async function yesterday(server: DiskServer, firm: JobFirm): Promise<InductionRecord> {
  const { admin, driver, truck } = firm;
  await addLicence(admin, driver.id, "2030-06-30", { fileKeys: [await uploadPdf(admin)] });
  const shift = await startShift(driver, truck);
  await sendPoints(driver, shift.id, [{ at: server.now(), lat: -27.47, lng: 153.03 }]);
  await firm.jobAt("delivered");
  server.clock.advance(HOUR);
  await endShift(driver, shift);
  const key = await uploadPhoto(driver);
  const induction = await addInduction(admin, { uploadsRequired: 1 });
  const { id } = await attempt(driver, induction, { uploadKeys: [key] });
  const files = [{ key, accepted: false, reason: "Too dark to read" }];
  server.clock.advance(DAY);
  return admin.patch(`/induction-records/${id}`, { status: "rejected", files });
}

async function doPaperwork(hand: Hand, rejected: InductionRecord, nextId: string): Promise<void> {
  await hand.queue(answerNotice, (id, at) => ({ id, at, version: NOTICE_VERSION, accepted: true }));
  await hand.queue(declareRest, (id, endAt) => {
    return { id, startAt: iso(Date.parse(endAt) - 10 * HOUR), endAt, work: [] };
  });
  await hand.queue(submitRenewal, (id, submittedAt) => {
    const licence = { number: "012345678", licenceState: "QLD", licenceClass: "MC" } as const;
    const renewal = { expiresAt: "2035-06-30", subjectId: hand.driver.id, files: hand.photos() };
    return { ...licence, ...renewal, id, submittedAt };
  });
  await hand.queue(submitAttempt, (id, completedAt) => {
    const marked = { inductionId: nextId, inductionVersion: 1, answers: [1] };
    return { ...marked, id, completedAt, uploads: [], files: [] };
  });
  await hand.queue(replaceFiles, (id, at) => {
    const files = hand.photos();
    const uploads = files.map(({ key }) => ({ key, slotId: rejected.slots[0]!.id }));
    return { id, at, files, uploads, recordId: rejected.id, inductionId: rejected.inductionId };
  });
}

/** Fails the brakes, and gets going again on a code read over the phone. */
async function startOnCode(hand: Hand, { dispatcher, driver, truck }: JobFirm): Promise<string> {
  const shiftId = await hand.queue(queueStart, (id, at) => {
    const plan = planStart(hand.workset, truck.id, []);
    const answers = plan.questions.map(
      ({ id: itemId }) => ({ itemId, result: itemId === "brakes" ? "fail" : "pass" }) as const,
    );
    const check = finishCheck(plan, { answers, photos: [], at });
    const start = { startAt: at, workStartAt: at, startOdometer: truck.odometerKm };
    return { ...start, id, vehicleId: truck.id, trailerIds: [], check };
  });
  const proof = await readBack(dispatcher, driver, "shift", shiftId);
  await hand.queue(overrideShift, (id, at) => ({ id, at, shiftId, checkId: shiftId, proof }));
  return shiftId;
}

async function employedDriversDay(server: DiskServer, firm: JobFirm): Promise<Hand> {
  const { admin, dispatcher, driver } = firm;
  const rejected = await yesterday(server, firm);
  const induction = await addInduction(admin, { title: "Chain of responsibility" });
  await addTrailer(admin);
  const [job, spare] = [await firm.jobAt("scheduled"), await firm.jobAt("scheduled")];
  const hand = new Hand(server, driver);
  await hand.signIn();
  server.online = false;

  await doPaperwork(hand, rejected, induction.id);
  await hand.queue(reportSightings, () => ({ jobs: [{ id: job.id, version: job.version }] }));
  await hand.tap((moment) => act.declining(moment, hand.job(spare)));
  await hand.logPoints(await startOnCode(hand, firm), POINTS_QUEUED);
  await hand.tap((moment) => act.swappingTrailer(moment, hand.photos));
  await hand.driveOn(job);
  const checkId = await hand.tap((now) => act.checkingLoad(now, hand.job(job), hand.photos()));
  const proof = await readBack(dispatcher, driver, "load", checkId);
  await hand.queue(approveByCode, (id, at) => ({ id, at, jobId: job.id, checkId, proof }));
  await hand.driveOn(job);
  await hand.tap((moment) => act.failingDelivery(moment, hand.job(job), hand.photos()));
  await hand.tap((moment) => act.switchingTo(moment, "rest"));
  await hand.tap((moment) => act.switchingTo(moment, "work"));
  await hand.queue(amendWorkRest, (id, madeAt) => {
    const span = { startAt: iso(Date.parse(madeAt) - 8 * MINUTE), endAt: madeAt };
    return { ...span, id, madeAt, kind: "rest" as const, reason: "Tapped late" };
  });
  await hand.tap((moment) => act.delivering(moment, hand.job(job), { photos: hand.photos() }));
  await hand.tap((moment) => act.reportingDefect(moment, hand.photos()));
  await hand.tap(act.endingShift);
  return hand;
}

/** Only someone with no other approver may approve their own load. */
async function ownerDriversMorning(server: DiskServer): Promise<Hand> {
  server.online = true;
  const owner = await signUpFirm(server, { drives: true });
  const job = await scheduleJob(owner, owner, await addVehicle(owner));
  const hand = new Hand(server, owner);
  await hand.signIn();
  server.online = false;

  await hand.tap(act.startingShift);
  await hand.driveOn(job);
  const checkId = await hand.tap((now) => act.checkingLoad(now, hand.job(job), hand.photos()));
  await hand.queue(approveOwnLoad, (id, at) => ({ id, at, jobId: job.id, checkId, reason: "" }));
  return hand;
}

/** Two phones that have had no signal all day, and between them hold every kind of operation. */
export async function tellStory(server: DiskServer): Promise<SavedDevices> {
  const firm = await withTruck(await staffedFirm(server));
  const hands = [await employedDriversDay(server, firm), await ownerDriversMorning(server)];
  const phones = hands.map((hand) => hand.save());
  return { savedAt: server.now(), adminEmail: firm.admin.user.email, phones };
}
