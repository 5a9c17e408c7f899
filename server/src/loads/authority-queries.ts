import type { LoadAuthority } from "@tjd/core/contracts/loads";
import { iso } from "@tjd/core/time/iso";
import { nameOf } from "../db/names";
import type { Db, NewRow, Row } from "../db/schema";
import type { Scope } from "../http/context";

export type AuthorityRow = Row<"loadAuthorities"> & { byName: string };

export function presentAuthority(row: AuthorityRow): LoadAuthority {
  return { ...row, at: iso(row.at), withdrawnAt: iso(row.withdrawnAt) };
}

export async function authoritiesOf(db: Db, jobIds: readonly string[]): Promise<AuthorityRow[]> {
  if (jobIds.length === 0) return [];
  return db
    .selectFrom("loadAuthorities")
    .selectAll()
    .select(nameOf("byUserId", "at").as("byName"))
    .where("jobId", "in", jobIds)
    .orderBy("at")
    .orderBy("id")
    .execute();
}

export async function insertAuthority(db: Db, authority: NewRow<"loadAuthorities">): Promise<void> {
  await db.insertInto("loadAuthorities").values(authority).execute();
}

/** Gives the jobs that lost one. */
export async function withdrawAuthorities(
  { db, now }: Scope,
  field: "jobId" | "byUserId",
  id: string,
): Promise<string[]> {
  const rows = await db
    .updateTable("loadAuthorities")
    .set({ withdrawnAt: now })
    .where(field, "=", id)
    .where("withdrawnAt", "is", null)
    .returning("jobId")
    .execute();
  return rows.map(({ jobId }) => jobId);
}

export function autoApprovalOf(
  db: Db,
  orgId: string,
): Promise<Pick<Row<"organisations">, "loadAutoApprove" | "loadAutoApproveOffAt">> {
  return db
    .selectFrom("organisations")
    .select(["loadAutoApprove", "loadAutoApproveOffAt"])
    .where("id", "=", orgId)
    .executeTakeFirstOrThrow();
}
