import { MINUTE } from "@tjd/core/time/units";
import { expect, test } from "vitest";
import { deliverJob } from "../deliveries/testing";
import { jobFirm, workJob } from "../jobs/test-firm";
import { linkFirms, subcontractJob } from "../partners/testing";
import { reportDefect } from "../shifts/testing";
import { serverForFile } from "../testing/server-for-file";
import { addVehicle } from "../vehicles/testing";
import { pdfText } from "./testing";

const server = await serverForFile({ now: "2027-03-10T09:00:00+10:00" });

test("a job's evidence lists the defects that its units had on the trip, for the carrier alone", async () => {
  const [owner, carrier] = [await jobFirm(server), await jobFirm(server)];
  const { admin, driver, truck } = carrier;
  const job = await owner.jobAt("draft");
  await linkFirms(owner.admin, admin);
  await subcontractJob(owner.admin, job, carrier);
  const report = (text: string, unit = truck) =>
    reportDefect(driver, unit, { text, critical: false });
  const clear = ({ id }: { id: string }) =>
    admin.patch(`/defects/${id}`, { clearedNote: "New part" });

  await clear(await report("Fixed beforehand"));
  await report("Cracked mirror");
  server.clock.advance(MINUTE);
  await workJob(carrier, job, "at_drop");
  const onTheRoad = await report("Torn mudflap");
  await report("Another truck's", await addVehicle(admin));
  await deliverJob(driver, job);
  server.clock.advance(MINUTE);
  await clear(onTheRoad);
  await report("Found afterwards");

  const [carriers, owners] = await Promise.all(
    [admin, owner.admin].map(async (reader) =>
      pdfText((await reader.send("GET", `/jobs/${job.id}/evidence`)).bytes),
    ),
  );
  expect(carriers).toMatch(/Defects on the trip.*Cracked mirror.*Torn mudflap.*New part/s);
  expect(carriers).not.toMatch(/beforehand|Another truck|afterwards/);
  expect(owners).not.toMatch(/Defects|mirror|mudflap/);
  const path = `/jobs/${job.id}/defects`;
  expect(await admin.list(path)).toMatchObject([
    { text: "Cracked mirror" },
    { text: "Torn mudflap" },
  ]);
  expect(await owner.admin.list(path)).toEqual([]);
});
