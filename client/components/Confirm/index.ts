import { t } from "@/locales/en/kit";
import { ask, type Question, type ReasonQuestion } from "./questions";

/** Asks a yes-or-no question in a sheet. */
export function confirm(question: Question): Promise<boolean> {
  return ask(question);
}

/** Asks for a reason, and resolves true once `onSubmit` has accepted it. */
export function askReason(question: ReasonQuestion): Promise<boolean> {
  return ask(question);
}

/** Closes a form at once when nothing was typed in it, and otherwise asks first. */
export async function closeOrAsk(isDirty: boolean, close: () => void): Promise<void> {
  const question = {
    title: t("discard.title"),
    confirmLabel: t("discard.confirm"),
    cancelLabel: t("discard.cancel"),
    danger: true,
  };
  if (!isDirty || (await confirm(question))) close();
}
