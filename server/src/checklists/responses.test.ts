import type { ChecklistResponse } from "@tjd/core/contracts/checklists";
import type { Page } from "@tjd/core/contracts/common";
import { HOUR } from "@tjd/core/time/units";
import { expect, test } from "vitest";
import { addPerson, signUpFirm } from "../accounts/testing";
import { firmWithTruck, startShift } from "../shifts/testing";
import { serverForFile } from "../testing/server-for-file";

const server = await serverForFile();

test("the office pages through its firm's responses, newest first, and a driver sees only their own", async () => {
  const { admin, driver, truck } = await firmWithTruck(server);
  const other = await addPerson(admin, "driver");
  const earlier = await startShift(driver, truck);
  server.clock.advance(HOUR);
  const later = await startShift(other, truck);

  const first = await admin.get<Page<ChecklistResponse>>("/checklist-responses?limit=1");
  expect(first.items).toMatchObject([{ shiftId: later.id }]);
  const rest = await admin.list(`/checklist-responses?cursor=${first.nextCursor}`);
  expect(rest).toMatchObject([{ shiftId: earlier.id }]);
  expect(await driver.list("/checklist-responses")).toEqual(rest);

  for (const outsider of [driver, await signUpFirm(server)]) {
    expect((await outsider.send("GET", `/checklist-responses/${first.items[0].id}`)).status).toBe(
      404,
    );
  }
});
