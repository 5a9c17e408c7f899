import { nextStart, readGauge } from "@tjd/core/fatigue/gauge";
import type { FatigueRecord } from "@tjd/core/fatigue/record";
import type { EntryKind } from "@tjd/core/fatigue/timeline";
import { currentShift } from "@tjd/core/shifts/states";
import { formatDuration } from "@tjd/core/time/format";
import { MINUTE } from "@tjd/core/time/units";
import { now, nowIso } from "@/device/clock";
import { newId } from "@/device/ids";
import { t } from "@/locales/en/fatigue";
import { fatigueLogOf } from "@/sync/fatigue-log";
import { switchWorkRest } from "@/sync/operations/fatigue";
import { enqueue } from "./outbox";
import { confirm } from "./questions";
import { getWorkset } from "./workset";

const ownRecord = (): FatigueRecord => fatigueLogOf(getWorkset()!).record;

function switchTo(kind: EntryKind): Promise<void> {
  const shiftId = currentShift(getWorkset()!.shifts)?.id ?? null;
  const entry = { id: newId(), shiftId, kind, startAt: nowIso() };
  return enqueue(switchWorkRest, entry, t(`outbox.${kind}`));
}

/** Why it is too soon to work again, if it is. */
function reasonToKeepResting(): { title: string; message: string } | null {
  const at = now();
  const { since, restBlockMin, workLeftMin } = readGauge(ownRecord(), at);
  const restedMin = Math.floor((at - (since ?? -Infinity)) / MINUTE);
  if (restedMin < restBlockMin) {
    return {
      title: t("resume.shortTitle"),
      message: t("resume.short", {
        rested: formatDuration(restedMin),
        needed: formatDuration(restBlockMin),
        more: formatDuration(restBlockMin - restedMin),
      }),
    };
  }
  if (workLeftMin > 0) return null;
  const more = formatDuration(nextStart(ownRecord(), at).restMin);
  return { title: t("resume.noTimeTitle"), message: t("resume.noTime", { more }) };
}

export function startRest(): Promise<void> {
  return switchTo("rest");
}

/** Warns first when the rest is too short, but never stops a driver from recording work. */
export async function startWork(confirmLabel: string): Promise<void> {
  const warning = reasonToKeepResting();
  const question = { confirmLabel, cancelLabel: t("resume.keepResting"), danger: true };
  if (!warning || (await confirm({ ...warning, ...question }))) await switchTo("work");
}

/** A job step is work. Call this before recording one; it does nothing unless on a break. */
export async function offerToEndBreak(): Promise<void> {
  if (readGauge(ownRecord(), now()).state !== "break") return;
  const ends = await confirm({
    title: t("resume.stepTitle"),
    message: [t("resume.step"), reasonToKeepResting()?.message].filter(Boolean).join(" "),
    confirmLabel: t("actions.endBreak"),
    cancelLabel: t("resume.stayOnBreak"),
  });
  if (ends) await switchTo("work");
}
