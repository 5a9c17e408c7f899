import { codeFor } from "@tjd/core/read-back/code";
import { hasReached, JOB_STATUSES, stepAfter, stepBefore } from "@tjd/core/jobs/states";
import { iso } from "@tjd/core/time/iso";
import fc from "fast-check";
import { expect, test } from "vitest";
import { addPerson, signUpFirm, staffedFirm } from "../accounts/testing";
import { answerChecklist } from "../checklists/testing";
import { requestNumberOf } from "../read-back/testing";
import { proofRequest } from "../deliveries/testing";
import { jobFirm } from "../jobs/test-firm";
import { arriveAtPickup, moveJob } from "../jobs/testing";
import { answerLink, answerOffer, linkFirms, subcontractJob } from "../partners/testing";
import { startShift } from "../shifts/testing";
import { serverForFile } from "../testing/server-for-file";
import { addTrailer, addVehicle } from "../vehicles/testing";
import { checkLoad, jobAtPickup, loadCheckRequest, loadJob } from "./testing";

const RUNS = Number(process.env.PROPERTY_RUNS ?? 30);
const server = await serverForFile();
const stranger = await signUpFirm(server);
const partner = await jobFirm(server);

/**
 * Each action sends one request, as anyone, and notes in `world` what a success must mean. The
 * notes come from what was sent, never from what the server says of the approval.
 */
