// Writes this version's data folder, backup and phones. Once it is released they must never change.
import { backUp } from "@tjd/server/backup/back-up";
import { existsSync } from "node:fs";
import { mkdir, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { fromRoot } from "../../scripts/lib/paths.js";
import { DAWN } from "../simulation/depot";
import { openDataFolder } from "./firm-on-disk";
import { tellStory } from "./story";

const { version } = JSON.parse(await readFile(fromRoot("package.json"), "utf8"));
const folder: string = fromRoot("e2e/released/versions", version);
if (existsSync(folder)) {
  throw new Error(
    `${version} is recorded already. Raise the version, or delete ${folder} if it is unreleased`,
  );
}
await mkdir(folder, { recursive: true });

const server = await openDataFolder(join(folder, "data"), DAWN);
await writeFile(join(folder, "devices.json"), JSON.stringify(await tellStory(server)));
await backUp(server.storage, join(folder, "backup.tar"), server.now());
await server.stop();
console.log(`Wrote ${folder}`);
