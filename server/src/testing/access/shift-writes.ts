import { NOTICE_VERSION } from "@tjd/core/gps/tracking";
import { iso } from "@tjd/core/time/iso";
import { answerChecklist } from "../../checklists/testing";
import { requestNumberOf } from "../../read-back/testing";
import { uploadPhoto } from "../../media/testing";
import { shiftRequest, startShift, type ShiftDetails } from "../../shifts/testing";
import { addTrailer, addVehicle } from "../../vehicles/testing";
import { at, COMPLY, DRIVER_AND_OFFICE, every, OWN_OFFICE } from "./cast";
import { nowOf, type Stage, type Writing } from "./writing";

const DRIVERS = every("driver");
const DRIVER_AND_COMPLY = at("own", "driver", ...COMPLY);

const newShift = async ({ admin, driver }: Stage, details?: ShiftDetails) =>
  startShift(driver, await addVehicle(admin), details);
const lastSecond = (stage: Stage) => ({
  startAt: iso(stage.by.site.now() - 1_000),
  endAt: nowOf(stage),
});

/** Writes about shifts, work and rest, and positions. */
export const SHIFT_WRITES: Record<string, Writing> = {
  "POST /shifts": {
    writers: ["own driver"],
    stoppedBy: "unknown_file",
    async prepare({ admin, driver }) {
      const trailerIds = [(await addTrailer(admin)).id];
      const body = await shiftRequest(driver, await addVehicle(admin), { trailerIds });
      body.checklist.answers[0]!.photoKeys = [await uploadPhoto(driver)];
      return { body };
    },
  },
  "PATCH /shifts/:id": {
    writers: DRIVER_AND_OFFICE,
    prepare: async (stage) => ({
      id: (await newShift(stage)).id,
      body: { endAt: nowOf(stage), reason: "Forgot" },
    }),
  },
  "POST /shift-overrides": {
    writers: OWN_OFFICE,
    async prepare(stage) {
      const { id, checkId } = await newShift(stage, { failing: ["brakes"] });
      return { body: { shiftId: id, checkId, note: "Safe", at: nowOf(stage) } };
    },
  },
  "POST /trailer-swaps": {
    writers: ["own driver"],
    async prepare(stage) {
      const trailerIds = [(await addTrailer(stage.admin)).id];
      const checklist = { ...(await answerChecklist(stage.driver, "shift")), answers: [] };
      return {
        body: { shiftId: (await newShift(stage)).id, trailerIds, checklist, at: nowOf(stage) },
      };
    },
  },
  "POST /odometer-reviews": {
    writers: OWN_OFFICE,
    prepare: async (stage) => ({
      body: {
        shiftId: (await newShift(stage, { startOdometer: 5 })).id,
        reading: "start_odometer",
        confirmed: true,
      },
    }),
  },
  "POST /defects": {
    writers: DRIVER_AND_COMPLY,
    stoppedBy: "unknown_file",
    prepare: async (stage) => ({
      body: {
        ...{
          vehicleId: (await addVehicle(stage.admin)).id,
          itemId: "brakes",
          text: "Soft",
          critical: false,
        },
        ...{ photoKeys: [await uploadPhoto(stage.by)], openedAt: nowOf(stage) },
      },
    }),
  },
  "POST /codes": {
    writers: OWN_OFFICE,
    async prepare(stage) {
      const requestNumber = await requestNumberOf(
        stage.driver,
        "shift",
        (await newShift(stage)).id,
      );
      return { body: { driverId: stage.driver.id, requestNumber, note: "By phone" } };
    },
  },

  "POST /work-rest-entries": {
    writers: DRIVERS,
    inert: ["shiftId"],
    prepare: async (stage) => ({
      body: { shiftId: (await newShift(stage)).id, kind: "rest", startAt: nowOf(stage) },
    }),
  },
  "POST /rest-declarations": {
    writers: DRIVERS,
    prepare: (stage) => ({ body: lastSecond(stage) }),
  },
  "POST /work-rest-amendments": {
    writers: DRIVER_AND_COMPLY,
    prepare: (stage) => ({
      body: { driverId: stage.driver.id, kind: "rest", ...lastSecond(stage), reason: "Forgot" },
    }),
  },
  "PATCH /fatigue/drivers/:id": {
    writers: DRIVER_AND_COMPLY,
    prepare: ({ driver }) => ({ id: driver.id, body: { writtenDiary: true } }),
  },

  "POST /gps-batches": {
    writers: DRIVERS,
    inert: ["shiftId"],
    prepare: async (stage) => ({
      body: {
        shiftId: (await newShift(stage)).id,
        points: [{ at: nowOf(stage), lat: -27, lng: 153 }],
      },
    }),
  },
  "POST /tracking-notice-answers": {
    writers: DRIVERS,
    prepare: (stage) => ({ body: { version: NOTICE_VERSION, accepted: true, at: nowOf(stage) } }),
  },
};
