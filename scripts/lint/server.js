import { banned, restrictImports, TEST_CODE } from "./imports.js";
import { TESTS } from "./tests.js";

const THE_APP = banned("The app and the server share only core.", "@/*", "**/client/*");

export default [
  { files: ["server/**"], rules: restrictImports(THE_APP) },
  { files: ["server/**"], ignores: TESTS, rules: restrictImports(THE_APP, TEST_CODE) },
  {
    files: ["server/**"],
    ignores: [...TESTS, "**/*queries.ts", "**/queries/**", "server/src/db/**"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "MemberExpression[property.name=/^(selectFrom|insertInto|updateTable|deleteFrom)$/]",
          message: "Only a queries file holds SQL.",
        },
      ],
    },
  },
];
