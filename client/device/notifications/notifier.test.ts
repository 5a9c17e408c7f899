import { expect, test } from "vitest";
import { createFeedNotifier } from "./notifier";

async function announcedAfter(...readings) {
  const notifier = createFeedNotifier();
  const announced = [];
  notifier.onMessage((alerts) => announced.push(alerts.map(({ id }) => id).join("")));
  await notifier.register();
  for (const ids of readings) notifier.read([...ids].map((id) => ({ id })));
  return announced;
}

test("the backlog is silent, and each later alert is announced once", async () => {
  expect(await announcedAfter("ba", "cba", "cba", "edcba")).toEqual(["c", "ed"]);
});

test("the first alert in an empty feed is announced", async () => {
  expect(await announcedAfter("", "a")).toEqual(["a"]);
});

test("an old alert that moves onto the page is not news", async () => {
  expect(await announcedAfter("dcb", "dba", "edb")).toEqual(["e"]);
});
