import { LOAD_WAIT_ALERT_MS } from "@tjd/core/loads/approval";
import { expect, test } from "vitest";
import { moveJob } from "../jobs/testing";
import { serverForFile } from "../testing/server-for-file";
import { checkLoad, firmAtPickup } from "./testing";

const server = await serverForFile();

test("cancelling a job resolves the alert about its waiting load", async () => {
  const { driver, dispatcher, job } = await firmAtPickup(server);
  await checkLoad(driver, job);
  server.clock.advance(LOAD_WAIT_ALERT_MS);
  await server.sweep();
  await moveJob(dispatcher, job, "cancelled", { reason: "Customer rang" });
  expect(await dispatcher.list("/alerts?kind=load_waiting")).toMatchObject([
    { resolution: "Job cancelled" },
  ]);
});
