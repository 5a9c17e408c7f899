import {
  AuditEntry,
  AuditQuery,
  RefusedRecord,
  RefusedRecordQuery,
} from "@tjd/core/contracts/audit";
import { pageOf } from "@tjd/core/contracts/common";
import type { Feature } from "../http/feature";
import { route } from "../http/route";
import { listAuditEntries, listRefusedRecords } from "./queries";
import { mayReadRefusedFiles } from "./refused-records";

export const audit: Feature = {
  routes: [
    route({
      method: "GET",
      url: "/audit-entries",
      summary: "The audit log, newest first",
      access: ["comply"],
      query: AuditQuery,
      answer: pageOf(AuditEntry),
      handle: (read, { query }) => listAuditEntries(read, query),
    }),
    route({
      method: "GET",
      url: "/refused-records",
      summary: "Drivers' records that were refused: recorded, not applied",
      access: "signedIn",
      query: RefusedRecordQuery,
      answer: pageOf(RefusedRecord),
      handle: (read, { query }) => listRefusedRecords(read, query),
    }),
  ],
  fileReaders: { refused_record: mayReadRefusedFiles },
};
