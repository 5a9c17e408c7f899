import type { ChecklistResponse } from "@tjd/core/contracts/checklists";
import { inWords } from "@tjd/core/reports/values";
import type { Block } from "../pdf/content";
import type { Labelled } from "./photos";

export function answersTable({ answers }: ChecklistResponse): Block {
  return {
    columns: ["Item", "Critical", "Result", "Note"],
    rows: answers.map(({ text, vehicleRego, critical, result, note }) => [
      vehicleRego ? `${vehicleRego}: ${text}` : text,
      critical ? "Yes" : "",
      result === "fail" ? "FAIL" : inWords(result),
      note,
    ]),
  };
}

export function answerPhotos({ answers }: ChecklistResponse): Labelled[] {
  return answers.flatMap(({ text, photoKeys }) => photoKeys.map((key): Labelled => [key, text]));
}
