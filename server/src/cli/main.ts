import { resetPasswordAsOperator } from "../accounts/invites";
import { openServer } from "../open-server";
import { readSettings } from "../settings";
import { serve } from "./serve";

const USAGE = `Usage:
  tjd serve                  Serve the web app and the API
  tjd reset-password EMAIL   Print a code that sets a new password`;

async function run([command, argument]: string[]): Promise<void> {
  if (command === "serve") return serve(await openServer(readSettings(process.env)));
  if (command === "reset-password" && argument) {
    const server = await openServer(readSettings(process.env));
    const code = await resetPasswordAsOperator({ ...server, now: Date.now() }, argument).finally(
      () => server.db.destroy(),
    );
    return console.log(
      `Within 24 hours, choose "Use an invite or reset code" on the sign-in screen and enter ${code}`,
    );
  }
  throw new Error(USAGE);
}

await run(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
