import { DOCUMENT_STATUSES } from "@tjd/core/compliance/kinds";
import { licenceValidity } from "@tjd/core/compliance/licence";
import type { ComplianceItem } from "@tjd/core/contracts/compliance";
import type { InductionGrid, InductionRecord } from "@tjd/core/contracts/inductions";
import { inductionProgress, RECORD_STATUSES } from "@tjd/core/inductions/progress";
import { daysBetween } from "@tjd/core/time/calendar";
import type { Seen, Survey } from "./survey";
import { everyRow, reportRows, todayAt } from "./world";

function surveyDate(seen: Seen, survey: Survey, id: string, expiresAt: string | null): void {
  const daysLeft = expiresAt ? daysBetween(todayAt(seen), expiresAt) : Infinity;
  if (daysLeft <= 30) survey.cause("expiry", id, daysLeft < 0 ? "expired on" : "expires on");
}

function surveyGates({ board, phones }: Seen, survey: Survey, current: ComplianceItem[]): void {
  const expired = current.filter(({ state }) => state === "expired");
  for (const { id, flags } of [...board.drivers, ...board.vehicles]) {
    const kinds = flags.map(({ kind }) => kind);
    survey.status(`lapsed papers of ${id}`, {
      board: kinds.includes("document_expired"),
      register: expired.some(({ subjectId, kind }) => subjectId === id && kind !== "licence"),
    });
    survey.status(`lapsed licence of ${id}`, { board: kinds.includes("licence_expired") });
  }
  for (const { id, subjectId, state } of current.filter(({ kind }) => kind === "licence")) {
    survey.status(`lapsed licence of ${subjectId}`, { register: state === "expired" });
    survey.status(`licence in force of ${subjectId}`, { [id]: id });
  }
  for (const { user, documents } of phones) {
    survey.members(`${user.name}'s documents`, {
      phone: documents.filter(({ status }) => status === "current"),
      register: current.filter(({ subjectId }) => subjectId === user.id),
    });
  }
}

export async function surveyRegister(seen: Seen, survey: Survey): Promise<void> {
  const { office, users, vehicles, phones } = seen;
  const items = [];
  for (const status of DOCUMENT_STATUSES)
    items.push(...(await everyRow<ComplianceItem>(office, `/compliance-items?status=${status}`)));
  for (const { id, number, status, state } of items) {
    survey.status(`item ${number}`, { register: [status, status === "current" ? state : null] });
    if (status === "pending") survey.cause("review_waiting", id);
  }
  for (const row of await reportRows(seen, "complianceItems", ["number", "status", "expiry"]))
    survey.status(`item ${row.number}`, { report: [row.status, row.expiry] });

  const gone = [...users, ...vehicles].filter(({ active }) => !active).map(({ id }) => id);
  const current = items.filter(({ status }) => status === "current");
  const needed = current.filter(({ subjectId }) => !gone.includes(subjectId));
  survey.members("items due", {
    filter: await everyRow(office, "/compliance-items?due=true"),
    all: needed.filter(({ state }) => state !== "current"),
  });
  for (const { id, subjectId, expiresAt, dueOdometerKm } of needed) {
    surveyDate(seen, survey, id, expiresAt);
    if (dueOdometerKm === null) continue;
    const kmLeft = dueOdometerKm - vehicles.find((unit) => unit.id === subjectId)!.odometerKm;
    if (kmLeft <= 1_000) survey.cause("expiry", id, kmLeft <= 0 ? "was due" : "is due");
  }
  surveyGates(seen, survey, current);
  for (const { user, documents } of phones) {
    const { state } = licenceValidity(documents, todayAt(seen));
    survey.status(`lapsed licence of ${user.id}`, { phone: state === "expired" });
  }
}

async function surveyAttempts(seen: Seen, survey: Survey): Promise<void> {
  const records = await everyRow<InductionRecord>(seen.office, "/induction-records");
  for (const status of RECORD_STATUSES) {
    survey.members(`${status} attempts`, {
      filter: await everyRow(seen.office, `/induction-records?status=${status}`),
      all: records.filter((record) => record.status === status),
    });
  }
  survey.status("attempts", {
    list: records.map(({ status }) => status),
    report: (await reportRows(seen, "inductions", ["status"])).map(({ status }) => status),
  });
  for (const { id, status } of records)
    if (status === "pending") survey.cause("review_waiting", id);
}

/** The actions publish one induction, so a driver has one cell. */
export async function surveyInductions(seen: Seen, survey: Survey): Promise<void> {
  const { office, phones, board } = seen;
  const grid = await office.get<InductionGrid>("/induction-grid");
  const held = await everyRow<InductionRecord>(office, "/induction-records?held=all");
  for (const { user, inductions, inductionRecords } of phones) {
    const [cell = null] = grid.drivers.find(({ id }) => id === user.id)!.cells;
    const [asked = null] = inductions;
    survey.status(`${user.name}'s induction`, {
      grid: cell,
      phone: asked && inductionProgress(asked.redoBeforeVersion, inductionRecords, todayAt(seen)),
    });
    survey.status(`${user.name}'s place in the register`, {
      grid: cell && cell.validity !== "missing" ? [cell] : [],
      register: held.filter(({ userId }) => userId === user.id).map(({ progress }) => progress),
    });
    const { flags } = board.drivers.find(({ id }) => id === user.id)!;
    survey.status(`${user.name}'s want of an induction`, {
      grid: cell !== null && !["current", "due"].includes(cell.validity),
      board: flags.some(({ kind }) => kind === "induction_due"),
    });
  }
  survey.members("inductions due", {
    filter: await everyRow(office, "/induction-records?held=due"),
    all: held.filter(({ progress }) => progress!.validity !== "current"),
  });
  for (const { id, progress } of held) surveyDate(seen, survey, id, progress!.expiresAt);
  await surveyAttempts(seen, survey);
}
