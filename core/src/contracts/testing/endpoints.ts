/// <reference types="vite/types/importMeta.d.ts" />
import { z } from "zod";
import type { Endpoint, Endpoints } from "../endpoint";

const contracts = import.meta.glob<Record<string, Endpoints>>(["../*.ts", "!../*.test.ts"], {
  eager: true,
});

export const ALL_ENDPOINTS: Endpoint[] = Object.values(contracts)
  .flatMap((exported) => Object.entries(exported))
  .flatMap(([name, endpoints]) => (name.endsWith("Api") ? Object.values(endpoints) : []));

function fieldsIn(schema: unknown): string[] {
  const { properties = {}, ...parts } = schema as z.core.JSONSchema.JSONSchema;
  const { items, prefixItems, additionalProperties, anyOf, oneOf, allOf } = parts;
  const nested = [items, prefixItems, additionalProperties, anyOf, oneOf, allOf].flat();
  return [
    ...Object.entries(properties).flatMap(([name, inner]) => [
      name,
      ...fieldsIn(inner).map((path) => `${name}.${path}`),
    ]),
    ...nested.filter(Boolean).flatMap(fieldsIn),
  ];
}

/** The dotted path of each field that its query or body takes. */
export function requestFieldsOf({ query, body }: Endpoint): string[] {
  const schemas = [query ?? [], body ?? []].flat();
  return [
    ...new Set(schemas.flatMap((schema) => fieldsIn(z.toJSONSchema(schema, { io: "input" })))),
  ];
}
