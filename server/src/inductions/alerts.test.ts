import { DAY } from "@tjd/core/time/units";
import { expect, test } from "vitest";
import { addPerson, staffedFirm } from "../accounts/testing";
import { resolutionsOf } from "../alerts/testing";
import { serverForFile } from "../testing/server-for-file";
import { addInduction, approve, attempt } from "./testing";

const server = await serverForFile({ now: "2027-03-10T09:00:00+10:00" });

test("an expired induction alerts only while its driver needs it, and until it is renewed", async () => {
  const { admin, compliance, driver } = await staffedFirm(server);
  const other = await addPerson(admin, "driver");
  const induction = await addInduction(compliance, { validMonths: 6 });
  await approve(compliance, await attempt(driver, induction));
  server.clock.advance(200 * DAY);
  await server.sweep();
  expect(await resolutionsOf(compliance, "expiry")).toEqual([null]);

  await compliance.patch(`/inductions/${induction.id}`, { driverIds: [other.id] });
  await compliance.patch(`/inductions/${induction.id}`, { driverIds: null });
  expect(await resolutionsOf(compliance, "expiry")).toEqual(["No longer required", null]);
  await approve(
    compliance,
    await attempt(driver, await compliance.get(`/inductions/${induction.id}`)),
  );
  expect(await resolutionsOf(compliance, "expiry")).toEqual(["No longer required", "Renewed"]);
});
