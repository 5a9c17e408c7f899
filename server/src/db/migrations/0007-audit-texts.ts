import type { SchemaEditor } from "../schema-editor";
import { table, text } from "../table";

/** The sweep fills it, for earlier entries too. */
export async function up(schema: SchemaEditor): Promise<void> {
  await schema.createTables({ auditTexts: table({ id: text(), searchText: text() }) });
}
