import type { Amendment, ShiftTimeChange } from "@tjd/core/fatigue/amendments";
import type { DiaryDay, PartKind } from "@tjd/core/fatigue/diary";
import { explainBreach, NOT_A_WORK_DIARY } from "@tjd/core/fatigue/explain";
import { isHistoryConfirmed } from "@tjd/core/fatigue/record";
import { zoneOnDayOf } from "@tjd/core/fatigue/settings";
import { covers, type Span } from "@tjd/core/fatigue/spans";
import { refuse, type Refusal } from "@tjd/core/refusals";
import { describeDays } from "@tjd/core/reports/filters";
import { inWords } from "@tjd/core/reports/values";
import { isTimeInDoubt } from "@tjd/core/time/device-clock";
import {
  formatDateTime,
  formatDay,
  formatDayTime,
  formatDuration,
  formatTime,
} from "@tjd/core/time/format";
import { zoneCity, type Zone } from "@tjd/core/time/zones";
import type { FastifyReply } from "fastify";
import { audit } from "../../audit/audit";
import { namesOf } from "../../db/names";
import { fatigueDriver, type FatigueDriver } from "../../fatigue/driver-queries";
import type { Read } from "../../http/context";
import type { Block } from "../pdf/content";
import { sendPdf } from "../pdf/send";
import {
  amendmentsIn,
  minutesOf,
  workDiaryOf,
  type Days,
  type FiledBreach,
  type WorkDiary,
} from "../work-diary";
import { limitFacts } from "./fatigue-limits";
import { refusedBlocks } from "./refused";
import { lines } from "./wording";

/** Refused records of these kinds speak of a driver's hours. */
const ABOUT_HOURS = [
  "shift_checklist",
  "shift_end",
  "work_rest_entry",
  "rest_declaration",
  "work_rest_amendment",
];

const PART_NAMES: Record<PartKind, string> = {
  work: "Work",
  rest: "Rest",
  pause: "Short stop",
  unknown: "Not recorded",
};
const EDGE_NAMES = {
  start: { from: "Checklist opened", to: "Work started" },
  end: { from: "Shift ended", to: "Shift ended" },
};
const BASIS_NAMES = { law: "Standard hours", company: "Company limit", diary: "Written diary" };
const CLEARANCES = {
  amendment: "Cleared by amendment",
  late_entry: "Cleared by entries that synced later",
  misdated: "Cleared, as the work had been dated ahead of time",
};

function finding(diary: WorkDiary): string {
  const legal = diary.breaches.filter(([{ basis }]) => basis === "law").length;
  const other = diary.breaches.length - legal;
  const amendedAway = diary.amendedAway.length;
  if (legal + other + amendedAway > 0) {
    return lines(
      legal + other > 0
        ? `Apparent breaches: ${legal} of standard hours, and ${other} of company or diary limits.`
        : "No apparent breach stands in the record as amended.",
      amendedAway > 0 && `Apparent breaches cleared by amendment: ${amendedAway}.`,
    );
  }
  if (diary.days.every(({ workMin }) => workMin === 0)) return "No work is recorded in these days.";
  const isAmended = amendmentsIn(diary, diary).length > 0;
  return `The recorded work${isAmended ? ", as amended," : ""} is within these limits.`;
}

function summaryBlocks(driver: FatigueDriver, diary: WorkDiary, days: Days): Block[] {
  const { lastContactAt } = driver;
  const workMin = diary.days.reduce((sum, day) => sum + day.workMin, 0);
  const incomplete =
    "History incomplete: not all work in the 14 days before these is on record, so the longer limits may be understated.";
  return [
    { text: NOT_A_WORK_DIARY, warning: true },
    {
      facts: [
        ["Days", describeDays(days)],
        ["Total work", formatDuration(workMin)],
        [
          "Finding",
          lines(finding(diary), !isHistoryConfirmed(diary.record, diary.start) && incomplete),
        ],
        [
          "Device last heard from",
          lastContactAt === null ? "Never" : formatDateTime(diary.zone, lastContactAt),
        ],
      ],
    },
    { heading: "Limits checked" },
    { facts: limitFacts(diary) },
  ];
}

const earlierBase = (diary: WorkDiary, zone: Zone): string | false =>
  zone !== diary.zone && `Base time: ${zoneCity(zone)}`;

function breachRow(
  { lastContactAt }: FatigueDriver,
  diary: WorkDiary,
  [breach, ...overlapping]: [FiledBreach, ...FiledBreach[]],
): string[] {
  const { at, basis, risk, clearedBy } = breach;
  const zone = zoneOnDayOf(diary.record, at);
  const isUnconfirmed = !clearedBy && (lastContactAt ?? 0) < at;
  return [
    lines(formatDateTime(zone, at), earlierBase(diary, zone)),
    lines(BASIS_NAMES[basis], risk && `${inWords(risk)} risk`),
    lines(
      explainBreach(breach, zone),
      overlapping.length > 0 && `Overlapping periods that failed too: ${overlapping.length}.`,
      isUnconfirmed && "Unconfirmed: no contact with the driver's device since before this.",
      clearedBy && `${CLEARANCES[clearedBy]}.`,
    ),
  ];
}

