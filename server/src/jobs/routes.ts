import { Done, IdParams, pageOf } from "@tjd/core/contracts/common";
import {
  Job,
  JobEdit,
  JobEvent,
  JobHistoryEntry,
  JobRecordsQuery,
  JobSightings,
  JobsQuery,
  JobSummary,
  NewJob,
  NewJobEvent,
  Place,
  PlacesQuery,
} from "@tjd/core/contracts/jobs";
import { refuse } from "@tjd/core/refusals";
import { route, writeRoute, type Route } from "../http/route";
import { findVisibleJob, listForJob } from "./access";
import { createJob } from "./create";
import { markSeen } from "./device-queries";
import { editJob, removeJob } from "./edit";
import { listEvents } from "./event-queries";
import { listJobs } from "./list-queries";
import { moveJob } from "./move";
import { presentJob } from "./present";
import { findPlaces } from "./search-queries";

export const jobRoutes: Route[] = [
  route({
    method: "GET",
    url: "/jobs",
    summary: "The jobs that a firm owns or carries, or a driver's own, by the window's start",
    access: "signedIn",
    query: JobsQuery,
    answer: pageOf(JobSummary),
    handle: (read, { query }) => listJobs(read, query),
  }),
  route({
    method: "GET",
    url: "/jobs/:id",
    summary: "One job",
    access: "signedIn",
    params: IdParams,
    answer: Job,
    async handle(read, { params }) {
      const job = await findVisibleJob(read, params.id);
      return job ? presentJob(read, job) : refuse("not_found", "Job");
    },
  }),
  writeRoute({
    method: "POST",
    url: "/jobs",
    summary: "Create a job. With a driver and a vehicle it is scheduled",
    access: ["dispatch"],
    body: NewJob,
    answer: Job,
    handle: (write, { body }) => createJob(write, body),
  }),
  writeRoute({
    method: "PATCH",
    url: "/jobs/:id",
    summary: "Change a job's booking, or its driver, vehicle and plan",
    access: ["dispatch"],
    params: IdParams,
    body: JobEdit,
    answer: Job,
    handle: (write, { params, body }) => editJob(write, params.id, body),
  }),
  writeRoute({
    method: "DELETE",
    url: "/jobs/:id",
    summary: "Delete a draft that was never scheduled or offered",
    access: ["dispatch"],
    params: IdParams,
    answer: Done,
    handle: (write, { params }) => removeJob(write, params.id),
  }),
  route({
    method: "GET",
    url: "/job-places",
    summary: "Addresses from the firm's earlier jobs, most recently used first",
    access: ["dispatch"],
    query: PlacesQuery,
    answer: pageOf(Place),
    handle: async (read, { query }) => ({
      items: await findPlaces(read, query.search),
      nextCursor: null,
    }),
  }),
  route({
    method: "GET",
    url: "/job-events",
    summary: "One job's history in order, or the latest events of the jobs that the firm carries",
    access: "signedIn",
    query: JobRecordsQuery,
    answer: pageOf(JobHistoryEntry),
    handle: (read, { query }) =>
      listForJob(read, query.jobId, (job) => listEvents(read, job, query)),
  }),
  writeRoute({
    method: "POST",
    url: "/job-events",
    summary: "Move a job: take a step, decline it (to draft), undo a step, or cancel it",
    access: ["drive", "dispatch"],
    body: NewJobEvent,
    answer: JobEvent,
    evidence: ({ jobId, at }) => ({ kind: "job_event", jobId, at }),
    stamped: true,
    handle: (write, { body }) => moveJob(write, body),
  }),
  writeRoute({
    method: "POST",
    url: "/job-sightings",
    summary: "Say which versions of its jobs the driver's device has stored",
    access: ["drive"],
    body: JobSightings,
    answer: Done,
    async handle(write, { body }) {
      await markSeen(write, body);
      return { ok: true as const };
    },
  }),
];
