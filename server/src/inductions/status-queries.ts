import type { CalendarDate } from "@tjd/core/time/calendar";
import { sql, type RawBuilder } from "kysely";

/** Core's `recordStatus` for a row of `table`, put to the database so that it can filter by it. */
export function recordStatusOf(table: string, today: CalendarDate): RawBuilder<string> {
  const record = sql.table(table);
  return sql<string>`(case
    when ${record}.stage = 'withdrawn' then 'withdrawn'
    when ${record}.stage in ('failed', 'rejected') then 'rejected'
    when ${record}."inductionVersion" < (select taken."redoBeforeVersion" from inductions taken
      where taken.id = ${record}."inductionId") then 'redo'
    when ${record}.stage = 'files_rejected' then 'rejected'
    when ${record}.stage = 'approved' and ${record}."expiresAt" < ${today} then 'expired'
    else ${record}.stage end)`;
}
