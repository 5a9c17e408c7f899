import type { SignUpLink } from "@tjd/core/contracts/accounts";
import { iso } from "@tjd/core/time/iso";
import { HOUR } from "@tjd/core/time/units";
import { expect, test } from "vitest";
import { addJob } from "../jobs/testing";
import { firmWithTruck, startShift } from "../shifts/testing";
import { PASSWORD } from "../testing/person";
import { acceptHeldWork } from "../held-work/testing";
import { serverForFile } from "../testing/server-for-file";
import { setupCode } from "./sign-up";
import { addPerson, signUpFirm } from "./testing";

const server = await serverForFile();
const byLink = await serverForFile({ settings: { SIGN_UP: "link" } });
const anHourAgo = () => iso(server.now() - HOUR);

test("a deactivated office person can do nothing by back-dating it, nor sign in to upload", async () => {
  const { admin, dispatcher, compliance, driver, truck } = await firmWithTruck(server);
  const job = await addJob(dispatcher);
  const shift = await startShift(driver, truck, { failing: ["brakes"] });
  for (const { id } of [dispatcher, compliance])
    await admin.patch(`/users/${id}`, { active: false });

  const at = anHourAgo();
  const licence = { subjectType: "user", subjectId: driver.id, kind: "licence" };
  const replies = [
    await dispatcher.send("POST", "/job-events", {
      jobId: job.id,
      status: "cancelled",
      reason: "No",
      at,
    }),
    await dispatcher.send("POST", "/shift-overrides", { shiftId: shift.id, note: "Fine", at }),
    await compliance.send("POST", "/compliance-items", {
      ...licence,
      expiresAt: "2099-01-01",
      submittedAt: at,
    }),
    await server.anonymous.send("POST", "/auth/login", {
      email: dispatcher.user.email,
      password: PASSWORD,
      onlyToUpload: true,
    }),
  ];
  expect(replies.map(({ body }) => body.code)).toEqual(Array(4).fill("account_deactivated"));
});

test("a deactivated driver who also dispatched sends their own work, and nothing as a dispatcher", async () => {
  const admin = await signUpFirm(server);
  const both = await addPerson(admin, "dispatcher", { extraRoles: ["driver"] });
  const job = await addJob(admin);
  await admin.patch(`/users/${both.id}`, { active: false });

  const at = anHourAgo();
  const cancel = { jobId: job.id, status: "cancelled", reason: "No", at };
  await both.post("/job-events", cancel);
  await both.post("/work-rest-entries", { kind: "rest", startAt: at });
  const items = await acceptHeldWork(admin);
  expect(items).toMatchObject([{ outcome: "refused" }, { outcome: "accepted" }]);
  expect(await admin.get(`/jobs/${job.id}`)).toMatchObject({ status: "draft" });
});

test("a deactivated admin's sign-up link stops working", async () => {
  const admin = await signUpFirm(byLink, { signUpCode: await setupCode(byLink) });
  const leaver = await addPerson(admin, "admin");
  const { signUpCode } = await leaver.post<SignUpLink>("/sign-up-links");
  await admin.patch(`/users/${leaver.id}`, { active: false });
  await expect(signUpFirm(byLink, { signUpCode })).rejects.toThrow("invite_invalid");
});
