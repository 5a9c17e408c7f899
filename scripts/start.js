import { ensureBuilt } from "./lib/ensure.js";
import { main } from "./lib/run.js";

await main(ensureBuilt);

// In this process, so that a signal sent to `npm start` reaches the server itself.
process.argv.splice(2, 0, "serve");
await import("../bin/tjd.js");
