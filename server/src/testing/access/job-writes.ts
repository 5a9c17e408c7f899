import type { Proof } from "@tjd/core/contracts/deliveries";
import { readBack } from "../../read-back/testing";
import { proofRequest } from "../../deliveries/testing";
import { jobRequest } from "../../jobs/testing";
import { checkLoad, loadCheckRequest } from "../../loads/testing";
import { uploadPhoto } from "../../media/testing";
import { addTrailer } from "../../vehicles/testing";
import { at, DISPATCH, every, OWN_OFFICE } from "./cast";
import { nowOf, type Stage, type Writing } from "./writing";

const OWN_DISPATCH = at("own", ...DISPATCH);
const DRIVER_AND_DISPATCH = at("own", "driver", ...DISPATCH);

const crewOf = async ({ admin, driver, truck }: Stage) => ({
  driverId: driver.id,
  vehicleId: truck.id,
  trailerIds: [(await addTrailer(admin)).id],
});

async function waitingLoad({ jobAt, driver }: Stage) {
  const job = await jobAt("at_pickup");
  return { jobId: job.id, checkId: (await checkLoad(driver, job)).id };
}

async function preauthorisedJob({ jobAt, admin }: Stage) {
  const job = await jobAt("at_pickup");
  await admin.post("/load-authorities", { jobId: job.id });
  return job;
}

/** A proof for a job that is not at its drop is kept as a conflict. */
async function conflict({ jobAt, driver }: Stage) {
  const job = await jobAt("scheduled");
  await driver.send("POST", "/proofs-of-delivery", proofRequest(job, driver.site.now()));
  return (await driver.list<Proof>(`/proofs-of-delivery?jobId=${job.id}`))[0]!;
}

async function atTheDrop(stage: Stage) {
  return {
    jobId: (await stage.jobAt("at_drop")).id,
    photoKeys: [await uploadPhoto(stage.by)],
    at: nowOf(stage),
  };
}

/** Writes about jobs, their loads and their deliveries. */
export const JOB_WRITES: Record<string, Writing> = {
  "POST /jobs": {
    writers: OWN_DISPATCH,
    prepare: async (stage) => ({ body: jobRequest(stage.by.site.now(), await crewOf(stage)) }),
  },
  "PATCH /jobs/:id": {
    writers: OWN_DISPATCH,
    prepare: async (stage) => ({ id: (await stage.jobAt("draft")).id, body: await crewOf(stage) }),
  },
  "DELETE /jobs/:id": {
    writers: OWN_DISPATCH,
    prepare: async ({ jobAt }) => ({ id: (await jobAt("draft")).id }),
  },
  "POST /job-events": {
    writers: DRIVER_AND_DISPATCH,
    prepare: async (stage) => ({
      body: { jobId: (await stage.jobAt("scheduled")).id, status: "accepted", at: nowOf(stage) },
    }),
  },
  "POST /job-sightings": {
    writers: every("driver"),
    inert: ["jobs"],
    prepare: async ({ jobAt }) => ({
      body: { jobs: [{ id: (await jobAt("scheduled")).id, version: 1 }] },
    }),
  },

  "POST /checklist-responses": {
    writers: ["own driver"],
    async prepare(stage) {
      const { vehicleId, trailerIds } = await crewOf(stage);
      return {
        body: await loadCheckRequest(stage.by, await stage.jobAt("at_pickup"), {
          vehicleId,
          trailerIds,
        }),
      };
    },
  },
  "POST /load-decisions": {
    writers: OWN_OFFICE,
    prepare: async (stage) => ({ body: { ...(await waitingLoad(stage)), approved: true } }),
  },
  "POST /load-code-approvals": {
    writers: ["own driver"],
    async prepare(stage) {
      const load = await waitingLoad(stage);
      return {
        body: {
          ...load,
          proof: await readBack(stage.admin, stage.driver, "load", load.checkId),
          at: nowOf(stage),
        },
      };
    },
  },
  "POST /load-photo-reviews": {
    writers: OWN_OFFICE,
    async prepare(stage) {
      const job = await preauthorisedJob(stage);
      return { body: { jobId: job.id, checkId: (await checkLoad(stage.driver, job)).id } };
    },
  },
  "POST /load-authorities": {
    writers: OWN_OFFICE,
    prepare: async ({ jobAt }) => ({ body: { jobId: (await jobAt("scheduled")).id } }),
  },
  "DELETE /jobs/:id/load-authority": {
    writers: OWN_OFFICE,
    prepare: async (stage) => ({ id: (await preauthorisedJob(stage)).id }),
  },

  "POST /proofs-of-delivery": {
    writers: DRIVER_AND_DISPATCH,
    prepare: async (stage) => ({
      body: {
        ...(await atTheDrop(stage)),
        receiverName: "Rita",
        signatureKey: await uploadPhoto(stage.by),
      },
    }),
  },
  "POST /failed-deliveries": {
    writers: DRIVER_AND_DISPATCH,
    prepare: async (stage) => ({ body: { ...(await atTheDrop(stage)), reason: "site_closed" } }),
  },
  "POST /proofs-of-delivery/:id/notes": {
    writers: OWN_DISPATCH,
    prepare: async (stage) => ({ id: (await conflict(stage)).id, body: { text: "Misspelt" } }),
  },
  "POST /proofs-of-delivery/:id/settlement": {
    writers: OWN_DISPATCH,
    prepare: async (stage) => ({
      id: (await conflict(stage)).id,
      body: { accept: false, reason: "Wrong job" },
    }),
  },
};
