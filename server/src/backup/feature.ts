import { BackupStatus } from "@tjd/core/contracts/backup";
import { readServerFact } from "../db/server-facts";
import type { Feature } from "../http/feature";
import { route } from "../http/route";
import { LAST_BACKUP } from "./back-up";

export const backup: Feature = {
  routes: [
    route({
      method: "GET",
      url: "/backup-status",
      summary: "When the server was last backed up",
      access: ["administer"],
      answer: BackupStatus,
      handle: async ({ db }) => ({ lastBackupAt: (await readServerFact(db, LAST_BACKUP)) ?? null }),
    }),
  ],
};
