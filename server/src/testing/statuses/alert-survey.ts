import { ALERT_KINDS, isAboutState } from "@tjd/core/alerts/kinds";
import { isOpen } from "@tjd/core/alerts/status";
import type { Alert } from "@tjd/core/contracts/alerts";
import type { Seen, Survey } from "./survey";
import { everyRow, reportRows } from "./world";

/** No survey reads a deactivated driver's held records, or the server's backups. */
export const KINDS_SURVEYED: string[] = ALERT_KINDS.filter(
  (kind) => isAboutState(kind) && kind !== "work_held" && kind !== "backup_overdue",
);

/** Wording that is true of one state and false of the next. */
const TELLING_WORDS = /is blocked|expire[sd] on|(is|was) due(?= at [\d,]+ km)/;

const causeOf = ({ kind, refId, message }: Alert): string =>
  `${kind} ${refId} ${TELLING_WORDS.exec(message)?.[0] ?? ""}`;

/** Comes last: it pairs the unresolved alerts with the causes that the other parts found. */
export async function surveyAlerts(seen: Seen, survey: Survey): Promise<void> {
  const { office, alerts, phones } = seen;
  const bell = await everyRow<Alert>(office, "/alerts?open=true");
  const rows = await reportRows(seen, "alerts", ["open"]);
  survey.count("open alerts", rows.filter(({ open }) => open).length, bell);
  survey.members("open alerts", { bell, all: alerts.filter(isOpen) });
  for (const { id, resolution } of alerts) survey.status(`alert ${id}`, { office: resolution });
  for (const { id, resolution } of phones.flatMap((phone) => phone.alerts))
    survey.status(`alert ${id}`, { phone: resolution });

  const untold = [...survey.causes];
  for (const alert of alerts) {
    if (alert.resolvedAt || alert.kind === "fatigue_breach") continue;
    if (!KINDS_SURVEYED.includes(alert.kind)) continue;
    const place = untold.indexOf(causeOf(alert));
    if (place < 0) survey.wrongAlerts.push(`No cause for ${causeOf(alert)}: ${alert.message}`);
    else untold.splice(place, 1);
  }
  survey.wrongAlerts.push(...untold.map((cause) => `No alert for ${cause}`));
}
