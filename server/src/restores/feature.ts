import { isRefusal, refuse } from "@tjd/core/refusals";
import type { Write } from "../http/context";
import type { Feature } from "../http/feature";
import { RefusalError } from "../http/refusal-error";
import type { Evidence, Input } from "../http/route";
import { recordedAfterRestore } from "../http/run-write";
import { usableKeys } from "../media/attachments";
import { countLostShift } from "./lost-shifts";
import { flagLostVersion } from "./lost-versions";

/** A refusal can come before any look at the files, and the record would be kept without them. */
async function askForLostFiles(
  write: Write,
  { fileKeys = [] }: Evidence,
  _input: Input,
  outcome: unknown,
): Promise<void> {
  if (!isRefusal(outcome)) return;
  const held = await usableKeys(write, fileKeys, { kind: "refused_record", id: "" });
  if (held.length < new Set(fileKeys).size) throw new RefusalError(refuse("unknown_file"));
}

export const restores: Feature = {
  routes: [],
  hooks: [askForLostFiles, countLostShift, flagLostVersion].map(recordedAfterRestore.register),
};
