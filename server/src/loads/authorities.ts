import type { LoadAuthority, NewLoadAuthority } from "@tjd/core/contracts/loads";
import { checkUnfinished } from "@tjd/core/jobs/moves";
import { isRefusal, refuse, type Refusal } from "@tjd/core/refusals";
import type { z } from "zod";
import { audit } from "../audit/audit";
import { newId } from "../db/ids";
import type { Caller, Write } from "../http/context";
import { lockJobToDecide } from "./access";
import {
  authoritiesOf,
  insertAuthority,
  presentAuthority,
  withdrawAuthorities,
  type AuthorityRow,
} from "./authority-queries";

/** A job can change hands after it is pre-authorised, to another firm or to its own approver. */
export function usableAuthorities(authorities: AuthorityRow[], driver: Caller): AuthorityRow[] {
  return authorities.filter(
    ({ orgId, byUserId }) => orgId === driver.orgId && byUserId !== driver.id,
  );
}

/** A later pre-authorisation takes the place of an earlier one. */
export async function giveAuthority(
  write: Write,
  { id = newId(), jobId, note }: z.output<typeof NewLoadAuthority>,
): Promise<LoadAuthority | Refusal> {
  const { db, caller, now } = write;
  const job = await lockJobToDecide(write, jobId);
  if (isRefusal(job)) return job;
  const finished = checkUnfinished(job.status);
  if (finished) return finished;
  if (job.status === "draft") return refuse("load_authority_unscheduled");
  if (job.driverId === caller.id) return refuse("load_own_authority");

  await withdrawAuthorities(write, "jobId", jobId);
  await insertAuthority(db, { id, jobId, note, orgId: caller.orgId, byUserId: caller.id, at: now });
  await audit(write, {
    action: "pre-authorised",
    subjectKind: "job",
    subjectId: jobId,
    after: { note },
  });
  return presentAuthority((await authoritiesOf(db, [jobId])).find((given) => given.id === id)!);
}

export async function withdrawAuthority(
  write: Write,
  jobId: string,
): Promise<{ ok: true } | Refusal> {
  const job = await lockJobToDecide(write, jobId);
  if (isRefusal(job)) return job;
  if ((await withdrawAuthorities(write, "jobId", jobId)).length > 0) {
    await audit(write, {
      action: "pre-authorisation withdrawn",
      subjectKind: "job",
      subjectId: jobId,
    });
  }
  return { ok: true };
}

/** Nothing more is approved in the name of someone who has left. */
export async function withdrawAuthoritiesBy(write: Write, userId: string): Promise<void> {
  await withdrawAuthorities(write, "byUserId", userId);
}
