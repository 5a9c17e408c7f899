import { jobsApi } from "@tjd/core/contracts/jobs";
import { refuse } from "@tjd/core/refusals";
import { route, writeRoute, type Route } from "../http/route";
import { findVisibleJob, listForJob } from "./access";
import { createJob } from "./create";
import { markSeen } from "./device-queries";
import { editJob, removeJob } from "./edit";
import { listEvents } from "./event-queries";
import { listJobs } from "./list-queries";
import { requestMove } from "./unheard";
import { presentJob } from "./present";
import { listRevisions } from "./revisions";
import { findPlaces } from "./search-queries";

export const jobRoutes: Route[] = [
  route(jobsApi.list, {
    access: "signedIn",
    handle: (read, { query }) => listJobs(read, query),
  }),
  route(jobsApi.get, {
    access: "signedIn",
    async handle(read, { params }) {
      const job = await findVisibleJob(read, params.id);
      return job ? presentJob(read, job) : refuse("not_found", "Job");
    },
  }),
  writeRoute(jobsApi.create, {
    access: ["dispatch"],
    handle: (write, { body }) => createJob(write, body),
  }),
  writeRoute(jobsApi.edit, {
    access: ["dispatch"],
    handle: (write, { params, body }) => editJob(write, params.id, body),
  }),
  writeRoute(jobsApi.remove, {
    access: ["dispatch"],
    handle: (write, { params }) => removeJob(write, params.id),
  }),
  route(jobsApi.listChanges, {
    access: ["watch"],
    async handle(read, { params }) {
      const job = await findVisibleJob(read, params.id);
      if (!job) return refuse("not_found", "Job");
      return { items: await listRevisions(read, job), nextCursor: null };
    },
  }),
  route(jobsApi.findPlaces, {
    access: ["dispatch"],
    handle: async (read, { query }) => ({
      items: await findPlaces(read, query.search),
      nextCursor: null,
    }),
  }),
  route(jobsApi.listEvents, {
    access: "signedIn",
    handle: (read, { query }) =>
      listForJob(read, query.jobId, (job) => listEvents(read, job, query)),
  }),
  writeRoute(jobsApi.move, {
    access: ["drive", "dispatch"],
    evidence: ({ jobId, at }) => ({ kind: "job_event", jobId, at }),
    handle: (write, { body }) => requestMove(write, body),
  }),
  writeRoute(jobsApi.reportSightings, {
    access: ["drive"],
    async handle(write, { body }) {
      await markSeen(write, body);
      return { ok: true as const };
    },
  }),
];
