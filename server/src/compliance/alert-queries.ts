import { sql } from "kysely";
import type { Subject, Watch } from "../alerts/causes";
import { namedItems, SUBJECT_IS_ACTIVE, type NamedItemRow } from "./queries";

export type ItemFacts = NamedItemRow & { subjectIsActive: 0 | 1 };

const currentItemsBy =
  (column: "subjectId" | "orgId"): Watch["bearsOn"] =>
  (db, ids) =>
    db
      .selectFrom("complianceItems")
      .select("id")
      .where(column, "in", ids)
      .where("status", "=", "current")
      .execute();

export const ITEM: Subject<ItemFacts> = {
  name: "register item",
  owns: ({ subject }) => subject !== "induction",
  watches: {
    complianceItems: { columns: ["status", "expiresAt", "dueOdometerKm"] },
    users: { columns: ["deactivatedAt"], bearsOn: currentItemsBy("subjectId") },
    vehicles: { columns: ["odometerKm", "active"], bearsOn: currentItemsBy("subjectId") },
    organisations: { columns: ["timezone"], bearsOn: currentItemsBy("orgId") },
  },
  load: (db, ids) =>
    namedItems(db)
      .select(sql<0 | 1>`case when ${SUBJECT_IS_ACTIVE} then 1 else 0 end`.as("subjectIsActive"))
      .where("id", "in", ids)
      .execute(),
};
