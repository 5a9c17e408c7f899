import { IdParams, pageOf } from "@tjd/core/contracts/common";
import { Defect, DefectClearance, DefectQuery, NewDefect } from "@tjd/core/contracts/shifts";
import { route, writeRoute, type Route } from "../http/route";
import { listDefects } from "./defect-queries";
import { clearDefect, reportDefect } from "./defects";

export const defectRoutes: Route[] = [
  route({
    method: "GET",
    url: "/defects",
    summary: "Defects, newest first: the firm's, or those that a driver opened",
    access: "signedIn",
    query: DefectQuery,
    answer: pageOf(Defect),
    handle: (read, { query }) => listDefects(read, query),
  }),
  writeRoute({
    method: "POST",
    url: "/defects",
    summary: "Report a defect on a vehicle or trailer",
    access: ["drive", "comply"],
    body: NewDefect,
    answer: Defect,
    evidence: ({ openedAt, photoKeys }) => ({
      kind: "defect",
      at: openedAt,
      fileKeys: photoKeys,
    }),
    handle: (write, { body }) => reportDefect(write, body),
  }),
  writeRoute({
    method: "PATCH",
    url: "/defects/:id",
    summary: "Clear a defect, with a note",
    access: ["comply"],
    params: IdParams,
    body: DefectClearance,
    answer: Defect,
    handle: (write, { params, body }) => clearDefect(write, params.id, body.clearedNote),
  }),
];
