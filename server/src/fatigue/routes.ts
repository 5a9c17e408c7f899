import { can } from "@tjd/core/access/roles";
import { IdParams, pageOf } from "@tjd/core/contracts/common";
import {
  BreachQuery,
  DriverFatiguePatch,
  DriverLog,
  DriverLogQuery,
  FatigueStatus,
  FatigueBreach,
  FatigueLimits,
  FatigueLimitsPatch,
  NewAmendment,
  NewDeclaration,
  NewWorkRestEntry,
  RosterCheck,
  RosterResult,
  WorkRestEntry,
  WorkRestQuery,
} from "@tjd/core/contracts/fatigue";
import { checkRoster } from "@tjd/core/fatigue/check";
import { isRefusal } from "@tjd/core/refusals";
import { iso } from "@tjd/core/time/iso";
import type { Read } from "../http/context";
import { route, writeRoute, type Route } from "../http/route";
import { listBreaches } from "./breach-queries";
import { amend, declareRest, logEntry } from "./entries";
import { listEntries } from "./entry-queries";
import { changeLimits, limitsOf } from "./limits";
import { changeDriverSettings, driverLog } from "./settings";
import { fatigueStatusesOf } from "./statuses";

/** A driver lists only their own, whomever they ask for. */
function scoped<Query extends { driverId?: string }>({ caller }: Read, query: Query): Query {
  return can(caller, "watch") ? query : { ...query, driverId: caller.id };
}

const entryRoutes = [
  writeRoute({
    method: "POST",
    url: "/work-rest-entries",
    summary: "Switch between work and rest or, with endAt, record a past span",
    access: ["drive"],
    body: NewWorkRestEntry,
    answer: WorkRestEntry,
    evidence: ({ startAt, shiftId }) => ({ kind: "work_rest_entry", at: startAt, shiftId }),
    handle: (write, { body }) => logEntry(write, body),
  }),
  writeRoute({
    method: "POST",
    url: "/rest-declarations",
    summary: "Confirm that time outside shifts was rest, apart from the work listed",
    access: ["drive"],
    body: NewDeclaration,
    answer: WorkRestEntry,
    evidence: ({ endAt }) => ({ kind: "rest_declaration", at: endAt }),
    handle: (write, { body }) => declareRest(write, body),
  }),
  writeRoute({
    method: "POST",
    url: "/work-rest-amendments",
    summary: "Amend work and rest with a reason, keeping the original",
    access: ["drive", "comply"],
    body: NewAmendment,
    answer: WorkRestEntry,
    evidence: ({ madeAt, startAt }) => ({ kind: "work_rest_amendment", at: madeAt ?? startAt }),
    handle: (write, { body }) => amend(write, body),
  }),
  route({
    method: "GET",
    url: "/work-rest-entries",
    summary: "Work and rest entries, latest first: the firm's, or a driver's own",
    access: "signedIn",
    query: WorkRestQuery,
    answer: pageOf(WorkRestEntry),
    handle: (read, { query }) => listEntries(read.db, read.caller.orgId, scoped(read, query)),
  }),
];

const countRoutes = [
  route({
    method: "POST",
    url: "/fatigue/check",
    summary: "Count any roster, storing nothing",
    access: "signedIn",
    body: RosterCheck,
    answer: RosterResult,
    async handle(_, { body: { timezone, work, ...roster } }) {
      const spans = work.map(([start, end]) => ({ start, end }));
      const result = checkRoster({ ...roster, zone: timezone, work: spans });
      if (isRefusal(result)) return result;
      return {
        ...result,
        breaches: result.breaches.map(({ rule, at }) => ({ rule, at: iso(at) })),
      };
    },
  }),
  route({
    method: "GET",
    url: "/fatigue/drivers",
    summary: "Every driver's time left, in one page",
    access: ["watch"],
    answer: pageOf(FatigueStatus),
    handle: async (read) => ({ items: await fatigueStatusesOf(read), nextCursor: null }),
  }),
  route({
    method: "GET",
    url: "/fatigue/drivers/:id",
    summary: "A driver's work, rest and breaches over 35 days",
    access: "signedIn",
    params: IdParams,
    query: DriverLogQuery,
    answer: DriverLog,
    handle: (read, { params, query }) => driverLog(read, params.id, query.until),
  }),
  writeRoute({
    method: "PATCH",
    url: "/fatigue/drivers/:id",
    summary: "Set a driver's base time zone or written diary",
    access: ["drive", "comply"],
    params: IdParams,
    body: DriverFatiguePatch,
    answer: DriverLog,
    handle: (write, { params, body }) => changeDriverSettings(write, params.id, body),
  }),
  route({
    method: "GET",
    url: "/fatigue/breaches",
    summary: "Apparent breaches, cleared ones included, latest first",
    access: "signedIn",
    query: BreachQuery,
    answer: pageOf(FatigueBreach),
    handle: (read, { query }) => listBreaches(read.db, read.caller.orgId, scoped(read, query)),
  }),
  route({
    method: "GET",
    url: "/fatigue/limits",
    summary: "The firm's own limits, and their changes",
    access: "signedIn",
    answer: FatigueLimits,
    handle: (read) => limitsOf(read),
  }),
  writeRoute({
    method: "PATCH",
    url: "/fatigue/limits",
    summary: "Change the firm's own limits from now on",
    access: ["comply"],
    body: FatigueLimitsPatch,
    answer: FatigueLimits,
    handle: (write, { body }) => changeLimits(write, body),
  }),
];

export const fatigueRoutes: Route[] = [...entryRoutes, ...countRoutes];
