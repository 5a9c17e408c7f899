import { expect, test } from "vitest";
import { licenceValidity } from "./licence";

const licence = (expiresAt, status = "current") => ({
  kind: "licence",
  status,
  expiresAt,
  licenceClass: "HC",
});

test.each([
  ["no licence on file", [], "missing"],
  ["31 days left", [licence("2027-04-10")], "current"],
  ["30 days left", [licence("2027-04-09")], "due"],
  ["its last day", [licence("2027-03-10")], "due"],
  ["a day past", [licence("2027-03-09")], "expired"],
  [
    "expired, with a renewal waiting",
    [licence("2027-03-09"), licence("2032-01-01", "pending")],
    "expired",
  ],
  ["expired and deleted", [licence("2027-03-09", "archived")], "expired"],
  ["valid and deleted", [licence("2030-01-01", "archived")], "missing"],
  ["expired, beside a current one", [licence("2030-01-01"), licence("2027-03-09")], "current"],
  [
    "only another expired document",
    [{ ...licence("2020-01-01"), kind: "dangerous_goods" }],
    "missing",
  ],
])("a driver with %s", (_, documents, state) => {
  expect(licenceValidity(documents, "2027-03-10").state).toBe(state);
});

test("the licence on file governs over an archived one with a later date", () => {
  const documents = [licence("2027-03-05", "archived"), licence("2027-03-01")];
  expect(licenceValidity(documents, "2027-03-10").expiresAt).toBe("2027-03-01");
});
