import { auditApi } from "@tjd/core/contracts/audit";
import type { Feature } from "../http/feature";
import { route } from "../http/route";
import { listAuditEntries } from "./queries";

export const audit: Feature = {
  routes: [
    route(auditApi.listEntries, {
      access: ["comply"],
      handle: (read, { query }) => listAuditEntries(read, query),
    }),
  ],
};
