import { ensureBuilt } from "./lib/ensure.js";
import { main } from "./lib/run.js";

await main(async () => {
  await ensureBuilt(["web"]);
  // In this process, so that a signal sent to `npm run demo` reaches the server itself.
  (await import("tsx/esm/api")).register();
  await import("../demo/main.ts");
});
