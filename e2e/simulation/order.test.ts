import { afterAll, expect, test } from "vitest";
import * as act from "./actions";
import { PHOTO, startServer } from "./depot";
import { Rig } from "./rig";
import { serverSays } from "./wire";

const server = await startServer();
afterAll(() => server.close());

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
