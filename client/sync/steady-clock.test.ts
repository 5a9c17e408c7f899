import { HOUR, MINUTE } from "@tjd/core/time/units";
import { expect, test } from "vitest";
import { createSteadyClock } from "./steady-clock";

const START = Date.parse("2027-03-10T00:00:00Z");

function device(wrongBy = 0) {
  const state = { time: START, wrongBy, awake: 0, offScreen: false };
  const sources = {
    wall: () => state.time + state.wrongBy,
    monotonic: () => state.awake,
    mayHaveSlept: () => state.offScreen,
  };
  let clock = createSteadyClock(sources);
  clock.observeServerTime(state.time);
  return {
    state,
    clock: () => clock,
    error: () => clock.now() - state.time,
    contact: () => clock.observeServerTime(state.time),
    run(ms) {
      state.time += ms;
      state.awake += ms;
    },
    sleep(ms) {
      state.time += ms;
      state.offScreen = true;
    },
    restart(whileStopped) {
      const memory = clock.memory();
      whileStopped();
      state.awake = 0;
      clock = createSteadyClock(sources);
      clock.restore(memory);
    },
  };
}

test.each([-3 * HOUR, 3 * HOUR])("changing the clock by %i ms moves no countdown", (change) => {
  const phone = device();
  phone.state.wrongBy += change;
  phone.run(MINUTE);
  expect(phone.error()).toBe(0);
  expect(phone.clock().jumped()).toBe(true);

  phone.restart(() => phone.sleep(HOUR));
  expect(phone.error()).toBe(0);

  phone.state.offScreen = false;
  phone.state.wrongBy -= change;
  expect(phone.error()).toBe(0);
  expect(phone.clock().jumped()).toBe(false);
});

test("time asleep counts, and is not a jump", () => {
  const phone = device();
  phone.sleep(7 * HOUR);
  expect(phone.error()).toBe(0);
  phone.contact();
  expect(phone.error()).toBe(0);
  expect(phone.clock().jumped()).toBe(false);
});

test("a clock put forward off screen passes for sleep only until the server is heard", () => {
  const phone = device();
  phone.sleep(MINUTE);
  phone.state.wrongBy += 7 * HOUR;
  expect(phone.error()).toBe(7 * HOUR);
  phone.contact();
  expect(phone.error()).toBe(0);
  expect(phone.clock().jumped()).toBe(true);
});

test("a clock put back while the app is stopped never runs backwards, and catches up on contact", () => {
  const phone = device();
  phone.restart(() => {
    phone.state.time += HOUR;
    phone.state.wrongBy -= 5 * HOUR;
  });
  expect(phone.clock().now()).toBe(START);
  phone.contact();
  expect(phone.error()).toBe(0);
});

test("a clock that was wrong from the start is kept as it is, and its correction waits for release", () => {
  const phone = device(HOUR);
  phone.run(MINUTE);
  phone.contact();
  expect(phone.error()).toBe(HOUR);

  phone.state.wrongBy = 0;
  phone.contact();
  expect(phone.error()).toBe(HOUR);
  phone.clock().release();
  expect(phone.error()).toBe(0);
});

test("release never adopts a clock that has been set wrong", () => {
  const phone = device();
  phone.state.wrongBy = -HOUR;
  phone.contact();
  phone.clock().release();
  expect(phone.error()).toBe(0);
});
