import { expect, test } from "vitest";
import { turnsByFirm } from "./turns";

test("a firm waits for one turn of another's backlog, and a fault costs nobody theirs", async () => {
  const inTurn = turnsByFirm(1);
  const order = [];
  const take = (name) =>
    inTurn(name[0], async () => {
      order.push(name);
      if (name === "a1") throw new Error("Fault");
    });
  await Promise.allSettled(["a1", "a2", "a3", "b1"].map(take));
  expect(order).toEqual(["a1", "b1", "a2", "a3"]);
});
