import { backupApi } from "@tjd/core/contracts/backup";
import { readServerFact } from "../db/server-facts";
import type { Feature } from "../http/feature";
import { route } from "../http/route";
import { LAST_BACKUP } from "./back-up";

export const backup: Feature = {
  routes: [
    route(backupApi.status, {
      access: ["administer"],
      handle: async ({ db }) => ({ lastBackupAt: (await readServerFact(db, LAST_BACKUP)) ?? null }),
    }),
  ],
};
