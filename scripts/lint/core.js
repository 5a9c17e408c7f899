import { banned, restrictImports, TEST_CODE } from "./imports.js";
import { TESTS } from "./tests.js";

export default [
  {
    files: ["core/**"],
    ignores: TESTS,
    rules: {
      ...restrictImports(
        banned("Core is pure: no I/O and no React.", "node:*", "react*", "expo*", "@tjd/*", "@/*"),
        TEST_CODE,
      ),
      "no-restricted-globals": [
        "error",
        { name: "Intl", message: "Use core/time: a phone's Intl is unreliable." },
      ],
      "no-restricted-properties": [
        "error",
        { object: "Date", property: "now", message: "Take `now` as an argument." },
      ],
    },
  },
];
