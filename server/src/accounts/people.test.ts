import { DAY } from "@tjd/core/time/units";
import { describe, expect, test } from "vitest";
import { PASSWORD } from "../testing/person";
import { serverForFile } from "../testing/server-for-file";
import { setupCode } from "./sign-up";
import { addPerson, signUpFirm, staffedFirm } from "./testing";

const server = await serverForFile();
const guarded = await serverForFile({ settings: { SIGN_UP: "link" } });

describe("signing up", () => {
  test("the first firm needs the server's code, and later ones a link, each of which works once", async () => {
    expect((await guarded.anonymous.get("/config")).signUp).toBe("first");
    const first = { signUpCode: await setupCode(guarded) };
    const ofAnother = await setupCode({
      ...guarded,
      env: { ...guarded.env, secret: server.env.secret },
    });
    for (const signUpCode of [undefined, ofAnother])
      await expect(signUpFirm(guarded, { signUpCode })).rejects.toThrow("setup_code_needed");
    const racing = [signUpFirm(guarded, first), signUpFirm(guarded, first)];
    await expect(Promise.all(racing)).rejects.toThrow("invite_invalid");
    const admin = await Promise.any(racing);
    expect(await setupCode(guarded)).toBeNull();
    await expect(signUpFirm(guarded)).rejects.toThrow("sign_up_closed");
    const { signUpCode } = await admin.post("/sign-up-links");
    await expect(signUpFirm(guarded, { signUpCode, email: admin.user.email })).rejects.toThrow(
      "email_taken",
    );
    expect((await signUpFirm(guarded, { signUpCode })).user.orgId).not.toBe(admin.user.orgId);
    await expect(signUpFirm(guarded, { signUpCode })).rejects.toThrow("invite_invalid");
  });

  test("a mistyped ABN is refused at its field", async () => {
    await expect(signUpFirm(server, { organisation: { abn: "51 824 753 557" } })).rejects.toThrow(
      '"field":"organisation.abn"',
    );
  });

  test("an owner-driver holds all four roles, and decides alone until someone else can", async () => {
    const owner = await signUpFirm(server, { drives: true });
    expect((await owner.get("/me/workset")).soleDecider).toBe(true);
    await addPerson(owner, "dispatcher");
    expect((await owner.get("/me/workset")).soleDecider).toBe(false);
  });
});

describe("people", () => {
  test("are listed by name in pages, within the firm alone", async () => {
    const { admin } = await staffedFirm(server);
    const stranger = await signUpFirm(server);
    const first = await admin.get("/users?limit=3");
    const rest = await admin.get(`/users?limit=3&cursor=${first.nextCursor}`);
    expect([...first.items, ...rest.items].map((user) => user.role)).toEqual([
      "admin",
      "compliance",
      "driver",
      "dispatcher",
    ]);
    expect(rest.nextCursor).toBeNull();
    expect((await stranger.send("PATCH", `/users/${admin.id}`, { active: false })).status).toBe(
      404,
    );
  });

  test("a role change holds at once and is audited with both values", async () => {
    const { admin, dispatcher } = await staffedFirm(server);
    expect((await dispatcher.send("GET", "/audit-entries")).status).toBe(403);
    await admin.patch(`/users/${dispatcher.id}`, { role: "compliance" });
    const [entry] = await dispatcher.list(`/audit-entries?subjectId=${dispatcher.id}`);
    expect(entry).toMatchObject({
      userId: admin.id,
      before: { role: "dispatcher" },
      after: { role: "compliance" },
    });
    await expect(server.db.deleteFrom("auditEntries").execute()).rejects.toThrow("append-only");
  });

  test("an edit on an old copy is refused with the newer values", async () => {
    const { admin, driver } = await staffedFirm(server);
    await driver.patch("/me", { phone: "+61 412 345 678" });
    const stale = await admin.send("PATCH", `/users/${driver.id}`, {
      name: "Old",
      version: driver.user.version,
    });
    expect(stale).toMatchObject({
      status: 409,
      body: { code: "stale_edit", current: { phone: "0412345678" } },
    });
  });

  test("two admins cannot each remove the other", async () => {
    const first = await signUpFirm(server);
    const second = await addPerson(first, "admin");
    const replies = await Promise.all([
      first.send("PATCH", `/users/${second.id}`, { active: false }),
      second.send("PATCH", `/users/${first.id}`, { active: false }),
    ]);
    expect(replies.filter((reply) => reply.status === 200)).toHaveLength(1);
  });

  test("a deactivated person reads nothing, and signs in only to upload, for 30 days", async () => {
    const { admin, driver } = await staffedFirm(server);
    await admin.patch(`/users/${driver.id}`, { active: false });
    const login = (onlyToUpload) =>
      server.anonymous.send("POST", "/auth/login", {
        email: driver.user.email,
        password: PASSWORD,
        onlyToUpload,
      });
    expect((await driver.send("GET", "/me/workset")).body.code).toBe("account_deactivated");
    expect([(await login(false)).status, (await login(true)).status]).toEqual([403, 200]);
    server.clock.advance(30 * DAY);
    expect((await login(true)).status).toBe(403);
  });
});
