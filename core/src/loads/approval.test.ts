import { expect, test } from "vitest";
import { DAY } from "../time/units";
import { approvalOnArrival, checkDecision } from "./approval";
import { changesReported, checkLoadPhotos } from "./submission";
import { loadChanges } from "./voiding";

const failed = [{ kind: "goods_undeclared" }];
const auto = { route: "auto" };
const preauthorised = { route: "preauthorised", authorityId: "leave" };
const arrival = {
  failures: [],
  autoApprove: false,
  authorityId: null,
  claim: null,
  submittedAt: 100 * DAY,
};

test.each([
  ["waits by default", {}, null],
  ["is approved by the setting", { autoApprove: true }, { ...auto, withdrawn: false }],
  [
    "is approved by a pre-authorisation",
    { authorityId: "leave" },
    { ...preauthorised, withdrawn: false },
  ],
  [
    "waits with a failed item, whatever the setting",
    { autoApprove: true, authorityId: "leave", failures: failed },
    null,
  ],
  [
    "keeps an approval whose setting was withdrawn unheard",
    { claim: { approval: auto, withdrawnAt: 99 * DAY } },
    { ...auto, withdrawn: true },
  ],
  [
    "keeps an approval whose authority was withdrawn afterwards",
    { claim: { approval: preauthorised, withdrawnAt: 101 * DAY } },
    { ...preauthorised, withdrawn: true },
  ],
  [
    "waits when the setting that it claims was never on",
    { claim: { approval: auto, withdrawnAt: null } },
    null,
  ],
  [
    "waits when the setting went off too long ago to be unheard",
    { claim: { approval: auto, withdrawnAt: 85 * DAY } },
    null,
  ],
  [
    "waits when the server finds a failure that the device did not",
    { claim: { approval: auto, withdrawnAt: 99 * DAY }, failures: failed },
    null,
  ],
])("an arriving check %s", (_, change, approval) => {
  expect(approvalOnArrival({ ...arrival, ...change })).toEqual(approval);
});

const check = { state: "waiting", driverId: "dan", failures: [] };
const verdict = { approved: true, reason: "", deciderId: "olga", someoneElseMayApprove: true };

test.each([
  ["a clean check needs no reason", {}, {}, { route: "person" }],
  [
    "a rejection needs a reason",
    {},
    { approved: false },
    { code: "load_reason_to_reject", field: "reason" },
  ],
  [
    "approving a failure needs a reason",
    { failures: failed },
    {},
    { code: "load_reason_to_approve" },
  ],
  [
    "a failure may be approved with one",
    { failures: failed },
    { reason: "Checked by phone" },
    { route: "person" },
  ],
  ["the first decision wins", { state: "rejected" }, {}, { code: "load_already_decided" }],
  ["a replaced check is not decided", { state: "replaced" }, {}, { code: "load_check_replaced" }],
  [
    "nobody approves their own load while another can",
    {},
    { deciderId: "dan" },
    { code: "own_approval" },
  ],
  [
    "a sole decider self-approves",
    {},
    { deciderId: "dan", someoneElseMayApprove: false },
    { route: "self" },
  ],
])("%s", (_, checkChange, verdictChange, outcome) => {
  expect(
    checkDecision({ ...check, ...checkChange }, { ...verdict, ...verdictChange }),
  ).toMatchObject(outcome);
});

test("a check takes one to thirty photos, and a new attempt a new one", () => {
  const keys = (count) => Array.from({ length: count }, (_, index) => `photo-${index}`);
  const earlier = [{ photoKeys: keys(2) }];
  expect(checkLoadPhotos([], []).code).toBe("load_photo_needed");
  expect(checkLoadPhotos(keys(30), [])).toBeNull();
  expect(checkLoadPhotos(keys(31), []).reason).toBe("A load check takes at most 30 photos");
  expect(checkLoadPhotos(keys(2), earlier).code).toBe("load_new_photo_needed");
  expect(checkLoadPhotos(keys(3), earlier)).toBeNull();
});

const facts = { vehicleId: "truck", trailerIds: ["a", "b"], weightKg: 900, dangerousGoods: false };

test.each([
  [{ trailerIds: ["b", "a"] }, []],
  [{ vehicleId: "ute", trailerIds: ["a"] }, ["vehicle", "trailers"]],
  [{ weightKg: 899 }, ["weight"]],
  [{ dangerousGoods: true }, ["dangerous_goods"]],
])("changing %j voids an approval over %j", (change, changes) => {
  expect(loadChanges(facts, { ...facts, ...change })).toEqual(changes);
});

test("an approved load is checked again only to report a change", () => {
  const approved = { ...facts, state: "approved" };
  expect(changesReported(approved, facts).code).toBe("load_already_approved");
  expect(changesReported(approved, { ...facts, weightKg: 950 })).toEqual(["weight"]);
  expect(changesReported({ ...facts, state: "rejected" }, facts)).toEqual([]);
});
