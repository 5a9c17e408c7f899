import {
  Checklist,
  ChecklistTemplate,
  ChecklistTemplatePatch,
  ChecklistTemplateQuery,
  CurrentChecklistQuery,
  NewChecklistTemplate,
} from "@tjd/core/contracts/checklists";
import { IdParams, pageOf } from "@tjd/core/contracts/common";
import { refuse } from "@tjd/core/refusals";
import type { Feature } from "../http/feature";
import { route, writeRoute } from "../http/route";
import { responseRoutes } from "./response-routes";
import { listTemplates, newestTemplate } from "./template-queries";
import { answeredChecklist, currentTemplates, publishTemplate } from "./templates";

export const checklists: Feature = {
  routes: [
    ...responseRoutes,
    route({
      method: "GET",
      url: "/checklist-templates",
      summary: "Every published version, newest first. With none, the built-in checklist applies",
      access: "signedIn",
      query: ChecklistTemplateQuery,
      answer: pageOf(ChecklistTemplate),
      handle: ({ db, caller }, { query }) => listTemplates(db, caller.orgId, query),
    }),
    route({
      method: "GET",
      url: "/checklist-templates/current",
      summary: "The checklist of one kind that drivers answer now, which may be the built-in one",
      access: "signedIn",
      query: CurrentChecklistQuery,
      answer: Checklist,
      handle: (read, { query }) => answeredChecklist(read, query.kind, {}),
    }),
    route({
      method: "GET",
      url: "/checklist-templates/:id",
      summary: "A checklist's newest version",
      access: "signedIn",
      params: IdParams,
      answer: ChecklistTemplate,
      handle: ({ db, caller }, { params }) => newestTemplate(db, caller.orgId, params),
    }),
    writeRoute({
      method: "POST",
      url: "/checklist-templates",
      summary: "Publish the shift or load checklist, as its next version",
      access: ["comply"],
      body: NewChecklistTemplate,
      answer: ChecklistTemplate,
      handle: (write, { body }) => publishTemplate(write, body),
    }),
    writeRoute({
      method: "PATCH",
      url: "/checklist-templates/:id",
      summary: "Publish new items as this checklist's next version",
      access: ["comply"],
      params: IdParams,
      body: ChecklistTemplatePatch,
      answer: ChecklistTemplate,
      async handle(write, { params, body: { items, version } }) {
        const edited = await newestTemplate(write.db, write.caller.orgId, params);
        if (!edited) return refuse("not_found", "Checklist");
        return publishTemplate(write, {
          ...params,
          kind: edited.kind,
          items,
          basedOnVersion: version,
        });
      },
    }),
  ],
  firm: async (read) => ({ checklistTemplates: await currentTemplates(read) }),
};
