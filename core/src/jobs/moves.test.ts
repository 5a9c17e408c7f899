import { describe, expect, test } from "vitest";
import type { Role } from "../access/roles";
import { assignmentOutcome } from "./assignment";
import { checkMove, OPEN_GATE, type Move } from "./moves";
import { rightsOver } from "./rights";
import { hasReached, JOB_STATUSES, type JobStatus, type LoadApproval } from "./states";

const person = (id: string, orgId: string, role: Role) => ({ id, orgId, role, extraRoles: [] });
const driver = person("driver", "carrier", "driver");

function attempt(
  who: ReturnType<typeof person>,
  status: JobStatus,
  move: Move,
  { ownerOrgId = "carrier", loadApproval = "approved" as LoadApproval, gate = OPEN_GATE } = {},
) {
  const job = { ownerOrgId, assigneeOrgId: "carrier", driverId: "driver", status, loadApproval };
  return checkMove(job, move, rightsOver(job, who, who.id === "former"), gate);
}

function passing(who: ReturnType<typeof person>, how: Partial<Move>, ownerOrgId = "carrier") {
  return JOB_STATUSES.flatMap((from) =>
    JOB_STATUSES.filter((to) => !attempt(who, from, { to, ...how }, { ownerOrgId })).map(
      (to) => `${from}>${to}`,
    ),
  ).sort();
}

const STEPS = [
  "scheduled>accepted",
  "accepted>at_pickup",
  "at_pickup>loaded",
  "loaded>in_transit",
  "in_transit>at_drop",
];
const DECLINES = ["scheduled>draft", "accepted>draft"];
const UNASSIGNS = [...DECLINES, "at_pickup>draft"];
const CANCELS = "draft scheduled accepted at_pickup loaded in_transit at_drop"
  .split(" ")
  .map((from) => `${from}>cancelled`);
const UNDOS = STEPS.map((step) => step.split(">").reverse().join(">"));

describe("every pair of states", () => {
  test.each([
    ["the job's driver", driver, "carrier", [...STEPS, ...DECLINES], []],
    ["another driver", person("other", "carrier", "driver"), "carrier", [], []],
    ["a former driver", person("former", "carrier", "driver"), "carrier", [], []],
    ["compliance", person("c", "carrier", "compliance"), "carrier", [], []],
    ["a stranger's admin", person("s", "stranger", "admin"), "carrier", [], []],
    ...(["dispatcher", "admin"] as const).flatMap((role) => [
      [
        role,
        person("d", "carrier", role),
        "carrier",
        [...STEPS, ...UNASSIGNS, ...CANCELS],
        [...UNDOS, ...CANCELS],
      ] as const,
      [
        `the partner's ${role}`,
        person("d", "carrier", role),
        "owner",
        [...STEPS, ...UNASSIGNS],
        UNDOS,
      ] as const,
      [`the owner's ${role}`, person("d", "owner", role), "owner", CANCELS, CANCELS] as const,
    ]),
  ])("%s makes only their own moves", (_, who, ownerOrgId, moves, undos) => {
    expect(passing(who, { reason: "Why" }, ownerOrgId)).toEqual([...moves].sort());
    expect(passing(who, { reason: "Why", undo: true }, ownerOrgId)).toEqual([...undos].sort());
  });

  test("a proof of delivery adds only the move from the drop to delivered", () => {
    expect(passing(driver, { withProof: true })).toEqual([...STEPS, "at_drop>delivered"].sort());
  });

  test("cancelling, declining and undoing need a reason", () => {
    const admin = person("a", "carrier", "admin");
    expect(passing(driver, { reason: " " })).toEqual([...STEPS].sort());
    expect(passing(admin, {})).toEqual([...STEPS, ...UNASSIGNS].sort());
    expect(passing(admin, { undo: true })).toEqual([]);
  });
});

describe("gates", () => {
  test.each(["none", "pending", "rejected"] as const)(
    "a load whose approval is %s is refused ahead of every other reason",
    (loadApproval) => {
      const gate = { shiftBlocked: true, licenceExpired: true };
      for (const from of JOB_STATUSES.filter((status) => !hasReached(status, "in_transit"))) {
        for (const to of JOB_STATUSES.filter((status) => hasReached(status, "loaded"))) {
          expect(attempt(driver, from, { to }, { loadApproval, gate })?.reason).toBe(
            "Load not approved",
          );
        }
      }
    },
  );

  test("a load that changed on the road does not stop the delivery", () => {
    const changed = { loadApproval: "none" as const };
    expect(attempt(driver, "in_transit", { to: "at_drop" }, changed)).toBeNull();
    expect(attempt(driver, "at_drop", { to: "delivered", withProof: true }, changed)).toBeNull();
  });

  test.each([
    [{ shiftBlocked: true, licenceExpired: false }, "departure_shift_blocked"],
    [{ shiftBlocked: false, licenceExpired: true }, "departure_unlicensed"],
  ])("%o stops a departure and no other step", (gate, code) => {
    expect(attempt(driver, "loaded", { to: "in_transit" }, { gate })?.code).toBe(code);
    expect(attempt(driver, "in_transit", { to: "at_drop" }, { gate })).toBeNull();
  });
});

test.each([
  ["draft", "b", { status: "scheduled", kind: "step" }],
  ["draft", null, null],
  ["accepted", "a", null],
  ["accepted", "b", { status: "scheduled", kind: "reassigned" }],
  ["at_pickup", null, { status: "draft", kind: "unassigned" }],
  ["in_transit", "b", { status: "in_transit", kind: "handover" }],
  ["loaded", null, expect.objectContaining({ code: "freight_on_board" })],
] as const)("a job in %s that driver a holds, given to %s", (status, driverId, outcome) => {
  const job = { status, driverId: "a", vehicleId: "truck" };
  expect(assignmentOutcome(job, { driverId, vehicleId: "truck" })).toEqual(outcome);
});
