import expo from "eslint-config-expo/flat.js";
import prettier from "eslint-config-prettier";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";

const TEST_FILES = ["**/*.test.{ts,tsx}", "**/*.spec.ts"];
const TESTS = [...TEST_FILES, "**/testing/**", "**/testing.ts"];

const banned = (message, ...group) => ({ group, message });
const restrictImports = (...patterns) => ({
  "no-restricted-imports": ["error", { patterns }],
});

const CLIENT_IMPORTS = [
  banned("The app and the server share only core.", "@tjd/server/*"),
  {
    ...banned("Import only types: zod stays out of the app.", "zod", "@tjd/core/contracts/*"),
    allowTypeImports: true,
  },
  {
    regex: "^(date-fns|@expo/vector-icons|@expo-google-fonts/inter)$",
    message: "Import by path: the barrel ships everything.",
  },
];
const SCREENS = {
  ...banned("Screens import their parts, never the reverse.", "@/app/*"),
  allowTypeImports: true,
};
const VIEWS = banned(
  "Stores and devices draw nothing.",
  "@/components/*",
  "!@/components/Toast",
  "!@/components/Confirm",
);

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
  {
    files: ["core/**"],
    ignores: TESTS,
    rules: {
      ...restrictImports(
        banned("Core is pure: no I/O and no React.", "node:*", "react*", "expo*", "@tjd/*", "@/*"),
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
  {
    files: ["server/**"],
    rules: restrictImports(banned("The app and the server share only core.", "@/*", "**/client/*")),
  },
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
  {
    files: ["client/**"],
    ignores: TESTS,
    rules: { ...restrictImports(...CLIENT_IMPORTS), "no-console": "error" },
  },
  { files: ["client/stores/engine.ts"], rules: { "no-console": "off" } },
  {
    files: ["client/{components,hooks,utils}/**"],
    ignores: TESTS,
    rules: restrictImports(...CLIENT_IMPORTS, SCREENS),
  },
  {
    files: ["client/{stores,device}/**"],
    ignores: TESTS,
    rules: restrictImports(...CLIENT_IMPORTS, SCREENS, VIEWS),
  },
  {
    files: ["client/sync/**"],
    ignores: TESTS,
    rules: restrictImports(...CLIENT_IMPORTS, SCREENS, VIEWS, {
      ...banned(
        "The engine is given its storage, clock and transport.",
        "react*",
        "expo*",
        "@/stores/*",
        "@/device/*",
        "@/hooks/*",
      ),
      allowTypeImports: true,
    }),
  },
]);
