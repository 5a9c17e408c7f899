import { couldHaveHad } from "@tjd/core/jobs/versions";
import { DROP_KEY, type Wording } from "@tjd/core/refused-records/contents";
import type { Read } from "../http/context";
import { jobRowById } from "../jobs/queries";
import { jobAtVersion, versionHad } from "../jobs/versions";
import type { RefusedRequest } from "../refused-records/wording";

/** The drop that the maker of a refused "Could not deliver" had. */
export async function failureWording(
  read: Read,
  { kind, userId, request }: RefusedRequest,
  at: number,
): Promise<Wording> {
  const { jobId, jobVersion } = request as { jobId: string; jobVersion?: number };
  const job = kind === "failed_delivery" && (await jobRowById(read.db, jobId));
  if (!job) return {};
  const asMaker = { ...read, caller: { ...read.caller, id: userId } };
  const held = { job, rights: { drives: false, drove: true } };
  const madeOn = await versionHad(asMaker, held, { jobVersion, at });
  const had = await jobAtVersion(read.db, job, madeOn.jobVersion);
  const maker = { orgId: read.caller.orgId, driverId: userId };
  return couldHaveHad(maker, had) ? { [DROP_KEY]: had.dropAddress } : {};
}
