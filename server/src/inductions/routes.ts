import { IdParams, pageOf } from "@tjd/core/contracts/common";
import {
  Induction,
  InductionGrid,
  InductionPatch,
  InductionRecord,
  InductionRecordQuery,
  InductionReview,
  NewAttempt,
  NewInduction,
  PaperInduction,
  Replacement,
} from "@tjd/core/contracts/inductions";
import { dateIn } from "@tjd/core/time/calendar";
import { route, writeRoute, type Route } from "../http/route";
import { replaceFiles, submitAttempt } from "./attempts";
import { enterFromPaper } from "./paper";
import { findRecord, listRecords } from "./record-queries";
import { reviewAttempt } from "./reviews";
import { inductionGrid } from "./grid";
import { visibleInductions } from "./template-queries";
import { addInduction, changeInduction } from "./templates";

export const inductionRoutes: Route[] = [
  route({
    method: "GET",
    url: "/inductions",
    summary: "The firm's inductions; for a driver, those required of them, without answers",
    access: "signedIn",
    answer: pageOf(Induction),
    handle: async (read) => ({ items: await visibleInductions(read), nextCursor: null }),
  }),
  route({
    method: "GET",
    url: "/inductions/:id",
    summary: "One induction's current version",
    access: "signedIn",
    params: IdParams,
    answer: Induction,
    handle: async (read, { params }) => (await visibleInductions(read, params.id))[0],
  }),
  writeRoute({
    method: "POST",
    url: "/inductions",
    summary: "Publish an induction",
    access: ["comply"],
    body: NewInduction,
    answer: Induction,
    handle: (write, { body }) => addInduction(write, body),
  }),
  writeRoute({
    method: "PATCH",
    url: "/inductions/:id",
    summary: "Publish a new version, change who must do it, or retire it",
    access: ["comply"],
    params: IdParams,
    body: InductionPatch,
    answer: Induction,
    handle: (write, { params, body }) => changeInduction(write, params.id, body),
  }),
  route({
    method: "GET",
    url: "/induction-grid",
    summary: "Every active driver's progress in every induction",
    access: ["watch"],
    answer: InductionGrid,
    handle: (read) => inductionGrid(read, dateIn(read.caller.timezone, read.now)),
  }),
  route({
    method: "GET",
    url: "/induction-records",
    summary: "Attempts at inductions; for a driver, their own",
    access: "signedIn",
    query: InductionRecordQuery,
    answer: pageOf(InductionRecord),
    handle: (read, { query }) => listRecords(read, query),
  }),
  route({
    method: "GET",
    url: "/induction-records/:id",
    summary: "One attempt, with its files and reviews",
    access: "signedIn",
    params: IdParams,
    answer: InductionRecord,
    handle: (read, { params }) => findRecord(read, params.id),
  }),
  writeRoute({
    method: "POST",
    url: "/induction-records",
    summary: "Submit an attempt, which the server marks",
    access: ["drive"],
    body: NewAttempt,
    answer: InductionRecord,
    evidence: ({ completedAt, uploads, uploadKeys }) => ({
      kind: "induction_attempt",
      at: completedAt,
      fileKeys: uploads?.map(({ key }) => key) ?? uploadKeys,
    }),
    handle: (write, { body }) => submitAttempt(write, body),
  }),
  writeRoute({
    method: "PATCH",
    url: "/induction-records/:id",
    summary: "Review an attempt and its files",
    access: ["comply"],
    params: IdParams,
    body: InductionReview,
    answer: InductionRecord,
    handle: (write, { params, body }) => reviewAttempt(write, params.id, body),
  }),
  writeRoute({
    method: "POST",
    url: "/induction-replacements",
    summary: "Replace an attempt's rejected files",
    access: ["drive"],
    body: Replacement,
    answer: InductionRecord,
    evidence: ({ at, uploads }) => ({
      kind: "induction_replacement",
      at,
      fileKeys: uploads.map(({ key }) => key),
    }),
    handle: (write, { body }) => replaceFiles(write, body),
  }),
  writeRoute({
    method: "POST",
    url: "/paper-inductions",
    summary: "Record an induction that was done on paper",
    access: ["comply"],
    body: PaperInduction,
    answer: InductionRecord,
    handle: (write, { body }) => enterFromPaper(write, body),
  }),
];
