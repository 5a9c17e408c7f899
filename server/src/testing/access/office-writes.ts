import { randomUUID } from "node:crypto";
import type { Organisation } from "@tjd/core/contracts/accounts";
import type { Alert } from "@tjd/core/contracts/alerts";
import type { ChecklistTemplate } from "@tjd/core/contracts/checklists";
import { dateIn } from "@tjd/core/time/calendar";
import { addPerson, signUpFirm } from "../../accounts/testing";
import { addLicence } from "../../compliance/testing";
import { addHeldRecord } from "../../held-work/testing";
import { addInduction, attempt } from "../../inductions/testing";
import { fileForm, makePhoto, uploadPhoto } from "../../media/testing";
import { offerJob, requestLink } from "../../partners/testing";
import { addReport } from "../../reports/testing";
import { reportDefect } from "../../shifts/testing";
import { addVehicle } from "../../vehicles/testing";
import { PASSWORD } from "../person";
import {
  ALL_SIGNED_IN,
  at,
  COMPLY,
  DISPATCH,
  every,
  OFFICE,
  OWN_OFFICE,
  type ActorName,
} from "./cast";
import { nowOf, type Stage, type Writing } from "./writing";

const OWN_COMPLY = at("own", ...COMPLY);
const UPLOADERS: ActorName[] = [...ALL_SIGNED_IN, "deactivated driver"];
const ITEMS = [{ id: "restraint", text: "Restraint" }];

const fixed = (writers: ActorName[], body?: object): Writing => ({
  writers,
  prepare: () => ({ body }),
});

/** For a route whose path names a record. */
function onNew(
  writers: ActorName[],
  make: (stage: Stage) => Promise<{ id: string }>,
  body?: object,
): Writing {
  return { writers, prepare: async (stage) => ({ id: (await make(stage)).id, body }) };
}

const newPerson = ({ admin }: Stage) => addPerson(admin, "driver");
const newLicence = async (stage: Stage) =>
  addLicence(stage.admin, (await newPerson(stage)).id, "2040-01-01");
const inductionFor = async ({ by, driver }: Stage) => ({
  pages: ["Read"],
  pageFileKeys: [[await uploadPhoto(by)]],
  driverIds: [driver.id],
});

async function attemptWithFile({ admin, driver }: Stage) {
  const induction = await addInduction(admin, { uploadsRequired: 1 });
  return attempt(driver, induction, { uploadKeys: [await uploadPhoto(driver)] });
}

