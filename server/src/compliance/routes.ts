import { IdParams, pageOf } from "@tjd/core/contracts/common";
import {
  Archiving,
  ComplianceItem,
  ComplianceItemPatch,
  ComplianceItemQuery,
  NewComplianceItem,
  RenewalDecision,
} from "@tjd/core/contracts/compliance";
import { route, writeRoute, type Route } from "../http/route";
import { findItem, listItems } from "./queries";
import { addItem, changeItem, decideRenewal, deleteItem } from "./service";

export const complianceRoutes: Route[] = [
  route({
    method: "GET",
    url: "/compliance-items",
    summary: "The register, soonest expiry first; for a driver, their own items",
    access: "signedIn",
    query: ComplianceItemQuery,
    answer: pageOf(ComplianceItem),
    handle: (read, { query }) => listItems(read, query),
  }),
  route({
    method: "GET",
    url: "/compliance-items/:id",
    summary: "One register item",
    access: "signedIn",
    params: IdParams,
    answer: ComplianceItem,
    handle: (read, { params }) => findItem(read, params.id),
  }),
  writeRoute({
    method: "POST",
    url: "/compliance-items",
    summary: "Add a register item, or submit one's own licence for review",
    access: ["comply", "drive"],
    body: NewComplianceItem,
    answer: ComplianceItem,
    evidence: ({ submittedAt, fileKeys }) => ({
      kind: "licence_renewal",
      at: submittedAt,
      fileKeys,
    }),
    handle: (write, { body }) => addItem(write, body),
  }),
  writeRoute({
    method: "PATCH",
    url: "/compliance-items/:id",
    summary: "Edit a register item; the audit log keeps its earlier values",
    access: ["comply"],
    params: IdParams,
    body: ComplianceItemPatch,
    answer: ComplianceItem,
    handle: (write, { params, body }) => changeItem(write, params.id, body),
  }),
  writeRoute({
    method: "DELETE",
    url: "/compliance-items/:id",
    summary: "Take an item off the register, archiving it with a reason",
    access: ["comply"],
    params: IdParams,
    body: Archiving,
    answer: ComplianceItem,
    handle: (write, { params, body }) => deleteItem(write, params.id, body.reason),
  }),
  writeRoute({
    method: "POST",
    url: "/renewal-decisions",
    summary: "Accept or reject a driver's licence renewal",
    access: ["comply"],
    body: RenewalDecision,
    answer: ComplianceItem,
    handle: (write, { body }) => decideRenewal(write, body),
  }),
];
