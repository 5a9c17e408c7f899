import { expect, test } from "vitest";
import { simulate } from "./simulate";

test("through every kind of fault, each action is applied exactly once or parked in view, and reads as it was made", async () => {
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
      "backup restored",
      "office: job cancelled",
      "office: job reassigned",
      "office: drop edited",
      "office: weight edited",
      "office: driver renamed",
      "office: unit renamed",
      "office: firm renamed",
      "office: shift checklist published",
      "office: load checklist published",
      "office: link revoked",
      "office: conflict accepted",
      "office: conflict set aside",
      "proof read as a PDF",
      "office acted while the phone had no signal",
      "action: read-back code",
      "action: entered start",
      "action: amendment",
      "action: corrected end",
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
  const { failures } = await simulate({ firstSeed: 1, seeds: 10, sabotage: "no receipts" });
  expect(failures.map(({ message }) => message).join("\n")).toMatch(/the server has {"applied":/);
});

test.each([
  ["today's names", /(Name|Rego|regos\.\d) (reads|was "[^"]+", and is now) "NEW\d+"/],
  ["today's bookings", /consignment\.\w+ reads .*, but its maker saw/],
  ["today's questions", /text reads ".*, wording \d+", but its maker saw/],
  ["today's shift times", /(fromAt|endAt) reads .*, but its maker saw/],
])(
  "the same runs fail when records read %s",
  async (sabotage, complaint) => {
    const { failures } = await simulate({ firstSeed: 1, seeds: 12, sabotage });
    expect(failures.map(({ message }) => message).join("\n")).toMatch(complaint);
  },
  60_000,
);

test("a seed plays out the same way every time", async () => {
  const [first, second] = [
    await simulate({ firstSeed: 7, seeds: 3 }),
    await simulate({ firstSeed: 7, seeds: 3 }),
  ];
  expect(second.tally).toEqual(first.tally);
});
