import { assemble, digestsOf } from "@tjd/core/pieces";
import fc from "fast-check";
import { expect, test } from "vitest";
import { inPieces } from "./pieces";

function pull(body, held?) {
  const digests = digestsOf(held);
  const wire = JSON.stringify(inPieces(JSON.stringify(body), digests));
  return { ...assemble(JSON.parse(wire), held), bytes: wire.length + digests.length };
}

// Few values, so that versions share runs and a list repeats them.
const item = fc.integer({ min: 0, max: 12 }).map((id) => ({ id, text: "é".repeat(id * 400) }));
const list = fc.array(fc.oneof(item, fc.constant(null)), { maxLength: 30, size: "max" });
const field = fc.oneof(list, item, fc.constant(null));
const body = fc.oneof(
  list,
  fc.record(
    { jobs: field, fatigue: fc.record({ entries: field, zone: field }) },
    { requiredKeys: [] },
  ),
);

test("whatever a caller held, it ends with exactly the server's answer", () => {
  fc.assert(
    fc.property(fc.array(body, { minLength: 2, maxLength: 5 }), (versions) => {
      let held;
      for (const version of [...versions, versions.at(-1)]) {
        const [before, was] = [held, JSON.stringify(held)];
        held = pull(version, held);
        expect(JSON.stringify(held.body)).toBe(JSON.stringify(version));
        expect(JSON.stringify(before)).toBe(was);
      }
    }),
    { seed: 7, numRuns: 60 },
  );
});

test("an edit, an insertion and a removal in a megabyte cost a few per cent of it", () => {
  const jobs = Array.from({ length: 1_000 }, (_, id) => ({ id, note: "x".repeat(1_000) }));
  const changed = jobs.with(500, { id: 500, note: "Moved" }).toSpliced(900, 1);
  const after = pull({ jobs: [{ id: -1 }, ...changed] }, pull({ jobs }));
  expect(after.bytes).toBeLessThan(80_000);
});
