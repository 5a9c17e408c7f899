import { DAY, SECOND } from "@tjd/core/time/units";
import { afterEach, expect, test, vi } from "vitest";
import { PASSWORD } from "../testing/person";
import { serverForFile } from "../testing/server-for-file";
import { UNUSED_TOKENS_KEPT } from "./sessions";
import { MOST_WAITING } from "./signed-out-share";
import { addPerson, signUpFirm } from "./testing";

const server = await serverForFile();
const closed = await serverForFile({ settings: { SIGN_UP: "closed" } });
afterEach(() => vi.restoreAllMocks());

const rowsOf = (table, userId) =>
  server.db.selectFrom(table).selectAll().where("userId", "=", userId).execute();

test("a wrong invite code and a barred sign-up cost no hash", async () => {
  const hash = vi.spyOn(server.env.passwords, "hash");
  const wrong = { code: "ABCDEFGHJKMN", password: PASSWORD };
  await expect(server.anonymous.post("/auth/accept-invite", wrong)).rejects.toThrow(
    "invite_invalid",
  );
  await expect(signUpFirm(closed)).rejects.toThrow("sign_up_closed");
  expect(hash).not.toHaveBeenCalled();
});

test("a flood of sign-ins hashes two at a time, is turned away once the queue is full, and stops no invite", async () => {
  const admin = await signUpFirm(server);
  const { hash } = server.env.passwords;
  let [release, hashing] = [undefined, 0];
  const held = new Promise((resolve) => (release = resolve));
  vi.spyOn(server.env.passwords, "hash").mockImplementation((password) =>
    password === PASSWORD ? hash(password) : (hashing++, held),
  );
  const flood = Array.from({ length: MOST_WAITING + 10 }, (_, n) =>
    server.anonymous.send("POST", "/auth/login", {
      email: `${n}@example.com`,
      password: "a wrong guess",
    }),
  );
  try {
    expect((await Promise.race(flood)).body.code).toBe("too_many_requests");
    await addPerson(admin, "driver");
    await expect.poll(() => hashing).toBe(2);
  } finally {
    release();
    await Promise.all(flood);
  }
});

test("tokens that nobody uses do not pile up, and the first and the newest still work", async () => {
  const { id, session } = await signUpFirm(server);
  const refresh = ({ refreshToken }) => server.anonymous.post("/auth/refresh", { refreshToken });
  let newest;
  for (let count = 0; count < UNUSED_TOKENS_KEPT + 10; count++) {
    server.clock.advance(SECOND);
    newest = await refresh(session);
  }
  expect(await rowsOf("refreshTokens", id)).toHaveLength(UNUSED_TOKENS_KEPT + 1);
  expect((await refresh(newest)).user.id).toBe(id);
});

test("an invite is swept once it has run out", async () => {
  const admin = await signUpFirm(server);
  const { id } = await admin.post("/users", {
    name: "Ned New",
    email: "ned@example.com",
    role: "driver",
  });
  await server.sweep();
  expect(await rowsOf("oneTimeCodes", id)).toHaveLength(1);
  server.clock.advance(8 * DAY);
  await server.sweep();
  expect(await rowsOf("oneTimeCodes", id)).toEqual([]);
});
