import type { SchemaEditor } from "../schema-editor";
import { nullable, text } from "../table";

/** Left empty on earlier records, which read the units that were planned for their driver. */
export async function up(schema: SchemaEditor): Promise<void> {
  for (const records of ["proofs", "failedDeliveries"]) {
    await schema.addColumn(records, "vehicleId", nullable(text()));
    await schema.addColumn(records, "trailerIds", nullable(text()));
  }
}