function dayRow(diary: WorkDiary, day: DiaryDay): string[] {
  const { zone } = day;
  const clock = (at: number): string => (at === day.end ? "24:00" : formatTime(zone, at));
  const isInDay = (at: number): boolean => covers(day, at);
  const starting = diary.entries.filter(({ startAt }) => isInDay(startAt));
  const unknownMin = minutesOf(day, "unknown");
  return [
    `${formatDay(day.date)} ${day.date.slice(0, 4)}`,
    formatDuration(day.workMin),
    formatDuration(day.restMin),
    lines(
      ...day.parts.map(
        ({ start, end, kind }) => `${clock(start)}–${clock(end)} ${PART_NAMES[kind]}`,
      ),
    ),
    lines(
      earlierBase(diary, zone),
      unknownMin > 0 && `${formatDuration(unknownMin)} not recorded`,
      amendmentsIn(diary, day).length > 0 && "Amended",
      starting.some(({ source, kind }) => source === "declared" && kind === "work") &&
        "Includes declared work",
      starting.some(({ stored }) => isTimeInDoubt(stored)) && "Device clock in doubt",
      ...diary.movedAt.filter(isInDay).map((at) => `Vehicle moved during a break at ${clock(at)}`),
    ),
  ];
}

const spanText = (zone: Zone, span: Span & { kind: PartKind }): string =>
  `${PART_NAMES[span.kind]}, ${formatDayTime(zone, span.start)} to ${formatDayTime(zone, span.end)}`;

function replacedTimeText(zone: Zone, { edge, fromAt }: ShiftTimeChange): string {
  if (fromAt === null) return "Shift still open";
  return `${EDGE_NAMES[edge].from} ${formatDayTime(zone, fromAt)}`;
}

function amendmentRow(diary: WorkDiary, amendment: Amendment): string[] {
  const zone = zoneOnDayOf(diary.record, amendment.start);
  const { change, original, byName, selfApproved, reason, receivedLateAt } = amendment;
  const isShiftTime = "edge" in change;
  return [
    lines(
      formatDateTime(zone, amendment.madeAt),
      byName,
      selfApproved && "Self-approved",
      receivedLateAt !== null && `Received ${formatDateTime(zone, receivedLateAt)}`,
      earlierBase(diary, zone),
    ),
    lines(
      isShiftTime ? replacedTimeText(zone, change) : !original && "Not stored at the time",
      ...(original ?? []).map((part) => spanText(zone, part)),
    ),
    isShiftTime
      ? `${EDGE_NAMES[change.edge].to} ${formatDayTime(zone, change.toAt)}`
      : spanText(zone, { ...amendment, ...change }),
    reason,
  ];
}

export async function sendWorkAndRest(
  read: Read,
  driverId: string,
  days: Days,
  reply: FastifyReply,
): Promise<FastifyReply | Refusal> {
  const driver = await fatigueDriver(read.db, driverId);
  if (driver?.orgId !== read.caller.orgId) return refuse("not_found", "Driver");
  const diary = await workDiaryOf(read, driver, days);
  const after = { name: driver.name, file: "Work and rest PDF", ...days };
  await audit(read, { action: "exported", subjectKind: "user", subjectId: driverId, after });
  const breaches = [...diary.breaches, ...diary.cleared.map((breach): [FiledBreach] => [breach])];
  const nameAt = await namesOf(read.db, [driverId]);
  const names = new Set([diary.start, diary.end].map((at) => nameAt(driverId, at)));
  return sendPdf(read, reply, `work-and-rest-${days.from}-to-${days.to}.pdf`, async () => ({
    title: `Work and rest: ${[...names].join(", later ")}`,
    zone: diary.zone,
    notice: NOT_A_WORK_DIARY,
    blocks: [
      ...summaryBlocks(driver, diary, days),
      { heading: "Apparent breaches" },
      {
        columns: ["Time", "Limit", "What happened"],
        rows: breaches
          .sort(([a], [b]) => a.at - b.at)
          .map((group) => breachRow(driver, diary, group)),
        ifEmpty: "None in the recorded work.",
      },
      { heading: "Amendments" },
      {
        columns: ["Made", "The record said", "Amended to", "Reason"],
        rows: amendmentsIn(diary, diary).map((amendment) => amendmentRow(diary, amendment)),
        ifEmpty: "None.",
      },
      { heading: "Each day" },
      {
        columns: ["Day", "Work", "Rest", "Record", "Remarks"],
        rows: diary.days.map((day) => dayRow(diary, day)),
        ifEmpty: "These days are still to come.",
      },
      ...(await refusedBlocks(read, { userId: driverId, kinds: ABOUT_HOURS, during: diary })),
    ],
  }));
}
