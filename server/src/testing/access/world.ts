import type { Alert } from "@tjd/core/contracts/alerts";
import { ENTITY_NAMES, fieldsOf } from "@tjd/core/reports/catalogue";
import { dateIn, plusDays } from "@tjd/core/time/calendar";
import { MINUTE } from "@tjd/core/time/units";
import { requestNumberOf } from "../../read-back/testing";
import { addReport } from "../../reports/testing";
import type { TestServer } from "../test-server";
import { assembleCast, at, DISPATCH, OFFICE, OWN_OFFICE, type Cast } from "./cast";
import { seedPrivateRecords, type PrivateRecords } from "./private-records";
import { Secrets } from "./secrets";
import { seedJobs, type Guarded, type SharedJobs } from "./shared-jobs";

interface Definition {
  entity: string;
  fields: string[];
  filters: object;
}

export interface World extends Cast, PrivateRecords, SharedJobs {
  secrets: Secrets;
  days: { from: string; to: string };
  requestNumber: string;
  alert: Alert;
  /** Every field of every entity, but for those that need a further right. */
  definitions: Definition[];
  /** Each firm's own, so that what a partner exports is read too. */
  reports: (Guarded & Definition)[];
}

export const PRICING_REPORT = { entity: "jobs", fields: ["customer", "pricingNotes"], filters: {} };

async function seedReports(
  { firms }: Cast,
  definitions: Definition[],
  secrets: Secrets,
): Promise<World["reports"]> {
  const reports: World["reports"] = [];
  for (const firm of ["own", "partner", "revoked"] as const) {
    const name = firm === "own" ? secrets.marker("a report's name", OWN_OFFICE) : "Report";
    for (const definition of [...definitions, PRICING_REPORT]) {
      const { id } = await addReport(firms[firm].admin, { ...definition, name } as never);
      const readers = at(firm, ...(definition === PRICING_REPORT ? DISPATCH : OFFICE));
      reports.push({ ...definition, id, readers });
    }
  }
  return reports;
}

/** Four firms, with a marker in everything that someone among them may not see. */
export async function buildWorld(server: TestServer): Promise<World> {
  const cast = await assembleCast(server);
  server.clock.advance(MINUTE);
  const secrets = new Secrets();
  const records = await seedPrivateRecords(cast, secrets);
  server.clock.advance(MINUTE);
  const { jobs, proofs, offers } = await seedJobs(cast, secrets);
  await server.sweep();

  const to = dateIn("Australia/Brisbane", server.now());
  const days = { from: plusDays(to, -2), to };
  const definitions = ENTITY_NAMES.map((entity) => ({
    entity,
    fields: fieldsOf(entity).flatMap(({ key, right }) => (right ? [] : key)),
    filters: entity === "workDays" ? { date: days } : {},
  }));
  return {
    ...{ ...cast, ...records, jobs, proofs, offers, secrets, days, definitions },
    alert: (await cast.firms.own.admin.list<Alert>("/alerts?kind=critical_fail"))[0]!,
    requestNumber: await requestNumberOf(cast.firms.own.driver, "shift", records.shift.id),
    reports: await seedReports(cast, definitions, secrets),
  };
}
