import type { BreachClearance, RecordedPart } from "@tjd/core/contracts/fatigue";
import type { Risk } from "@tjd/core/fatigue/risk";
import type { Basis, CompanyLimits, RuleId } from "@tjd/core/fatigue/rules";
import type { Former } from "@tjd/core/fatigue/settings";
import type { EntryKind, EntrySource, ShiftEdge } from "@tjd/core/fatigue/timeline";
import type { Zone } from "@tjd/core/time/zones";
import { flag, instant, integer, json, nullable, ref, table, text, withDefault } from "../table";
import { receiptColumns } from "./columns";

/** A null end is still going. */
export type StoredSpan = [start: number, end: number | null];

/** What the entries and shifts add up to over the last 28 days. */
export interface RecentWork {
  work: StoredSpan[];
  /** Only those that bear on the present. */
  shifts: [...StoredSpan, lightVehicle: boolean][];
}

export interface DriverChoices {
  /** Null for the firm's zone. */
  baseZone: Zone | null;
  writtenDiary: boolean;
}

export const fatigueTables = {
  workRestEntries: table({
    id: text(),
    orgId: ref("organisations"),
    driverId: ref("users"),
    /** Its place among the driver's entries, in order of arrival. */
    position: integer(),
    /** No foreign key: it may name a shift that has not arrived yet. */
    shiftId: nullable(text()),
    kind: text<EntryKind>(),
    source: text<EntrySource>(),
    startAt: instant(),
    endAt: nullable(instant()),
    /** `endAt`, or the instant of a switch. */
    reachesTo: instant(),
    madeAt: instant(),
    reason: nullable(text()),
    byUserId: ref("users"),
    selfApproved: flag(),
    /** What an amendment replaced. */
    original: nullable(json<RecordedPart[]>()),
    ...receiptColumns,
  })
    .appendOnly()
    .index("byDriverReach", ["driverId", "reachesTo"])
    .index("byDriver", ["driverId", "startAt", "id"])
    .index("byTime", ["orgId", "startAt", "id"])
    .index("byShift", ["shiftId", "orgId", "startAt", "id"], '"shiftId" is not null'),
  /** Each start or end of a shift that someone typed, with what it replaced. */
  shiftAmendments: table({
    id: text(),
    driverId: ref("users"),
    shiftId: ref("shifts"),
    edge: text<ShiftEdge>(),
    fromAt: nullable(instant()),
    toAt: instant(),
    original: nullable(json<RecordedPart[]>()),
    replacedIds: json<string[]>(),
    /** The latest of its times, and of its shift's entries. */
    reachesTo: instant(),
    reason: text(),
    byUserId: ref("users"),
    selfApproved: flag(),
    madeAt: instant(),
    receivedAt: instant(),
  })
    .appendOnly()
    .index("byDriverReach", ["driverId", "reachesTo"]),
  /** A driver's settings, and what the last check of their hours left for the next. */
  fatigueDrivers: table({
    driverId: ref("users"),
    orgId: ref("organisations"),
    baseZone: nullable(text<Zone>()),
    writtenDiary: withDefault(flag(), 0),
    /** What those two were before each change, oldest first. */
    formerChoices: nullable(json<Former<DriverChoices>[]>()),
    entryCount: withDefault(integer(), 0),
    knownSince: nullable(instant()),
    recent: nullable(json<RecentWork>()),
    /** When the sweep must look again, and from when. */
    dueAt: nullable(instant()),
    checkFrom: nullable(instant()),
    /** Why that look will clear breaches, when it is not for entries that came late. */
    checkCause: nullable(text<BreachClearance>()),
    /** The phone's last contact, while a breach waits for the next one to confirm it. */
    silentSince: nullable(instant()),
  })
    .keyedBy("driverId")
    .index("byOrg", ["orgId"])
    .index("byCheckDue", ["dueAt"], '"dueAt" is not null')
    .index("bySilence", ["silentSince"], '"silentSince" is not null'),
  fatigueBreaches: table({
    id: text(),
    orgId: ref("organisations"),
    driverId: ref("users"),
    rule: text<RuleId>(),
    basis: text<Basis>(),
    at: instant(),
    periodStart: instant(),
    periodEnd: instant(),
    allowed: integer(),
    measured: integer(),
    risk: nullable(text<Risk>()),
    provisional: flag(),
    foundAt: instant(),
    clearedAt: nullable(instant()),
    clearedBy: nullable(text<BreachClearance>()),
  })
    .index("byDriverPeriod", ["driverId", "periodEnd"])
    .index("byTime", ["orgId", "at", "id"])
    .index("byDriver", ["orgId", "driverId", "at", "id"]),
  fatigueLimits: table({
    orgId: ref("organisations"),
    version: integer(),
    fromAt: instant(),
    limits: json<CompanyLimits>(),
    reason: text(),
    byUserId: ref("users"),
  })
    .keyedBy("orgId", "version")
    .appendOnly(),
};
