import { z } from "zod";
import { IsoTime } from "./common";
import type { Endpoints } from "./endpoint";

export const BackupStatus = z.object({ lastBackupAt: IsoTime.nullable() });

export const backupApi = {
  status: {
    method: "GET",
    path: "/backup-status",
    summary: "When the server was last backed up",
    answer: BackupStatus,
  },
} as const satisfies Endpoints;
