import { DAY, MINUTE } from "@tjd/core/time/units";
import { describe, expect, test } from "vitest";
import { PASSWORD } from "../testing/person";
import { serverForFile } from "../testing/server-for-file";
import { resetPasswordAsOperator } from "./invites";
import { addPerson, signUpFirm } from "./testing";

const server = await serverForFile({ realSignIn: true });
const { anonymous } = server;
const login = (email, password = PASSWORD, more = {}) =>
  anonymous.send("POST", "/auth/login", { email, password, ...more });
const refresh = (refreshToken) => anonymous.send("POST", "/auth/refresh", { refreshToken });
const me = (accessToken) =>
  anonymous.send("GET", "/me", undefined, { authorization: `Bearer ${accessToken}` });

describe("signing in", () => {
  test("takes an email in any case, and refuses a wrong password with a message", async () => {
    const admin = await signUpFirm(server);
    expect((await login(` ${admin.user.email.toUpperCase()} `)).body.user.id).toBe(admin.id);
    expect(await login(admin.user.email, "not the password")).toMatchObject({
      status: 401,
      body: { reason: "Wrong email or password" },
    });
    expect((await login("nobody@example.com")).body.code).toBe("wrong_password");
  });

  test("ten wrong tries pause the account for 15 minutes", async () => {
    const { user } = await signUpFirm(server);
    for (let tries = 0; tries < 10; tries++)
      expect((await login(user.email, "wrong")).status).toBe(401);
    expect(await login(user.email)).toMatchObject({
      status: 429,
      body: { code: "sign_in_paused" },
    });
    server.clock.advance(15 * MINUTE);
    expect((await login(user.email)).status).toBe(200);
  });

  test("an access token lasts 15 minutes", async () => {
    const { session } = await signUpFirm(server);
    server.clock.advance(14 * MINUTE);
    expect((await me(session.accessToken)).status).toBe(200);
    server.clock.advance(MINUTE);
    expect((await me(session.accessToken)).status).toBe(401);
  });
});

describe("a refresh token", () => {
  test("works until its successor is first used", async () => {
    const { session } = await signUpFirm(server);
    const lost = await refresh(session.refreshToken);
    const successor = await refresh(session.refreshToken);
    expect([lost.status, successor.status]).toEqual([200, 200]);
    expect((await refresh(successor.body.refreshToken)).status).toBe(200);
    expect((await refresh(session.refreshToken)).status).toBe(401);
    expect((await refresh(lost.body.refreshToken)).status).toBe(401);
  });

  test("lasts 60 days from its last use, and is stored only as a hash", async () => {
    const { session } = await signUpFirm(server);
    expect(
      JSON.stringify(await server.db.selectFrom("refreshTokens").selectAll().execute()),
    ).not.toContain(session.refreshToken);
    server.clock.advance(59 * DAY);
    const { body } = await refresh(session.refreshToken);
    server.clock.advance(60 * DAY);
    expect((await refresh(body.refreshToken)).status).toBe(401);
  });

  test("ends at sign-out, with the cookie of the same sign-in", async () => {
    const { user } = await signUpFirm(server);
    const kept = await login(user.email, PASSWORD, { keepSignedIn: true });
    expect(kept.headers["set-cookie"]).toMatch(/HttpOnly.*SameSite=Strict/);
    const cookie = kept.headers["set-cookie"].split(";")[0];
    const withCookie = () => anonymous.send("POST", "/auth/refresh", {}, { cookie });
    expect((await withCookie()).body.user.id).toBe(user.id);
    expect((await anonymous.send("GET", "/me", undefined, { cookie })).status).toBe(401);
    await anonymous.post("/auth/logout", { refreshToken: kept.body.refreshToken });
    expect((await withCookie()).status).toBe(401);
    expect((await refresh(kept.body.refreshToken)).status).toBe(401);
  });
});

describe("invites and resets", () => {
  const accept = (code) =>
    anonymous.send("POST", "/auth/accept-invite", { code, password: "a brand new password" });

  test("an invite works once, typed loosely, within 7 days", async () => {
    const admin = await signUpFirm(server);
    const invite = (email) => admin.post("/users", { name: "New", email, role: "driver" });
    const [early, late] = [await invite("early@example.com"), await invite("late@example.com")];
    expect(
      (await accept(early.inviteCode.toLowerCase().replace(/.{4}/g, "$& "))).body.user.invited,
    ).toBe(false);
    expect((await accept(early.inviteCode)).body.code).toBe("invite_invalid");
    server.clock.advance(7 * DAY);
    expect((await accept(late.inviteCode)).body.code).toBe("invite_invalid");
  });

  test("a reset ends the old password and every sign-in made with it", async () => {
    const admin = await signUpFirm(server);
    const driver = await addPerson(admin, "driver");
    await accept((await admin.post(`/users/${driver.id}/invite`)).inviteCode);
    expect((await me(driver.session.accessToken)).status).toBe(401);
    expect((await refresh(driver.session.refreshToken)).status).toBe(401);
    expect((await login(driver.user.email)).status).toBe(401);
  });

  test("the operator can reset a locked-out admin", async () => {
    const admin = await signUpFirm(server);
    const code = await resetPasswordAsOperator({ ...server, now: server.now() }, admin.user.email);
    expect((await accept(code)).body.user.id).toBe(admin.id);
  });

  test("changing a password needs the current one", async () => {
    const admin = await signUpFirm(server);
    const change = (currentPassword) =>
      admin.send("POST", "/me/password", { currentPassword, password: "a brand new password" });
    expect((await change("wrong")).body.field).toBe("currentPassword");
    expect((await me((await change(PASSWORD)).body.accessToken)).status).toBe(200);
  });
});
