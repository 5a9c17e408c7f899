import { banned } from "./imports.js";

// Under TypeScript's name for the rule, so that these add to the server's other bans.
const restrict = (pattern) => ({
  "@typescript-eslint/no-restricted-imports": ["error", { patterns: [pattern] }],
});

export default [
  {
    files: ["{server,e2e,bench,demo}/**/*.ts"],
    rules: restrict(banned("Only the list of migrations loads one.", "**/migrations/0*")),
  },
  {
    files: ["server/src/db/migrations/*.ts"],
    rules: restrict({
      regex: String.raw`^(?!\.\./(any-table|ids|schema-editor|table)$)(\.|@tjd/server)`,
      message: "A migration describes the tables that it meets: the live ones change after it.",
    }),
  },
];
