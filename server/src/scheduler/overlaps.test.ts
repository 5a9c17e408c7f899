import { expect, test } from "vitest";
import { addPerson, staffedFirm } from "../accounts/testing";
import { scheduleJob } from "../jobs/testing";
import { serverForFile } from "../testing/server-for-file";
import { addVehicle } from "../vehicles/testing";

const at = (time) => new Date(`2027-03-${time}:00+10:00`).toISOString();
const server = await serverForFile({ now: Date.parse(at("09T12:00")) });

const overlapsOf = ({ flags }) =>
  flags.filter(({ kind }) => kind === "overlap").map(({ text }) => text);

async function depot() {
  const { admin, dispatcher, driver } = await staffedFirm(server);
  const crewOf = async (person, rego) => ({
    driver: person,
    truck: await addVehicle(admin),
    trailer: await addVehicle(admin, { type: "trailer", rego }),
  });
  return {
    dana: await crewOf(driver, "TR1"),
    raj: await crewOf(await addPerson(admin, "driver"), "TR2"),
    book: ({ driver, truck, trailer }, start, workMinutes) =>
      scheduleJob(dispatcher, driver, truck, {
        trailerIds: [trailer.id],
        plannedStart: at(start),
        workMinutes,
        assignmentReason: "Agreed",
      }),
    check: ({ driver, truck, trailer }, start) =>
      dispatcher.get(
        `/schedule/check?driverId=${driver.id}&vehicleId=${truck.id}&trailerIds=${trailer.id}&plannedStart=${at(start)}&workMinutes=30`,
      ),
    day: async (date) => (await dispatcher.get(`/schedule?from=2027-03-${date}&days=1`)).jobs,
  };
}

test.each([
  ["driver", "It overlaps job"],
  ["truck", "Another driver has the vehicle for job"],
  ["trailer", "Another driver has trailer TR1 for job"],
])("a 10 h job from 05:00 holds its %s until 15:30, with its breaks", async (part, words) => {
  const { dana, raj, book, check, day } = await depot();
  const crew = { ...raj, [part]: dana[part] };
  await book(dana, "10T05:00", 600);
  expect(await day(10)).toMatchObject([{ endAt: at("10T15:30") }]);
  expect(overlapsOf(await check(crew, "10T15:00"))).toEqual([`${words} 1`]);
  expect(overlapsOf(await check(crew, "10T04:45"))).toEqual([`${words} 1`]);
  expect(overlapsOf(await check(crew, "10T15:30"))).toEqual([]);

  await book(crew, "10T15:00", 30);
  expect((await day(10)).map(overlapsOf)).toEqual([[`${words} 2`], [`${words} 1`]]);
});

test("a job that runs past midnight is flagged on its own day for the next day's job", async () => {
  const { dana, book, day } = await depot();
  await book(dana, "10T22:00", 240);
  await book(dana, "11T01:00", 30);
  expect((await day(10)).map(overlapsOf)).toEqual([["It overlaps job 2"]]);
});

test("a truck is held for longer when its driver's earlier job, on another truck, delays it", async () => {
  const { dana, raj, book, check } = await depot();
  await book({ ...raj, driver: dana.driver }, "10T05:00", 180);
  await book(dana, "10T07:00", 60);
  expect(overlapsOf(await check({ ...raj, truck: dana.truck }, "10T08:30"))).toEqual([
    "Another driver has the vehicle for job 2",
  ]);
});

test("a driver's own overlap does not hide another driver's claim on the truck", async () => {
  const { dana, raj, book, day } = await depot();
  await book(dana, "10T05:00", 240);
  await book({ ...raj, truck: dana.truck }, "10T06:00", 60);
  await book(dana, "10T06:30", null);
  expect(overlapsOf((await day(10))[2])).toEqual([
    "It overlaps job 1",
    "Another driver has the vehicle for job 2",
  ]);
});
