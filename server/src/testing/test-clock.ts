export interface TestClock {
  now(): number;
  /** Takes epoch milliseconds or an ISO time. */
  set(at: number | string): void;
  advance(ms: number): void;
}

export function testClock(start: number | string, ticking: boolean): TestClock {
  const elapsed = (): number => (ticking ? Date.now() : 0);
  let offset = 0;
  const clock: TestClock = {
    now: () => offset + elapsed(),
    set: (at) => void (offset = new Date(at).getTime() - elapsed()),
    advance: (ms) => void (offset += ms),
  };
  clock.set(start);
  return clock;
}
