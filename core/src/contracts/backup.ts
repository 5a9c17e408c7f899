import { z } from "zod";
import { IsoTime } from "./common";

export const BackupStatus = z.object({ lastBackupAt: IsoTime.nullable() });
export type BackupStatus = z.infer<typeof BackupStatus>;
