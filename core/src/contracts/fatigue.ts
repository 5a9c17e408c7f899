import { z } from "zod";
import { LIMIT_RANGES } from "../fatigue/company-limits";
import { MOST_DECLARED_SPANS } from "../fatigue/entry-checks";
import { DUTY_STATES, GAUGE_LEVELS } from "../fatigue/gauge";
import { RISKS } from "../fatigue/risk";
import { BASES, RULE_IDS } from "../fatigue/rules";
import { ENTRY_KINDS, ENTRY_SOURCES, RECORDED_KINDS, SHIFT_EDGES } from "../fatigue/timeline";
import { ZONES } from "../time/zones";
import {
  Id,
  IdParams,
  Instant,
  IsoTime,
  Note,
  numberWithin,
  pageOf,
  PageQuery,
  Reason,
  receiptFields,
  TimeZone,
} from "./common";
import type { Endpoints } from "./endpoint";

const Kind = z.enum(ENTRY_KINDS);
const Rule = z.enum(RULE_IDS);
const Basis = z.enum(BASES);
const BaseZone = z.enum(ZONES);

const RecordedPart = z.object({ kind: z.enum(RECORDED_KINDS), startAt: IsoTime, endAt: IsoTime });
export type RecordedPart = z.infer<typeof RecordedPart>;

/** A shift's start or end that someone typed. The count follows the shift's own times. */
const ShiftAmendment = z.object({
  id: z.string(),
  shiftId: z.string(),
  edge: z.enum(SHIFT_EDGES),
  /** When the checklist was opened, or the earlier end. Null for a shift that was still open. */
  fromAt: IsoTime.nullable(),
  toAt: IsoTime,
  /** What the record said between the two, where that was stored. */
  original: z.array(RecordedPart).nullable(),
  /** The shift's switches to work that this end left outside it. */
  replacedIds: z.array(z.string()),
  reason: z.string(),
  byName: z.string(),
  madeAt: IsoTime,
  /** Absent while it waits on a device. */
  receivedAt: IsoTime.optional(),
  selfApproved: z.boolean(),
});
export type ShiftAmendment = z.infer<typeof ShiftAmendment>;

export const WorkRestEntry = z.object({
  id: z.string(),
  driverId: z.string(),
  shiftId: z.string().nullable(),
  kind: Kind,
  startAt: IsoTime,
  /** Null for a switch, which lasts until the next one. */
  endAt: IsoTime.nullable(),
  source: z.enum(ENTRY_SOURCES),
  madeAt: IsoTime,
  /** An amendment's reason and author. */
  reason: z.string().nullable(),
  byName: z.string().nullable(),
  selfApproved: z.boolean(),
  /** What an amendment replaced, where that is known. */
  original: z.array(RecordedPart).optional(),
  ...receiptFields,
});
export type WorkRestEntry = z.infer<typeof WorkRestEntry>;

export const NewWorkRestEntry = z.object({
  id: Id.optional(),
  shiftId: Id.nullish(),
  kind: Kind,
  startAt: Instant,
  endAt: Instant.nullish(),
});

export const WorkRestQuery = PageQuery.extend({ driverId: Id.optional(), shiftId: Id.optional() });

const MOST_ORIGINAL_PARTS = 2_000;

/** Says what a stretch of time really was. With no `endAt`, it is still going. */
export const NewAmendment = z.object({
  id: Id.optional(),
  /** The caller, unless compliance names another driver. */
  driverId: Id.optional(),
  kind: Kind,
  startAt: Instant,
  endAt: Instant.nullish(),
  reason: Reason,
  madeAt: Instant.optional(),
  /** What the driver's own device showed for this time. Left out, it is what the server holds. */
  original: z
    .array(RecordedPart.extend({ startAt: Instant, endAt: Instant }))
    .max(MOST_ORIGINAL_PARTS, "An original has at most 2,000 parts")
    .optional(),
});

/** "Between these times I rested, apart from this work and what is already on record." */
export const NewDeclaration = z.object({
  id: Id.optional(),
  startAt: Instant,
  endAt: Instant,
  work: z
    .array(z.object({ id: Id.optional(), startAt: Instant, endAt: Instant }))
    .max(MOST_DECLARED_SPANS, `Declare at most ${MOST_DECLARED_SPANS} pieces of work at a time`)
    .default([]),
});

