import { expect, test, vi } from "vitest";
import { groupCommit } from "./group-commit";

const db = {};

test("rows that arrive together are stored together, each of them once", async () => {
  const store = vi.fn(async (_db, rows) => [...rows]);
  const add = groupCommit(store);
  const rows = Array.from({ length: 450 }, (_, index) => index);
  await Promise.all(rows.map((row) => add(db, row)));
  expect(await add(db, 450)).toEqual([450]);
  expect(store).toHaveBeenCalledTimes(4);
  expect(store.mock.calls.flatMap(([, group]) => group)).toEqual([...rows, 450]);
});

test("a fault reaches everyone in its group, and nobody after it", async () => {
  const add = groupCommit(vi.fn().mockRejectedValueOnce(new Error("Disk full")));
  const outcomes = await Promise.allSettled([add(db, 1), add(db, 2)]);
  expect(outcomes.map(({ status }) => status)).toEqual(["rejected", "rejected"]);
  await expect(add(db, 3)).resolves.toBeUndefined();
});
