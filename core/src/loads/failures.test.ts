import { describe, expect, test } from "vitest";
import { loadSettingOf } from "./assessment";
import { parseUnNumber } from "./dangerous-goods";
import { findFailures } from "./failures";
import { payloadLimitKg } from "./weight";

const job = {
  id: "job",
  vehicleId: "truck",
  trailerIds: [],
  weightKg: 10_000,
  dangerousGoods: false,
};
const records = {
  job,
  driverId: "dan",
  combination: job,
  today: "2027-03-10",
  items: [{ id: "straps", text: "Straps are tight" }],
  vehicles: [{ id: "truck", type: "rigid", payloadKg: 14_000 }],
  jobs: [],
  checks: [],
  goodsLicences: [],
};
const findings = {
  answers: [{ itemId: "straps", result: "pass" }],
  weightKg: 10_000,
  dangerousGoods: false,
  goods: null,
};
const failuresOf = (found, held = {}) =>
  findFailures({ ...findings, ...found }, loadSettingOf({ ...records, ...held }));
const kindsOf = (found, held) => failuresOf(found, held).map(({ kind }) => kind);

test("a failed answer is a failure, and N/A is not", () => {
  const answered = (result) => failuresOf({ answers: [{ itemId: "straps", result }] });
  expect(answered("fail")).toEqual([{ kind: "item", itemId: "straps", text: "Straps are tight" }]);
  expect(answered("na")).toEqual([]);
});

describe("weight", () => {
  test.each([
    [11_000, []],
    [11_000.1, ["over_booked"]],
    [14_000, ["over_booked"]],
    [14_001, ["over_payload", "over_booked"]],
    [5_000, []],
    [4_999.9, ["under_booked"]],
    [10, ["under_booked"]],
  ])("%d kg against 10,000 booked and a limit of 14,000 gives %j", (weightKg, kinds) => {
    expect(kindsOf({ weightKg })).toEqual(kinds);
  });

  const other = {
    id: "other",
    vehicleId: "truck",
    weightKg: 5_000,
    status: "in_transit",
    loadApproval: "approved",
  };
  const checked = { jobId: "other", vehicleId: "truck", weightKg: 4_000, state: "approved" };

  test.each([
    ["on board", {}, [], true],
    ["waiting for its decision", { status: "at_pickup", loadApproval: "pending" }, [], true],
    ["not yet loaded", { status: "at_pickup", loadApproval: "none" }, [], false],
    ["delivered", { status: "delivered" }, [], false],
    ["on another truck", { vehicleId: "ute" }, [], false],
    [
      "booked on another truck but loaded on this one",
      { vehicleId: "ute" },
      [{ ...checked, weightKg: 5_000 }],
      true,
    ],
    ["weighed lighter than booked", {}, [checked], false],
    ["rebooked since it was weighed", {}, [{ ...checked, state: "voided" }], true],
  ])("another job that is %s", (_, change, checks, overloads) => {
    expect(kindsOf({}, { jobs: [{ ...other, ...change }], checks })).toEqual(
      overloads ? ["over_payload"] : [],
    );
  });

  test.each([
    ["a rigid", [["rigid", 9]], 9],
    [
      "a rigid and its trailer",
      [
        ["rigid", 9],
        ["trailer", 12],
      ],
      21,
    ],
    [
      "a trailer with no limit",
      [
        ["rigid", 9],
        ["trailer", null],
      ],
      null,
    ],
    [
      "a prime mover and two trailers",
      [
        ["prime_mover", null],
        ["trailer", 12],
        ["trailer", 20],
      ],
      32,
    ],
    [
      "a prime mover rated below its trailers",
      [
        ["prime_mover", 25],
        ["trailer", 12],
        ["trailer", 20],
      ],
      25,
    ],
    ["a rated prime mover alone", [["prime_mover", 25]], 25],
    ["an unrated prime mover alone", [["prime_mover", null]], null],
  ])("the payload limit of %s", (_, units, limit) => {
    expect(payloadLimitKg(units.map(([type, payloadKg]) => ({ type, payloadKg })))).toBe(limit);
  });
});

describe("dangerous goods", () => {
  const checks = { placards: "pass", segregation: "na", document: "pass" };
  const goods = {
    unNumber: "1203",
    goodsClass: "3",
    quantity: 200,
    unit: "L",
    largeReceptacle: false,
    checks,
  };
  const declared = { job: { ...job, dangerousGoods: true } };
  const carrying = (change = {}) => ({ dangerousGoods: true, goods: { ...goods, ...change } });

  test("must match the job, and come with their details", () => {
    expect(kindsOf(carrying(), declared)).toEqual([]);
    expect(kindsOf(carrying())).toEqual(["goods_undeclared"]);
    expect(kindsOf({}, declared)).toEqual(["goods_not_found"]);
    expect(kindsOf({ dangerousGoods: true }, declared)).toEqual(["goods_details_missing"]);
  });

  test("fail on a failed placard check", () => {
    expect(failuresOf(carrying({ checks: { ...checks, placards: "fail" } }), declared)).toEqual([
      { kind: "goods_check", check: "placards" },
    ]);
  });

  test.each([
    [{}, ["driver", "vehicle"]],
    [{ dan: "2027-03-10" }, ["vehicle"]],
    [{ dan: "2027-03-09", truck: "2028-01-01" }, ["driver"]],
    [{ dan: "2027-03-10", truck: "2027-03-10" }, []],
  ])("in a large receptacle, with the licences %j, lack %j", (licences, holders) => {
    const goodsLicences = Object.entries(licences).map(([subjectId, expiresAt]) => ({
      subjectId,
      expiresAt,
    }));
    const failures = failuresOf(carrying({ largeReceptacle: true }), {
      ...declared,
      goodsLicences,
    });
    expect(failures.map(({ holder }) => holder)).toEqual(holders);
  });

  test("take a UN number as people write it", () => {
    for (const typed of ["1203", " UN 1203", "un1203", "UN-1203"])
      expect(parseUnNumber(typed).value).toBe("1203");
    for (const typed of ["120", "12034", "petrol"]) expect(parseUnNumber(typed).ok).toBe(false);
  });
});
