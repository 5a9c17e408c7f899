import { afterEach, expect, test, vi } from "vitest";
import { timeTextFor } from "./time-text";

const NOW = Date.parse("2027-03-10T14:05:00+11:00");
const sydney = timeTextFor("Australia/Sydney", () => NOW);

afterEach(() => vi.restoreAllMocks());

test("a time names its zone only when the device's differs", () => {
  const deviceOffset = vi.spyOn(Date.prototype, "getTimezoneOffset");
  deviceOffset.mockReturnValue(-660);
  expect(sydney.dateTime(NOW)).toBe("Wed 10 Mar, 14:05");
  expect(sydney.dateTime("2026-12-31T12:00:00Z")).toBe("31 Dec 2026, 23:00");
  deviceOffset.mockReturnValue(-600);
  expect(sydney.time(NOW)).toBe("14:05 AEDT");
});

test.each([
  [-5, "just now"],
  [0.5, "just now"],
  [125, "2 h 05 min ago"],
  [3 * 24 * 60, "3 days ago"],
])("%d minutes before now reads as %s", (minutes, text) => {
  expect(sydney.ago(NOW - minutes * 60_000)).toBe(text);
});
