import { DUE_WITHIN_DAYS, DUE_WITHIN_KM, type ExpiryState } from "@tjd/core/compliance/expiry";
import { plusDays, type CalendarDate } from "@tjd/core/time/calendar";
import { sql, type RawBuilder } from "kysely";

function kmLeftOf(table: string): RawBuilder<number | null> {
  const item = sql.table(table);
  return sql`(${item}."dueOdometerKm"
    - (select "odometerKm" from vehicles where vehicles.id = ${item}."subjectId"))`;
}

/** Core's `documentState` for a row of `table`, put to the database so that it can filter by it. */
export function documentStateOf(table: string, today: CalendarDate): RawBuilder<ExpiryState> {
  const [item, kmLeft] = [sql.table(table), kmLeftOf(table)];
  return sql`(case
    when ${item}."expiresAt" < ${today} or ${kmLeft} <= 0 then 'expired'
    when ${item}."expiresAt" <= ${plusDays(today, DUE_WITHIN_DAYS)}
      or ${kmLeft} <= ${DUE_WITHIN_KM} then 'due'
    else 'current' end)`;
}

/** Core's `dueOrder`, likewise, so that it can page by it. */
export function dueOrderOf(table: string, today: CalendarDate): RawBuilder<string> {
  const [item, kmLeft] = [sql.table(table), kmLeftOf(table)];
  return sql`case when ${item}."dueOdometerKm" is null then ${item}."sortDate"
    when ${kmLeft} <= 0 then ''
    when ${kmLeft} <= ${DUE_WITHIN_KM} and ${item}."sortDate" > ${today} then ${today}
    else ${item}."sortDate" end`;
}
