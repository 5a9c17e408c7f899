import type { OfferEvent } from "@tjd/core/contracts/partners";
import { groupBy } from "@tjd/core/group-by";
import { iso } from "@tjd/core/time/iso";
import { employerOf, nameOf } from "../db/names";
import type { Db, NewRow } from "../db/schema";

export async function insertOfferEvent(db: Db, event: NewRow<"offerEvents">): Promise<void> {
  await db.insertInto("offerEvents").values(event).execute();
}

/** Each offer's history, oldest first, in one query. */
export async function historiesOf(
  db: Db,
  offerIds: string[],
): Promise<(offerId: string) => OfferEvent[]> {
  const rows = await db
    .selectFrom("offerEvents")
    .selectAll()
    .select([
      nameOf<string | null>("byUserId", "at").as("byName"),
      employerOf<string | null>("byUserId", "at").as("byFirmName"),
    ])
    .where("offerId", "in", offerIds)
    .orderBy("offerId")
    .orderBy("at")
    .orderBy("id")
    .execute();
  const byOffer = groupBy(rows, ({ offerId }) => offerId);
  return (offerId) => (byOffer.get(offerId) ?? []).map((row) => ({ ...row, at: iso(row.at) }));
}
