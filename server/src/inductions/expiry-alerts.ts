import { expiryAlerts } from "@tjd/core/compliance/expiry";
import { isRequiredOf } from "@tjd/core/inductions/progress";
import { alertOnDate } from "../compliance/expiry-alerts";
import type { Scope } from "../http/context";
import { transact } from "../http/transact";
import { recordsWithAlertDue, setAlertDue } from "./queries";
import { activeInductions } from "./template-queries";

export async function sweepInductions(scope: Scope): Promise<void> {
  for (const {
    id,
    orgId,
    userId,
    inductionId,
    expiresAt,
    name,
    timezone,
  } of await recordsWithAlertDue(scope)) {
    await transact(scope, async (work) => {
      if (!(await setAlertDue(work.db, id, expiryAlerts(expiresAt, timezone, work.now).nextAt)))
        return;
      const [induction] = await activeInductions(work.db, orgId, inductionId);
      if (!induction || !isRequiredOf(induction, userId)) return;
      const record = {
        id,
        orgId,
        driverId: userId,
        name: `"${induction.title}" for ${name}`,
        subject: "induction",
      } as const;
      await alertOnDate(work, record, expiresAt, timezone);
    });
  }
}
