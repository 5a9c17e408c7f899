import { expect, test } from "vitest";
import { defineText } from "./i18n";

const { t } = defineText("sample", {
  greeting: { named: "Hello, {{name}}" },
  jobs_one: "{{count}} job",
  jobs_other: "{{count}} jobs",
});

test("a count picks the plural form", () => {
  expect([t("jobs", { count: 1 }), t("jobs", { count: 2 })]).toEqual(["1 job", "2 jobs"]);
});

test("what a user typed stays as typed, even when it looks like markup or a key", () => {
  const name = "O'Brien & <Sons> $t(jobs) {{name}}";
  expect(t("greeting.named", { name })).toBe(`Hello, ${name}`);
});
