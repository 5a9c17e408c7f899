import type { Alert } from "@tjd/core/contracts/alerts";
import type { DriverLog, FatigueBreach, FatigueStatus } from "@tjd/core/contracts/fatigue";
import { readGauge } from "@tjd/core/fatigue/gauge";
import { readLog } from "@tjd/core/fatigue/log";
import type { Seen, Survey } from "./survey";
import { everyRow, nowAt } from "./world";

/** One stretch of work can break several rules under one alert, so these are not paired off. */
function wrongLimitAlerts(
  { state, level }: FatigueStatus,
  breaches: FatigueBreach[],
  told: Alert[],
): string[] {
  const exceeded = told.filter(({ detail }) => detail.state === "exceeded");
  const faults = {
    "a breach with no alert": breaches.some(
      ({ at }) => !exceeded.some(({ occurredAt }) => occurredAt <= at),
    ),
    // The written diary's count alerts, and files no breach.
    "an alert of a breach that is not on record": exceeded.some(
      ({ message, occurredAt }) =>
        !message.includes("written diary") && !breaches.some(({ at }) => at <= occurredAt),
    ),
    "work at a limit with no alert": state === "working" && level === "limit" && told.length === 0,
    "a limit reached, with time left": level !== "limit" && told.length > exceeded.length,
  };
  return Object.entries(faults).flatMap(([fault, isSo]) => (isSo ? fault : []));
}

export async function surveyHours(seen: Seen, survey: Survey): Promise<void> {
  const { office, alerts } = seen;
  const breaches = await everyRow<FatigueBreach>(office, "/fatigue/breaches");
  const told = alerts.filter(({ kind, resolvedAt }) => kind === "fatigue_breach" && !resolvedAt);
  for (const listed of await office.list<FatigueStatus>("/fatigue/drivers")) {
    const { driverId, driverName, state, level } = listed;
    const { standing } = await office.get<DriverLog>(`/fatigue/drivers/${driverId}`);
    survey.status(`${driverName}'s hours`, { list: listed, page: standing });
    survey.status(`${driverName}'s gauge`, { list: [state, level, listed.workLeftMin] });
    if (state === "working" && level === "warning") survey.cause("fatigue_warning", driverId);
    const faults = wrongLimitAlerts(
      listed,
      breaches.filter((breach) => breach.driverId === driverId && !breach.clearedAt),
      told.filter((alert) => alert.driverId === driverId),
    );
    survey.wrongAlerts.push(...faults.map((fault) => `${driverName} has ${fault}`));
  }
  // The office reads what the last recheck stored, and a phone counts from the entries.
  for (const phone of seen.phones) {
    const { state, level, workLeftMin } = readGauge(readLog(phone).record, nowAt(seen));
    survey.status(`${phone.user.name}'s gauge`, { phone: [state, level, workLeftMin] });
  }
}
