import { banned, restrictImports, TEST_CODE } from "./imports.js";
import { TESTS } from "./tests.js";

const CLIENT_IMPORTS = [
  TEST_CODE,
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

export default [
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
];
