import { documentState } from "../compliance/expiry";
import { documentName } from "../compliance/kinds";
import { licenceValidity } from "../compliance/licence";
import { formatKm } from "../fields/numbers";
import type { CalendarDate } from "../time/calendar";
import { formatDate } from "../time/format";
import { LICENCE_CLASSES } from "../vehicles/licence-class";
import type { Document, DriverFacts, UnitFacts } from "./facts";
import type { Flag } from "./flags";

/** `lastDay` is the day on which the work ends, and never before `today`. */
interface Days {
  today: CalendarDate;
  lastDay: CalendarDate;
}

function documentFlags(
  owner: string,
  documents: readonly Document[],
  { today, lastDay }: Days,
  odometerKm?: number,
): Flag[] {
  return documents
    .filter(
      (item) =>
        item.kind !== "licence" &&
        item.status === "current" &&
        documentState(item, lastDay, odometerKm) === "expired",
    )
    .map((item) => {
      const { expiresAt, dueOdometerKm } = item;
      const when =
        expiresAt === null || expiresAt >= lastDay
          ? `fell due at ${formatKm(dueOdometerKm ?? 0)}`
          : `${expiresAt < today ? "expired" : "expires"} on ${formatDate(expiresAt)}`;
      return { kind: "document_expired", text: `${owner}: ${documentName(item)} ${when}` };
    });
}

function licenceFlags({ name, documents }: DriverFacts, { today, lastDay }: Days): Flag[] {
  const { state, expiresAt } = licenceValidity(documents, today);
  if (state === "missing") return [{ kind: "no_licence", text: `${name} has no licence on file` }];
  if (expiresAt >= lastDay) return [];
  return state === "expired"
    ? [{ kind: "licence_expired", text: `${name}'s licence expired on ${formatDate(expiresAt)}` }]
    : [
        {
          kind: "licence_expiring",
          text: `${name}'s licence expires on ${formatDate(expiresAt)}, before the job ends`,
        },
      ];
}

export function driverFlags(driver: DriverFacts, days: Days): Flag[] {
  const flags = [
    ...licenceFlags(driver, days),
    ...documentFlags(driver.name, driver.documents, days),
  ];
  if (!driver.active)
    flags.push({ kind: "inactive", text: `${driver.name} is no longer an active driver` });
  return flags;
}

export function inductionFlags(name: string, missing: readonly string[] = []): Flag[] {
  return missing.map((title) => ({
    kind: "induction_due",
    text: `${name} does not hold the induction "${title}"`,
  }));
}

export function unitFlags(
  { rego, active, documents, odometerKm, criticalDefects }: UnitFacts,
  days: Days,
): Flag[] {
  const flags = documentFlags(rego, documents, days, odometerKm);
  for (const defect of criticalDefects)
    flags.push({ kind: "critical_defect", text: `${rego} has a critical defect: ${defect}` });
  if (!active) flags.push({ kind: "inactive", text: `${rego} is retired` });
  return flags;
}

export function classFlags(
  driver: DriverFacts,
  units: readonly UnitFacts[],
  today: CalendarDate,
): Flag[] {
  const { state, licenceClass: held } = licenceValidity(driver.documents, today);
  if (state === "missing") return [];
  const rank = held === null ? -1 : LICENCE_CLASSES.indexOf(held);
  const holds = held ? `${driver.name} holds ${held}` : `${driver.name}'s class is not recorded`;
  return units
    .filter(({ licenceClass }) => licenceClass && LICENCE_CLASSES.indexOf(licenceClass) > rank)
    .map(({ rego, licenceClass }) => ({
      kind: "licence_class",
      text: `${rego} needs class ${licenceClass}, and ${holds}`,
    }));
}
