import { readdirSync, readFileSync } from "node:fs";
import { join, posix } from "node:path";
import { expect, test } from "vitest";

function importsIn(folder: string): Map<string, string[]> {
  const paths = readdirSync(folder, { recursive: true, encoding: "utf8" });
  return new Map(
    paths
      .filter((path) => path.endsWith(".ts"))
      .map((path) => {
        const file = path.replaceAll("\\", "/");
        const found = readFileSync(join(folder, path), "utf8").matchAll(/from "(\.[^"]*)";/g);
        return [file, [...found].map(([, name]) => posix.join(file, "..", `${name}.ts`))];
      }),
  );
}

function circlesIn(imports: Map<string, string[]>): string[] {
  const circles: string[] = [];
  const seen = new Set<string>();
  function visit(file: string, trail: string[]): void {
    if (trail.includes(file)) circles.push([...trail.slice(trail.indexOf(file)), file].join(" > "));
    if (seen.has(file)) return;
    seen.add(file);
    for (const next of imports.get(file) ?? []) visit(next, [...trail, file]);
  }
  for (const file of imports.keys()) visit(file, []);
  return circles;
}

// ESLint's search for cycles passes over imports of types.
test.each(["core", "server"])("no files in %s import each other, even for types", (name) => {
  const imports = importsIn(join(import.meta.dirname, "../..", name, "src"));
  expect([...imports.values()].flat().length).toBeGreaterThan(100);
  expect(circlesIn(imports)).toEqual([]);
});
