import { MINUTE } from "@tjd/core/time/units";
import { backUpToRestore } from "@tjd/server/backup/testing";
import { addInduction } from "@tjd/server/inductions/testing";
import { addVehicle } from "@tjd/server/vehicles/testing";
import { randomBytes } from "node:crypto";
import { expect, test } from "./support/fixtures";

test.use({ now: "2027-03-10T06:00:00+10:00" });

test("a browser fetches only what changed, and holds the server's answer through a reload and a restore", async ({
  server,
  firm: { admin, driver },
  open,
  passTime,
}) => {
  for (let made = 0; made < 35; made++) await addVehicle(admin);
  for (let made = 0; made < 20; made++) {
    const pages = Array.from({ length: 4 }, () => randomBytes(1_000).toString("hex"));
    await addInduction(admin, { title: `Site ${made}`, pages });
  }
  const phone = await open(driver, "/home", { offlineCopy: true });
  const restore = await backUpToRestore(server);
  const cached = () =>
    phone.evaluate(
      (key) => JSON.parse(localStorage[key] ?? "{}").body,
      `cache/1/${driver.id}/firm`,
    );
  const expectInStep = async () => expect.poll(cached).toEqual(await driver.get("/me/firm"));
  await expectInStep();

  const sizes: Promise<number>[] = [];
  phone.on("response", (response) => {
    if (response.url().endsWith("/me/firm") && response.ok())
      sizes.push(response.body().then(({ length }) => length));
  });
  async function expectSmallPull() {
    await addVehicle(admin);
    await passTime(MINUTE);
    await expectInStep();
    const fetched = await Promise.all(sizes.splice(0));
    expect(fetched).not.toEqual([]);
    expect(Math.max(...fetched)).toBeLessThan(20_000);
  }

  await expectSmallPull();
  // The released app left a whole answer in the browser's own cache.
  await phone.evaluate(
    (token) =>
      fetch("/api/me/firm", { headers: { authorization: `Bearer ${token}` } }).then((whole) =>
        whole.text(),
      ),
    driver.session.accessToken,
  );
  await expect.poll(() => sizes).toHaveLength(1);
  expect(await sizes.pop()).toBeGreaterThan(160_000);
  await expectSmallPull();
  await phone.reload();
  await expectSmallPull();
  await phone.context().setOffline(true);
  await passTime(MINUTE);
  await restore();
  await phone.context().setOffline(false);
  await expectSmallPull();
});
