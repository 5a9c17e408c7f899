import { buildApp } from "@tjd/server/app";
import { openServer } from "@tjd/server/open-server";
import { readSettings } from "@tjd/server/settings";
import { keepSweeping, sweepOnce } from "@tjd/server/sweep/sweep";
import { PASSWORD } from "@tjd/server/testing/person";
import { testClock } from "@tjd/server/testing/test-clock";
import { injectedTransport } from "@tjd/server/testing/transport";
import { sql } from "kysely";
import { once } from "node:events";
import { rm } from "node:fs/promises";
import { createServer } from "node:net";
import { fromRoot } from "../scripts/lib/paths.js";
import { playOn } from "./player";
import { seedDemo } from "./seed";

// The other settings are left out, so that the demo can never write to a real database or store.
const { HOST, PORT, GOOGLE_MAPS_KEY } = process.env;
const settings = readSettings({
  HOST,
  PORT,
  GOOGLE_MAPS_KEY,
  DATA_DIR: fromRoot("demo-data"),
  SIGN_UP: "open",
  REQUESTS_PER_MINUTE: "100000",
});
const address = { host: settings.HOST, port: settings.PORT };

// A taken port may be another demo's, whose data must not be wiped from under it.
const probe = createServer().listen(address);
await once(probe, "listening");
await once(probe.close(), "close");

console.log("Seeding a week of work…");
await rm(settings.DATA_DIR, { recursive: true, force: true });
const clock = testClock(Date.now(), true);
const server = await openServer(settings, clock.now);
// Nothing here need outlast a power cut, and seeding makes thousands of writes.
await sql`pragma synchronous = off`.execute(server.db);
const app = await buildApp(server, { webRoot: fromRoot("dist/web"), logger: { level: "warn" } });
const { signIns, unfinished } = await seedDemo({
  transport: injectedTransport(app),
  now: clock.now,
  clock,
  sweep: () => sweepOnce(server),
});
clock.set(Date.now());

const origin = await app.listen(address);
keepSweeping(server, console.error);
playOn(unfinished);

const width = Math.max(...signIns.map(({ person }) => person.user.email.length));
console.log(`
The demo is running at ${origin}
Every password is: ${PASSWORD}

${signIns.map(({ person, hint }) => `  ${person.user.email.padEnd(width)}  ${hint}`).join("\n")}

Use a private window for each further person. The next run starts afresh.`);
