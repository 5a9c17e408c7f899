import { auditApi } from "@tjd/core/contracts/audit";
import type { Feature } from "../http/feature";
import { route } from "../http/route";
import { evidenceRefused } from "../http/run-write";
import { fileReader } from "../media/access";
import { listRefusedRecords } from "./queries";
import { keepRefusedRecord, mayReadRefusedFiles } from "./records";

export const refusedRecords: Feature = {
  routes: [
    route(auditApi.listRefusedRecords, {
      access: "signedIn",
      handle: (read, { query }) => listRefusedRecords(read, query),
    }),
  ],
  hooks: [
    evidenceRefused.register(keepRefusedRecord),
    fileReader("refused_record", mayReadRefusedFiles),
  ],
};
