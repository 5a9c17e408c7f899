import { Done, IdParams, pageOf } from "@tjd/core/contracts/common";
import {
  JobLoadQuery,
  LoadAuthority,
  LoadCheck,
  LoadCounts,
  LoadDecision,
  LoadHistory,
  LoadQueueQuery,
  NewCodeApproval,
  NewLoadAuthority,
  NewLoadCheck,
  NewLoadDecision,
  NewPhotoReview,
  QueuedLoad,
} from "@tjd/core/contracts/loads";
import { photosOf } from "@tjd/core/loads/submission";
import { route, writeRoute, type Route } from "../http/route";
import { giveAuthority, withdrawAuthority } from "./authorities";
import { approveByCode, decideLoad, reviewPhotos } from "./decide";
import { decisionsOf } from "./queries";
import { countQueues, listQueue } from "./queue-queries";
import { loadHistoryOf, visibleChecks } from "./records";
import { submitCheck } from "./submit";

export const loadRoutes: Route[] = [
  writeRoute({
    method: "POST",
    url: "/checklist-responses",
    summary: "Submit a job's load check",
    access: ["drive"],
    body: NewLoadCheck,
    answer: LoadCheck,
    evidence: (body) => ({
      kind: "load_check",
      at: body.submittedAt,
      jobId: body.jobId,
      fileKeys: photosOf(body),
    }),
    handle: (write, { body }) => submitCheck(write, body),
  }),
  writeRoute({
    method: "POST",
    url: "/load-decisions",
    summary: "Approve or reject a waiting load check; the first decision wins",
    access: ["decide"],
    body: NewLoadDecision,
    answer: LoadDecision,
    handle: (write, { body }) => decideLoad(write, body),
  }),
  route({
    method: "GET",
    url: "/load-decisions",
    summary: "Every decision on a job's load, oldest first",
    access: "signedIn",
    query: JobLoadQuery,
    answer: pageOf(LoadDecision),
    async handle(read, { query }) {
      const checks = await visibleChecks(read, query.jobId);
      if (!checks) return undefined;
      const decisions = await decisionsOf(read.db, [query.jobId]);
      const items = decisions.filter(({ checkId }) => checks.some(({ id }) => id === checkId));
      return { items, nextCursor: null };
    },
  }),
  writeRoute({
    method: "POST",
    url: "/load-code-approvals",
    summary: "Approve a load check with the code that an approver read back",
    access: ["drive"],
    body: NewCodeApproval,
    answer: LoadDecision,
    evidence: ({ at, jobId }) => ({ kind: "load_code", at, jobId }),
    handle: (write, { body }) => approveByCode(write, body),
  }),
  writeRoute({
    method: "POST",
    url: "/load-photo-reviews",
    summary: "Review the photos of a load that was approved unseen, or raise a concern",
    access: ["decide"],
    body: NewPhotoReview,
    answer: LoadDecision,
    handle: (write, { body }) => reviewPhotos(write, body),
  }),
  writeRoute({
    method: "POST",
    url: "/load-authorities",
    summary: "Pre-authorise a job's load, for a pickup with no signal",
    access: ["decide"],
    body: NewLoadAuthority,
    answer: LoadAuthority,
    handle: (write, { body }) => giveAuthority(write, body),
  }),
  writeRoute({
    method: "DELETE",
    url: "/jobs/:id/load-authority",
    summary: "Withdraw a job's pre-authorisation",
    access: ["decide"],
    params: IdParams,
    answer: Done,
    handle: (write, { params }) => withdrawAuthority(write, params.id),
  }),
  route({
    method: "GET",
    url: "/jobs/:id/load-history",
    summary: "A job's load checks, with their decisions, photos and pre-authorisations",
    access: "signedIn",
    params: IdParams,
    answer: LoadHistory,
    handle: (read, { params }) => loadHistoryOf(read, params.id),
  }),
  route({
    method: "GET",
    url: "/load-queue",
    summary: "Loads waiting for a decision, or for a review of their photos, oldest first",
    access: ["decide"],
    query: LoadQueueQuery,
    answer: pageOf(QueuedLoad),
    handle: (read, { query }) => listQueue(read, query),
  }),
  route({
    method: "GET",
    url: "/load-queue/counts",
    summary: "How many loads each list holds",
    access: ["decide"],
    answer: LoadCounts,
    handle: (read) => countQueues(read),
  }),
];
