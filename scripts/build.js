// npm run build [-- web|server] [--quick]. A quick build compresses less.
import { parseArgs } from "node:util";
import { builds } from "./lib/ensure.js";
import { main } from "./lib/run.js";

await main(async () => {
  const { values, positionals } = parseArgs({
    options: { quick: { type: "boolean" } },
    allowPositionals: true,
  });
  const known = Object.keys(builds);
  for (const name of positionals.length > 0 ? positionals : known) {
    if (!known.includes(name))
      throw new Error(`Can't build "${name}": choose ${known.join(" or ")}`);
    await builds[name].build(values);
  }
});
