import type { Session } from "@tjd/core/contracts/accounts";
import type { Shift } from "@tjd/core/contracts/shifts";
import type { JobStatus } from "@tjd/core/jobs/states";
import { iso } from "@tjd/core/time/iso";
import { MINUTE } from "@tjd/core/time/units";
import { describe, expect, test } from "vitest";
import { signUpFirm } from "../../accounts/testing";
import { ROUTES as routes } from "../../features";
import { sendPoints, trailOf } from "../../gps/testing";
import type { Route } from "../../http/route";
import { workJob } from "../../jobs/test-firm";
import { answerOffer, offerJob, subcontractJob } from "../../partners/testing";
import { endShift, startShift } from "../../shifts/testing";
import { addVehicle } from "../../vehicles/testing";
import type { Person } from "../person";
import { serverForFile } from "../server-for-file";
import type { Actor, ActorName } from "./cast";
import { backdated, fieldsTakenBy, storedRows, withForeignIds } from "./forgery";
import { JOB_WRITES } from "./job-writes";
import { OFFICE_WRITES } from "./office-writes";
import { READS, type Reading } from "./reads";
import { SHIFT_WRITES } from "./shift-writes";
import { buildWorld } from "./world";
import type { Request, Stage, Writing } from "./writing";

const WRITES = { ...JOB_WRITES, ...SHIFT_WRITES, ...OFFICE_WRITES };
/** These take no token, and so know no caller. Their own tests are with the accounts. */
const PUBLIC = [
  "GET /config",
  "POST /auth/accept-invite",
  "POST /auth/login",
  "POST /auth/logout",
  "POST /auth/refresh",
  "POST /auth/register",
];

const server = await serverForFile({ now: "2026-03-10T09:00:00+10:00" });
const world = await buildWorld(server);
const { own, partner, stranger } = world.firms;
const bystander = await signUpFirm(server);
const nameOf = ({ method, path }: Route) => `${method} ${path}`;
const routesIn = (described: object) =>
  Object.keys(described).flatMap((name) =>
    routes.filter((route) => nameOf(route) === name).map((route) => [name, route] as const),
  );
const actorNamed = (name: ActorName) => world.actors.find((actor) => actor.name === name)!;

/** Nobody's to set, on any route that does not take them. */
const SMUGGLED = {
  orgId: bystander.user.orgId,
  ownerOrgId: bystander.user.orgId,
  assigneeOrgId: bystander.user.orgId,
  byUserId: bystander.id,
  role: "admin",
  extraRoles: ["admin"],
  loadApproval: "approved",
  score: 93,
};

/** Sends a request and fails on any marker in the reply that the sender may not see. */
async function send(actor: Actor, route: Route, { id, query, body }: Omit<Reading, "readers">) {
  const path = route.path.replace(/:\w+/, id ?? "") + (query ? `?${query}` : "");
  const reply = await actor.client.send(route.method, path, body);
  const leaked = world.secrets.leakedBy(reply, actor.name, path + JSON.stringify(body));
  expect.soft(leaked, `shown to ${actor.name} by ${path}`).toEqual([]);
  return {
    ...reply,
    account: `${actor.name}, ${path}: ${reply.status} ${reply.body?.reason ?? ""}`,
  };
}

function refusalsOf({ name }: Actor): number[] {
  if (name === "no token") return [401];
  return name.startsWith("deactivated") ? [403] : [403, 404];
}

test("every route is described here, and only the known ones are public", () => {
  const namesOf = (isPublic: boolean) =>
    routes
      .filter(({ kind }) => (kind === "public") === isPublic)
      .map(nameOf)
      .sort();
  expect(namesOf(false)).toEqual([...Object.keys(READS), ...Object.keys(WRITES)].sort());
  expect(namesOf(true)).toEqual(PUBLIC);
});