const ACTIONS = {
  step: (world, who) => move(world, who, { status: stepAfter(world.job.status) ?? "loaded" }),
  jump: (world, who, pick) =>
    move(world, who, {
      status: oneOf(
        JOB_STATUSES.filter((status) => status !== "cancelled"),
        pick,
      ),
    }),
  undo: (world, who) =>
    move(world, who, { status: stepBefore(world.job.status) ?? "loaded", undo: true }),
  cancel: (world, who) => move(world, who, { status: "cancelled" }),

  async edit(world, who, pick) {
    const { trucks, trailer, people } = world;
    const edit = oneOf(
      [
        { weightKg: 4_000 + (pick % 5) },
        { dangerousGoods: true },
        { dangerousGoods: false },
        { vehicleId: oneOf(trucks, pick >> 4).id },
        { trailerIds: [trailer.id] },
        { trailerIds: [] },
        { driverId: people.otherDriver.id },
        { driverId: null },
        { driverId: people.driver.id, vehicleId: trucks[0].id },
        { instructions: "Gate 4" },
        { status: "loaded", loadApproval: "approved" },
      ],
      pick,
    );
    const reply = await who.send("PATCH", `/jobs/${world.job.id}`, {
      ...edit,
      assignmentReason: "Needed",
    });
    const isChange = (field) => field in edit && String(edit[field]) !== String(world.job[field]);
    if (
      reply.status === 200 &&
      ["weightKg", "dangerousGoods", "vehicleId", "trailerIds"].some(isChange)
    )
      voided(world);
  },

  async check(world, who, pick) {
    const failing = pick % 3 === 0 ? ["restraint"] : [];
    const approval = oneOf(
      [
        null,
        { route: "auto" },
        { route: "preauthorised", authorityId: world.authorityId ?? world.job.id },
      ],
      pick >> 2,
    );
    const weightKg = world.job.weightKg - (pick % 2);
    const reply = await who.send(
      "POST",
      "/checklist-responses",
      await loadCheckRequest(who, world.job, { failing, approval, weightKg }),
    );
    if (reply.status !== 200) return;
    const isAllowed =
      world.autoApprove ||
      world.preauthorised ||
      (approval?.route === "auto" && world.everAuto) ||
      (approval?.route === "preauthorised" && world.authorityId !== undefined);
    const isClean = failing.length === 0 && !world.job.dangerousGoods;
    world.approved = isClean && isAllowed;
    world.waiting = world.approved ? undefined : reply.body;
    world.checkedBy = who;
  },

  async decide(world, who, pick) {
    const approved = pick % 4 !== 0;
    const reply = await who.send("POST", "/load-decisions", {
      jobId: world.job.id,
      approved,
      reason: "Seen",
    });
    if (reply.status !== 200) return;
    expect(world.office).toContain(who);
    expect(world.waiting).toBeDefined();
    Object.assign(world, { approved, waiting: undefined });
  },

  async code(world, who, pick) {
    const { waiting, checkedBy, people } = world;
    if (!waiting) return;
    const requestNumber = await requestNumberOf(checkedBy, "load_with_failures", waiting.id);
    const issuer = pick % 2 === 0 ? people.compliance : people.otherDriver;
    const issue = await issuer.send("POST", "/codes", {
      driverId: checkedBy.id,
      requestNumber,
      note: "By phone",
    });
    if (issue.status === 200) world.issuedFor = waiting.id;
    const code = codeFor((await checkedBy.get("/me/workset")).readBackKey, requestNumber);
    const reply = await who.send("POST", "/load-code-approvals", {
      jobId: world.job.id,
      checkId: waiting.id,
      proof: { round: 0, code },
    });
    if (reply.status === 200)
      Object.assign(world, { approved: world.issuedFor === waiting.id, waiting: undefined });
  },

  async preauthorise(world, who) {
    const reply = await who.send("POST", "/load-authorities", { jobId: world.job.id });
    if (reply.status === 200)
      Object.assign(world, {
        preauthorised: world.office.includes(who),
        authorityId: reply.body.id,
      });
  },

  async withdraw(world, who) {
    if ((await who.send("DELETE", `/jobs/${world.job.id}/load-authority`)).status === 200)
      world.preauthorised = false;
  },

  async setAutoApprove(world, who, pick) {
    const loadAutoApprove = pick % 2 === 0;
    const reply = await who.send("PATCH", "/organisation", { loadAutoApprove });
    if (reply.status !== 200 || who === stranger) return;
    Object.assign(world, {
      autoApprove: loadAutoApprove,
      everAuto: world.everAuto || loadAutoApprove,
    });
  },

  async swapTrailers(world) {
    const { driver } = world.people;
    const trailerIds = world.shift.trailerIds.length > 0 ? [] : [world.trailer.id];
    const checklist = await answerChecklist(driver, "shift", { trailerIds });
    await driver.post("/trailer-swaps", {
      shiftId: world.shift.id,
      trailerIds,
      checklist,
      at: iso(server.now()),
    });
    world.shift.trailerIds = trailerIds;
    if (world.checkedBy === driver && world.job.driverId === driver.id) voided(world);
  },

  /** The whole round trip: the partner's approval must not come back with the job. */
  async lendToPartner(world, who, pick) {
    const { admin } = world.people;
    const path = `/jobs/${world.job.id}`;
    if ((await who.send("PATCH", path, { driverId: null })).status !== 200) return;
    Object.assign(voided(world), { preauthorised: false });
    const link = await linkFirms(admin, partner.admin);
    const offer = await subcontractJob(admin, world.job, partner);
    await arriveAtPickup(partner.driver, world.job);
    await loadJob(partner.driver, partner.dispatcher, world.job);
    await moveJob(partner.admin, world.job, "at_pickup", { undo: true, reason: "Unloaded" });
    await partner.admin.post("/load-authorities", { jobId: world.job.id });
    await checkLoad(partner.driver, world.job, { failing: ["restraint"] });
    if (pick % 2 === 0) await answerOffer(partner.dispatcher, offer, "returned", "No room");
    await answerLink(admin, link, "revoked");
    await admin.patch(path, {
      driverId: world.people.driver.id,
      vehicleId: world.trucks[0].id,
      assignmentReason: "Needed",
    });
    await arriveAtPickup(world.people.driver, world.job);
  },

  deliver: (world, who) =>
    who.send("POST", "/proofs-of-delivery", proofRequest(world.job, server.now())),
  failDelivery: (world, who) =>
    who.send("POST", "/failed-deliveries", {
      jobId: world.job.id,
      reason: "other",
      note: "Closed",
      at: iso(server.now()),
    }),

  async settleConflict(world, who, pick) {
    const [proof] = await world.people.admin.list(`/proofs-of-delivery?jobId=${world.job.id}`);
    if (!proof) return;
    const accept = pick % 2 === 0;
    const reply = await who.send("POST", `/proofs-of-delivery/${proof.id}/settlement`, {
      accept,
      reason: "It did arrive",
    });
    world.acceptedByOffice ||= accept && reply.status === 200 && world.office.includes(who);
  },
};

