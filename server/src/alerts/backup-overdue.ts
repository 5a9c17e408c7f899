import { BACKUP_OVERDUE_DAYS } from "@tjd/core/limits";
import type { Cause } from "./causes";

const message = `The server has had no good backup for over ${BACKUP_OVERDUE_DAYS} days. Tell whoever runs it`;

/** About an organisation. */
export const backupOverdue: Cause<"backup_overdue", { id: string; isOverdue: boolean }> = {
  kind: "backup_overdue",
  subject: null,
  find: ({ id, isOverdue }) => ({
    alerts: isOverdue ? [{ orgId: id, audience: "admin", driverId: null, message }] : [],
    otherwise: "Backed up",
  }),
};
