import { addPerson, signUpFirm } from "@tjd/server/accounts/testing";
import { makePdf } from "@tjd/server/media/testing";
import { ApiClient, PASSWORD, siteAt } from "@tjd/server/testing/person";
import { sql } from "kysely";
import { hash } from "node:crypto";
import { once } from "node:events";
import { readdir } from "node:fs/promises";
import { request } from "node:http";
import { json } from "node:stream/consumers";
import { expect, test } from "vitest";
import { inspectStorage, tjd, waitUntil, withCleanUp } from "../server-rig/rig";
import { startServerProcess } from "../server-rig/server-process";
import { hireCrew } from "../server-rig/traffic";
import { DEPOT, workShift } from "../server-rig/workday";

test("the log is JSON, and holds no token, password, code, search or position", () =>
  withCleanUp(async (keep) => {
    let log = "";
    const onOutput = (text) => (log += text);
    const server = await keep(startServerProcess("sqlite", { LOG_LEVEL: "info" }, { onOutput }));
    const admin = await signUpFirm(siteAt(server.url));
    const crew = await hireCrew(admin);
    await workShift(crew, 0);
    const forgetful = await addPerson(admin, "dispatcher");
    const { inviteCode } = await admin.post(`/users/${forgetful.id}/invite`);
    await fetch(`${server.url}/invite/${inviteCode}`);
    await admin.get("/jobs?search=Harbour");
    await admin.send("GET", `/nowhere/${inviteCode}`);
    await admin.send("POST", "/auth/login", { email: admin.user.email, password: `${PASSWORD}!` });

    // Faults, in requests that carry a position and a password.
    await inspectStorage(server.env, async ({ db }) => {
      await sql`drop table "gpsBatches"`.execute(db);
      await sql`drop table "throttles"`.execute(db);
    });
    const batch = { shiftId: admin.id, points: [{ ...DEPOT, at: new Date().toISOString() }] };
    expect((await crew.driver.send("POST", "/gps-batches", batch)).status).toBe(500);
    const signIn = { email: admin.user.email, password: PASSWORD };
    expect((await admin.send("POST", "/auth/login", signIn)).status).toBe(500);
    await waitUntil("the fault is logged", () => log.includes("no such table: throttles"));
    await server.end("SIGTERM");

    const lines = log.split("\n").filter((line) => line && !line.includes("is running at"));
    expect(lines.map((line) => JSON.parse(line))).toContainEqual(
      expect.objectContaining({ msg: "request failed", route: "/api/gps-batches" }),
    );
    const tokens = [admin, crew.driver].flatMap(({ session }) => [
      session.accessToken,
      session.refreshToken,
    ]);
    const personal = [admin.user.email, "Harbour", String(DEPOT.lat), `${DEPOT.lng},`];
    for (const secret of [...tokens, ...personal, PASSWORD, inviteCode]) {
      expect(log).not.toContain(secret);
    }
  }));

test("SIGTERM lets an upload finish, takes nothing new, and leaves one tidy database file", () =>
  withCleanUp(async (keep) => {
    const server = await keep(startServerProcess());
    const admin = await signUpFirm(siteAt(server.url));
    const file = await makePdf();
    const upload = request(`${server.url}/api/media`, {
      method: "POST",
      headers: {
        authorization: `Bearer ${admin.session.accessToken}`,
        "content-type": "multipart/form-data; boundary=end",
      },
    });
    upload.write('--end\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n');
    upload.write(file);
    await waitUntil("the upload is under way", async () =>
      (await readdir(server.env.TMPDIR)).some((name) => name.startsWith("tjd-upload")),
    );

    const ending = server.end("SIGTERM");
    await waitUntil("the port closes", async () => !(await fetch(server.url).catch(() => null)));
    process.kill(server.pid(), "SIGINT");
    upload.end("\r\n--end--\r\n");
    const { key } = await json((await once(upload, "response"))[0]);
    expect(await ending).toBe(0);
    expect((await readdir(server.dataDir)).sort()).toEqual(["files", "records.sqlite"]);

    await server.restart();
    const { bytes } = await admin.send("GET", `/media/${key}`);
    expect(hash("sha256", bytes)).toBe(hash("sha256", file));
  }));

test("two servers on one database share sign-ins and the count of wrong passwords", () =>
  withCleanUp(async (keep) => {
    const first = await keep(startServerProcess("sqlite", { SIGN_IN_TRIES: "2" }));
    const second = await keep(startServerProcess("sqlite", first.env));
    const { session, user } = await signUpFirm(siteAt(first.url));
    const [one, other] = [first, second].map((server) => new ApiClient(siteAt(server.url)));
    const authorization = `Bearer ${session.accessToken}`;
    expect((await other.send("GET", "/me", undefined, { authorization })).status).toBe(200);

    const signIn = async (client, password) =>
      (await client.send("POST", "/auth/login", { email: user.email, password })).body.code;
    expect(await signIn(one, "a wrong guess")).toBe("wrong_password");
    expect(await signIn(other, "a wrong guess")).toBe("wrong_password");
    expect(await signIn(one, PASSWORD)).toBe("sign_in_paused");

    const { stdout } = await tjd(first.env, "reset-password", user.email);
    const code = stdout.trim().split(" ").at(-1);
    await other.post("/auth/accept-invite", { code, password: `new ${PASSWORD}` });
    expect(await signIn(one, `new ${PASSWORD}`)).toBeUndefined();
  }));

test("a wrong setting is named, and its value is not printed", async () => {
  const { code, stderr } = await tjd({ S3_URL: "ftp://key:hunter2@store" }, "serve").catch(
    (failure) => failure,
  );
  expect(code).toBe(1);
  expect(stderr).toContain("S3_URL");
  expect(stderr).not.toContain("hunter2");
});

test("a new server prints the address that claims it, until it is claimed", () =>
  withCleanUp(async (keep) => {
    let log = "";
    const onOutput = (text) => (log += text);
    const server = await keep(startServerProcess("sqlite", { SIGN_UP: "link" }, { onOutput }));
    const printed = async (start) => {
      const address = () => [...log.matchAll(/is running at (\S+)/g)][start]?.[1];
      await waitUntil("the address is printed", () => address() !== undefined);
      return address();
    };
    const address = await printed(0);
    await server.restart();
    expect(await printed(1)).toBe(address);

    await expect(signUpFirm(siteAt(server.url))).rejects.toThrow("setup_code_needed");
    await signUpFirm(siteAt(server.url), { signUpCode: new URL(address).searchParams.get("code") });
    await server.restart();
    expect(await printed(2)).toBe(server.url);
  }));
