import type { Db, Row } from "../db/schema";

export async function saveFormerDriver(db: Db, row: Row<"formerDrivers">): Promise<void> {
  const { jobVersion, hadFreightAt } = row;
  await db
    .insertInto("formerDrivers")
    .values(row)
    .onConflict((clash) =>
      clash.columns(["jobId", "driverId"]).doUpdateSet({ jobVersion, hadFreightAt }),
    )
    .execute();
}

/** Changes nothing for someone who never lost the job. */
export async function markFreight(
  db: Db,
  jobId: string,
  driverId: string,
  at: number,
): Promise<void> {
  await db
    .updateTable("formerDrivers")
    .set({ hadFreightAt: at })
    .where("jobId", "=", jobId)
    .where("driverId", "=", driverId)
    .where("hadFreightAt", "is", null)
    .execute();
}

export async function hasSentProof(db: Db, jobId: string, driverId: string): Promise<boolean> {
  const proofs = db.selectFrom("proofs").select("id").where("jobId", "=", jobId);
  return (await proofs.where("byUserId", "=", driverId).limit(1).executeTakeFirst()) !== undefined;
}
