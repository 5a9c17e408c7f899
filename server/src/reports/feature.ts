import { reportsApi } from "@tjd/core/contracts/reports";
import type { Feature } from "../http/feature";
import { route, writeRoute } from "../http/route";
import { sendJobEvidence } from "./evidence/job";
import { sendProof } from "./evidence/proof";
import { sendWorkAndRest } from "./evidence/work-and-rest";
import { exportReport, exportSavedReport } from "./export";
import { findReport, listReports } from "./queries/saved";
import { runReport } from "./run";
import { archiveReport, editReport, saveReport } from "./saved";
import { listTripDefects } from "./trip-defects";

export const reports: Feature = {
  routes: [
    route(reportsApi.run, {
      access: ["watch"],
      handle: (read, { body }) => runReport(read, body),
    }),
    route(reportsApi.exportRun, {
      access: ["watch"],
      handle: (read, { body, reply }) => exportReport(read, body, body.format, reply),
    }),
    writeRoute(reportsApi.create, {
      access: ["watch"],
      handle: (write, { body }) => saveReport(write, body),
    }),
    route(reportsApi.list, {
      access: ["watch"],
      handle: (read, { query }) => listReports(read, query),
    }),
    route(reportsApi.get, {
      access: ["watch"],
      handle: (read, { params }) => findReport(read, params.id),
    }),
    writeRoute(reportsApi.edit, {
      access: ["watch"],
      handle: (write, { params, body }) => editReport(write, params.id, body),
    }),
    writeRoute(reportsApi.remove, {
      access: ["watch"],
      handle: (write, { params }) => archiveReport(write, params.id),
    }),
    route(reportsApi.export, {
      access: ["watch"],
      handle: (read, { params, query, reply }) =>
        exportSavedReport(read, params.id, query.format, reply),
    }),
    route(reportsApi.jobEvidence, {
      access: ["watch"],
      handle: (read, { params, reply }) => sendJobEvidence(read, params.id, reply),
    }),
    route(reportsApi.tripDefects, {
      access: ["watch"],
      handle: (read, { params }) => listTripDefects(read, params.id),
    }),
    route(reportsApi.proofPdf, {
      access: ["watch"],
      handle: (read, { params, reply }) => sendProof(read, params.id, reply),
    }),
    route(reportsApi.workAndRestPdf, {
      access: ["comply"],
      handle: (read, { params, query, reply }) => sendWorkAndRest(read, params.id, query, reply),
    }),
  ],
};
