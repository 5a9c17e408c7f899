import type { DiaryDay } from "@tjd/core/fatigue/diary";
import { covers } from "@tjd/core/fatigue/spans";
import type { FieldName } from "@tjd/core/reports/catalogue";
import { daysOf, type Report } from "@tjd/core/reports/definition";
import type { CellValue } from "@tjd/core/reports/fields";
import { passes, type Filter } from "@tjd/core/reports/filters";
import { setImmediate as letOthersRun } from "node:timers/promises";
import { namesOf, type Names } from "../db/names";
import { fatigueDrivers, type FatigueDriver } from "../fatigue/driver-queries";
import type { Read } from "../http/context";
import type { ReportRow, RowKey, Rows } from "./rows";
import { amendmentsIn, minutesOf, workDiaryOf, type Days, type WorkDiary } from "./work-diary";

type Values = Record<string, CellValue>;

function totalsOf(
  driver: FatigueDriver,
  diary: WorkDiary,
  day: DiaryDay,
  nameAt: Names,
): Record<FieldName<"workDays">, CellValue> {
  const breaches = diary.breaches.filter(([{ at }]) => covers(day, at));
  const legalBreaches = breaches.filter(([{ basis }]) => basis === "law").length;
  return {
    driver: nameAt(driver.id, day.parts.find(({ kind }) => kind === "work")?.start ?? day.start),
    date: day.date,
    zone: day.zone,
    workMin: day.workMin,
    restMin: day.restMin,
    pauseMin: minutesOf(day, "pause"),
    unknownMin: minutesOf(day, "unknown"),
    legalBreaches,
    otherBreaches: breaches.length - legalBreaches,
    amendedBreaches: diary.amendedAway.filter(([{ at }]) => covers(day, at)).length,
    amended: amendmentsIn(diary, day).length > 0,
  };
}

const passesAll = (filters: Filter[], values: Values): boolean =>
  filters.every(
    (filter) => !(filter.field.key in values) || passes(filter, values[filter.field.key]!),
  );

/** One row for each driver and day, from the first day on their record. */
export function workDayRows(read: Read, report: Report): Rows {
  async function rowsOf(driver: FatigueDriver, nameAt: Names): Promise<ReportRow[]> {
    const diary = await workDiaryOf(read, driver, daysOf(report) as Days);
    return diary.days
      .filter(({ parts }) => parts.some(({ kind }) => kind !== "unknown"))
      .map((day): Values => totalsOf(driver, diary, day, nameAt))
      .filter((values) => passesAll(report.filters, values))
      .map((values) => ({
        key: [driver.id, String(values.date)],
        cells: report.columns.map(({ key }) => values[key] ?? null),
      }));
  }

  async function* batches(after?: RowKey): AsyncGenerator<ReportRow[]> {
    const everyone = await fatigueDrivers(read.db, { orgId: read.caller.orgId });
    const nameAt = await namesOf(
      read.db,
      everyone.map(({ id }) => id),
    );
    // Someone who has been renamed may pass the filter on some days only.
    const drivers = everyone
      .filter(
        ({ id, name }) => nameAt(id, 0) !== name || passesAll(report.filters, { driver: name }),
      )
      .sort((a, b) => a.name.localeCompare(b.name) || a.id.localeCompare(b.id));
    const [lastDriverId, lastDate = ""] = after ?? [];
    const resumeAt = drivers.findIndex(({ id }) => id === lastDriverId);
    for (const driver of drivers.slice(Math.max(0, resumeAt))) {
      const rows = await rowsOf(driver, nameAt);
      yield driver.id === lastDriverId ? rows.filter(({ key }) => key[1]! > lastDate) : rows;
      await letOthersRun();
    }
  }

  return {
    keyTypes: ["string", "string"],
    batches,
    async count(most) {
      let count = 0;
      for await (const batch of batches()) {
        if ((count += batch.length) >= most) return most;
      }
      return count;
    },
  };
}
