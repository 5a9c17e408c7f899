import type { HeldOutcomes, HeldRecord } from "@tjd/core/contracts/held-work";
import { iso } from "@tjd/core/time/iso";
import { HOUR } from "@tjd/core/time/units";
import { addPerson } from "../accounts/testing";
import type { Person } from "../testing/person";

/** A rest that a new driver of the admin's firm sent after being deactivated. */
export async function addHeldRecord(admin: Person): Promise<HeldRecord> {
  const driver = await addPerson(admin, "driver");
  await admin.patch(`/users/${driver.id}`, { active: false });
  await driver.post("/work-rest-entries", { kind: "rest", startAt: iso(admin.site.now() - HOUR) });
  return (await admin.list<HeldRecord>(`/held-records?userId=${driver.id}`))[0]!;
}

export async function acceptHeldWork(office: Person): Promise<HeldOutcomes["items"]> {
  const ids = (await office.list<HeldRecord>("/held-records?waiting=true")).map(({ id }) => id);
  const body = { ids, decision: "accepted" };
  return (await office.post<HeldOutcomes>("/held-record-decisions", body)).items;
}
