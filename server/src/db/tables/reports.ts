import type { EntityName } from "@tjd/core/reports/catalogue";
import type { FilterValue } from "@tjd/core/reports/filters";
import { instant, integer, json, nullable, ref, table, text, withDefault } from "../table";

export const reportsTables = {
  savedReports: table({
    id: text(),
    orgId: ref("organisations"),
    name: text(),
    entity: text<EntityName>(),
    fields: json<string[]>(),
    filters: json<Record<string, FilterValue>>(),
    createdBy: ref("users"),
    createdAt: instant(),
    archivedAt: nullable(instant()),
    version: withDefault(integer(), 1),
  }).index("byName", ["orgId", "name", "id"]),
};
