import { MINUTE } from "@tjd/core/time/units";
import { expect, test } from "vitest";
import { deliverJob } from "../deliveries/testing";
import { jobFirm } from "../jobs/test-firm";
import { arriveAtDrop, arriveAtPickup } from "../jobs/testing";
import { approveLoad, checkLoad } from "../loads/testing";
import { overrideShift, startShift } from "../shifts/testing";
import { serverForFile } from "../testing/server-for-file";
import { pdfText } from "./testing";

const server = await serverForFile({ now: "2027-03-10T09:00:00+10:00" });

test("records keep the names and regos that they were made under, and plans take the new", async () => {
  const { admin, driver, truck, jobAt } = await jobFirm(server);
  const [job, planned] = [await jobAt("scheduled"), await jobAt("scheduled")];
  const shift = await startShift(driver, truck, { failing: ["brakes"] });
  await overrideShift(admin, shift, "Workshop cleared it");
  await arriveAtPickup(driver, job);
  await checkLoad(driver, job);
  await approveLoad(admin, job);
  await arriveAtDrop(driver, job);
  const proof = await deliverJob(driver, job);

  const pages = [
    ...[`/jobs/${job.id}`, `/jobs/${job.id}/load-history`, "/jobs?status=delivered"],
    ...[`/job-events?jobId=${job.id}`, `/proofs-of-delivery/${proof.id}`],
    ...[`/shifts/${shift.id}`, "/defects", "/checklist-responses"],
  ];
  const reports = ["shifts", "loadChecks", "checklistAnswers"];
  const readAll = () =>
    Promise.all([
      ...pages.map((path) => admin.get(path)),
      ...reports.map((entity) =>
        admin.post("/reports/run", { entity, fields: ["driver", "vehicle"] }),
      ),
    ]);
  const before = await readAll();

  for (const round of [1, 2]) {
    server.clock.advance(MINUTE);
    await admin.patch(`/vehicles/${truck.id}`, { rego: `NEW00${round}` });
    await admin.patch(`/users/${driver.id}`, { name: `Newname ${round}` });
    await admin.patch("/me", { name: `Boss ${round}` });
    await admin.patch("/organisation", { name: `Firm ${round}` });
  }

  expect(await readAll()).toEqual(before);
  for (const path of [`/jobs/${job.id}/evidence`, `/proofs-of-delivery/${proof.id}/pdf`]) {
    const text = pdfText((await admin.send("GET", path)).bytes);
    expect(text).toContain(truck.rego);
    expect(text).not.toMatch(/NEW00|Newname/);
  }
  expect(await admin.get(`/jobs/${planned.id}`)).toMatchObject({
    driverName: "Newname 2",
    vehicleRego: "NEW002",
    ownerName: "Firm 2",
  });
});
