import { auditApi } from "@tjd/core/contracts/audit";
import type { Feature } from "../http/feature";
import { route } from "../http/route";
import { listAuditEntries, listRefusedRecords } from "./queries";
import { mayReadRefusedFiles } from "./refused-records";

export const audit: Feature = {
  routes: [
    route(auditApi.listEntries, {
      access: ["comply"],
      handle: (read, { query }) => listAuditEntries(read, query),
    }),
    route(auditApi.listRefusedRecords, {
      access: "signedIn",
      handle: (read, { query }) => listRefusedRecords(read, query),
    }),
  ],
  fileReaders: { refused_record: mayReadRefusedFiles },
};
