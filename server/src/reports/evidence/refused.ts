import type { RefusedRecord } from "@tjd/core/contracts/audit";
import { refusedContents, refusedTitle } from "@tjd/core/refused-records/contents";
import type { Read } from "../../http/context";
import { listRefusedRecords, type RefusedFilter } from "../../refused-records/queries";
import type { Block, Fact } from "../pdf/content";
import { everyPage } from "./pages";
import { numbered, photoBlock } from "./photos";
import { clockNote, lines, when } from "./wording";

async function recordBlocks(read: Read, record: RefusedRecord): Promise<Block[]> {
  const contents = refusedContents(record, read.caller.timezone);
  return [
    { subheading: `${refusedTitle(record)}, ${when(read, record.at)}` },
    {
      facts: [
        ["Recorded by", lines(record.userName, clockNote(read, record))],
        ["Refused because", record.reason],
        ...contents.map(({ label, value }): Fact => [label, value]),
      ],
    },
    await photoBlock(read, numbered(record.fileKeys)),
  ];
}

/** Only their refusal is told here, as the records themselves are in their usual places. */
function appliedBlocks(read: Read, records: RefusedRecord[]): Block[] {
  if (records.length === 0) return [];
  const rows = records.map((record) => [
    when(read, record.at),
    refusedTitle(record),
    record.userName,
    record.reason,
  ]);
  return [
    { heading: "Refused at first, applied later" },
    { columns: ["Time", "Record", "By", "Refused because"], rows },
  ];
}

/** Refused records in full, oldest first. With none and no `ifEmpty`, there is no section. */
export async function refusedBlocks(
  read: Read,
  filter: RefusedFilter,
  { heading = "Recorded, not applied", ifEmpty }: { heading?: string; ifEmpty?: string } = {},
): Promise<Block[]> {
  const records = await everyPage((page) => listRefusedRecords(read, { ...page, ...filter }));
  if (records.length === 0) return ifEmpty ? [{ heading }, { text: ifEmpty }] : [];
  const unapplied = records.reverse().filter(({ applied }) => !applied);
  const blocks: Block[] = unapplied.length > 0 ? [{ heading }] : [];
  for (const record of unapplied) blocks.push(...(await recordBlocks(read, record)));
  return [
    ...blocks,
    ...appliedBlocks(
      read,
      records.filter(({ applied }) => applied),
    ),
  ];
}
