import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { dirname } from "node:path";
import { filesUnder, fromRoot } from "../lib/paths.js";

const ICONS = "node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons";

export const ICON_FONT = fromRoot(ICONS, "Fonts/MaterialIcons.ttf");

/** The code point of every icon whose name is a string in the source. A few extra are harmless. */
export function usedIcons() {
  const all = JSON.parse(readFileSync(fromRoot(ICONS, "glyphmaps/MaterialIcons.json"), "utf8"));
  const strings = new Set(
    [...filesUnder(fromRoot("client")), ...filesUnder(fromRoot("core/src"))]
      .filter((file) => /\.tsx?$/.test(file))
      .flatMap((file) => readFileSync(file, "utf8").match(/(?<=")[a-z0-9-]+(?=")/g) ?? []),
  );
  return Object.fromEntries(Object.entries(all).filter(([name]) => strings.has(name)));
}

/** Writes the table that Metro bundles in place of the library's 2,200 names, and gives its path. */
export function writeIconTable(icons) {
  const file = fromRoot("client/.expo/used-icons.json");
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, JSON.stringify(icons));
  return file;
}
