import { iso } from "@tjd/core/time/iso";
import { readBack } from "@tjd/server/read-back/testing";
import { startShift } from "@tjd/server/shifts/testing";
import { randomUUID } from "node:crypto";
import { afterAll, expect, test } from "vitest";
import { overrideShift } from "@/sync/operations/shifts";
import * as act from "./actions";
import { PHOTO, startServer } from "./depot";
import { Rig } from "./rig";
import { lineOf, serverSays } from "./wire";

const server = await startServer();
afterAll(() => server.close());

const advance = (rig) =>
  rig.tap((moment) => act.advancing(moment, rig.job(0), () => [rig.phone.keep(PHOTO)]));

test("two full loads in a row both stand, though the first delivery's photo is slow to upload", async () => {
  const rig = await Rig.start(server, 2);
  const { admin, jobs } = rig.depot;
  await admin.patch(`/vehicles/${jobs[0]!.vehicleId}`, { payloadKg: jobs[0]!.weightKg + 100 });
  await rig.sync();

  rig.online = false;
  await rig.tap(act.startingShift);
  const photos = [];
  const takePhoto = () => [photos[photos.push(rig.phone.keep(PHOTO)) - 1]];
  for (const job of [0, 1]) {
    while (rig.job(job).status !== "delivered") {
      await rig.tap((moment) => act.advancing(moment, rig.job(job), takePhoto));
    }
  }

  const [, firstDelivery] = photos;
  let failures = 2;
  rig.meddle = (request) =>
    request.headers["Idempotency-Key"] === firstDelivery.key && failures-- > 0
      ? serverSays(request, server.now(), 500, {})
      : undefined;
  rig.online = true;
  await rig.sync(10);
  expect(await rig.judge()).toBe(0);
  expect([rig.job(0).status, rig.job(1).status]).toEqual(["delivered", "delivered"]);
});

test("a trailer swap waits for a delivery that was made before it", async () => {
  const rig = await Rig.start(server, 1);
  await rig.tap(act.startingShift);
  while (rig.job(0).status !== "loaded") await advance(rig);
  await rig.sync();

  rig.online = false;
  while (rig.job(0).status !== "delivered") await advance(rig);
  await rig.tap((moment) => act.swappingTrailer(moment, () => [rig.phone.keep(PHOTO)]));
  let failures = 2;
  rig.meddle = (request) =>
    lineOf(request) === "POST /job-events" && failures-- > 0
      ? serverSays(request, server.now(), 500, {})
      : undefined;
  rig.online = true;
  await rig.sync(10);
  expect(await rig.judge()).toBe(0);
  expect(rig.job(0).status).toBe("delivered");
});

test("a departure waits for the read-back code that opened its shift", async () => {
  const rig = await Rig.start(server, 1);
  const { admin, driver, jobs } = rig.depot;
  const { id: shiftId, checkId } = await startShift(
    driver,
    { id: jobs[0]!.vehicleId! },
    { failing: ["brakes"] },
  );
  const proof = await readBack(admin, driver, "shift", checkId);
  await rig.sync();
  while (rig.job(0).status !== "loaded") await advance(rig);
  await rig.sync();

  const override = { id: randomUUID(), shiftId, checkId, at: iso(server.now()), proof };
  await rig.phone.app.engine.enqueue(overrideShift, override, "Override");
  await advance(rig);
  let failures = 2;
  rig.meddle = (request) =>
    lineOf(request) === "POST /shift-overrides" && failures-- > 0
      ? serverSays(request, server.now(), 500, {})
      : undefined;
  await rig.sync(10);
  expect(await rig.judge()).toBe(0);
  expect(rig.phone.app.state.workset).toMatchObject({
    shifts: [{ status: "open", override: { route: "code" } }],
    jobs: [{ status: "in_transit" }],
  });
});
