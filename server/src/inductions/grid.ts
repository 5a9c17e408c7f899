import { DUE_WITHIN_DAYS } from "@tjd/core/compliance/expiry";
import type { Induction, InductionGrid } from "@tjd/core/contracts/inductions";
import { groupBy } from "@tjd/core/group-by";
import {
  governingAttempt,
  inductionProgress,
  isInducted,
  isRequiredOf,
  type InductionProgress,
} from "@tjd/core/inductions/progress";
import { plusDays, type CalendarDate } from "@tjd/core/time/calendar";
import { holdersOf } from "../accounts/queries";
import type { Read } from "../http/context";
import { attemptsThatCount, type CountedAttempt } from "./queries";
import { activeInductions } from "./template-queries";

interface Grid<Cell> {
  inductions: Induction[];
  drivers: { id: string; name: string; cells: (Cell | null)[] }[];
}

/** A cell for each induction in use that an active driver needs. */
async function gridOf<Cell>(
  { db, caller }: Read,
  counted: CountedAttempt[],
  cellOf: (redoBeforeVersion: number, attempts: CountedAttempt[]) => Cell,
): Promise<Grid<Cell>> {
  const inductions = await activeInductions(db, caller.orgId);
  const attempts = groupBy(counted, (attempt) => attempt.userId + attempt.inductionId);
  const drivers = (await holdersOf(db, caller.orgId, "drive")).map(({ id, name }) => ({
    id,
    name,
    cells: inductions.map((induction) =>
      isRequiredOf(induction, id)
        ? cellOf(induction.redoBeforeVersion, attempts.get(id + induction.id) ?? [])
        : null,
    ),
  }));
  return { inductions, drivers };
}

export async function inductionGrid(read: Read, date: CalendarDate): Promise<InductionGrid> {
  const counted = await attemptsThatCount(read.db, read.caller.orgId);
  return gridOf(read, counted, (redoBefore, attempts) =>
    inductionProgress(redoBefore, attempts, date),
  );
}

interface Holding {
  attempt: CountedAttempt;
  redoBeforeVersion: number;
  progress: InductionProgress;
}

/** The grid's cells that rest on a record, which are the register's inductions. */
export async function holdings(
  read: Read,
  today: CalendarDate,
  which: "all" | "due",
): Promise<Holding[]> {
  const lapsingBy = which === "due" ? plusDays(today, DUE_WITHIN_DAYS) : undefined;
  const counted = await attemptsThatCount(read.db, read.caller.orgId, lapsingBy);
  const { drivers } = await gridOf(read, counted, (redoBeforeVersion, attempts) => {
    const attempt = governingAttempt(redoBeforeVersion, attempts);
    const progress = inductionProgress(redoBeforeVersion, attempts, today);
    return attempt && { attempt, redoBeforeVersion, progress };
  });
  return drivers
    .flatMap(({ cells }) => cells.flatMap((cell) => cell ?? []))
    .filter(({ progress }) => which === "all" || progress.validity !== "current");
}

/** By driver, the titles of the required inductions that they do not hold on a date. */
export async function inductionGaps(
  read: Read,
  date: CalendarDate,
): Promise<Map<string, string[]>> {
  const { inductions, drivers } = await inductionGrid(read, date);
  return new Map(
    drivers.map(({ id, cells }) => [
      id,
      cells.flatMap((cell, place) => (cell && !isInducted(cell) ? [inductions[place]!.title] : [])),
    ]),
  );
}
