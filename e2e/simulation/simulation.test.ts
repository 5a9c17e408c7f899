import { expect, test } from "vitest";
import { simulate } from "./simulate";

test("through every kind of fault, each action is applied exactly once or parked in view", async () => {
  const { failures, tally } = await simulate({ firstSeed: 1, seeds: 60 });
  expect(failures.map(({ seed, message }) => `Seed ${seed}: ${message}`)).toEqual([]);
  expect(Object.keys(tally)).toEqual(
    expect.arrayContaining([
      "request lost",
      "reply lost",
      "request repeated late",
      "Wi-Fi login page",
      "app killed",
      "token left to expire",
      "clock moved",
      "job cancelled",
      "job reassigned",
      "action parked in view",
      "action: defect",
      "action: decline",
      "action: trailer swap",
      "action: short delivery",
      "action: could not deliver",
    ]),
  );
}, 180_000);

test("the same runs fail when the server keeps no receipts", async () => {
  const { failures } = await simulate({ firstSeed: 1, seeds: 10, withoutReceipts: true });
  expect(failures.map(({ message }) => message).join("\n")).toMatch(/the server has {"applied":/);
});

test("a seed plays out the same way every time", async () => {
  const [first, second] = [
    await simulate({ firstSeed: 7, seeds: 3 }),
    await simulate({ firstSeed: 7, seeds: 3 }),
  ];
  expect(second.tally).toEqual(first.tally);
});
