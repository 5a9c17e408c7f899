import { t } from "@/locales/en/shifts";

export type WorkBegan = "opened" | "now" | "other";

export interface WorkStartValues {
  openedAt: string;
  /** The driver's answer to when work began, and when they gave it. */
  workBegan?: { choice: WorkBegan; at: string };
  /** Typed for "other". */
  workStartAt: string | null;
  workStartReason?: string | null;
}

export function choiceOf(values: Pick<WorkStartValues, "workBegan" | "workStartAt">): WorkBegan {
  return values.workBegan?.choice ?? (values.workStartAt ? "other" : "opened");
}

/** Any start but the checklist's opening is an amendment, so it goes with that time and a reason. */
export function workStartFrom(values: WorkStartValues): {
  workStartAt: string;
  enteredStart?: { openedAt: string; reason: string };
} {
  const { openedAt, workBegan, workStartAt, workStartReason: reason } = values;
  if (workBegan?.choice === "now") {
    const enteredStart = { openedAt, reason: t("checklist.leftReason") };
    return { workStartAt: workBegan.at, enteredStart };
  }
  return choiceOf(values) === "other" && workStartAt && reason
    ? { workStartAt, enteredStart: { openedAt, reason } }
    : { workStartAt: openedAt };
}
