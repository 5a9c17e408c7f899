import type { Organisation } from "@tjd/core/contracts/accounts";
import type { ComplianceItem } from "@tjd/core/contracts/compliance";
import type { OwnWork } from "@tjd/core/contracts/workset";
import { iso } from "@tjd/core/time/iso";
import { HOUR } from "@tjd/core/time/units";
import { publishChecklist } from "../../checklists/testing";
import { addLicence } from "../../compliance/testing";
import { sendPoints } from "../../gps/testing";
import { addInduction, attempt } from "../../inductions/testing";
import { overrideShift, reportDefect, startShift } from "../../shifts/testing";
import { addVehicle } from "../../vehicles/testing";
import { at, COMPLY, DRIVER_AND_OFFICE, every, OWN_OFFICE, OWN_STAFF, type Cast } from "./cast";
import type { Secrets } from "./secrets";

export type PrivateRecords = Record<
  "vehicle" | "checklist" | "shift" | "licence" | "insurance" | "induction" | "attempt",
  { id: string }
>;

const DRIVER_AND_COMPLY = at("own", "driver", ...COMPLY);

async function seedPeople({ firms: { own }, secondDriver }: Cast, secrets: Secrets): Promise<void> {
  const { admin, driver } = own;
  const name = secrets.marker("another driver's name", ["own second driver", ...OWN_OFFICE]);
  await admin.patch(`/users/${secondDriver.id}`, { name });
  secrets.keep("the driver's email", driver.user.email, DRIVER_AND_OFFICE);
  secrets.keep("the firm's code", (await admin.get<Organisation>("/organisation")).code, OWN_STAFF);
  const { readBackKey } = await driver.get<OwnWork>("/me/workset");
  secrets.keep("the driver's read-back key", readBackKey, ["own driver"]);
  await secrets.file("an unattached upload", driver, ["own driver"]);

  const now = driver.site.now();
  await driver.post("/work-rest-amendments", {
    ...{ kind: "work", startAt: iso(now - 30 * HOUR), endAt: iso(now - 22 * HOUR) },
    reason: secrets.marker("an amendment's reason", DRIVER_AND_OFFICE),
  });
  await admin.patch("/fatigue/limits", {
    workIn24hMin: 700,
    reason: secrets.marker("the reason for the firm's limits", OWN_STAFF),
  });
}

/** Leaves the driver on shift in the firm's truck, last seen at home. */
async function seedShift(
  { firms: { own } }: Cast,
  secrets: Secrets,
): Promise<Pick<PrivateRecords, "vehicle" | "checklist" | "shift">> {
  const { admin, driver, truck } = own;
  const vehicle = await addVehicle(admin, { rego: secrets.marker("a spare rego", OWN_STAFF) });
  await reportDefect(driver, vehicle, {
    text: secrets.marker("a defect", OWN_STAFF),
    photoKeys: [await secrets.file("a defect's photo", driver, DRIVER_AND_OFFICE)],
  });
  const text = secrets.marker("a shift checklist's wording", OWN_STAFF);
  const checklist = await publishChecklist(admin, "shift", [
    { id: "brakes", text, critical: true },
    { id: "fit", text: "Fit for duty", critical: true, about: "driver" },
  ]);
  const unfit = {
    ...({ itemId: "fit", result: "fail" } as const),
    note: secrets.marker("why the driver was unfit", DRIVER_AND_OFFICE),
    photoKeys: [await secrets.file("a shift checklist's photo", driver, DRIVER_AND_OFFICE)],
  };
  const shift = await startShift(driver, truck, {
    checklist: { answers: [{ itemId: "brakes", result: "pass" }, unfit] },
  });
  secrets.keep("a shift's id", shift.id, DRIVER_AND_OFFICE);
  await overrideShift(admin, shift, secrets.marker("an override's note", DRIVER_AND_OFFICE));
  const lat = Number(secrets.keep("a point of the trail", "-26.1234", DRIVER_AND_OFFICE));
  await sendPoints(driver, shift.id, [{ at: driver.site.now(), lat, lng: 153 }]);
  return { vehicle, checklist, shift };
}

/** One of each record that a firm keeps to itself, apart from jobs. */
export async function seedPrivateRecords(cast: Cast, secrets: Secrets): Promise<PrivateRecords> {
  const { admin, driver } = cast.firms.own;
  await seedPeople(cast, secrets);
  const licence = await addLicence(admin, driver.id, "2040-01-01", {
    number: secrets.marker("a licence number", DRIVER_AND_OFFICE),
    fileKeys: [await secrets.file("a licence's scan", admin, DRIVER_AND_COMPLY)],
  });
  const insurance = await admin.post<ComplianceItem>("/compliance-items", {
    ...{ subjectType: "org", kind: "insurance", expiresAt: "2040-01-01" },
    number: secrets.marker("a policy number", OWN_OFFICE),
    fileKeys: [await secrets.file("a policy's scan", admin, OWN_OFFICE)],
  });
  const induction = await addInduction(admin, {
    title: secrets.marker("an induction's title", OWN_STAFF),
    pageFileKeys: [[await secrets.file("an induction's picture", admin, OWN_STAFF)]],
    uploadsRequired: 1,
  });
  secrets.keep("an answer key", '"answer":', every(...COMPLY));
  const uploadKeys = [await secrets.file("an induction upload", driver, DRIVER_AND_COMPLY)];
  return {
    ...(await seedShift(cast, secrets)),
    licence,
    insurance,
    induction,
    attempt: await attempt(driver, induction, { uploadKeys }),
  };
}
