import type { Db } from "../db/schema";
import { namedShifts, type NamedShiftRow } from "./queries";

export function unlicensedShiftsOf(db: Db, driverId: string): Promise<NamedShiftRow[]> {
  return namedShifts(db)
    .where("driverId", "=", driverId)
    .where("flags", "like", '%"licence_expired"%' as never)
    .execute();
}