const BREACH_CLEARANCES = ["amendment", "late_entry", "misdated"] as const;
export type BreachClearance = (typeof BREACH_CLEARANCES)[number];

export const FatigueBreach = z.object({
  id: z.string(),
  driverId: z.string(),
  rule: Rule,
  basis: Basis,
  at: IsoTime,
  periodStart: IsoTime,
  periodEnd: IsoTime,
  allowed: z.number(),
  measured: z.number(),
  risk: z.enum(RISKS).nullable(),
  provisional: z.boolean(),
  foundAt: IsoTime,
  clearedAt: IsoTime.nullable(),
  clearedBy: z.enum(BREACH_CLEARANCES).nullable(),
});
export type FatigueBreach = z.infer<typeof FatigueBreach>;

const LimitValues = z.object({
  workIn5h30Min: z.number(),
  workIn8hMin: z.number(),
  workIn11hMin: z.number(),
  workIn24hMin: z.number(),
  restIn24hMin: z.number(),
  restBlockMin: z.number(),
  rolling24h: z.boolean(),
});

export const LimitsChange = z.object({
  from: IsoTime,
  limits: LimitValues,
  reason: z.string(),
  byName: z.string(),
});
export type LimitsChange = z.infer<typeof LimitsChange>;

export const FatigueLimits = LimitValues.extend({
  /** Some value is looser than standard hours. */
  custom: z.boolean(),
  /** How many changes have been made. */
  version: z.number(),
  /** The latest changes, newest first. */
  changes: z.array(LimitsChange),
});
export type FatigueLimits = z.infer<typeof FatigueLimits>;

export const FatigueLimitsPatch = z
  .object({
    workIn5h30Min: numberWithin(LIMIT_RANGES.workIn5h30Min),
    workIn8hMin: numberWithin(LIMIT_RANGES.workIn8hMin),
    workIn11hMin: numberWithin(LIMIT_RANGES.workIn11hMin),
    workIn24hMin: numberWithin(LIMIT_RANGES.workIn24hMin),
    restIn24hMin: numberWithin(LIMIT_RANGES.restIn24hMin),
    restBlockMin: numberWithin(LIMIT_RANGES.restBlockMin),
    rolling24h: z.boolean(),
    reason: Note,
    version: z.int(),
  })
  .partial();

/** What the count needs besides the entries. */
export const FatigueFacts = z.object({
  /** The log is whole from here on. */
  from: IsoTime,
  zone: BaseZone,
  writtenDiary: z.boolean(),
  /** What those two were before each change, oldest first. */
  formerSettings: z
    .array(z.object({ until: IsoTime, zone: BaseZone, writtenDiary: z.boolean() }))
    .optional(),
  knownSince: IsoTime.nullable(),
  /** The firm's changes to its limits, oldest first. Standard hours apply before them. */
  limits: z.array(LimitsChange.pick({ from: true, limits: true })),
  shifts: z.array(
    z.object({
      id: z.string(),
      workStartAt: IsoTime,
      endAt: IsoTime.nullable(),
      /** For an end dated too far ahead to be true: when it was received. */
      countsUntil: IsoTime.optional(),
      lightVehicle: z.boolean(),
    }),
  ),
  shiftAmendments: z.array(ShiftAmendment).optional(),
  breaches: z.array(FatigueBreach),
  /** Rests during which the truck was seen to move. GPS never edits them. */
  movedRests: z.array(z.object({ startAt: IsoTime, movedAt: IsoTime })),
});
export type FatigueFacts = z.infer<typeof FatigueFacts>;

/** Entries are in the order made, and reach back 28 days. */
export const fatigueOwnWork = { workRest: z.array(WorkRestEntry), fatigue: FatigueFacts };
export const WorkRestLog = z.object(fatigueOwnWork);
export type WorkRestLog = z.infer<typeof WorkRestLog>;

