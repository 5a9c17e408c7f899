import { BACKUP_OVERDUE_DAYS } from "@tjd/core/limits";
import { DAY } from "@tjd/core/time/units";
import { backupOverdue } from "../alerts/backup-overdue";
import { matchAlerts } from "../alerts/match";
import { alertsNaming } from "../alerts/write-queries";
import { lockNames } from "../db/lock";
import { readServerFact } from "../db/server-facts";
import { eachApart } from "../http/apart";
import type { Scope } from "../http/context";
import { transact } from "../http/transact";
import { LAST_BACKUP } from "./back-up";
import { watchedFirms } from "./schedule-queries";

/** With no backup yet, a firm's records have been at risk since it signed up. */
export async function watchBackupAge(scope: Scope): Promise<void> {
  const last = await readServerFact(scope.db, LAST_BACKUP);
  await eachApart(await watchedFirms(scope.db), async ({ id, createdAt, alertId }) => {
    const isOverdue = scope.now - (last ? Date.parse(last) : createdAt) > BACKUP_OVERDUE_DAYS * DAY;
    if (isOverdue === (alertId !== null)) return;
    await transact(scope, async (work) => {
      await lockNames(work, [id]);
      await matchAlerts(
        work,
        backupOverdue,
        { id, isOverdue },
        await alertsNaming(work.db, "refId", [id]),
      );
    });
  });
}
