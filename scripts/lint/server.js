import { fromRoot } from "../lib/paths.js";
import { inOrder } from "./folder-order.js";
import { banned, restrictImports, restrictPaths, TEST_CODE } from "./imports.js";
import { TESTS } from "./tests.js";

const THE_APP = banned("The app and the server share only core.", "@/*", "**/client/*");

const SOURCE = "server/src";

/** Lowest first. To set off or ask a folder further down this list, declare a `hook`. */
const ORDER = [
  "settings.ts",
  "http",
  ["audit", "workset"],
  ["accounts", "alerts", "checklists", "media"],
  ["compliance", "fatigue", "read-back", "vehicles"],
  "refused-records",
  ["inductions", "shifts"],
  ["gps", "scheduler"],
  "jobs",
  ["dashboard", "deliveries", "loads", "restores"],
  "partners",
  ["held-work", "late-trips"],
  "reports",
  ["alert-causes.ts", "audit-log"],
  ["copy-aside.ts", "features.ts"],
  ["app.ts", "open-server.ts", "sweep"],
  "backup",
  "cli",
];

/** `db` and `http` are one layer of plumbing, and use each other. */
const DATABASE = {
  target: fromRoot(`${SOURCE}/db`),
  from: fromRoot(SOURCE),
  except: ["db", "http"],
  message: "Plumbing imports no feature.",
};

/** Those two drop the roles that this process keeps. */
const UPDATE_OF_A_CALLER = {
  selector:
    "CallExpression[callee.property.name='updateTable'] > Literal[value=/^(users|organisations)\\b/]" +
    ":not(FunctionDeclaration[id.name=/^update(User|Organisation)$/] *)",
  message: "Change a person with updateUser, and an organisation with updateOrganisation.",
};

export default [
  { files: ["server/**"], rules: restrictImports(THE_APP) },
  {
    files: ["server/**"],
    ignores: TESTS,
    rules: {
      ...restrictImports(THE_APP, TEST_CODE),
      ...restrictPaths(DATABASE, inOrder(SOURCE, ORDER, { ignoring: ["db", "testing"] })),
      "no-restricted-syntax": ["error", UPDATE_OF_A_CALLER],
    },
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
];
