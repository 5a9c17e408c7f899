import type { SchemaEditor } from "../schema-editor";
import { flag, instant, nullable, table, text } from "../table";

/** Files that are stored already get no `looseSince`, and so are never swept. */
export async function up(schema: SchemaEditor): Promise<void> {
  await schema.addColumn("media", "looseSince", nullable(instant()));
  await schema.dropIndex("media", "byHash");
  await schema.addIndex("media", "byHash", ["sha256", "orgId"]);
  await schema.addIndex("media", "byUploader", ["uploaderId", "receivedAt"]);
  await schema.addIndex("media", "loose", ["uploaderId", "looseSince"], '"looseSince" is not null');
  await schema.createTables({
    fileRemovals: table({ sha256: text(), startedAt: instant(), isDone: flag() })
      .keyedBy("sha256")
      .index("byStart", ["startedAt"]),
  });
}
