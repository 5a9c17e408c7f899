import { shiftsApi } from "@tjd/core/contracts/shifts";
import { route, writeRoute, type Route } from "../http/route";
import { clearDefect } from "./clearing";
import { listDefects } from "./defect-queries";
import { reportDefect } from "./defects";

export const defectRoutes: Route[] = [
  route(shiftsApi.listDefects, {
    access: "signedIn",
    handle: (read, { query }) => listDefects(read, query),
  }),
  writeRoute(shiftsApi.reportDefect, {
    access: ["drive", "comply"],
    evidence: ({ openedAt, photoKeys }) => ({
      kind: "defect",
      at: openedAt,
      fileKeys: photoKeys,
    }),
    handle: (write, { body }) => reportDefect(write, body),
  }),
  writeRoute(shiftsApi.clearDefect, {
    access: ["comply"],
    handle: (write, { params, body }) => clearDefect(write, params.id, body.clearedNote),
  }),
];
