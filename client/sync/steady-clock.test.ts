import { DAY, HOUR, MINUTE } from "@tjd/core/time/units";
import { describe, expect, test } from "vitest";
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
  clock.startExchange()(state.time);
  return {
    state,
    clock: () => clock,
    error: () => clock.now() - state.time,
    contact: () => clock.startExchange()(state.time),
    run(ms) {
      state.time += ms;
      state.awake += ms;
    },
    sleep(ms) {
      state.time += ms;
      state.offScreen = true;
    },
    restart(whileStopped, memory = clock.memory()) {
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
  expect(phone.clock().change()).toBe("seen");

  phone.restart(() => phone.sleep(HOUR));
  expect(phone.error()).toBe(0);

  phone.state.offScreen = false;
  phone.state.wrongBy -= change;
  expect(phone.error()).toBe(0);
  expect(phone.clock().lead()).toBe(0);
  phone.contact();
  expect(phone.clock().change()).toBeUndefined();
});

test("time asleep counts, and is not a jump", () => {
  const phone = device();
  phone.sleep(7 * HOUR);
  expect(phone.error()).toBe(0);
  phone.contact();
  expect(phone.error()).toBe(0);
  expect(phone.clock().change()).toBeUndefined();
});

test("a clock put forward off screen passes for sleep only until the server is heard", () => {
  const phone = device();
  phone.sleep(MINUTE);
  phone.state.wrongBy += 7 * HOUR;
  expect(phone.error()).toBe(7 * HOUR);
  phone.contact();
  expect(phone.error()).toBe(0);
  expect(phone.clock().lead()).toBe(7 * HOUR);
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

describe.each([HOUR, -HOUR, DAY, -DAY])("a clock that is %i ms out from the start", (wrongBy) => {
  test("gives the server's time, through sleep and a restart with no signal", () => {
    const phone = device(wrongBy);
    expect([phone.error(), phone.clock().lead()]).toEqual([0, wrongBy]);
    for (const away of [15 * MINUTE, 70 * MINUTE, 7 * HOUR, 3 * DAY]) {
      phone.sleep(away);
      expect(phone.error()).toBe(0);
      phone.restart(() => phone.sleep(away));
      expect(phone.error()).toBe(0);
    }
    expect(phone.clock().change()).toBeUndefined();
  });

  test.each(["on screen", "in the settings", "by a restart"])(
    "moves nothing when it is put right %s with no signal",
    (how) => {
      const phone = device(wrongBy);
      const putRight = () => {
        phone.state.wrongBy = 0;
        phone.run(2 * MINUTE);
      };
      phone.state.offScreen = how === "in the settings";
      if (how === "by a restart") phone.restart(putRight);
      else putRight();
      expect([phone.error(), phone.clock().lead()]).toEqual([0, 0]);
      expect(phone.clock().change()).toBe(how === "on screen" ? "seen" : "inferred");
    },
  );

  test("is corrected once by answers that overlap", () => {
    const phone = device(wrongBy);
    phone.restart(() => {}, { lastReading: 0, correction: 0, offset: null });
    const exchanges = [phone.clock().startExchange(), phone.clock().startExchange()];
    for (const answered of exchanges) answered(START);
    expect(phone.error()).toBe(0);
  });

  test("keeps the time in which release 0.1.0 began a shift, until that ends", () => {
    const phone = device(wrongBy);
    phone.restart(() => {}, { lastReading: START + wrongBy, correction: 0, offset: wrongBy });
    phone.contact();
    expect(phone.error()).toBe(wrongBy);
    phone.clock().release();
    expect(phone.error()).toBe(0);
    phone.contact();
    expect(phone.error()).toBe(0);
  });
});

test("a sleep as long as the clock is slow is marked as unsure, and counts once the server is heard", () => {
  const phone = device(-HOUR);
  phone.sleep(HOUR);
  expect(phone.clock().change()).toBe("inferred");
  phone.contact();
  expect([phone.error(), phone.clock().change()]).toEqual([0, undefined]);
});

test("an answer that is read after a sleep does not put the clock back", () => {
  const phone = device();
  const answered = phone.clock().startExchange();
  phone.sleep(HOUR);
  answered(START);
  expect(phone.error()).toBe(0);
});
