import { can } from "@tjd/core/access/roles";
import { fatigueApi } from "@tjd/core/contracts/fatigue";
import { isRefusal } from "@tjd/core/refusals";
import { iso } from "@tjd/core/time/iso";
import type { Read } from "../http/context";
import { route, writeRoute, type Route } from "../http/route";
import { amend } from "./amendments";
import { listBreaches } from "./breach-queries";
import { rosterCheck } from "./calculations";
import { declareRest, logEntry } from "./entries";
import { listEntries } from "./entry-queries";
import { changeLimits, limitsOf } from "./limits";
import { changeDriverSettings, driverLog } from "./settings";
import { fatigueStatusesOf } from "./statuses";

/** A driver lists only their own, whomever they ask for. */
function scoped<Query extends { driverId?: string }>({ caller }: Read, query: Query): Query {
  return can(caller, "watch") ? query : { ...query, driverId: caller.id };
}

const entryRoutes = [
  writeRoute(fatigueApi.recordEntry, {
    access: ["drive"],
    evidence: ({ startAt, shiftId }) => ({ kind: "work_rest_entry", at: startAt, shiftId }),
    handle: (write, { body }) => logEntry(write, body),
  }),
  writeRoute(fatigueApi.declareRest, {
    access: ["drive"],
    evidence: ({ endAt }) => ({ kind: "rest_declaration", at: endAt }),
    handle: (write, { body }) => declareRest(write, body),
  }),
  writeRoute(fatigueApi.amend, {
    access: ["drive", "comply"],
    evidence: ({ madeAt, startAt }) => ({ kind: "work_rest_amendment", at: madeAt ?? startAt }),
    handle: (write, { body }) => amend(write, body),
  }),
  route(fatigueApi.listEntries, {
    access: "signedIn",
    handle: (read, { query }) => listEntries(read.db, read.caller.orgId, scoped(read, query)),
  }),
];

const countRoutes = [
  route(fatigueApi.checkRoster, {
    access: "signedIn",
    async handle({ env, caller }, { body: { timezone, work, ...roster } }) {
      const result = await env.calculate(caller.orgId, rosterCheck, {
        ...roster,
        zone: timezone,
        edges: work.flat(),
      });
      if (isRefusal(result)) return result;
      return {
        ...result,
        breaches: result.breaches.map(({ rule, at }) => ({ rule, at: iso(at) })),
      };
    },
  }),
  route(fatigueApi.listDrivers, {
    access: ["watch"],
    handle: async (read) => ({ items: await fatigueStatusesOf(read), nextCursor: null }),
  }),
  route(fatigueApi.getDriver, {
    access: "signedIn",
    handle: (read, { params, query }) => driverLog(read, params.id, query.until),
  }),
  writeRoute(fatigueApi.editDriver, {
    access: ["drive", "comply"],
    handle: (write, { params, body }) => changeDriverSettings(write, params.id, body),
  }),
  route(fatigueApi.listBreaches, {
    access: "signedIn",
    handle: (read, { query }) => listBreaches(read.db, read.caller.orgId, scoped(read, query)),
  }),
  route(fatigueApi.getLimits, {
    access: "signedIn",
    handle: (read) => limitsOf(read),
  }),
  writeRoute(fatigueApi.editLimits, {
    access: ["comply"],
    handle: (write, { body }) => changeLimits(write, body),
  }),
];

export const fatigueRoutes: Route[] = [...entryRoutes, ...countRoutes];
