import type { Insertable, Kysely, Selectable, Updateable } from "kysely";
import type { RowsOf } from "./table";
import { accountsTables } from "./tables/accounts";
import { alertsTables } from "./tables/alerts";
import { auditTables } from "./tables/audit";
import { checklistsTables } from "./tables/checklists";
import { complianceTables } from "./tables/compliance";
import { deliveriesTables } from "./tables/deliveries";
import { fatigueTables } from "./tables/fatigue";
import { gpsTables } from "./tables/gps";
import { heldWorkTables } from "./tables/held-work";
import { inductionsTables } from "./tables/inductions";
import { jobsTables } from "./tables/jobs";
import { loadsTables } from "./tables/loads";
import { mediaTables } from "./tables/media";
import { partnersTables } from "./tables/partners";
import { plumbingTables } from "./tables/plumbing";
import { readBackTables } from "./tables/read-back";
import { reportsTables } from "./tables/reports";
import { shiftsTables } from "./tables/shifts";
import { vehiclesTables } from "./tables/vehicles";

/** Every table as the newest migration leaves it. A change here needs a migration too. */
export const TABLES = {
  ...accountsTables,
  ...alertsTables,
  ...auditTables,
  ...checklistsTables,
  ...readBackTables,
  ...complianceTables,
  ...deliveriesTables,
  ...fatigueTables,
  ...gpsTables,
  ...heldWorkTables,
  ...inductionsTables,
  ...jobsTables,
  ...loadsTables,
  ...mediaTables,
  ...partnersTables,
  ...plumbingTables,
  ...reportsTables,
  ...shiftsTables,
  ...vehiclesTables,
};

export type Schema = RowsOf<typeof TABLES>;
export type Db = Kysely<Schema>;
export type Row<Name extends keyof Schema> = Selectable<Schema[Name]>;
export type NewRow<Name extends keyof Schema> = Insertable<Schema[Name]>;
export type RowChange<Name extends keyof Schema> = Updateable<Schema[Name]>;
