import { randomUUID } from "node:crypto";
import { fixAt, fixesEvery, START } from "@tjd/core/gps/testing";
import { SECOND } from "@tjd/core/time/units";
import { expect, test } from "vitest";
import { PointQueue } from "./point-queue";
import { memoryDisk } from "./testing";
import { Tracker } from "./tracker";

const duty = {
  userId: "dana",
  shiftId: "monday",
  startAt: START,
  breakSince: null,
  lastChange: null,
};
const secondsOf = ({ at }) => Math.round((Date.parse(at) - START) / SECOND);

function phone() {
  const { store, storage } = memoryDisk();
  const queue = new PointQueue(store, randomUUID);
  let now = START;
  const launch = () => new Tracker({ queue, storage, now: () => now, newId: randomUUID });
  let tracker = launch();
  const at = (seconds) => {
    now = START + seconds * SECOND;
    return tracker;
  };
  return {
    at,
    relaunch: () => void (tracker = launch()),
    async feed(fixes, during = duty) {
      const reminders = [];
      for (const fix of fixes) {
        const seconds = (fix.at - START) / SECOND;
        if ((await at(seconds).record(during, [fix])).movingInBreak) reminders.push(seconds);
      }
      return reminders;
    },
    async sent() {
      const [points, changes] = [[], []];
      await queue.upload("dana", async (batch) => {
        points.unshift(...batch.points.map(secondsOf));
        changes.unshift(...batch.changes.map((change) => [secondsOf(change), change.state]));
        return { received: batch.points.length };
      });
      return { points, changes };
    },
  };
}

test("nothing is logged until the driver allows it, or after they stop allowing it", async () => {
  const { at, feed, sent } = phone();
  await at(0).reconcile(duty, "notice_not_accepted");
  await feed([fixAt(10)]);
  await at(20).reconcile(duty, "logging");
  await feed([fixAt(30)]);
  await at(40).reconcile(duty, "permission_off");
  await at(50).reconcile(duty, "permission_off");
  await feed([fixAt(200)]);
  expect(await sent()).toEqual({
    points: [30],
    changes: [
      [0, "notice_not_accepted"],
      [20, "logging"],
      [40, "permission_off"],
    ],
  });
});

test("a remembered fix from before the shift is not logged", async () => {
  const { at, sent } = phone();
  await at(0).reconcile(duty, "logging");
  await at(1).record(duty, [fixAt(-1800, 9000), fixAt(1)]);
  expect((await sent()).points).toEqual([1]);
});

test("a launch in the background carries on from storage alone", async () => {
  const { at, feed, relaunch, sent } = phone();
  await at(0).reconcile(duty, "logging");
  await feed([fixAt(0)]);
  relaunch();
  await feed([fixAt(30), fixAt(60)]);
  expect((await sent()).points).toEqual([0, 60]);
});

test("a killed app says when it stopped, and resumes by itself", async () => {
  const { at, feed, relaunch, sent } = phone();
  await at(0).reconcile(duty, "logging");
  await feed(fixesEvery(60, 0, 120));
  relaunch();
  expect(await at(1000).reconcile(duty, "logging")).toBe("logging");
  expect((await sent()).changes).toEqual([
    [0, "logging"],
    [120, "app_stopped"],
    [1000, "logging"],
  ]);
});

test("a running app with no position says so, until it has one", async () => {
  const { at, feed, sent } = phone();
  await at(0).reconcile(duty, "logging");
  await feed([fixAt(60)]);
  for (const seconds of [200, 400, 600]) await at(seconds).reconcile(duty, "logging");
  await feed([fixAt(700)]);
  expect((await sent()).changes).toEqual([
    [0, "logging"],
    [60, "no_fix"],
    [700, "logging"],
  ]);
});

test("a second device logs only once it takes over, or the first is switched off", async () => {
  const other = (seconds, state) => ({
    ...duty,
    lastChange: { deviceId: "other", at: START + seconds * SECOND, state },
  });
  const { at, feed, sent } = phone();
  expect(await at(10).reconcile(other(0, "logging"), "logging")).toBe("elsewhere");
  await feed([fixAt(20)]);
  expect(await at(30).reconcile(other(0, "logging"), "logging", true)).toBe("logging");
  expect(await at(40).reconcile(other(0, "logging"), "logging")).toBe("logging");
  expect(await at(60).reconcile(other(50, "logging"), "logging")).toBe("elsewhere");
  expect(await at(80).reconcile(other(70, "signed_out"), "logging")).toBe("logging");
  expect(await sent()).toEqual({
    points: [],
    changes: [
      [30, "logging"],
      [80, "logging"],
    ],
  });
});

test("3 minutes of driving during a break gives one reminder for that break", async () => {
  const { at, feed } = phone();
  const driving = (from, to) => fixesEvery(10, from, to, (seconds) => seconds * 21);
  await at(0).reconcile(duty, "logging");
  expect(await feed(driving(0, 290))).toEqual([]);
  expect(await feed(driving(300, 900), { ...duty, breakSince: START + 300 * SECOND })).toEqual([
    480,
  ]);
});
