import type { DiaryDay, PartKind } from "@tjd/core/fatigue/diary";
import { explainBreach, NOT_A_WORK_DIARY } from "@tjd/core/fatigue/explain";
import type { ReadEntry } from "@tjd/core/fatigue/log";
import { isHistoryConfirmed } from "@tjd/core/fatigue/record";
import { covers, type Span } from "@tjd/core/fatigue/spans";
import { originalOf, spanOf } from "@tjd/core/fatigue/timeline";
import { refuse, type Refusal } from "@tjd/core/refusals";
import { describeDays } from "@tjd/core/reports/filters";
import { inWords } from "@tjd/core/reports/values";
import {
  formatDateTime,
  formatDay,
  formatDayTime,
  formatDuration,
  formatTime,
} from "@tjd/core/time/format";
import type { Zone } from "@tjd/core/time/zones";
import type { FastifyReply } from "fastify";
import { audit } from "../../audit/audit";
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
const BASIS_NAMES = { law: "Standard hours", company: "Company limit", diary: "Written diary" };
const CLEARANCES = {
  amendment: "Cleared by amendment",
  late_entry: "Cleared by entries that synced later",
};

function finding(diary: WorkDiary): string {
  const legal = diary.breaches.filter(([{ basis }]) => basis === "law").length;
  const other = diary.breaches.length - legal;
  if (legal + other > 0)
    return `Apparent breaches: ${legal} of standard hours, and ${other} of company or diary limits.`;
  if (diary.days.every(({ workMin }) => workMin === 0)) return "No work is recorded in these days.";
  return "The recorded work is within these limits.";
}

function summaryBlocks(driver: FatigueDriver, diary: WorkDiary, days: Days): Block[] {
  const { zone, lastContactAt } = driver;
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
          lastContactAt === null ? "Never" : formatDateTime(zone, lastContactAt),
        ],
      ],
    },
    { heading: "Limits checked" },
    { facts: limitFacts(diary) },
  ];
}

function breachRow(
  { zone, lastContactAt }: FatigueDriver,
  [breach, ...overlapping]: [FiledBreach, ...FiledBreach[]],
): string[] {
  const { at, basis, risk, clearedBy } = breach;
  const isUnconfirmed = !clearedBy && (lastContactAt ?? 0) < at;
  return [
    formatDateTime(zone, at),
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
  const { zone } = diary.record;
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
      unknownMin > 0 && `${formatDuration(unknownMin)} not recorded`,
      amendmentsIn(diary, day).length > 0 && "Amended",
      starting.some(({ source, kind }) => source === "declared" && kind === "work") &&
        "Includes declared work",
      starting.some(({ stored }) => stored.clockFlag) && "Device clock in doubt",
      ...diary.movedAt.filter(isInDay).map((at) => `Vehicle moved during a break at ${clock(at)}`),
    ),
  ];
}

const spanText = (zone: Zone, span: Span & { kind: PartKind }): string =>
  `${PART_NAMES[span.kind]}, ${formatDayTime(zone, span.start)} to ${formatDayTime(zone, span.end)}`;

function amendmentRow({ record, entries }: WorkDiary, amendment: ReadEntry): string[] {
  const { zone, shifts } = record;
  const { byName, selfApproved, reason } = amendment.stored;
  return [
    lines(formatDateTime(zone, amendment.madeAt), byName, selfApproved && "Self-approved"),
    lines(...originalOf(amendment, entries, shifts).map((span) => spanText(zone, span))),
    spanText(zone, { ...spanOf(amendment), kind: amendment.kind }),
    reason ?? "",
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
  return sendPdf(read, reply, `work-and-rest-${days.from}-to-${days.to}.pdf`, {
    title: `Work and rest: ${driver.name}`,
    zone: driver.zone,
    notice: NOT_A_WORK_DIARY,
    blocks: [
      ...summaryBlocks(driver, diary, days),
      { heading: "Apparent breaches" },
      {
        columns: ["Time", "Limit", "What happened"],
        rows: breaches.sort(([a], [b]) => a.at - b.at).map((group) => breachRow(driver, group)),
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
  });
}
