import type { ReportPage } from "@tjd/core/contracts/reports";
import { formatKg } from "@tjd/core/fields/numbers";
import { iso } from "@tjd/core/time/iso";
import { pdfText } from "@tjd/server/reports/testing";
import type { Person } from "@tjd/server/testing/person";
import { equal, ok } from "node:assert/strict";
import type { Reading } from "./reader";
import { carrierIn, driverIn, regosIn, type Sight } from "./sight";
import { checkReadsAs } from "./truth";
import { labelOf } from "./verdict";

/** Throws unless the job that this proof completed reads as it was delivered, in a report too. */
export async function checkDeliveredBy(
  sight: Sight,
  reading: Reading,
  admin: Person,
): Promise<void> {
  const label = labelOf(sight.action);
  const { id, number, drop, expectedItemCount } = sight.job!;
  const [driver, [vehicle], carrier] = [driverIn(sight), regosIn(sight), carrierIn(sight)];
  const deliveredAt = iso(sight.action.at);
  checkReadsAs(
    `job of ${label}`,
    reading.deliveredJobs.find((job) => job.id === id),
    {
      drop,
      expectedItemCount,
      driverName: driver,
      vehicleRego: vehicle,
      assigneeName: carrier,
      finishedAt: deliveredAt,
    },
  );

  const row = { number, driver, vehicle, carrier, deliveredAt };
  const report = { entity: "jobs", fields: Object.keys(row) };
  const { items } = await admin.post<ReportPage>("/reports/run", report);
  checkReadsAs(
    `report of ${label}`,
    items.find((item) => item.number === number),
    row,
  );
}

/** Throws unless a proof's PDF prints the consignment that its receiver signed for. */
export async function checkPrinted(sight: Sight, reader: Person): Promise<void> {
  const label = `PDF of ${labelOf(sight.action)}`;
  const { status, bytes } = await reader.send("GET", `/proofs-of-delivery/${sight.id}/pdf`);
  equal(status, 200, `${label} cannot be had`);
  const text = pdfText(bytes);
  const { customer, drop, weightKg, expectedItemCount } = sight.job!;
  for (const phrase of [
    `Customer ${customer} `,
    `Drop ${drop.address} `,
    formatKg(weightKg),
    `Carried by ${carrierIn(sight)} `,
    `Vehicle ${regosIn(sight).join(" + ")} `,
    `Recorded by ${driverIn(sight)} `,
    ...(expectedItemCount === null ? [] : [`(${expectedItemCount} booked)`]),
  ])
    ok(text.includes(phrase), `${label} reads "${text}", but its maker saw "${phrase}"`);
}
