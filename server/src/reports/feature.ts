import { Done, IdParams, pageOf, PageQuery } from "@tjd/core/contracts/common";
import {
  ExportQuery,
  NewReport,
  ReportPage,
  ReportPatch,
  ReportRun,
  SavedReport,
  WorkDaysQuery,
} from "@tjd/core/contracts/reports";
import type { Feature } from "../http/feature";
import { route, writeRoute } from "../http/route";
import { sendJobEvidence } from "./evidence/job";
import { sendProof } from "./evidence/proof";
import { sendWorkAndRest } from "./evidence/work-and-rest";
import { exportReport } from "./export";
import { findReport, listReports } from "./queries/saved";
import { runReport } from "./run";
import { archiveReport, editReport, saveReport } from "./saved";

export const reports: Feature = {
  routes: [
    route({
      method: "POST",
      url: "/reports/run",
      summary: "One page of a report's rows, saved or not",
      access: ["watch"],
      body: ReportRun,
      answer: ReportPage,
      handle: (read, { body }) => runReport(read, body),
    }),
    writeRoute({
      method: "POST",
      url: "/reports",
      summary: "Save a report, for everyone in the office",
      access: ["watch"],
      body: NewReport,
      answer: SavedReport,
      handle: (write, { body }) => saveReport(write, body),
    }),
    route({
      method: "GET",
      url: "/reports",
      summary: "The saved reports, by name",
      access: ["watch"],
      query: PageQuery,
      answer: pageOf(SavedReport),
      handle: (read, { query }) => listReports(read, query),
    }),
    route({
      method: "GET",
      url: "/reports/:id",
      summary: "One saved report",
      access: ["watch"],
      params: IdParams,
      answer: SavedReport,
      handle: (read, { params }) => findReport(read, params.id),
    }),
    writeRoute({
      method: "PATCH",
      url: "/reports/:id",
      summary: "Change a saved report",
      access: ["watch"],
      params: IdParams,
      body: ReportPatch,
      answer: SavedReport,
      handle: (write, { params, body }) => editReport(write, params.id, body),
    }),
    writeRoute({
      method: "DELETE",
      url: "/reports/:id",
      summary: "Take a saved report off the list",
      access: ["watch"],
      params: IdParams,
      answer: Done,
      handle: (write, { params }) => archiveReport(write, params.id),
    }),
    route({
      method: "GET",
      url: "/reports/:id/export",
      summary: "A saved report as CSV or PDF, run with the caller's rights",
      access: ["watch"],
      params: IdParams,
      query: ExportQuery,
      handle: (read, { params, query, reply }) =>
        exportReport(read, params.id, query.format, reply),
    }),
    route({
      method: "GET",
      url: "/jobs/:id/evidence",
      summary: "All that the caller may see of one job, as a PDF",
      access: ["watch"],
      params: IdParams,
      handle: (read, { params, reply }) => sendJobEvidence(read, params.id, reply),
    }),
    route({
      method: "GET",
      url: "/proofs-of-delivery/:id/pdf",
      summary: "A proof of delivery as a PDF for the customer",
      access: ["watch"],
      params: IdParams,
      handle: (read, { params, reply }) => sendProof(read, params.id, reply),
    }),
    route({
      method: "GET",
      url: "/fatigue/drivers/:id/evidence",
      summary: "A driver's work and rest, amendments and breaches over some days, as a PDF",
      access: ["comply"],
      params: IdParams,
      query: WorkDaysQuery,
      handle: (read, { params, query, reply }) => sendWorkAndRest(read, params.id, query, reply),
    }),
  ],
};
