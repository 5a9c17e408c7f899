import type { User } from "@tjd/core/contracts/accounts";
import { refuse, type Refusal } from "@tjd/core/refusals";
import { audit } from "../audit/audit";
import { lockRow } from "../db/lock";
import type { Row, RowChange } from "../db/schema";
import type { Work, Write } from "../http/context";
import { deleteRefreshTokensOf } from "./credential-queries";
import { presentUser, updateUser } from "./queries";

/** Voids every token of a person's, along with any other change to them. */
export async function endSignIns(
  work: Work,
  id: string,
  change?: RowChange<"users">,
): Promise<Row<"users">> {
  // A refresh takes the same lock, or the token that it is adding would escape.
  const { passwordNumber } = (await lockRow(work, "users", id))!;
  await deleteRefreshTokensOf(work.db, id);
  return updateUser(work, id, { ...change, passwordNumber: passwordNumber + 1 });
}

export async function signOutEverywhere(write: Write, id: string): Promise<User | Refusal> {
  const user = await lockRow(write, "users", id);
  if (user?.orgId !== write.caller.orgId) return refuse("not_found", "Person");
  const graceEndedAt = user.deactivatedAt === null ? null : (user.graceEndedAt ?? write.now);
  await audit(write, { action: "signed out everywhere", subjectKind: "user", subjectId: id });
  return presentUser(await endSignIns(write, id, { graceEndedAt }));
}
