import type { Filter, Range } from "@tjd/core/reports/filters";
import { instantAt, plusDays } from "@tjd/core/time/calendar";
import { sql } from "kysely";
import type { DialectName } from "../../db/dialect";
import type { Read } from "../../http/context";
import type { Sql } from "./source";

export const allOf = (conditions: Sql[]): Sql => sql.join(conditions, sql` and `);

/** SQLite folds the case of ASCII only, so the pattern spells out both cases of each letter. */
function contains(dialect: DialectName, value: Sql, text: string): Sql {
  const pattern = (escape: (character: string) => string): string =>
    Array.from(text, (character) => {
      const cases = [character.toLowerCase(), character.toUpperCase()];
      return cases[0] === cases[1]
        ? escape(character)
        : `[${character}${cases.filter((one) => one.length === character.length).join("")}]`;
    }).join("");
  return dialect === "sqlite"
    ? sql`${value} glob ${`*${pattern((one) => one.replace(/[*?[]/, "[$&]"))}*`}`
    : sql`${value} ~ ${pattern((one) => one.replace(/[$()*+.?[\\\]^{|}]/, "\\$&"))}`;
}

function within<End>(
  value: Sql,
  { from, to }: Range<End>,
  bound: (end: End, isLast: boolean) => Sql,
): Sql {
  return allOf([
    ...(from === undefined ? [] : [sql`${value} >= ${bound(from, false)}`]),
    ...(to === undefined ? [] : [sql`${value} <= ${bound(to, true)}`]),
  ]);
}

export function conditionFor({ env, caller }: Read, filter: Filter, value: Sql): Sql {
  switch (filter.test) {
    case "contains":
      return contains(env.dialect, value, filter.value);
    case "among":
      return sql`${value} in (${sql.join(filter.value)})`;
    case "is":
      return sql`${value} = ${filter.value ? 1 : 0}`;
    case "between":
      return within(value, filter.value, (end) => sql`cast(${end} as double precision)`);
    case "during":
      return within(value, filter.value, (day, isLast) => {
        if (filter.field.type === "date") return sql.val(day);
        const zone = caller.timezone;
        return sql.val(isLast ? instantAt(zone, plusDays(day, 1)) - 1 : instantAt(zone, day));
      });
  }
}
