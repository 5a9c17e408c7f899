import type { ComplianceItem, NewComplianceItem } from "@tjd/core/contracts/compliance";
import type { Induction, InductionRecord } from "@tjd/core/contracts/inductions";
import { addLicence } from "../../compliance/testing";
import { addInduction, attempt } from "../../inductions/testing";
import { uploadPhoto } from "../../media/testing";
import type { Action, World } from "./world";

const reason = "Entered by mistake";

/** On or near each day at which a status or a reminder changes. */
const anyDate = (world: World): string => world.inDays(world.oneOf([-1, 0, 1, 8, 30, 31, 400]));
const anyDistance = (world: World): number => world.oneOf([120_000, 121_000, 121_300, 200_000]);
/** No two actions share an instant, so this tells an item's row in a report. */
const freshNumber = ({ server }: World): string => String(server.now());

const anyItem = (world: World, status = "current"): Promise<ComplianceItem> =>
  world.anyAt(`/compliance-items?status=${status}`);

async function enterLicence(world: World): Promise<unknown> {
  const driver = world.oneOf(world.home.drivers);
  const sender = world.oneOf([world.home.office, driver]);
  const expiresAt = world.oneOf([anyDate(world), world.inDays(32)]);
  const fileKeys = [await uploadPhoto(sender)];
  return addLicence(sender, driver.id, expiresAt, { number: freshNumber(world), fileKeys });
}

function enterItem(world: World): Promise<unknown> {
  const truck = { subjectType: "vehicle", subjectId: world.oneOf(world.home.trucks).id } as const;
  const expiresAt = anyDate(world);
  const service = { ...truck, kind: "maintenance", dueOdometerKm: anyDistance(world) } as const;
  const item = world.oneOf<NewComplianceItem>([
    service,
    { ...service, expiresAt },
    { ...truck, kind: "registration", expiresAt },
    { subjectType: "org", kind: "insurance", expiresAt },
  ]);
  return world.home.office.post("/compliance-items", { ...item, number: freshNumber(world) });
}

async function renewItem(world: World): Promise<unknown> {
  const { id: replacesId, ...item } = await anyItem(world);
  const renewal = {
    ...item,
    fileKeys: [],
    replacesId,
    expiresAt: anyDate(world),
    number: freshNumber(world),
  };
  return world.home.office.post("/compliance-items", renewal);
}

async function editItem(world: World): Promise<unknown> {
  const { id } = await anyItem(world);
  return world.home.office.patch(
    `/compliance-items/${id}`,
    world.oneOf([
      { title: "Renamed" },
      { expiresAt: anyDate(world) },
      { dueOdometerKm: anyDistance(world) },
    ]),
  );
}

async function moveOdometerNearService(world: World): Promise<unknown> {
  const { subjectId, dueOdometerKm } = await world.anyAt<ComplianceItem>(
    "/compliance-items?kind=maintenance",
  );
  const odometerKm = dueOdometerKm! - world.oneOf([0, 1, 1_000, 1_001]);
  return world.home.office.patch(`/vehicles/${subjectId}`, { odometerKm });
}

async function archiveItem(world: World): Promise<unknown> {
  return world.home.office.delete(`/compliance-items/${(await anyItem(world)).id}`, { reason });
}

async function withdrawItem(world: World): Promise<unknown> {
  const { id: itemId } = await anyItem(world, world.oneOf(["current", "archived"]));
  return world.home.office.post("/compliance-withdrawals", { itemId, reason });
}

async function decideRenewal(world: World): Promise<unknown> {
  const { id: itemId } = await anyItem(world, "pending");
  const accepted = world.oneOf([true, true, false]);
  return world.home.office.post("/renewal-decisions", { itemId, accepted, reason });
}

async function theInduction({ home: { office } }: World): Promise<Induction> {
  const [published] = await office.list<Induction>("/inductions");
  return published ?? addInduction(office, { uploadsRequired: 1, validMonths: 2 });
}

async function editInduction(world: World): Promise<unknown> {
  const change = world.oneOf([
    { mustRedo: true },
    { pages: [freshNumber(world)] },
    { driverIds: [world.oneOf(world.home.drivers).id] },
    { driverIds: null },
    { active: false },
  ]);
  const { id } = await theInduction(world);
  return world.home.office.patch(`/inductions/${id}`, { active: true, ...change });
}

async function attemptInduction(world: World): Promise<unknown> {
  const driver = world.oneOf(world.home.drivers);
  const induction = await theInduction(world);
  return attempt(driver, induction, {
    right: world.oneOf([1, 1, 1, 0]),
    inductionVersion: world.oneOf([induction.version, induction.version, 1]),
    uploadKeys: [await uploadPhoto(driver)],
  });
}

async function reviewAttempt(world: World): Promise<unknown> {
  const { id, uploadKeys } = await world.anyAt<InductionRecord>(
    "/induction-records?status=pending",
  );
  return world.home.office.patch(
    `/induction-records/${id}`,
    world.oneOf([
      { status: "approved" },
      { status: "approved" },
      { status: "rejected", reason },
      { status: "rejected", files: [{ key: uploadKeys[0], accepted: false, reason }] },
    ]),
  );
}

async function enterPaperInduction(world: World): Promise<unknown> {
  const { office, drivers } = world.home;
  return office.post("/paper-inductions", {
    inductionId: (await theInduction(world)).id,
    userId: world.oneOf(drivers).id,
    completedOn: world.inDays(world.oneOf([0, -30, -58, -70])),
    uploadKeys: [await uploadPhoto(office)],
  });
}

async function withdrawInduction(world: World): Promise<unknown> {
  const { id: recordId } = await world.anyAt<InductionRecord>(
    "/induction-records",
    ({ stage }) => stage === "approved",
  );
  return world.home.office.post("/induction-withdrawals", { recordId, reason });
}

export const REGISTER_ACTIONS: Action[] = [
  [3, enterLicence],
  [3, enterItem],
  [2, renewItem],
  [2, editItem],
  [5, moveOdometerNearService],
  [1, archiveItem],
  [2, withdrawItem],
  [3, decideRenewal],
  [2, editInduction],
  [3, attemptInduction],
  [3, reviewAttempt],
  [3, enterPaperInduction],
  [2, withdrawInduction],
];
