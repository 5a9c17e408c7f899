import { expect, test } from "vitest";
import { areaFor } from "./area-choice";

const driver = { role: "driver", extraRoles: [] };
const dispatcher = { role: "dispatcher", extraRoles: [] };
const ownerDriver = { role: "admin", extraRoles: ["driver"] };

test("an address never opens an area that the person has no right to", () => {
  expect(areaFor(driver, "/office/people", "office")).toBe("driver");
  expect(areaFor(dispatcher, "/home", "driver")).toBe("office");
});

test.each([
  ["/office", "driver", "office"],
  ["/office/jobs?status=draft", "driver", "office"],
  ["/jobs/42", "office", "driver"],
  ["/officer", "office", "driver"],
  ["/", "driver", "driver"],
  ["/sign-in", undefined, "office"],
  ["/invite/ABC", undefined, "office"],
])("someone with both opens %s, last in %s, in the %s area", (path, last, area) => {
  expect(areaFor(ownerDriver, path, last)).toBe(area);
});
