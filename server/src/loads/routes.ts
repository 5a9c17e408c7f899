import { checklistsApi } from "@tjd/core/contracts/checklists";
import { loadsApi } from "@tjd/core/contracts/loads";
import { photosOf } from "@tjd/core/loads/submission";
import { route, writeRoute, type Route } from "../http/route";
import { giveAuthority, withdrawAuthority } from "./authorities";
import { approveByCode, decideLoad, reviewPhotos } from "./decide";
import { decisionsOf } from "./queries";
import { countQueues, listQueue } from "./queue-queries";
import { loadHistoryOf, visibleChecks } from "./records";
import { listResponses } from "./responses";
import { recordLoading } from "./standing";
import { submitCheck } from "./submit";

/** Of all decisions, only a driver's approval of their own load is queued, and so has a time. */
const isFromOutbox = ({ approved, at }: { approved: boolean; at?: number }): boolean =>
  approved && at !== undefined;

export const loadRoutes: Route[] = [
  writeRoute(loadsApi.submitCheck, {
    access: ["drive"],
    evidence: (body) => ({
      kind: "load_check",
      at: body.submittedAt,
      jobId: body.jobId,
      fileKeys: photosOf(body),
    }),
    handle: (write, { body }) =>
      recordLoading(write, { ...body, at: body.submittedAt }, () => submitCheck(write, body)),
  }),
  route(checklistsApi.listResponses, {
    access: "signedIn",
    handle: (read, { query }) => listResponses(read, query),
  }),
  writeRoute(loadsApi.decide, {
    access: ["decide"],
    evidence: (body) =>
      isFromOutbox(body) ? { kind: "load_self_approval", at: body.at, jobId: body.jobId } : null,
    handle: (write, { body }) =>
      isFromOutbox(body)
        ? recordLoading(write, body, () => decideLoad(write, body))
        : decideLoad(write, body),
  }),
  route(loadsApi.listDecisions, {
    access: "signedIn",
    async handle(read, { query }) {
      const checks = await visibleChecks(read, query.jobId);
      if (!checks) return undefined;
      const decisions = await decisionsOf(read.db, [query.jobId]);
      const items = decisions.filter(({ checkId }) => checks.some(({ id }) => id === checkId));
      return { items, nextCursor: null };
    },
  }),
  writeRoute(loadsApi.approveByCode, {
    access: ["drive"],
    evidence: ({ at, jobId }) => ({ kind: "load_code", at, jobId }),
    handle: (write, { body }) => recordLoading(write, body, () => approveByCode(write, body)),
  }),
  writeRoute(loadsApi.reviewPhotos, {
    access: ["decide"],
    handle: (write, { body }) => reviewPhotos(write, body),
  }),
  writeRoute(loadsApi.giveAuthority, {
    access: ["decide"],
    handle: (write, { body }) => giveAuthority(write, body),
  }),
  writeRoute(loadsApi.withdrawAuthority, {
    access: ["decide"],
    handle: (write, { params }) => withdrawAuthority(write, params.id),
  }),
  route(loadsApi.history, {
    access: "signedIn",
    handle: (read, { params }) => loadHistoryOf(read, params.id),
  }),
  route(loadsApi.queue, {
    access: ["decide"],
    handle: (read, { query }) => listQueue(read, query),
  }),
  route(loadsApi.queueCounts, {
    access: ["decide"],
    handle: (read) => countQueues(read),
  }),
];
