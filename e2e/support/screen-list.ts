import type { Person } from "@tjd/server/testing/person";
import { readFileSync } from "node:fs";
import type { Demo } from "../../demo/seed";
import { filesUnder, fromRoot } from "../../scripts/lib/paths.js";

type Area = "signed-out" | "driver" | "office";

/** An area's screen lists. They are read as text, since only the app can import them. */
export function screensIn(area: Area): { name: string; path: string }[] {
  const lists: string[] = filesUnder(fromRoot("client/app"));
  return lists
    .filter((file) => file.endsWith(`${area}-screens.ts`))
    .flatMap((file) => [
      ...readFileSync(file, "utf8").matchAll(/name: "(\w+)",\s+path: "([^"]+)"/g),
    ])
    .map(([, name, path]) => ({ name: name!, path: path! }));
}

export const screenPaths = (area: Area): string[] => screensIn(area).map(({ path }) => path);

async function firstId(person: Person, list: string): Promise<string> {
  const [first] = await person.list<{ id: string }>(list);
  if (!first) throw new Error(`The demo has nothing in ${list}`);
  return first.id;
}

/** A path with its parameters filled from the demo's records, and the optional ones left out. */
export async function addressOf(path: string, { admin, crews }: Demo): Promise<string> {
  const ownJob = `/jobs?driverId=${crews.jess.driver.id}&view=unfinished&order=earliest`;
  const officeJob = `/jobs?status=${/loads|paper/.test(path) ? "at_pickup" : "delivered"}`;
  const values: Record<string, () => string | Promise<string>> = {
    jobId: () => firstId(admin, path.startsWith("/office") ? officeJob : ownJob),
    shiftId: () => firstId(admin, `/shifts?driverId=${crews.jess.driver.id}`),
    driverId: () => crews.gary.driver.id,
    inductionId: () => firstId(admin, "/inductions"),
    recordId: () => firstId(admin, "/induction-records?status=pending"),
    offerId: () => firstId(admin, "/job-offers"),
    kind: () => "shift",
  };
  const parts = path.split("/").filter((part) => !part.endsWith("?"));
  const filled = parts.map((part) => {
    if (!part.startsWith(":")) return part;
    const value = values[part.slice(1)];
    if (!value) throw new Error(`Say which demo record fills ${part} in ${path}`);
    return value();
  });
  return (await Promise.all(filled)).join("/");
}
