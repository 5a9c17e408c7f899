import type { SchemaEditor } from "../schema-editor";
import { instant, integer, json, nullable, ref, table, text } from "../table";

export async function up(schema: SchemaEditor): Promise<void> {
  await schema.addColumn("users", "graceEndedAt", nullable(instant()));
  await schema.createTables({
    heldRecords: table({
      id: text(),
      orgId: ref("organisations"),
      userId: ref("users"),
      kind: text(),
      jobId: nullable(text()),
      shiftId: nullable(text()),
      at: instant(),
      receivedAt: instant(),
      clockOffsetMs: nullable(integer()),
      clockFlag: nullable(text()),
      route: text(),
      params: json(),
      request: json(),
      fileKeys: json(),
    })
      .appendOnly()
      .index("byArrival", ["orgId", "receivedAt", "id"])
      .index("byUser", ["userId", "receivedAt", "id"]),
    heldDecisions: table({
      id: text(),
      outcome: text(),
      reason: text(),
      byUserId: ref("users"),
      decidedAt: instant(),
    }).appendOnly(),
  });
}
