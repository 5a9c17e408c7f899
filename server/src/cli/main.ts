import { z } from "zod";
import { resetPasswordAsOperator } from "../accounts/invites";
import { lastMigrationOf } from "../db/migrate";
import { assembleServer, openServer, openStorage, type Storage } from "../open-server";
import { markRestored } from "../restores/epoch";
import { readSettings, type Settings } from "../settings";
import { backupTask, restoreTask } from "./backups";
import { serve } from "./serve";

const USAGE = `Usage:
  tjd serve                  Serve the web app and the API
  tjd backup FILE            Back up records and files, even while serving
  tjd backup FOLDER          The same, copying only the files that the folder lacks
  tjd restore FILE           Restore a backup into an empty database
  tjd mark-restored TIME     Say that another tool put the records back to TIME
  tjd reset-password EMAIL   Print a code that sets a new password

Settings are environment variables: PORT, HOST, DATA_DIR, BACKUP_DIR, DATABASE_URL, S3_URL, SIGN_UP and more.`;

const NO_BINARY = `SQLite's binary is missing, because npm did not run its install script. Install again with:
  npm install --global --allow-scripts=better-sqlite3 FILE.tgz`;

/** Commands that take one argument, do their work and give a line to print. */
const TASKS: Record<
  string,
  (storage: Storage, argument: string, settings: Settings) => Promise<string>
> = {
  backup: backupTask,
  restore: restoreTask,
  async "mark-restored"({ db }, time) {
    if (!z.iso.datetime({ offset: true }).safeParse(time).success || Date.parse(time) > Date.now())
      throw new Error("Give a past time with its offset, such as 2027-03-10T02:00:00+10:00");
    if (!(await lastMigrationOf(db)))
      throw new Error("There are no records here. Give this the same settings as tjd serve");
    await markRestored(db, time);
    return `Once the server starts, devices send again what they sent after ${time}`;
  },
  async "reset-password"(storage, email, settings) {
    const server = await assembleServer(storage, settings, Date.now);
    const code = await resetPasswordAsOperator({ ...server, now: Date.now() }, email);
    return `Within 24 hours, choose "Use an invite or reset code" on the sign-in screen and enter ${code}`;
  },
};

async function run([command = "help", ...operands]: string[]): Promise<void> {
  if (["help", "--help", "-h"].includes(command)) return console.log(USAGE);
  const settings = readSettings(process.env);
  if (command === "serve" && operands.length === 0) return serve(await openServer(settings));
  if (!Object.hasOwn(TASKS, command) || operands.length !== 1) throw new Error(USAGE);
  const storage = await openStorage(settings);
  console.log(
    await TASKS[command]!(storage, operands[0]!, settings).finally(() => storage.db.destroy()),
  );
}

await run(process.argv.slice(2)).catch((error: NodeJS.ErrnoException) => {
  console.error(
    error.message.includes("Could not locate the bindings file")
      ? NO_BINARY
      : error.message || error.code,
  );
  process.exit(1);
});
