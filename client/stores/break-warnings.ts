import { describeNotice } from "@tjd/core/fatigue/explain";
import type { ReadLog } from "@tjd/core/fatigue/log";
import { countdownsSince, noticeKey, noticesOf, type Notice } from "@tjd/core/fatigue/warnings";
import { MINUTE } from "@tjd/core/time/units";
import { AppState } from "react-native";
import { clock, now } from "@/device/clock";
import { notifications } from "@/device/notifications";
import type { LocalNotice } from "@/device/notifications/types";
import { records } from "@/device/storage";
import { coalesce } from "@/sync/coalesce";
import { fatigueLogOf } from "@/sync/fatigue-log";
import { reportFault } from "./engine";
import { useFatigue } from "./fatigue";
import { toast } from "./toast";
import { getWorkset, onWorksetChange } from "./workset";

const LAST_GIVEN = "break-warning:last";

interface Warning extends LocalNotice {
  key: string;
  notice: Notice;
}

/** Every warning for the work now under way, past and to come, in time order. */
function currentWarnings(at: number): Warning[] {
  const workset = getWorkset();
  if (!workset) return [];
  const { record } = fatigueLogOf(workset);
  const warnings = countdownsSince(record, at + 1, at)
    .flatMap(noticesOf)
    .sort((a, b) => a.at - b.at)
    .map((notice) => ({
      ...describeNotice(notice, record.zone),
      key: `${workset.user.id}:${noticeKey(notice.countdown.limitAt, notice.stage)}`,
      notice,
    }));
  return warnings.filter(({ key }, index) => warnings.findIndex((w) => w.key === key) === index);
}

async function give(warning: Warning): Promise<void> {
  if ((await records.read<string>(LAST_GIVEN).catch(reportFault)) === warning.key) return;
  toast.warning(`${warning.title}. ${warning.body}`);
  await notifications.notifyNow(warning);
  await records.write(LAST_GIVEN, warning.key);
}

let timer: ReturnType<typeof setTimeout> | undefined;
let scheduled: string | undefined;

async function schedule(ahead: Warning[], at: number): Promise<void> {
  // The system times them by the device's own clock, so a change to that moves them all.
  const keys = [clock.lead(), ...ahead.map(({ key }) => key)].join();
  // Until the cache has loaded, what an earlier run scheduled is still right.
  if (keys === scheduled || (scheduled === undefined && !getWorkset())) return;
  await notifications.reschedule(ahead.map((each) => ({ ...each, inMs: each.notice.at - at })));
  scheduled = keys;
}

async function check(): Promise<void> {
  const at = now();
  const warnings = currentWarnings(at);
  const due = warnings.filter(({ notice }) => notice.at <= at).pop();
  const ahead = warnings.filter(({ notice }) => notice.at > at);

  clearTimeout(timer);
  // At least each minute, as a timer stands still while a laptop sleeps.
  if (ahead[0]) timer = setTimeout(checkBreakWarnings, Math.min(ahead[0].notice.at - at, MINUTE));
  useFatigue.setState({ notice: due?.notice ?? null });

  // First, so that one which Android has held back is cancelled and then given at once.
  await schedule(ahead, at).catch(reportFault);
  if (due) await give(due);
}

/** Gives the warning that is due, once, and schedules those to come. Safe to call at any time. */
export const checkBreakWarnings = coalesce(() => check().catch(reportFault));

/** Permission and Android's alarm setting bind when a notice is scheduled, so schedule afresh. */
async function readPermission(): Promise<void> {
  useFatigue.setState({ permission: await notifications.permission() });
  scheduled &&= "stale";
  await checkBreakWarnings();
}

export async function allowBreakWarnings(): Promise<void> {
  await notifications.allow();
  await readPermission();
}

export function startBreakWarnings(): void {
  let checked: ReadLog | null | undefined;
  onWorksetChange((workset) => {
    const log = workset && fatigueLogOf(workset);
    if (log !== checked) void checkBreakWarnings();
    checked = log;
  });
  clock.subscribe(() => void checkBreakWarnings());
  AppState.addEventListener("change", (state) => {
    if (state === "active") readPermission().catch(reportFault);
  });
  readPermission().catch(reportFault);
}
