import { iso } from "@tjd/core/time/iso";
import { MINUTE } from "@tjd/core/time/units";
import { expect, test } from "vitest";
import { answerChecklist, publishChecklist } from "../checklists/testing";
import { jobFirm } from "../jobs/test-firm";
import { arriveAtPickup } from "../jobs/testing";
import { loadCheckRequest } from "../loads/testing";
import { pdfText } from "../reports/testing";
import { serverForFile } from "../testing/server-for-file";
import { addTrailer } from "../vehicles/testing";
import { endShift, firmWithTruck, shiftRequest, startShift } from "./testing";

const server = await serverForFile({ now: "2027-03-10T09:00:00+10:00" });

async function rename(admin, unit, rego) {
  server.clock.advance(MINUTE);
  await admin.patch(`/vehicles/${unit.id}`, { rego });
  server.clock.advance(MINUTE);
}

test("a fail on a reworded item opens a defect of its own, which outlives the old one", async () => {
  const { admin, driver, truck } = await firmWithTruck(server);
  for (const text of ["Brakes", "Fire extinguisher"]) {
    await publishChecklist(admin, "shift", [{ id: "first", text, critical: true }]);
    await startShift(driver, truck, { failing: ["first"] });
    server.clock.advance(MINUTE);
  }
  const defects = await admin.list("/defects");
  expect(defects).toMatchObject([{ text: "Fire extinguisher" }, { text: "Brakes" }]);
  await admin.patch(`/defects/${defects[1].id}`, { clearedNote: "Relined" });
  expect((await startShift(driver, truck)).blocks).toMatchObject([{ text: "Fire extinguisher" }]);
});

test("a report tells the built-in list from version 1", async () => {
  const { admin, driver, truck } = await firmWithTruck(server);
  await endShift(driver, await startShift(driver, truck));
  server.clock.advance(MINUTE);
  await publishChecklist(admin, "shift", [{ text: "Brakes" }]);
  await startShift(driver, truck);
  const { items } = await admin.post("/reports/run", {
    entity: "checklistAnswers",
    fields: ["templateVersion"],
    filters: { item: "Brakes" },
  });
  expect(items).toMatchObject([{ templateVersion: 1 }, { templateVersion: 0 }]);
});

test("checks that arrive after a publish keep their words in the PDF and in reports", async () => {
  const { admin, driver, truck, jobAt } = await jobFirm(server);
  const job = await jobAt("scheduled");
  const start = await shiftRequest(driver, truck);
  await publishChecklist(admin, "shift", [{ id: "brakes", text: "Reworded brakes" }]);
  await driver.post("/shifts", start);
  await arriveAtPickup(driver, job);
  await publishChecklist(admin, "load", [{ id: "straps", text: "Straps" }]);
  const check = await loadCheckRequest(driver, job);
  await publishChecklist(admin, "load", [{ id: "straps", text: "Reworded straps" }]);
  await driver.post("/checklist-responses", check);

  const pdf = pdfText((await admin.send("GET", `/jobs/${job.id}/evidence`)).bytes);
  expect(pdf).toMatch(/Built-in list.*Brakes.*Version 1.*Straps/);
  const report = await admin.post("/reports/run", { entity: "checklistAnswers", fields: ["item"] });
  expect(report.items.map(({ item }) => item)).toEqual(
    expect.arrayContaining(["Brakes work and air pressure holds", "Straps"]),
  );
  expect(pdf + JSON.stringify(report)).not.toContain("Reworded");
});

test("a check that arrives after a rename names its units as they were when it was made", async () => {
  const { admin, driver, truck } = await firmWithTruck(server);
  const trailer = await addTrailer(admin, { rego: "OLD002" });
  const start = await shiftRequest(driver, truck, {
    trailerIds: [trailer.id],
    failing: ["brakes", "coupling"],
  });
  await rename(admin, truck, "NEW001");
  await rename(admin, trailer, "NEW002");
  const { id } = await driver.post("/shifts", start);

  const regos = { [truck.id]: truck.rego, [trailer.id]: "OLD002" };
  const shift = await admin.get(`/shifts/${id}`);
  expect(JSON.stringify(shift)).not.toContain("NEW00");
  expect(shift.regos).toEqual(regos);
  expect(await admin.list("/shifts")).toMatchObject([{ regos }]);
});

test("a trailer coupled mid-shift has the rego that it was coupled under", async () => {
  const { admin, driver, truck } = await firmWithTruck(server);
  const trailer = await addTrailer(admin, { rego: "FIRST" });
  const { id: shiftId } = await startShift(driver, truck);
  await rename(admin, trailer, "SECOND");
  const [at, trailerIds] = [iso(server.now()), [trailer.id]];
  const checklist = await answerChecklist(driver, "shift", { trailerIds });
  await rename(admin, trailer, "THIRD");
  await driver.post("/trailer-swaps", { shiftId, at, trailerIds, checklist });

  const { regos, events } = await admin.get(`/shifts/${shiftId}`);
  expect(events.at(-1).summary).toBe("Now towing SECOND");
  expect(regos[trailer.id]).toBe("SECOND");
});

test("a defect that arrives after a rename keeps its rego, as does its alert", async () => {
  const { admin, driver, truck } = await firmWithTruck(server);
  const openedAt = iso(server.now());
  await rename(admin, truck, "NEW001");
  await driver.post("/defects", { vehicleId: truck.id, text: "Leak", critical: true, openedAt });
  expect(await admin.list("/defects")).toMatchObject([{ vehicleRego: truck.rego }]);
  expect((await admin.list("/alerts"))[0].message).toContain(truck.rego);
});
