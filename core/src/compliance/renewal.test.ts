import { expect, test } from "vitest";
import { plainlyRenewed } from "./renewal";

const policy = (title, number = "") => ({ kind: "insurance", title, number });
const rego = { kind: "registration", title: "", number: "" };

test.each([
  ["a truck's only registration", rego, [rego], 0],
  ["a policy of the same name", policy(" cargo"), [policy("Liability"), policy("Cargo")], 1],
  ["a policy of the same number", policy("", "P1"), [policy("Cargo", "P1")], 0],
  ["no policy of another name", policy("Cargo"), [policy("Liability")], -1],
  ["no policy that is as blank as itself", policy(""), [policy("")], -1],
  ["neither of two alike", policy("Cargo"), [policy("Cargo"), policy("Cargo")], -1],
])("a new item plainly renews %s", (_, item, onFile, place) => {
  expect(plainlyRenewed(item, onFile)).toBe(onFile[place]);
});
