import type { ChecklistTemplate } from "@tjd/core/contracts/checklists";
import type { ShiftDetail } from "@tjd/core/contracts/shifts";
import type { Firm } from "@tjd/core/contracts/workset";
import { expect, it } from "vitest";
import { signUpFirm, staffedFirm } from "../accounts/testing";
import { shiftRequest, startShift } from "../shifts/testing";
import { serverForFile } from "../testing/server-for-file";
import { addVehicle } from "../vehicles/testing";
import { answerChecklist, publishChecklist } from "./testing";

const server = await serverForFile();

it("makes each edit a new version, and sends drivers only the newest", async () => {
  const { admin, driver } = await staffedFirm(server);
  const first = await publishChecklist(admin, "shift", [{ id: "horn", text: "Horn" }]);
  const items = [{ id: "horn", text: "Horn works" }, { text: "Mirrors" }];
  const second = await admin.patch<ChecklistTemplate>(`/checklist-templates/${first.id}`, {
    items,
  });

  expect(second).toMatchObject({ id: first.id, version: 2, items, publishedByName: "Ada Admin" });
  expect(await admin.list("/checklist-templates?kind=shift")).toEqual([second, first]);
  expect((await driver.get<Firm>("/me/firm")).checklistTemplates).toMatchObject([{ version: 2 }]);
});

it("publishes one of two edits made to the same version", async () => {
  const { admin, compliance } = await staffedFirm(server);
  const edit = { kind: "load", items: [{ text: "Straps" }], basedOnVersion: 0 };
  const replies = await Promise.all(
    [admin, compliance].map((person) => person.send("POST", "/checklist-templates", edit)),
  );
  expect(replies.filter(({ body }) => body.code === "stale_edit")).toHaveLength(1);
  expect(await admin.list("/checklist-templates")).toHaveLength(1);
});

it("accepts answers to an older version, and shows the wording that the driver saw", async () => {
  const { admin, driver } = await staffedFirm(server);
  const truck = await addVehicle(admin);
  const builtIn = await answerChecklist(driver, "shift");
  await publishChecklist(admin, "shift", [{ id: "horn", text: "Old wording" }]);
  const checklist = await answerChecklist(driver, "shift");
  await publishChecklist(admin, "shift", [
    { id: "horn", text: "New wording" },
    { text: "Mirrors" },
  ]);

  const { id } = await startShift(driver, truck, { checklist });
  expect((await admin.get<ShiftDetail>(`/shifts/${id}`)).checklists).toMatchObject([
    { templateVersion: 1, answers: [{ text: "Old wording", vehicleRego: truck.rego }] },
  ]);
  expect((await startShift(driver, truck, { checklist: builtIn })).status).toBe("open");
});

it("never takes answers to another firm's checklist, nor its id", async () => {
  const { admin, driver } = await staffedFirm(server);
  const theirs = await publishChecklist(await signUpFirm(server), "shift", [
    { id: "horn", text: "Horn" },
  ]);
  const checklist = {
    templateId: theirs.id,
    answers: [{ itemId: "horn", result: "pass" as const }],
  };
  const start = await shiftRequest(driver, await addVehicle(admin), { checklist });
  expect((await driver.send("POST", "/shifts", start)).status).toBe(404);
  expect((await admin.send("POST", "/checklist-templates", theirs)).body.code).toBe("id_taken");
});

it.each([
  ["no items", [], "at least one item"],
  ["201 items", Array.from({ length: 201 }, () => ({ text: "Check" })), "at most 200 items"],
  [
    "two items with one id",
    [
      { id: "a", text: "One" },
      { id: "a", text: "Two" },
    ],
    "share an id",
  ],
])("refuses a checklist with %s", async (_name, items, cause) => {
  const admin = await signUpFirm(server);
  const { status, body } = await admin.send("POST", "/checklist-templates", {
    kind: "shift",
    items,
  });
  expect([status, body.reason]).toEqual([400, expect.stringContaining(cause)]);
});
