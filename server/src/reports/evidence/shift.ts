import { versionText } from "@tjd/core/checklists/built-in";
import type { ChecklistResponse } from "@tjd/core/contracts/checklists";
import { formatNumber } from "@tjd/core/fields/numbers";
import { inWords } from "@tjd/core/reports/values";
import type { Row } from "../../db/schema";
import { coverageOf } from "../../gps/trails";
import type { Read } from "../../http/context";
import { readShift } from "../../shifts/reading";
import type { Block } from "../pdf/content";
import { answerPhotos, answersTable } from "./checklist";
import { photoBlock } from "./photos";
import { refusedBlocks } from "./refused";
import { clockNote, lines, when } from "./wording";

async function checklistBlocks(read: Read, checklist: ChecklistResponse): Promise<Block[]> {
  return [
    {
      subheading: `Shift checklist, ${when(read, checklist.submittedAt)} (${versionText(checklist)})`,
    },
    answersTable(checklist),
    await photoBlock(read, answerPhotos(checklist)),
  ];
}

/** How much of the shift was logged, and never where it went. */
async function coverageBlocks(read: Read, shift: Row<"shifts">): Promise<Block[]> {
  const { coveragePercent, distanceKm, gaps } = await coverageOf(read, shift);
  return [
    { subheading: "GPS coverage" },
    { text: `${coveragePercent}% of the shift is covered, over ${formatNumber(distanceKm)} km.` },
    {
      columns: ["Gap from", "To", "Cause"],
      rows: gaps.map(({ startAt, endAt, cause }) => [
        when(read, startAt),
        when(read, endAt),
        cause ? inWords(cause) : "Not known",
      ]),
    },
  ];
}

export async function shiftBlocks(read: Read, row: Row<"shifts">): Promise<Block[]> {
  const shift = await readShift(read, row.id);
  if (!shift) return [];
  const { override } = shift;
  const blocks: Block[] = [
    { heading: `Shift of ${shift.driverName} in ${shift.vehicleRego}` },
    {
      facts: [
        ["Start", lines(when(read, shift.startAt), clockNote(read, shift))],
        ["End", shift.endAt ? when(read, shift.endAt) : `Still ${shift.status}`],
        ["Flags", shift.flags.map(inWords).join(", ")],
        ["Blocked by", lines(...shift.blocks.map(({ text }) => text))],
        [
          "Override",
          override &&
            lines(
              [inWords(override.route), override.byName].filter(Boolean).join(": "),
              override.note,
            ),
        ],
      ],
    },
    {
      columns: ["Time", "What happened", "By", "Note"],
      rows: shift.events.map(({ at, summary, byName, note }) => [
        when(read, at),
        summary,
        byName ?? "",
        note,
      ]),
    },
  ];
  for (const checklist of shift.checklists)
    blocks.push(...(await checklistBlocks(read, checklist)));
  const heading = "Recorded for this shift, not applied";
  const refused = await refusedBlocks(read, { shiftId: row.id }, { heading });
  return [...blocks, ...(await coverageBlocks(read, row)), ...refused];
}
