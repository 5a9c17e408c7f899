import { HOUR, MINUTE } from "@tjd/core/time/units";
import { backUpToRestore } from "@tjd/server/backup/testing";
import { confirmHistory } from "@tjd/server/fatigue/testing";
import { workJob } from "@tjd/server/jobs/test-firm";
import { scheduleJob } from "@tjd/server/jobs/testing";
import { ApiClient, PASSWORD } from "@tjd/server/testing/person";
import { addVehicle } from "@tjd/server/vehicles/testing";
import { goTo } from "./support/browser";
import { expect, test } from "./support/fixtures";
import { allowTracking } from "./support/gps";
import { addDeliveryPhoto } from "./support/jobs";
import { button, mainOf, shown, textbox } from "./support/locators";
import { inspect } from "./support/look";
import { startShiftInApp } from "./support/shifts";

test.use({ now: "2027-03-10T06:00:00+10:00" });

test("after a restore the driver's count runs on, and the office gets the period to check and a lost job's proof", async ({
  server,
  firm: { admin, driver },
  open,
  passTime,
}) => {
  await confirmHistory(driver);
  const truck = await addVehicle(admin);
  const phone = await open(driver, "/home", await allowTracking(driver));
  const gauge = phone.getByTestId("fatigue-gauge").filter({ visible: true });
  const stored = (table: "shifts" | "proofs") => server.db.selectFrom(table).select("id").execute();
  const restore = await backUpToRestore(server);

  await startShiftInApp(phone, { rego: truck.rego });
  await expect.poll(() => stored("shifts")).toHaveLength(1);
  const [shift] = await stored("shifts");
  const firstPoint = async () =>
    (await admin.get<{ points: unknown[] }>(`/shifts/${shift!.id}/trail`)).points[0];
  await expect.poll(firstPoint).toBeDefined();
  const point = await firstPoint();
  await passTime(4 * HOUR + 28 * MINUTE);
  for (const person of [admin, driver]) {
    const signIn = { email: person.user.email, password: PASSWORD };
    person.session = await new ApiClient(server).post("/auth/login", signIn);
  }
  const job = await scheduleJob(admin, driver, truck);
  await workJob({ driver, dispatcher: admin }, job, "at_drop");
  await passTime(MINUTE);
  await goTo(phone, "Active job");
  await button(phone, "Deliver").click();
  await textbox(phone, "Receiver name").fill("Rae Okafor");
  await addDeliveryPhoto(phone);
  await button(phone, "Complete delivery").click();
  await expect.poll(() => stored("proofs")).toHaveLength(1);
  await phone.goto("/home");
  await expect(gauge).toBeVisible();

  await phone.context().setOffline(true);
  await passTime(MINUTE);
  await restore();
  await phone.context().setOffline(false);
  await expect(phone.getByText("1 needs attention").filter({ visible: true })).toBeVisible();
  await expect(gauge).toContainText(/4[34] min/);
  expect(await stored("shifts")).toEqual([shift]);
  await inspect(phone, "restore-home");
  await button(phone, "1 needs attention View").click();
  await expect(mainOf(phone)).toContainText("The office has a copy");
  await inspect(phone, "restore-outbox");
  await passTime(MINUTE);
  await expect.poll(firstPoint).toEqual(point);

  const office = await open(admin, "/office/alerts");
  await expect(mainOf(office)).toContainText(/Check .*06:00.* to .*10:3\d/);
  await inspect(office, "restore-alert");
  await shown(office, "Restored from a backup").click();
  await expect(mainOf(office)).toContainText("Rae Okafor");
  await expect(office.getByRole("button", { name: /^Open photo/ })).toBeVisible();
  await expect(button(office, "Open the job")).toHaveCount(0);
  await inspect(office, "restore-kept");
});
