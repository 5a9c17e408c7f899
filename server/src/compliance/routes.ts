import { complianceApi } from "@tjd/core/contracts/compliance";
import { route, writeRoute, type Route } from "../http/route";
import { findItem, listItems } from "./queries";
import { addItem, changeItem, decideRenewal, deleteItem } from "./service";
import { withdrawItem } from "./withdrawal";

export const complianceRoutes: Route[] = [
  route(complianceApi.list, {
    access: "signedIn",
    handle: (read, { query }) => listItems(read, query),
  }),
  route(complianceApi.get, {
    access: "signedIn",
    handle: (read, { params }) => findItem(read, params.id),
  }),
  writeRoute(complianceApi.create, {
    access: ["comply", "drive"],
    evidence: ({ submittedAt, fileKeys }) => ({
      kind: "licence_renewal",
      at: submittedAt,
      fileKeys,
    }),
    handle: (write, { body }) => addItem(write, body),
  }),
  writeRoute(complianceApi.edit, {
    access: ["comply"],
    handle: (write, { params, body }) => changeItem(write, params.id, body),
  }),
  writeRoute(complianceApi.archive, {
    access: ["comply"],
    handle: (write, { params, body }) => deleteItem(write, params.id, body.reason),
  }),
  writeRoute(complianceApi.withdraw, {
    access: ["comply", "drive"],
    handle: (write, { body }) => withdrawItem(write, body),
  }),
  writeRoute(complianceApi.decideRenewal, {
    access: ["comply"],
    handle: (write, { body }) => decideRenewal(write, body),
  }),
];
