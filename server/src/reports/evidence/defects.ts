import type { Defect } from "@tjd/core/contracts/shifts";
import type { Read } from "../../http/context";
import type { Block } from "../pdf/content";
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

export async function defectBlocks(read: Read, defects: Defect[]): Promise<Block[]> {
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
