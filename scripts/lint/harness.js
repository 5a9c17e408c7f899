import { fromRoot } from "../lib/paths.js";
import { restrictPaths } from "./imports.js";

const message = "Imports run one way: bench, then e2e, then demo.";

export default [
  {
    files: ["{demo,e2e}/**"],
    rules: restrictPaths(
      { target: fromRoot("demo"), from: [fromRoot("e2e"), fromRoot("bench")], message },
      { target: fromRoot("e2e"), from: fromRoot("bench"), message },
    ),
  },
];
