import { expect, test } from "vitest";
import { serverForFile } from "../testing/server-for-file";
import { jobFirm } from "./test-firm";

const server = await serverForFile();

test.each(["delivered", "cancelled"])(
  "new pricing notes on a %s job are logged with their reason, which is as private as they are",
  async (status) => {
    const { admin, dispatcher, compliance, jobAt } = await jobFirm(server);
    const { id } = await jobAt(status, { pricingNotes: "$400" });
    await dispatcher.patch(`/jobs/${id}`, { pricingNotes: "$480", reason: "Demurrage of $80" });

    const log = `/audit-entries?subjectId=${id}`;
    expect(await admin.list(log)).toContainEqual(
      expect.objectContaining({
        before: { pricingNotes: "$400" },
        after: { pricingNotes: "$480", pricingReason: "Demurrage of $80" },
      }),
    );
    expect(JSON.stringify(await compliance.list(log))).not.toContain("$");
    expect(await admin.list("/audit-entries?search=Demurrage")).toHaveLength(1);
    expect(await compliance.list("/audit-entries?search=Demurrage")).toEqual([]);
  },
);