/** Writes about people, vehicles, documents, partners and reports. */
export const OFFICE_WRITES: Record<string, Writing> = {
  "PATCH /organisation": fixed(every("admin"), { phone: "0733334444" }),
  "POST /sign-up-links": fixed(every("admin")),
  "PATCH /me": fixed(ALL_SIGNED_IN, { phone: "0412345678" }),
  "POST /me/password": fixed(ALL_SIGNED_IN, { currentPassword: PASSWORD, password: PASSWORD }),
  "POST /users": {
    writers: every("admin"),
    prepare: () => ({
      body: { name: "New", email: `${randomUUID().slice(0, 8)}@example.com`, role: "driver" },
    }),
  },
  "PATCH /users/:id": onNew(["own admin"], newPerson, { role: "dispatcher" }),
  "POST /users/:id/invite": onNew(["own admin"], newPerson),
  "POST /users/:id/sign-out": onNew(["own admin"], newPerson),
  "POST /held-record-decisions": {
    writers: OWN_COMPLY,
    prepare: async ({ admin }) => ({
      body: { ids: [(await addHeldRecord(admin)).id], decision: "accepted" },
    }),
  },
  "PATCH /alerts/:id": onNew(
    OWN_OFFICE,
    async ({ admin }) => (await admin.list<Alert>("/alerts?open=true&limit=1"))[0]!,
  ),
  "POST /media": {
    writers: UPLOADERS,
    prepare: async () => ({ body: fileForm(await makePhoto()) }),
  },
  "POST /missing-media": {
    writers: UPLOADERS,
    prepare: () => ({ body: { key: randomUUID() } }),
    inert: ["key"],
  },

  "POST /vehicles": {
    writers: every(...COMPLY),
    prepare: () => ({ body: { rego: randomUUID().slice(0, 8), type: "rigid" } }),
  },
  "PATCH /vehicles/:id": onNew(OWN_COMPLY, ({ admin }) => addVehicle(admin), { active: false }),
  "PATCH /defects/:id": onNew(
    OWN_COMPLY,
    async ({ admin, driver }) => reportDefect(driver, await addVehicle(admin)),
    { clearedNote: "Fixed" },
  ),
  "POST /checklist-templates": fixed(every(...COMPLY), { kind: "load", items: ITEMS }),
  "PATCH /checklist-templates/:id": onNew(
    OWN_COMPLY,
    async ({ admin }) =>
      (await admin.list<ChecklistTemplate>("/checklist-templates?kind=load"))[0]!,
    { items: ITEMS },
  ),
  "PATCH /fatigue/limits": fixed(every(...COMPLY), { workIn24hMin: 690 }),

  "POST /compliance-items": {
    writers: at("own", "driver", ...COMPLY),
    prepare: async (stage) => ({
      body: {
        ...{
          subjectType: "user",
          subjectId: stage.driver.id,
          kind: "dangerous_goods",
          expiresAt: "2040-01-01",
        },
        ...{ fileKeys: [await uploadPhoto(stage.by)], submittedAt: nowOf(stage) },
        replacesId: (
          await addLicence(stage.admin, stage.driver.id, "2039-01-01", { kind: "dangerous_goods" })
        ).id,
      },
    }),
  },
  "PATCH /compliance-items/:id": {
    writers: OWN_COMPLY,
    prepare: async (stage) => ({
      id: (await newLicence(stage)).id,
      body: { fileKeys: [await uploadPhoto(stage.by)] },
    }),
  },
  "DELETE /compliance-items/:id": onNew(OWN_COMPLY, newLicence, { reason: "Wrong" }),
  "POST /compliance-withdrawals": {
    writers: at("own", "driver", ...COMPLY),
    async prepare({ driver }) {
      const { id } = await addLicence(driver, driver.id, "2041-01-01", {
        fileKeys: [await uploadPhoto(driver)],
      });
      return { body: { itemId: id, reason: "Wrong date" } };
    },
  },
  "POST /renewal-decisions": {
    writers: OWN_COMPLY,
    async prepare({ driver }) {
      const { id } = await addLicence(driver, driver.id, "2041-01-01", {
        fileKeys: [await uploadPhoto(driver)],
      });
      return { body: { itemId: id, accepted: false, reason: "Blurred" } };
    },
  },

  "POST /inductions": {
    writers: OWN_COMPLY,
    prepare: async (stage) => ({
      body: { title: "Yard", validMonths: 12, ...(await inductionFor(stage)) },
    }),
  },
  "PATCH /inductions/:id": {
    writers: OWN_COMPLY,
    prepare: async (stage) => ({
      id: (await addInduction(stage.admin)).id,
      body: await inductionFor(stage),
    }),
  },
  "POST /induction-records": {
    writers: ["own driver"],
    stoppedBy: "unknown_file",
    async prepare(stage) {
      const { id } = await addInduction(stage.admin, { uploadsRequired: 1 });
      return {
        body: {
          inductionId: id,
          answers: [0],
          uploadKeys: [await uploadPhoto(stage.by)],
          completedAt: nowOf(stage),
        },
      };
    },
  },
  "PATCH /induction-records/:id": {
    writers: OWN_COMPLY,
    async prepare(stage) {
      const { id, uploadKeys } = await attemptWithFile(stage);
      return { id, body: { status: "approved", files: [{ key: uploadKeys[0], accepted: true }] } };
    },
  },
  "POST /induction-replacements": {
    writers: ["own driver"],
    async prepare(stage) {
      const { id, files } = await attemptWithFile(stage);
      const { key, slotId } = files[0]!;
      await stage.admin.patch(`/induction-records/${id}`, {
        status: "rejected",
        files: [{ key, accepted: false, reason: "Blurred" }],
      });
      return {
        body: {
          recordId: id,
          uploads: [{ slotId, key: await uploadPhoto(stage.by) }],
          at: nowOf(stage),
        },
      };
    },
  },
  "POST /induction-withdrawals": {
    writers: OWN_COMPLY,
    async prepare(stage) {
      const { id } = await attemptWithFile(stage);
      await stage.admin.patch(`/induction-records/${id}`, { status: "approved" });
      return { body: { recordId: id, reason: "Wrong driver" } };
    },
  },
  "POST /paper-inductions": {
    writers: OWN_COMPLY,
    prepare: async ({ admin, driver, by }) => ({
      body: {
        ...{
          inductionId: (await addInduction(admin)).id,
          userId: driver.id,
          uploadKeys: [await uploadPhoto(by)],
        },
        completedOn: dateIn("Australia/Brisbane", by.site.now()),
      },
    }),
  },

  "POST /partner-links": {
    writers: every("admin"),
    async prepare({ by }) {
      const { code } = await (await signUpFirm(by.site)).get<Organisation>("/organisation");
      return { body: { code } };
    },
  },
  "PATCH /partner-links/:id": onNew(
    ["own admin"],
    async ({ admin }) => requestLink(await signUpFirm(admin.site), admin),
    { status: "active" },
  ),
  "POST /job-offers": {
    writers: at("own", ...DISPATCH),
    prepare: async ({ jobAt, linked }) => ({
      body: { jobId: (await jobAt("draft")).id, toOrgId: linked.user.orgId },
    }),
  },
  "PATCH /job-offers/:id": onNew(
    at("own", ...DISPATCH),
    async ({ jobAt, admin, linked }) => offerJob(admin, await jobAt("draft"), linked),
    { status: "withdrawn" },
  ),

  "POST /reports": fixed(every(...OFFICE), { name: "Jobs", entity: "jobs", fields: ["status"] }),
  "PATCH /reports/:id": onNew(OWN_OFFICE, ({ admin }) => addReport(admin), { name: "Renamed" }),
  "DELETE /reports/:id": onNew(OWN_OFFICE, ({ admin }) => addReport(admin)),
};
