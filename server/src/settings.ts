import { resolve } from "node:path";
import { z } from "zod";

const Settings = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().default("127.0.0.1"),
  DATA_DIR: z
    .string()
    .default("data")
    .transform((folder) => resolve(folder)),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "Must start with postgres://")
    .optional(),
  S3_URL: z
    .url()
    .regex(
      /^https?:\/\/[^:@/]+:[^@/]+@[^/]+\/[^/?]/,
      "Must look like https://ACCESS_KEY:SECRET_KEY@host/bucket",
    )
    .optional(),
  BACKUP_DIR: z
    .string()
    .transform((folder) => resolve(folder))
    .optional(),
  BACKUP_KEEP: z.coerce.number().int().min(1).default(14),
  SIGN_UP: z.enum(["link", "open", "closed"]).default("link"),
  GOOGLE_MAPS_KEY: z.string().optional(),
  SIGN_IN_TRIES: z.coerce.number().int().min(2).default(10),
  PARTNER_CODE_TRIES: z.coerce.number().int().min(2).default(30),
  REQUESTS_PER_MINUTE: z.coerce.number().int().min(1).default(1_200),
  LOG_LEVEL: z.enum(["info", "warn", "error"]).default("warn"),
});
export type Settings = z.infer<typeof Settings>;

export function readSettings(variables: Record<string, string | undefined>): Settings {
  const given = Object.entries(variables).filter(([, value]) => value);
  const settings = Settings.safeParse(Object.fromEntries(given));
  if (!settings.success) throw new Error(`A setting is wrong:\n${z.prettifyError(settings.error)}`);
  if (settings.data.BACKUP_DIR === settings.data.DATA_DIR)
    throw new Error(
      "A setting is wrong:\nBACKUP_DIR must not be DATA_DIR, or no file would be copied",
    );
  return settings.data;
}
