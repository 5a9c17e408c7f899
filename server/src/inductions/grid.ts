import type { InductionGrid } from "@tjd/core/contracts/inductions";
import { groupBy } from "@tjd/core/group-by";
import { inductionProgress, isInducted, isRequiredOf } from "@tjd/core/inductions/progress";
import type { CalendarDate } from "@tjd/core/time/calendar";
import { holdersOf } from "../accounts/queries";
import type { Read } from "../http/context";
import { attemptsThatCount } from "./queries";
import { activeInductions } from "./template-queries";

export async function inductionGrid(
  { db, caller }: Read,
  date: CalendarDate,
): Promise<InductionGrid> {
  const inductions = await activeInductions(db, caller.orgId);
  const attempts = groupBy(
    await attemptsThatCount(db, caller.orgId),
    (attempt) => attempt.userId + attempt.inductionId,
  );
  const drivers = (await holdersOf(db, caller.orgId, "drive")).map(({ id, name }) => ({
    id,
    name,
    cells: inductions.map((induction) =>
      isRequiredOf(induction, id)
        ? inductionProgress(
            induction.redoBeforeVersion,
            attempts.get(id + induction.id) ?? [],
            date,
          )
        : null,
    ),
  }));
  return { inductions, drivers };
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
