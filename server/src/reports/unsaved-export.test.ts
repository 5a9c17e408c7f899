import { expect, test } from "vitest";
import { jobFirm } from "../jobs/test-firm";
import { serverForFile } from "../testing/server-for-file";
import { pdfText } from "./testing";

const server = await serverForFile();

test("an unsaved report exports, is audited under its name and saves nothing", async () => {
  const { admin, jobAt } = await jobFirm(server);
  for (const customer of ["Harbour", "Moreton"]) await jobAt("draft", { customer });
  const report = {
    name: "One-off",
    entity: "jobs",
    fields: ["customer"],
    filters: { customer: "harb" },
  };
  const file = async (format) =>
    (await admin.send("POST", "/reports/export", { ...report, format })).bytes;
  expect(String(await file("csv")).match(/\w+/g)).toEqual(["Customer", "Harbour"]);
  expect(pdfText(await file("pdf"))).toMatch(/One-off.*Rows 1.*Harbour/);
  expect(await admin.list("/reports")).toEqual([]);
  const entry = { action: "exported", after: { name: "One-off", rowCount: 1 } };
  expect(await admin.list("/audit-entries?subjectKind=report")).toMatchObject([entry, entry]);
});
