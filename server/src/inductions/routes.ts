import { inductionsApi } from "@tjd/core/contracts/inductions";
import { dateIn } from "@tjd/core/time/calendar";
import { route, writeRoute, type Route } from "../http/route";
import { replaceFiles, submitAttempt } from "./attempts";
import { enterFromPaper } from "./paper";
import { findRecord, listRecords } from "./record-queries";
import { reviewAttempt } from "./reviews";
import { inductionGrid } from "./grid";
import { visibleInductions } from "./template-queries";
import { addInduction, changeInduction } from "./templates";
import { withdrawApproval } from "./withdrawal";

export const inductionRoutes: Route[] = [
  route(inductionsApi.list, {
    access: "signedIn",
    handle: async (read) => ({ items: await visibleInductions(read), nextCursor: null }),
  }),
  route(inductionsApi.get, {
    access: "signedIn",
    handle: async (read, { params }) => (await visibleInductions(read, params.id))[0],
  }),
  writeRoute(inductionsApi.create, {
    access: ["comply"],
    handle: (write, { body }) => addInduction(write, body),
  }),
  writeRoute(inductionsApi.edit, {
    access: ["comply"],
    handle: (write, { params, body }) => changeInduction(write, params.id, body),
  }),
  route(inductionsApi.grid, {
    access: ["watch"],
    handle: (read) => inductionGrid(read, dateIn(read.caller.timezone, read.now)),
  }),
  route(inductionsApi.listRecords, {
    access: "signedIn",
    handle: (read, { query }) => listRecords(read, query),
  }),
  route(inductionsApi.getRecord, {
    access: "signedIn",
    handle: (read, { params }) => findRecord(read, params.id),
  }),
  writeRoute(inductionsApi.submitAttempt, {
    access: ["drive"],
    evidence: ({ completedAt, uploads, uploadKeys }) => ({
      kind: "induction_attempt",
      at: completedAt,
      fileKeys: uploads?.map(({ key }) => key) ?? uploadKeys,
    }),
    handle: (write, { body }) => submitAttempt(write, body),
  }),
  writeRoute(inductionsApi.review, {
    access: ["comply"],
    handle: (write, { params, body }) => reviewAttempt(write, params.id, body),
  }),
  writeRoute(inductionsApi.replaceFiles, {
    access: ["drive"],
    evidence: ({ at, uploads }) => ({
      kind: "induction_replacement",
      at,
      fileKeys: uploads.map(({ key }) => key),
    }),
    handle: (write, { body }) => replaceFiles(write, body),
  }),
  writeRoute(inductionsApi.withdraw, {
    access: ["comply"],
    handle: (write, { body }) => withdrawApproval(write, body),
  }),
  writeRoute(inductionsApi.recordPaper, {
    access: ["comply"],
    handle: (write, { body }) => enterFromPaper(write, body),
  }),
];
