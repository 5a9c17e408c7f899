import { readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { fromRoot } from "../../scripts/lib/paths.js";
import { runProgram } from "../server-rig/rig";

test("every dependency accepts the Node versions that the README asks for", async () => {
  const [sentence] = /You need Node .*?\.\s/.exec(readFileSync(fromRoot("README.md"), "utf8"));
  for (const version of sentence.match(/\d+\.\d+/g)) {
    const refusing = `:attr(engines,[node]):not(.optional):not(:semver(${version}.0, :attr(engines,[node])))`;
    const { stdout } = await runProgram("npm", ["query", "--package-lock-only", refusing], {
      cwd: fromRoot("."),
    });
    expect(
      JSON.parse(stdout).map(({ name }) => name),
      `Node ${version}`,
    ).toEqual([]);
  }
});
