import type { Page } from "@tjd/core/contracts/common";
import type { Vehicle, VehicleQuery } from "@tjd/core/contracts/vehicles";
import type { z } from "zod";
import { readPage } from "../db/paging";
import type { Db, NewRow, Row, RowChange } from "../db/schema";
import { toFlag } from "../db/table";
import type { Read } from "../http/context";

export type VehicleRow = Row<"vehicles">;

export function presentVehicle({ odometerAt: _odometerAt, ...row }: VehicleRow): Vehicle {
  return { ...row, active: row.active === 1 };
}

export async function findVehicle(db: Db, orgId: string, id: string): Promise<Vehicle | undefined> {
  return (await findVehicles(db, orgId, [id]))[0];
}

/** Those of the ids that are this organisation's. */
export async function findVehicles(
  db: Db,
  orgId: string,
  ids: readonly string[],
): Promise<Vehicle[]> {
  if (ids.length === 0) return [];
  const rows = await db.selectFrom("vehicles").selectAll().where("id", "in", ids).execute();
  return rows.filter((row) => row.orgId === orgId).map(presentVehicle);
}

export function listVehicles(
  { db, caller }: Read,
  query: z.output<typeof VehicleQuery>,
): Promise<Page<Vehicle>> {
  let vehicles = db.selectFrom("vehicles").selectAll().where("orgId", "=", caller.orgId);
  if (query.active !== undefined) vehicles = vehicles.where("active", "=", toFlag(query.active));
  return readPage(
    vehicles,
    { by: "vehicles.rego", direction: "asc", isText: true },
    query,
    presentVehicle,
  );
}

export async function countVehicles(db: Db, orgId: string): Promise<number> {
  const { count } = await db
    .selectFrom("vehicles")
    .select((rows) => rows.fn.countAll<number>().as("count"))
    .where("orgId", "=", orgId)
    .executeTakeFirstOrThrow();
  return count;
}

export async function isRegoTaken(db: Db, orgId: string, rego: string): Promise<boolean> {
  const holder = db
    .selectFrom("vehicles")
    .select("id")
    .where("orgId", "=", orgId)
    .where("rego", "=", rego);
  return (await holder.executeTakeFirst()) !== undefined;
}

/** Undefined when the id or the rego is taken. */
export function insertVehicle(db: Db, values: NewRow<"vehicles">): Promise<VehicleRow | undefined> {
  return db
    .insertInto("vehicles")
    .values(values)
    .onConflict((clash) => clash.doNothing())
    .returningAll()
    .executeTakeFirst();
}

export function updateVehicle(
  db: Db,
  id: string,
  change: RowChange<"vehicles">,
): Promise<VehicleRow> {
  return db
    .updateTable("vehicles")
    .set(change)
    .where("id", "=", id)
    .returningAll()
    .executeTakeFirstOrThrow();
}
