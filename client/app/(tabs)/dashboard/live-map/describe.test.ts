import { expect, test } from "vitest";
import { markerOf, type LiveDriver } from "./describe";

const toneWith = (fatigueStatus?: object) => {
  const driver = {
    signal: { kind: "live" },
    position: { lat: -27, lng: 153, at: "" },
    fatigueStatus,
  };
  return markerOf(driver as LiveDriver, () => "")?.tone;
};

test("a live marker looks all clear only when the driver's hours are known to be", () => {
  expect(toneWith({ level: "ok", workLeftMin: 200 })).toBe("brand");
  expect(toneWith({ level: "limit", workLeftMin: 0 })).toBe("danger");
  expect(toneWith({ level: "unknown", workLeftMin: 200 })).toBe("info");
  expect(toneWith(undefined)).toBe("info");
});
