import type { Db } from "../db/schema";
import type { Caller } from "../http/context";
import { organisationOf } from "./organisation-queries";
import { userRowBy } from "./queries";

/** For applying their records late: a driver's rights alone, even if they have left or changed roles. */
export async function actingDriver(db: Db, orgId: string, id: string): Promise<Caller> {
  const { name, deactivatedAt } = (await userRowBy(db, "id", id))!;
  const { timezone } = await organisationOf(db, orgId);
  return {
    id,
    orgId,
    name,
    timezone,
    role: "driver",
    extraRoles: [],
    deactivatedAt,
    lastContactAt: null,
  };
}
