import { dueOrder } from "@tjd/core/compliance/expiry";
import { RECORD_STATUSES } from "@tjd/core/inductions/progress";
import { plusDays } from "@tjd/core/time/calendar";
import { expect, test } from "vitest";
import { staffedFirm } from "../accounts/testing";
import { addInduction, approve, attempt } from "../inductions/testing";
import { uploadPdf } from "../media/testing";
import { serverForFile } from "../testing/server-for-file";
import { addVehicle } from "../vehicles/testing";

const TODAY = "2027-03-10";
const server = await serverForFile({ now: `${TODAY}T09:00:00+10:00` });

const run = async (reader, entity, fields) =>
  (await reader.post("/reports/run", { entity, fields })).items;

test("an attempt at any stage, before a redo or after, has one status in lists, filters and reports", async () => {
  const { compliance, driver } = await staffedFirm(server);
  const induction = await addInduction(compliance, { uploadsRequired: 1 });
  const send = async (details = {}) =>
    attempt(driver, induction, { uploadKeys: [await uploadPdf(driver)], ...details });
  const reject = ({ id }, review) =>
    compliance.patch(`/induction-records/${id}`, { status: "rejected", ...review });
  for (const mustRedo of [false, true]) {
    await compliance.patch(`/inductions/${induction.id}`, { mustRedo });
    await send({ right: 0 });
    await send();
    await reject(await send(), { reason: "No" });
    const blurred = await send();
    await reject(blurred, {
      files: [{ key: blurred.uploadKeys[0], accepted: false, reason: "Blurred" }],
    });
    for (const day of ["09", "10"])
      await approve(compliance, await send({ completedAt: `2026-03-${day}T09:00:00+10:00` }));
    const { id: recordId } = await approve(compliance, await send());
    await compliance.post("/induction-withdrawals", { recordId, reason: "A slip" });
  }

  const records = await compliance.list("/induction-records");
  expect(await run(compliance, "inductions", ["status"])).toMatchObject(
    records.map(({ status }) => ({ status })),
  );
  for (const status of RECORD_STATUSES) {
    const found = await compliance.list(`/induction-records?status=${status}`);
    expect(found, status).not.toEqual([]);
    expect(found).toEqual(records.filter((record) => record.status === status));
  }
});

test("an item at any edge of its date or distance has one state in the register, Due and reports", async () => {
  const { compliance } = await staffedFirm(server);
  const { id: subjectId } = await addVehicle(compliance, { odometerKm: 100_000 });
  for (const days of [-1, 0, 30, 31]) {
    for (const km of [0, 1, 1_000, 1_001, null]) {
      await compliance.post("/compliance-items", {
        ...{ subjectType: "vehicle", subjectId, kind: "maintenance", title: `${days} ${km}` },
        expiresAt: plusDays(TODAY, days),
        dueOdometerKm: km === null ? null : 100_000 + km,
      });
    }
  }
  const items = await compliance.list("/compliance-items");
  const rows = await run(compliance, "complianceItems", ["title", "expiry"]);
  expect(Object.fromEntries(rows.map(({ title, expiry }) => [title, expiry]))).toEqual(
    Object.fromEntries(items.map(({ title, state }) => [title, state])),
  );
  expect(await compliance.list("/compliance-items?due=true")).toEqual(
    items.filter(({ state }) => state !== "current"),
  );
  const places = items.map((item) => dueOrder(item, TODAY, item.odometerKm));
  expect(places).toEqual(places.toSorted());
});
