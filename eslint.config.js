import expo from "eslint-config-expo/flat.js";
import prettier from "eslint-config-prettier";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";
import client from "./scripts/lint/client.js";
import core from "./scripts/lint/core.js";
import harness from "./scripts/lint/harness.js";
import migrations from "./scripts/lint/migrations.js";
import server from "./scripts/lint/server.js";
import { TEST_FILES } from "./scripts/lint/tests.js";

// The import plugin serialises a file's globals at each step of its search for cycles, and Expo
// lists over a thousand. TypeScript knows its own.
const expoWithFewGlobals = expo.flatMap(({ languageOptions, ...config }) => {
  const { globals = {}, ...others } = languageOptions ?? {};
  return [
    { ...config, languageOptions: others },
    { files: config.files ?? ["**/*.js"], languageOptions: { globals } },
  ];
});

export default defineConfig([
  globalIgnores(["dist", "test-results", "client/{.expo,android,ios}"]),
  expoWithFewGlobals,
  prettier,
  {
    linterOptions: { reportUnusedDisableDirectives: "error" },
    settings: {
      "import/cache": { lifetime: Infinity },
      "import/ignore": ["node_modules"],
      "import/resolver": { typescript: { project: "client/tsconfig.json" } },
    },
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      // TypeScript checks these, and far more quickly.
      "import/default": "off",
      "import/named": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  // Nothing imports a test, so none is in a cycle, and each would start the search afresh.
  { files: TEST_FILES, rules: { "import/no-cycle": "off" } },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      ...typescript.configs.eslintRecommended.rules,
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-unused-vars": [
        "error",
        { ignoreRestSiblings: true, argsIgnorePattern: "^_" },
      ],
      "@typescript-eslint/no-empty-object-type": [
        "error",
        { allowInterfaces: "with-single-extends" },
      ],
      // A contract and its type share a name.
      "@typescript-eslint/no-redeclare": "off",
    },
  },
  {
    files: ["client/**/*.js"],
    languageOptions: {
      sourceType: "commonjs",
      globals: { __dirname: "readonly", __filename: "readonly" },
    },
  },
  {
    // Playwright's `use` is no React hook, and only the app has its settings compiled in.
    ignores: ["client/**"],
    rules: {
      "react-hooks/rules-of-hooks": "off",
      "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }],
      "expo/no-dynamic-env-var": "off",
      "expo/no-env-var-destructuring": "off",
    },
  },
  core,
  server,
  migrations,
  client,
  harness,
]);
