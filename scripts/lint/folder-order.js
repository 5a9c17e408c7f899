import { readdirSync } from "node:fs";
import { join } from "node:path";
import { fromRoot } from "../lib/paths.js";

/**
 * Zones for `import/no-restricted-paths`, under which each of a parent's folders imports only those
 * listed before it. Folders in one inner list share a rank, and do not import each other.
 */
export function inOrder(parent, ranks, { ignoring = [] } = {}) {
  const listed = ranks.flat();
  const unlisted = readdirSync(fromRoot(parent), { withFileTypes: true }).find(
    (entry) => entry.isDirectory() && ![...listed, ...ignoring].includes(entry.name),
  );
  if (unlisted) throw new Error(`Give ${parent}/${unlisted.name} its place in scripts/lint`);

  const pathOf = (name) => fromRoot(join(parent, name));
  return listed.flatMap((name) => {
    const rank = ranks.findIndex((each) => [each].flat().includes(name));
    const barred = ranks
      .slice(rank)
      .flat()
      .filter((other) => other !== name);
    const message = `In ${parent}, ${name} imports only the folders that stand below it.`;
    return barred.length > 0 ? [{ target: pathOf(name), from: barred.map(pathOf), message }] : [];
  });
}
