import { pagesOf } from "../any-table";
import type { SchemaEditor } from "../schema-editor";
import { instant, nullable, ref, table, text } from "../table";

const KINDS: Record<string, string> = {
  offered: "offered",
  "offer accepted": "accepted",
  "offer declined": "declined",
  "offer withdrawn": "withdrawn",
  "offer returned": "returned",
  "note to partner changed": "note_changed",
};
const AUDIT_COLUMNS = ["action", "userId", "after", "at"];

/** Each earlier offer and answer is in the audit log once, under the firm that gave it. */
export async function up(schema: SchemaEditor): Promise<void> {
  await schema.createTables({
    offerEvents: table({
      id: text(),
      offerId: ref("jobOffers"),
      kind: text(),
      at: instant(),
      byUserId: nullable(ref("users")),
      text: text(),
    })
      .appendOnly()
      .index("byOffer", ["offerId", "at", "id"]),
  });
  for await (const entries of pagesOf(schema.db, "auditEntries", AUDIT_COLUMNS)) {
    const rows = entries.flatMap(({ id, action, userId, after, at }) => {
      const kind = KINDS[String(action)];
      if (!kind) return [];
      const { offerId, note, reason } = JSON.parse(String(after));
      return { id, offerId, kind, at, byUserId: userId, text: note ?? reason };
    });
    if (rows.length > 0) await schema.db.insertInto("offerEvents").values(rows).execute();
  }
}