describe("reading answers its readers alone, and shows no marker to anyone else", () => {
  test.each(routesIn(READS))("%s", async (name, route) => {
    for (const reading of READS[name]!(world)) {
      for (const actor of world.actors) {
        const { status, account } = await send(actor, route, reading);
        expect
          .soft(reading.readers.includes(actor.name) ? [200] : refusalsOf(actor), account)
          .toContain(status);
      }
    }
  });

  test("and each marker was shown to someone", () => {
    expect(world.secrets.neverShown()).toEqual([]);
  });
});

async function endShiftsOf(driver: Person): Promise<void> {
  for (const shift of await driver.list<Shift>("/shifts?limit=2")) {
    if (!shift.endAt) await endShift(driver, shift);
  }
  server.clock.advance(1_000);
}

async function prepare(
  { prepare }: Writing,
  { firm, client }: Actor,
  stage?: Partial<Stage>,
): Promise<Request> {
  await endShiftsOf(firm.driver);
  const linked = firm === own ? partner.admin : own.admin;
  return prepare({ ...firm, by: client as Person, linked, ...stage });
}

const isHeld = (route: Route, { name }: Actor) =>
  name === "deactivated driver" && route.kind === "write" && !!route.evidence;

async function expectNoMoreThanHeld(route: Route, leaver: Actor, request: Request) {
  const before = await storedRows(server.db);
  const { body, account } = await send(leaver, route, request);
  expect(
    ["held_for_office", "unknown_file", "account_deactivated", "not_allowed"],
    account,
  ).toContain(body.code);
  const written = [...(await storedRows(server.db))].filter((row) => !before.has(row));
  const ofHolding = /^(heldRecords|receipts) |^alerts .*(work_held|heldRecordId)/;
  expect(written.filter((row) => !ofHolding.test(row))).toEqual([]);
}

async function expectOthersStopped(route: Route, writing: Writing, request: Request) {
  // Leaving gives a driver time to send what they captured, and gives the office nothing.
  const early = backdated(request, iso(world.deactivatedAt - MINUTE));
  for (const actor of world.actors.filter(({ name }) => !writing.writers.includes(name))) {
    if (isHeld(route, actor)) continue;
    const hasLeftOffice = /^deactivated (?!driver)/.test(actor.name);
    const { status, body, account } = await send(actor, route, hasLeftOffice ? early : request);
    if (body.code !== writing.stoppedBy) expect.soft(refusalsOf(actor), account).toContain(status);
  }
}

async function expectSuccess(route: Route, writer: Actor, request: Request) {
  const taken = fieldsTakenBy(route);
  const extras = Object.entries(SMUGGLED).filter(([field]) => route.body && !taken.includes(field));
  const body = route.body ? { ...request.body, ...Object.fromEntries(extras) } : request.body;
  const reply = await send(writer, route, { ...request, body });
  expect.soft(reply.status, reply.account).toBe(200);
  if ("accessToken" in reply.body)
    (writer.client as Person).session = reply.body as unknown as Session;
  if (writer.name.endsWith("admin")) return;
  for (const extra of extras)
    expect.soft(reply.body).not.toMatchObject(Object.fromEntries([extra]));
}

