import { MINUTE } from "@tjd/core/time/units";
import { describe, expect, test } from "vitest";
import { PASSWORD } from "../testing/person";
import { serverForFile } from "../testing/server-for-file";
import { resetPasswordAsOperator } from "./invites";
import { staffedFirm } from "./testing";

const server = await serverForFile();
const { anonymous } = server;
const login = ({ user }, more = {}) =>
  anonymous.send("POST", "/auth/login", { email: user.email, password: PASSWORD, ...more });
const refresh = (body, headers?) => anonymous.send("POST", "/auth/refresh", body, headers);
const setActive = (admin, { id }, active) => admin.patch(`/users/${id}`, { active });
const signOut = (admin, { id }) => admin.post(`/users/${id}/sign-out`);
const actionsOn = async (admin, { id }) =>
  (await admin.list(`/audit-entries?subjectId=${id}`)).map(({ action }) => action);

/** Signs in, and gives the means to try its access token, refresh token and cookie. */
async function device(person) {
  const { body, headers } = await login(person, { keepSignedIn: true });
  const cookie = headers["set-cookie"].split(";")[0];
  const authorization = `Bearer ${body.accessToken}`;
  const statuses = async () =>
    [
      await anonymous.send("GET", "/me", undefined, { authorization }),
      await refresh({ refreshToken: body.refreshToken }),
      await refresh({}, { cookie }),
    ].map(({ status }) => status);
  return { ...body, cookie, statuses };
}

describe.each(["driver", "dispatcher"])(
  "every sign-in of a %s, and nobody else's, ends",
  (role) => {
    test.each([
      ["an admin signs them out", signOut],
      ["an admin issues a reset code", (admin, { id }) => admin.post(`/users/${id}/invite`)],
      [
        "the operator issues a reset code",
        (_, { user }) => resetPasswordAsOperator({ ...server, now: server.now() }, user.email),
      ],
      [
        "they are deactivated, though reactivated later",
        (admin, person) =>
          setActive(admin, person, false).then(() => setActive(admin, person, true)),
      ],
    ])("when %s", async (_, end) => {
      const firm = await staffedFirm(server);
      const [phone, tablet] = [await device(firm[role]), await device(firm[role])];
      const colleague = await device(firm.compliance);
      expect(await phone.statuses()).toEqual([200, 200, 200]);
      await end(firm.admin, firm[role]);
      expect([...(await phone.statuses()), ...(await tablet.statuses())]).toEqual(
        Array(6).fill(401),
      );
      expect(await colleague.statuses()).toEqual([200, 200, 200]);
      expect(await (await device(firm[role])).statuses()).toEqual([200, 200, 200]);
    });
  },
);

describe("an admin's sign-out", () => {
  test("is audited, and its repeat spares a sign-in made since", async () => {
    const { admin, driver } = await staffedFirm(server);
    const send = () => admin.post(`/users/${driver.id}/sign-out`, {}, { "idempotency-key": "one" });
    await send();
    const next = await device(driver);
    await send();
    expect(await next.statuses()).toEqual([200, 200, 200]);
    expect(await actionsOn(admin, driver)).toContain("signed out everywhere");
  });

  test("leaves no token to a refresh that runs beside it", async () => {
    const { admin, driver } = await staffedFirm(server);
    for (let round = 0; round < 10; round++) {
      const { refreshToken } = await device(driver);
      const refreshes = Array.from({ length: 4 }, () => refresh({ refreshToken }));
      await signOut(admin, driver);
      for (const { body } of await Promise.all(refreshes))
        expect((await refresh({ refreshToken: body.refreshToken })).status).toBe(401);
    }
  });

  test("ends a deactivated driver's time to upload, for that deactivation only", async () => {
    const { admin, driver } = await staffedFirm(server);
    const uploadSignIn = async () => (await login(driver, { onlyToUpload: true })).status;
    await signOut(admin, driver);
    await setActive(admin, driver, false);
    expect(await uploadSignIn()).toBe(200);
    await signOut(admin, driver);
    await admin.patch(`/users/${driver.id}`, { name: "Dana Former" });
    expect(await uploadSignIn()).toBe(403);
    await setActive(admin, driver, true);
    await setActive(admin, driver, false);
    expect(await uploadSignIn()).toBe(200);
  });
});

describe("a sign-in's reference", () => {
  test("opens nothing, and tells a device with no token how its sign-in stands", async () => {
    const { admin, driver } = await staffedFirm(server);
    const { signInRef } = await device(driver);
    const asked = async (ref = signInRef) => (await refresh({ signInRef: ref })).body.code;
    expect(await asked()).toBe("password_needed");
    await signOut(admin, driver);
    expect(await asked()).toBe("not_signed_in");
    await setActive(admin, driver, false);
    expect(await asked()).toBe("account_deactivated");
    expect(await asked(`${driver.id}.made.up`)).toBe("not_signed_in");
  });

  test("ends that sign-in later, and spares the cookie of whoever came next", async () => {
    const { driver, dispatcher } = await staffedFirm(server);
    const [first, next] = [await device(driver), await device(dispatcher)];
    const { headers } = await anonymous.send(
      "POST",
      "/auth/logout",
      { signInRef: first.signInRef },
      { cookie: next.cookie },
    );
    expect(headers["set-cookie"]).toBeUndefined();
    expect(await first.statuses()).toEqual([200, 401, 401]);
    expect(await next.statuses()).toEqual([200, 200, 200]);
  });
});

describe("a pause after wrong passwords", () => {
  const change = (person, currentPassword) =>
    person.send("POST", "/me/password", { currentPassword, password: PASSWORD });

  test("is audited once each time, and stops nothing for someone who is signed in", async () => {
    const { admin, driver } = await staffedFirm(server);
    const phone = await device(driver);
    for (let pauses = 1; pauses <= 2; pauses++) {
      server.clock.advance(15 * MINUTE);
      for (let tries = 0; tries < 13; tries++) await login(driver, { password: "wrong" });
      const actions = await actionsOn(admin, driver);
      expect(actions.filter((action) => action.includes("paused"))).toHaveLength(pauses);
    }
    expect((await login(driver)).status).toBe(429);
    expect(await phone.statuses()).toEqual([200, 200, 200]);
    expect((await change(driver, PASSWORD)).status).toBe(200);
  });

  test("on a signed-in device does not keep its owner from signing in elsewhere", async () => {
    const { admin, driver } = await staffedFirm(server);
    for (let tries = 0; tries < 10; tries++) await change(driver, "wrong");
    expect((await change(driver, PASSWORD)).status).toBe(429);
    expect((await login(driver)).status).toBe(200);
    expect(await actionsOn(admin, driver)).toContain("password change paused by wrong passwords");
  });
});
