import { iso } from "@tjd/core/time/iso";
import { MINUTE } from "@tjd/core/time/units";
import { expect, test } from "vitest";
import { serverForFile } from "../testing/server-for-file";
import { addTrailer, addVehicle } from "../vehicles/testing";
import {
  endShift,
  firmWithTruck,
  overrideShift,
  reportDefect,
  startShift,
  swapTrailers,
} from "./testing";

const server = await serverForFile();
const later = (): void => server.clock.advance(MINUTE);
const openMessages = async (office) =>
  (await office.list("/alerts?open=true")).map(({ message }) => message);

test.each(["fit-for-duty", "brakes"])(
  "a driver who fails %s and tries again has one alert, which ends when they are cleared",
  async (item) => {
    const { admin, driver, truck } = await firmWithTruck(server);
    await startShift(driver, truck, { failing: [item] });
    later();
    const second = await startShift(driver, truck);
    expect(await admin.list("/alerts?open=true")).toMatchObject([{ refId: second.id }]);
    await overrideShift(admin, second);
    expect(await openMessages(admin)).toEqual([]);
  },
);

test("a driver who takes another truck is not called blocked, and the fail lasts as its defect does", async () => {
  const { admin, driver, truck } = await firmWithTruck(server);
  await startShift(driver, truck, { failing: ["brakes"] });
  expect(await openMessages(admin)).toEqual([expect.stringContaining("is blocked")]);
  later();
  await startShift(driver, await addVehicle(admin));
  expect(await openMessages(admin)).toEqual([
    expect.stringMatching(`^Dana Driver left a shift with a critical fail .*${truck.rego}`),
  ]);
  const [defect] = await admin.list("/defects");
  await admin.patch(`/defects/${defect.id}`, { clearedNote: "New pads" });
  expect(await openMessages(admin)).toEqual([]);
});

test("a failed trailer's alert outlasts an end entered for before its check", async () => {
  const { admin, driver, truck } = await firmWithTruck(server);
  const shift = await startShift(driver, truck);
  later();
  const endAt = iso(server.now());
  later();
  await swapTrailers(driver, shift, [(await addTrailer(admin)).id], { failing: ["coupling"] });
  await endShift(admin, shift, { endAt, reason: "Went home" });
  expect(await openMessages(admin)).toContainEqual(expect.stringContaining("still stands"));
});

test("a fail about a driver who went home stands until it is overridden", async () => {
  const { admin, driver, truck } = await firmWithTruck(server);
  const shift = await startShift(driver, truck, { failing: ["fit-for-duty"] });
  later();
  await endShift(driver, shift);
  expect(await openMessages(admin)).toEqual([expect.stringContaining("still stands")]);
  await overrideShift(admin, shift);
  expect(await openMessages(admin)).toEqual([]);
});

test("a defect sent under a blocked shift's id leaves that shift's alert alone", async () => {
  const { admin, driver, truck } = await firmWithTruck(server);
  const { id } = await startShift(driver, truck, { failing: ["brakes"] });
  await reportDefect(driver, truck, { id, critical: false });
  expect(await admin.list("/alerts?kind=critical_fail")).toMatchObject([{ resolution: null }]);
});
