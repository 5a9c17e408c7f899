import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { readBack } from "../read-back/testing";
import { serverForFile } from "../testing/server-for-file";
import { approveLoad, checkLoad, firmAtPickup, jobAtPickup } from "./testing";

const server = await serverForFile();
const atDock = () => firmAtPickup(server, { weightKg: 20_000 }, { payloadKg: 22_000 });
const TONNES = { weightKg: 24.5 };
const WAITING = {
  state: "waiting",
  failures: [{ kind: "under_booked", weightKg: 24.5, bookedKg: 20_000 }],
};

test("24.5 kg against 20,000 booked is not auto-approved, whatever the device says", async () => {
  const { admin, driver, job } = await atDock();
  await admin.patch("/organisation", { loadAutoApprove: true });
  expect(await checkLoad(driver, job, TONNES)).toMatchObject(WAITING);
  const claimed = { ...TONNES, approval: { route: "auto" } };
  expect(await checkLoad(driver, job, claimed)).toMatchObject(WAITING);
  expect((await checkLoad(driver, job, { weightKg: 10_000 })).state).toBe("approved");
});

test("a pre-authorisation does not cover it, and a person's approval needs a reason", async () => {
  const { dispatcher, driver, job } = await atDock();
  await dispatcher.post("/load-authorities", { jobId: job.id, note: "No signal there" });
  expect(await checkLoad(driver, job, TONNES)).toMatchObject(WAITING);
  const bare = await dispatcher.send("POST", "/load-decisions", { jobId: job.id, approved: true });
  expect(bare.body.code).toBe("load_reason_to_approve");
  expect((await approveLoad(dispatcher, job, "Only a sample")).outcome).toBe("approved");
});

test.each([
  ["load", "at_pickup"],
  ["load_with_failures", "loaded"],
])("a read-back code given for a %s leaves its job %s", async (purpose, status) => {
  const { dispatcher, driver, job } = await atDock();
  const id = randomUUID();
  const proof = await readBack(dispatcher, driver, purpose, id);
  await checkLoad(driver, job, { ...TONNES, id });
  await driver.send("POST", "/load-code-approvals", { jobId: job.id, checkId: id, proof });
  expect((await driver.get(`/jobs/${job.id}`)).status).toBe(status);
});

test("until a person accepts it, the truck's next load is weighed with the booked weight", async () => {
  const dock = await atDock();
  const { admin, driver, job, vehicle } = dock;
  await checkLoad(driver, job, TONNES);
  const next = await jobAtPickup(dock, vehicle, { weightKg: 5_000 });
  expect((await checkLoad(driver, next)).failures).toMatchObject([{ onBoardKg: 25_000 }]);
  await approveLoad(admin, job, "Only a sample");
  expect((await checkLoad(driver, next)).failures).toEqual([]);
});
