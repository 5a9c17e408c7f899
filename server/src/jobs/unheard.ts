import type { JobEvent, NewJobEvent } from "@tjd/core/contracts/jobs";
import { isRefusal, type Refusal } from "@tjd/core/refusals";
import type { z } from "zod";
import type { Write } from "../http/context";
import { hook } from "../http/hook";
import { savepoint } from "../http/transact";
import { moveJob } from "./move";

/** A driver's record that shows freight on their truck: a check, its approval or a departure. */
export interface Loading {
  jobId: string;
  jobVersion?: number | null;
  at?: number;
}

/**
 * A record may be refused only because of something that the office did unknown to its device.
 * `restore` undoes that and says so, and counts only if the record is then accepted.
 */
export async function despiteUnheard<Answer>(
  write: Write,
  record: () => Promise<Answer | Refusal>,
  restore: () => Promise<boolean[]>,
): Promise<Answer | Refusal> {
  const first = await record();
  if (!isRefusal(first)) return first;
  const rollBack = await savepoint(write);
  if (!(await restore()).includes(true)) return first;
  const second = await record();
  if (isRefusal(second)) await rollBack();
  return second;
}

/** A handler answers whether it restored the approval that the driver left on. */
export const departureRefused = hook<[write: Write, departure: Loading], boolean>();

export function requestMove(
  write: Write,
  body: z.output<typeof NewJobEvent>,
): Promise<JobEvent | Refusal> {
  const move = (): Promise<JobEvent | Refusal> => moveJob(write, body);
  const isDeparture = body.status === "in_transit" && !body.undo;
  return isDeparture ? despiteUnheard(write, move, () => departureRefused(write, body)) : move();
}