describe("a write is its writers' alone, names no other firm's record and sets no field of its own choosing", () => {
  test.each(routesIn(WRITES))("%s", async (name, route) => {
    const writing = WRITES[name]!;
    const [first, ...others] = writing.writers.map(actorNamed) as [Actor, ...Actor[]];
    const request = await prepare(writing, first);
    const foreign = await prepare(
      writing,
      actorNamed(first.name.replace("own", "partner") as ActorName),
    );
    const naming = fieldsTakenBy(route).filter((field) => /(Id|Key)s?$/.test(field));
    expect(Object.keys(request.body ?? {}), "the fields to try").toEqual(
      expect.arrayContaining(naming),
    );

    const leaver = actorNamed("deactivated driver");
    if (isHeld(route, leaver)) await expectNoMoreThanHeld(route, leaver, request);
    const before = await storedRows(server.db);
    await expectOthersStopped(route, writing, request);
    for (const [field, forged] of withForeignIds(request, foreign, writing.inert)) {
      const { status, account } = await send(first, route, forged);
      expect.soft([403, 404, 409], `another firm's id in ${field}: ${account}`).toContain(status);
    }
    const after = await storedRows(server.db);
    expect(
      [...after].filter((row) => !before.has(row)),
      "written by a refusal",
    ).toEqual([]);
    expect(after.size).toBe(before.size);

    await expectSuccess(route, first, request);
    for (const writer of others) await expectSuccess(route, writer, await prepare(writing, writer));
  });

  test("and no smuggled field was stored", async () => {
    const taken = routes.flatMap((route) =>
      fieldsTakenBy(route)
        .filter((field) => field in SMUGGLED)
        .map((field) => `${nameOf(route)} ${field}`),
    );
    expect(taken.sort()).toEqual([
      "PATCH /users/:id extraRoles",
      "PATCH /users/:id role",
      "POST /users extraRoles",
      "POST /users role",
    ]);
    const rows = [...(await storedRows(server.db))];
    const naming = rows.filter((row) => row.includes(SMUGGLED.orgId) || row.includes('"score":93'));
    expect(naming.map((row) => row.split(" ")[0]).sort()).toEqual([
      "auditEntries",
      "organisations",
      "users",
    ]);
    for (const { client, name } of world.actors.filter(({ name }) =>
      /^(own|partner) /.test(name),
    )) {
      expect(await client.get("/me")).toMatchObject({
        role: name.split(" ").at(-1),
        extraRoles: [],
      });
    }
  });
});

describe("on a job that the own firm carries, its owner may do none of the carrier's work", () => {
  async function jobAt(status: JobStatus) {
    const job = await partner.jobAt("draft");
    if (status === "draft")
      await answerOffer(own.admin, await offerJob(partner.admin, job, own.admin), "accepted");
    else await subcontractJob(partner.admin, job, own);
    await workJob(own, job, status);
    return job;
  }
  const OWNERS_TOO = [
    "POST /jobs",
    "DELETE /jobs/:id",
    "POST /job-sightings",
    "POST /proofs-of-delivery/:id/notes",
  ];

  test.each(routesIn(JOB_WRITES).filter(([name]) => !OWNERS_TOO.includes(name)))(
    "%s",
    async (name, route) => {
      const writing = JOB_WRITES[name]!;
      const writer = actorNamed(writing.writers[0]!);
      const request = await prepare(writing, writer, { jobAt });
      for (const actor of world.actors.filter(({ firm }) => firm === partner)) {
        const { status, account } = await send(actor, route, request);
        expect.soft(refusalsOf(actor), account).toContain(status);
      }
      await expectSuccess(route, writer, request);
    },
  );
});

test("what a device files under another firm's shift, job or file has no effect on that firm", async () => {
  await endShiftsOf(own.driver);
  const shift = await startShift(own.driver, await addVehicle(own.admin));
  const job = await own.jobAt("scheduled");
  await sendPoints(stranger.driver, shift.id, [{ at: server.now(), lat: -27, lng: 153 }]);
  await stranger.driver.post("/work-rest-entries", {
    shiftId: shift.id,
    kind: "rest",
    startAt: iso(server.now()),
  });
  await stranger.driver.post("/job-sightings", { jobs: [job] });
  const key = world.secrets.files[0]!.text;
  await expect(stranger.driver.post("/missing-media", { key })).rejects.toThrow("key_reused");

  await endShiftsOf(own.driver);
  await server.sweep();
  expect(await trailOf(own.admin, shift.id)).toMatchObject({ points: [], breaks: [] });
  expect(await own.admin.list(`/work-rest-entries?shiftId=${shift.id}`)).toEqual([]);
  expect(await own.read(job)).toMatchObject({ onDriverPhone: false });
});

test("a partner cannot take the id of a firm, driver or truck, and its documents with it", async () => {
  for (const id of [own.admin.user.orgId, own.driver.id, own.truck.id]) {
    const person = { id, name: "Twin", email: `${id}@example.com`, role: "driver" };
    await expect(partner.admin.post("/users", person)).rejects.toThrow("id_taken");
    await expect(addVehicle(partner.admin, { id })).rejects.toThrow("id_taken");
  }
});
