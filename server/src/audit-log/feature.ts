import { auditApi } from "@tjd/core/contracts/audit";
import type { Feature } from "../http/feature";
import { route } from "../http/route";
import { exportEntries } from "./export";
import { listEntries } from "./reading";
import { indexNewEntries } from "./search";

/** Apart from `audit`, which every feature writes to, as reading the log draws on them all. */
export const auditLog: Feature = {
  routes: [
    route(auditApi.listEntries, {
      access: ["comply"],
      handle: (read, { query }) => listEntries(read, query),
    }),
    route(auditApi.exportEntries, {
      access: ["comply"],
      handle: (read, { query, reply }) => exportEntries(read, query, reply),
    }),
  ],
  sweep: indexNewEntries,
};
