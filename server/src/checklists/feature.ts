import { checklistsApi } from "@tjd/core/contracts/checklists";
import { refuse } from "@tjd/core/refusals";
import type { Feature } from "../http/feature";
import { route, writeRoute } from "../http/route";
import { firmSlice } from "../workset/slices";
import { findOwnResponse } from "./response-queries";
import { listTemplates, newestTemplate } from "./template-queries";
import { answeredChecklist, currentTemplates, publishTemplate } from "./templates";

export const checklists: Feature = {
  routes: [
    route(checklistsApi.getResponse, {
      access: "signedIn",
      handle: (read, { params }) => findOwnResponse(read, params.id),
    }),
    route(checklistsApi.listTemplates, {
      access: "signedIn",
      handle: ({ db, caller }, { query }) => listTemplates(db, caller.orgId, query),
    }),
    route(checklistsApi.currentTemplate, {
      access: "signedIn",
      handle: (read, { query }) => answeredChecklist(read, query.kind, {}),
    }),
    route(checklistsApi.getTemplate, {
      access: "signedIn",
      handle: ({ db, caller }, { params }) => newestTemplate(db, caller.orgId, params),
    }),
    writeRoute(checklistsApi.publishTemplate, {
      access: ["comply"],
      handle: (write, { body }) => publishTemplate(write, body),
    }),
    writeRoute(checklistsApi.editTemplate, {
      access: ["comply"],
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
  hooks: [
    firmSlice.register(async (read) => ({ checklistTemplates: await currentTemplates(read) })),
  ],
};
