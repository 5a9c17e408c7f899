import { jobFirm, withTruck } from "@tjd/server/jobs/test-firm";
import { moveJob } from "@tjd/server/jobs/testing";
import { answerLink, linkFirms, subcontractJob } from "@tjd/server/partners/testing";
import { startShift } from "@tjd/server/shifts/testing";
import { expect, test } from "./support/fixtures";
import { allowTracking } from "./support/gps";
import { takeStep } from "./support/jobs";
import {
  answerLoadCheck,
  loadState,
  openLoadCheck,
  photographLoad,
  submitLoadCheck,
} from "./support/loads";
import { shown } from "./support/locators";
import { inspect } from "./support/look";

test.use({ now: "2027-03-10T09:00:00+10:00" });

test("a step that applies once its job is back with a revoked carrier needs nobody's attention", async ({
  open,
  firm,
  server,
}) => {
  const [owner, carrier] = [await jobFirm(server), await withTruck(firm)];
  const { admin, driver, truck } = carrier;
  const link = await linkFirms(owner.admin, admin);
  const job = await owner.jobAt("draft");
  await subcontractJob(owner.admin, job, carrier);
  await startShift(driver, truck);
  await moveJob(driver, job, "accepted");
  const phone = await open(driver, `/jobs/${job.id}`, await allowTracking(driver));
  await phone.context().setOffline(true);
  await answerLink(owner.admin, link, "revoked");

  await takeStep(phone, "Arrived at pickup");
  await openLoadCheck(phone);
  await photographLoad(phone);
  await answerLoadCheck(phone, "4200");
  await submitLoadCheck(phone);
  await expect(loadState(phone, "Not sent yet")).toBeVisible();
  await phone.context().setOffline(false);
  await expect.poll(() => admin.list("/refused-records")).toMatchObject([{ applied: true }]);
  await expect(loadState(phone, "Waiting for the office")).toBeVisible();
  await expect(phone.getByText(/\d (pending|needs? attention)/)).toHaveCount(0);

  const office = await open(admin, `/office/jobs/${job.id}`);
  await expect(shown(office, /Refused at first, and applied/)).toBeVisible();
  await expect(shown(office, "Recorded, not applied")).toBeHidden();
  await inspect(office, "job-resumed");
});
