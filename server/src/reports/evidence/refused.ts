import type { RefusedRecord } from "@tjd/core/contracts/audit";
import { refusedContents, refusedTitle } from "@tjd/core/refused-records/contents";
import type { Read } from "../../http/context";
import { listRefusedRecords, type RefusedFilter } from "../../refused-records/queries";
import type { Block, Fact } from "../pdf/content";
import { everyPage } from "./pages";
import { numbered, photoBlock } from "./photos";
import { clockDoubt, lines, when } from "./wording";

async function recordBlocks(read: Read, record: RefusedRecord): Promise<Block[]> {
  const contents = refusedContents(record, read.caller.timezone);
  return [
    { subheading: `${refusedTitle(record)}, ${when(read, record.at)}` },
    {
      facts: [
        ["Recorded by", lines(record.userName, clockDoubt(read, record))],
        ["Refused because", record.reason],
        ...contents.map(({ label, value }): Fact => [label, value]),
      ],
    },
    await photoBlock(read, numbered(record.fileKeys)),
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
  const blocks: Block[] = [{ heading }];
  for (const record of records.reverse()) blocks.push(...(await recordBlocks(read, record)));
  return blocks;
}
