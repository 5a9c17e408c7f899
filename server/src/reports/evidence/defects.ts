import type { Defect } from "@tjd/core/contracts/shifts";
import { unitIdsOf } from "@tjd/core/loads/assessment";
import type { Row } from "../../db/schema";
import { fromJson } from "../../db/table";
import type { Read } from "../../http/context";
import { defectsDuring } from "../../shifts/defect-queries";
import type { Block } from "../pdf/content";
import type { Spell } from "../queries/job-shifts";
import { photoBlock, type Labelled } from "./photos";
import { lines, when } from "./wording";

function defectRow(read: Read, defect: Defect): string[] {
  const { clearedAt, clearedByName, clearedNote } = defect;
  return [
    lines(when(read, defect.openedAt), defect.openedByName),
    defect.vehicleRego,
    lines(defect.text, defect.critical && "Critical", defect.note),
    clearedAt ? lines(when(read, clearedAt), clearedByName, clearedNote) : "",
  ];
}

/** What was wrong with the reader's own units while they were on the trip. */
export async function defectBlocks(
  read: Read,
  trip: Spell[],
  combinations: Pick<Row<"jobs">, "vehicleId" | "trailerIds">[],
): Promise<Block[]> {
  if (trip.length === 0) return [];
  const unitIds = combinations.flatMap(({ vehicleId, trailerIds }) =>
    unitIdsOf({ vehicleId, trailerIds: fromJson(trailerIds) }),
  );
  const defects = await defectsDuring(read.db, read.caller.orgId, unitIds, {
    from: Math.min(...trip.map(({ at }) => at)),
    to: Math.max(...trip.map(({ until }) => until)),
  });
  const photos = defects.flatMap(({ photoKeys, vehicleRego, text }) =>
    photoKeys.map((key): Labelled => [key, `${vehicleRego}: ${text}`]),
  );
  return [
    { heading: "Defects on the trip" },
    {
      columns: ["Reported", "Unit", "Defect", "Cleared"],
      rows: defects.map((defect) => defectRow(read, defect)),
      ifEmpty: "No defect is on record for these units during the trip.",
    },
    await photoBlock(read, photos),
  ];
}