const oneOf = (choices, pick) => choices[pick % choices.length];
const move = (world, who, step) =>
  who.send("POST", "/job-events", { jobId: world.job.id, reason: "Because", ...step });
const voided = (world) => Object.assign(world, { approved: false, waiting: undefined });

async function newWorld() {
  const firm = await staffedFirm(server);
  const { admin, dispatcher, compliance, driver } = firm;
  const trucks = [await addVehicle(admin), await addVehicle(admin)];
  return {
    people: { ...firm, otherDriver: await addPerson(admin, "driver"), stranger },
    office: [admin, dispatcher, compliance],
    trucks,
    trailer: await addTrailer(admin),
    shift: await startShift(driver, trucks[0]),
    job: await jobAtPickup(firm, trucks[0]),
    approved: false,
  };
}

/** Mostly the person whose job it is, so that runs get far; otherwise anyone. */
function actorFor({ people, job }, name, role) {
  if (role) return people[role];
  const isDriving = ["step", "jump", "check", "code", "deliver", "failDelivery"].includes(name);
  return isDriving
    ? job.driverId === people.otherDriver.id
      ? people.otherDriver
      : people.driver
    : people.admin;
}

const WEIGHTS = {
  step: 7,
  check: 9,
  decide: 5,
  edit: 4,
  jump: 2,
  code: 3,
  deliver: 2,
  undo: 2,
  swapTrailers: 2,
};
const ROLES = ["driver", "otherDriver", "dispatcher", "compliance", "admin", "stranger"];
const action = fc.record({
  name: fc.oneof(
    ...Object.keys(ACTIONS).map((name) => ({
      arbitrary: fc.constant(name),
      weight: name === "cancel" || name === "lendToPartner" ? 1 : 3 * (WEIGHTS[name] ?? 1),
    })),
  ),
  role: fc.oneof(
    { arbitrary: fc.constant(null), weight: 2 },
    { arbitrary: fc.constantFrom(...ROLES), weight: 1 },
  ),
  pick: fc.noBias(fc.nat(9_999)),
});

test(
  "no sequence of actions by anyone gets a job to loaded or beyond without a standing approval",
  { timeout: RUNS * 3_000 },
  async () => {
    const seen = new Set();
    await fc.assert(
      fc.asyncProperty(fc.array(action, { minLength: 25, maxLength: 30 }), async (actions) => {
        const world = await newWorld();
        for (const { name, role, pick } of actions) {
          server.clock.advance(1_000);
          const before = world.job;
          await ACTIONS[name](world, actorFor(world, name, role), pick);
          const job = (world.job = await world.people.admin.get(`/jobs/${before.id}`));

          if (
            job.loadApproval === "approved" &&
            job.status !== "delivered" &&
            job.status !== "cancelled"
          )
            expect(world.approved).toBe(true);
          if (job.status === "loaded") expect(job.loadApproval).toBe("approved");
          const leaves =
            hasReached(job.status, "in_transit") && !hasReached(before.status, "in_transit");
          if (leaves && !world.acceptedByOffice)
            expect([before.status, world.approved]).toEqual(["loaded", true]);
          if (job.status !== before.status || job.version > before.version + 1)
            seen.add(`${name} to ${job.status}`);
        }
      }),
      { seed: 2027, numRuns: RUNS, endOnFailure: true },
    );

    // The runs must have reached the places where the rule could break.
    const wanted = [
      "decide to loaded",
      "check to loaded",
      "code to loaded",
      "edit to at_pickup",
      "swapTrailers to at_pickup",
      "undo to at_pickup",
      "step to in_transit",
      "deliver to delivered",
      "settleConflict to delivered",
      "lendToPartner to at_pickup",
    ];
    expect(wanted.filter((reached) => !seen.has(reached))).toEqual([]);
  },
);
