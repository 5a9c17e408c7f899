import { aboutText, authorOf, detailsText, titleOf } from "@tjd/core/audit/entry-text";
import type { AuditFilter } from "@tjd/core/contracts/audit";
import { LIMITS } from "@tjd/core/limits";
import { refuse, type Refusal } from "@tjd/core/refusals";
import { spreadsheetTime } from "@tjd/core/reports/values";
import { formatDateTime } from "@tjd/core/time/format";
import type { FastifyReply } from "fastify";
import { audit } from "../audit/audit";
import type { Read } from "../http/context";
import { sendCsv, type CsvRow } from "../http/csv";
import { fromOneMoment } from "../reports/moment";
import { holdsMoreThan } from "./queries";
import { matchingEntries } from "./reading";

async function* csvRows(read: Read, filter: AuditFilter): AsyncGenerator<CsvRow> {
  const zone = read.caller.timezone;
  const writeTime = (at: number): string => formatDateTime(zone, at);
  for await (const items of matchingEntries(read, filter)) {
    for (const entry of items) {
      const at = spreadsheetTime(zone, Date.parse(entry.at));
      yield [
        at,
        authorOf(entry),
        titleOf(entry),
        aboutText(entry),
        detailsText(entry, writeTime),
        entry.subjectId,
      ];
    }
  }
}

export function exportEntries(
  read: Read,
  filter: AuditFilter,
  reply: FastifyReply,
): Promise<Refusal | undefined> {
  const { orgId, timezone } = read.caller;
  const titles = [`Time (${timezone})`, "Who", "What", "About", "Details", "Record id"];
  return fromOneMoment(read, reply, async (moment) => {
    if (await holdsMoreThan(moment, filter, LIMITS.csvRows))
      return refuse("too_many_rows", "CSV", LIMITS.csvRows);
    // The log names each id that it holds, so one that finds nothing stays out: it may be a stranger's.
    const findsAny = await holdsMoreThan(moment, filter, 0);
    const after = findsAny ? filter : { ...filter, subjectId: undefined, userId: undefined };
    await audit(read, { action: "exported", subjectKind: "audit log", subjectId: orgId, after });
    return sendCsv(reply, "audit-log.csv", titles, csvRows(moment, filter));
  });
}
