import { expect, test } from "vitest";
import { inSendingOrder } from "./order";

const operations = new Map([
  ["op", { subject: ({ about }) => about, after: ({ after }) => after }],
]);

function holders(...queued) {
  const items = queued.map(({ state = "waiting", ...payload }, id) => ({
    id,
    op: "op",
    state,
    payload,
  }));
  return [...inSendingOrder(items, operations)].map(({ item, heldBy }) => [item.id, heldBy?.id]);
}

test("an item waits only for the oldest unanswered item about its own subject", () => {
  const queue = [
    { about: "a", state: "refused" },
    { about: "a", state: "failed" },
    { about: "b" },
    { about: "a" },
  ];
  expect(holders(...queue)).toEqual([
    [1, undefined],
    [2, undefined],
    [3, 1],
  ]);
});

test("an item that comes after another subject does not hold that subject back", () => {
  const queue = [
    { about: "job", after: ["shift"] },
    { about: "shift" },
    { about: "other job", after: ["shift"] },
  ];
  expect(holders(...queue)).toEqual([
    [0, undefined],
    [1, undefined],
    [2, 1],
  ]);
});
