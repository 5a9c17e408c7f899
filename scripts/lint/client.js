import { readdirSync } from "node:fs";
import { fromRoot } from "../lib/paths.js";
import { inOrder } from "./folder-order.js";
import { banned, restrictImports, restrictPaths, TEST_CODE } from "./imports.js";
import { TESTS } from "./tests.js";

// Each list runs from the bottom up.
const FOLDERS = [
  ...["constants", "locales", "utils", "sync", "device"],
  ...["config", "stores", "hooks", "components", "app"],
];
const NOT_SOURCE = ["node_modules", ".expo", "android", "ios", "assets", "public", "testing"];
const DEVICE = [
  ["address", "app-files", "clock", "display", "ids", "network", "sharing"],
  ["files", "location", "storage"],
  ["notifications", "picking"],
];
const GENERAL_HOOKS = [["input", "layout", "navigation", "time"], "server", "forms"];
const FEATURES = [
  ...["accounts", "sync", "media", "alerts", "audit", "read-back", "checklists", "vehicles"],
  ...["inductions", "compliance", "shifts", "fatigue", "gps", "jobs", "loads", "deliveries"],
  ...["partners", "scheduler", "held-work", "reports"],
];
const APP = [["navigation", "shift-services"], "(screens)", "(tabs)", "areas"];

const pascalCase = (name) => name.replace(/(?:^|-)(.)/g, (_, letter) => letter.toUpperCase());
const inHooks = (name) => fromRoot("client/hooks", name);
const inComponents = (name) => fromRoot("client/components", name);

const FEATURE_PARTS = FEATURES.map(pascalCase);
const KIT = readdirSync(inComponents(".")).filter((name) => !FEATURE_PARTS.includes(name));
const kit = KIT.map(inComponents);
const message = "The kit, the general hooks and utils know no feature.";

const ZONES = [
  inOrder("client", FOLDERS, { ignoring: NOT_SOURCE }),
  inOrder("client/device", DEVICE),
  inOrder("client/hooks", [...GENERAL_HOOKS, ...FEATURES]),
  inOrder("client/components", FEATURE_PARTS, { ignoring: KIT }),
  inOrder("client/app", APP),
  // One rank: what two features' screens share belongs in components or hooks.
  inOrder("client/app/(screens)", [FEATURES]),
  FEATURE_PARTS.map((name, rank) => ({
    target: inComponents(name),
    from: FEATURES.slice(rank + 1).map(inHooks),
    message: `${name} uses only its own hooks and those of the features below it.`,
  })),
  { target: kit, from: [...FEATURE_PARTS.map(inComponents), ...FEATURES.map(inHooks)], message },
  { target: kit, from: fromRoot("client/stores"), except: ["questions.ts", "toast.ts"], message },
  {
    target: [...kit, ...GENERAL_HOOKS.flat().map(inHooks), fromRoot("client/utils")],
    from: fromRoot("client/locales/en"),
    except: ["edits.ts", "kit.ts", "map.ts"],
    message,
  },
];

const CLIENT_IMPORTS = [
  TEST_CODE,
  banned("The app and the server share only core.", "@tjd/server/*"),
  {
    ...banned(
      "Import only types and endpoints: the app has no zod.",
      "zod",
      "@tjd/core/contracts/*",
    ),
    allowTypeImports: true,
    allowImportNamePattern: "Api$",
  },
  {
    regex: "^(date-fns|@expo/vector-icons|@expo-google-fonts/inter)$",
    message: "Import by path: the barrel ships everything.",
  },
];

export default [
  { files: ["client/**"], rules: restrictPaths(...ZONES) },
  {
    files: ["client/**"],
    ignores: TESTS,
    rules: { ...restrictImports(...CLIENT_IMPORTS), "no-console": "error" },
  },
  { files: ["client/utils/report-fault.ts"], rules: { "no-console": "off" } },
  {
    files: ["client/sync/**"],
    ignores: TESTS,
    rules: restrictImports(...CLIENT_IMPORTS, {
      ...banned("The engine is given its storage, clock and transport.", "react*", "expo*"),
      allowTypeImports: true,
    }),
  },
];
