import type { SchemaEditor } from "../schema-editor";

export async function up({ db }: SchemaEditor): Promise<void> {
  await db.schema.dropTable("pullVersions").execute();
}
