import type { Vehicle } from "@tjd/core/contracts/vehicles";
import type { Firm } from "@tjd/core/contracts/workset";
import { expect, it } from "vitest";
import { signUpFirm, staffedFirm } from "../accounts/testing";
import { serverForFile } from "../testing/server-for-file";
import { addVehicle } from "./testing";

const server = await serverForFile();

it("keeps a rego in one form, once in each firm", async () => {
  const [admin, otherAdmin] = [await signUpFirm(server), await signUpFirm(server)];
  expect(await addVehicle(admin, { rego: "xq 12-ab" })).toMatchObject({
    rego: "XQ12AB",
    active: true,
  });
  const again = await admin.send("POST", "/vehicles", { rego: "XQ12AB", type: "light" });
  expect(again).toMatchObject({ status: 409, body: { code: "rego_taken", field: "rego" } });
  expect((await addVehicle(otherAdmin, { rego: "XQ12AB" })).rego).toBe("XQ12AB");

  const second = await addVehicle(admin);
  expect((await admin.send("PATCH", `/vehicles/${second.id}`, { rego: "xq12ab" })).body.code).toBe(
    "rego_taken",
  );
});

it("lets only compliance and admins edit the fleet, and no other firm see it", async () => {
  const { compliance, dispatcher, driver } = await staffedFirm(server);
  const stranger = await signUpFirm(server);
  const path = `/vehicles/${(await addVehicle(compliance)).id}`;
  for (const person of [dispatcher, driver]) {
    expect((await person.send("PATCH", path, { active: false })).status).toBe(403);
  }
  expect((await stranger.send("GET", path)).status).toBe(404);
  expect((await stranger.send("PATCH", path, { active: false })).status).toBe(404);
  expect(await stranger.list("/vehicles")).toEqual([]);
});

it("changes only the fields sent, and refuses an edit made on an older copy", async () => {
  const admin = await signUpFirm(server);
  const truck = await addVehicle(admin, {
    payloadKg: 9_000,
    licenceClass: "HR",
    description: "Isuzu",
  });
  const path = `/vehicles/${truck.id}`;
  const changed = await admin.patch(path, { payloadKg: null, version: 1 });
  expect(changed).toEqual({ ...truck, payloadKg: null, version: 2 });
  expect((await admin.send("PATCH", path, { payloadKg: 1, version: 1 })).body).toMatchObject({
    code: "stale_edit",
    current: changed,
  });
  expect((await admin.send("PATCH", path, { type: "trailer" })).body.code).toBe(
    "vehicle_kind_fixed",
  );
});

it("keeps a retired vehicle on drivers' devices, marked, for their old shifts", async () => {
  const { admin, driver } = await staffedFirm(server);
  const { id } = await addVehicle(admin);
  await admin.patch(`/vehicles/${id}`, { active: false });
  expect(await admin.list<Vehicle>("/vehicles?active=true")).toEqual([]);
  expect((await driver.get<Firm>("/me/firm")).vehicles).toMatchObject([{ id, active: false }]);
});