export const FatigueStatus = z.object({
  driverId: z.string(),
  driverName: z.string(),
  zone: BaseZone,
  state: z.enum(DUTY_STATES),
  since: IsoTime.nullable(),
  level: z.enum(GAUGE_LEVELS),
  workLeftMin: z.number(),
  legalLeftMin: z.number(),
  limit: z.object({ rule: Rule, basis: Basis, allowed: z.number() }),
  /** With no time left: when work can start again after resting from now. */
  nextStartAt: IsoTime.nullable(),
  historyConfirmed: z.boolean(),
  lastContactAt: IsoTime.nullable(),
  /** Records may not have arrived yet: the phone is silent on shift, or has been since a restore. */
  silent: z.boolean(),
});
export type FatigueStatus = z.infer<typeof FatigueStatus>;

export const DriverLog = WorkRestLog.extend({
  standing: FatigueStatus,
  /** Null when the driver's base is the organisation's. */
  baseZone: BaseZone.nullable(),
});
export type DriverLog = z.infer<typeof DriverLog>;

/** The log reaches back 35 days from `until`: a week to show, and the 28 days that decide it. */
export const DriverLogQuery = z.object({ until: Instant.optional() });

export const DriverFatiguePatch = z
  .object({ baseZone: TimeZone.nullable(), writtenDiary: z.boolean() })
  .partial();
export type DriverFatiguePatch = z.input<typeof DriverFatiguePatch>;

export const BreachQuery = PageQuery.extend({ driverId: Id.optional(), basis: Basis.optional() });

const MOST_ROSTER_ENTRIES = 20_000;

export const RosterCheck = z.object({
  timezone: TimeZone,
  work: z
    .array(z.tuple([Instant, Instant]))
    .max(MOST_ROSTER_ENTRIES, "A roster holds at most 20,000 entries"),
  now: Instant,
  counting: z.enum(["law", "spec"]).default("spec"),
});

export const RosterResult = z.object({
  breaches: z.array(z.object({ rule: Rule, at: IsoTime })),
  workLeftMin: z.number(),
});
export type RosterResult = z.infer<typeof RosterResult>;

export const fatigueApi = {
  recordEntry: {
    method: "POST",
    path: "/work-rest-entries",
    summary: "Switch between work and rest or, with endAt, record a past span",
    body: NewWorkRestEntry,
    answer: WorkRestEntry,
  },
  declareRest: {
    method: "POST",
    path: "/rest-declarations",
    summary: "Confirm that time outside shifts was rest, apart from the work listed",
    body: NewDeclaration,
    answer: WorkRestEntry,
  },
  amend: {
    method: "POST",
    path: "/work-rest-amendments",
    summary: "Amend work and rest with a reason, keeping the original",
    body: NewAmendment,
    fieldsSince: { original: 2 },
    answer: WorkRestEntry,
  },
  listEntries: {
    method: "GET",
    path: "/work-rest-entries",
    summary: "Work and rest entries, latest first: the firm's, or a driver's own",
    query: WorkRestQuery,
    answer: pageOf(WorkRestEntry),
  },
  checkRoster: {
    method: "POST",
    path: "/fatigue/check",
    summary: "Count any roster, storing nothing",
    body: RosterCheck,
    answer: RosterResult,
  },
  listDrivers: {
    method: "GET",
    path: "/fatigue/drivers",
    summary: "Every driver's time left, in one page",
    answer: pageOf(FatigueStatus),
  },
  getDriver: {
    method: "GET",
    path: "/fatigue/drivers/:id",
    summary: "A driver's work, rest and breaches over 35 days",
    params: IdParams,
    query: DriverLogQuery,
    answer: DriverLog,
  },
  editDriver: {
    method: "PATCH",
    path: "/fatigue/drivers/:id",
    summary: "Set a driver's base time zone or written diary",
    params: IdParams,
    body: DriverFatiguePatch,
    answer: DriverLog,
  },
  listBreaches: {
    method: "GET",
    path: "/fatigue/breaches",
    summary: "Apparent breaches, cleared ones included, latest first",
    query: BreachQuery,
    answer: pageOf(FatigueBreach),
  },
  getLimits: {
    method: "GET",
    path: "/fatigue/limits",
    summary: "The firm's own limits, and their changes",
    answer: FatigueLimits,
  },
  editLimits: {
    method: "PATCH",
    path: "/fatigue/limits",
    summary: "Change the firm's own limits from now on",
    body: FatigueLimitsPatch,
    answer: FatigueLimits,
  },
} as const satisfies Endpoints;
