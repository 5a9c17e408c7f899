import type { NewVehicle, Vehicle, VehiclePatch } from "@tjd/core/contracts/vehicles";
import { formatNumber } from "@tjd/core/fields/numbers";
import { LIMITS } from "@tjd/core/limits";
import { atField, checkVersion, refuse, type Refusal } from "@tjd/core/refusals";
import { isPowered } from "@tjd/core/vehicles/types";
import { isPartyIdTaken } from "../accounts/party-id-queries";
import { audit } from "../audit/audit";
import { newId } from "../db/ids";
import { lockRow } from "../db/lock";
import { keepFormerName } from "../db/names";
import { toFlag } from "../db/table";
import type { Write } from "../http/context";
import {
  countVehicles,
  insertVehicle,
  isRegoTaken,
  presentVehicle,
  updateVehicle,
} from "./queries";

const regoTaken = (rego: string): Refusal => atField("rego", refuse("rego_taken", rego));

export async function addVehicle(write: Write, body: NewVehicle): Promise<Vehicle | Refusal> {
  const { db, caller } = write;
  if ((await countVehicles(db, caller.orgId)) >= LIMITS.vehicles) {
    return refuse("limit_reached", `${formatNumber(LIMITS.vehicles)} vehicles and trailers`);
  }
  if (body.id && (await isPartyIdTaken(db, body.id))) return refuse("id_taken");
  const row = await insertVehicle(db, { ...body, id: body.id ?? newId(), orgId: caller.orgId });
  if (!row)
    return (await isRegoTaken(db, caller.orgId, body.rego))
      ? regoTaken(body.rego)
      : refuse("id_taken");

  const vehicle = presentVehicle(row);
  await audit(write, {
    action: "created",
    subjectKind: "vehicle",
    subjectId: row.id,
    after: vehicle,
  });
  return vehicle;
}

export async function changeVehicle(
  write: Write,
  id: string,
  { version, active, ...change }: VehiclePatch,
): Promise<Vehicle | Refusal> {
  const { db, caller, now } = write;
  const row = await lockRow(write, "vehicles", id);
  if (row?.orgId !== caller.orgId) return refuse("not_found", "Vehicle");
  const before = presentVehicle(row);
  const stale = checkVersion(version, before);
  if (stale) return stale;

  const { rego = row.rego, type = row.type, odometerKm = row.odometerKm } = change;
  if (isPowered({ type }) !== isPowered(row)) return atField("type", refuse("vehicle_kind_fixed"));
  if (rego !== row.rego && (await isRegoTaken(db, caller.orgId, rego))) return regoTaken(rego);

  const after = presentVehicle(
    await updateVehicle(db, id, {
      ...change,
      active: toFlag(active ?? before.active),
      odometerAt: odometerKm === row.odometerKm ? row.odometerAt : now,
      version: row.version + 1,
    }),
  );
  await keepFormerName(write, id, before.rego, after.rego);
  await audit(write, { action: "changed", subjectKind: "vehicle", subjectId: id, before, after });
  return after;
}
