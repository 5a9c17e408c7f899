import { create } from "zustand";
import { t } from "@/locales/en/kit";

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

export interface ReasonQuestion extends Question {
  label?: string;
  /** Common reasons that fill the field with one tap. */
  choices?: readonly string[];
  /** What the field starts with. */
  initial?: string;
  optional?: boolean;
  onSubmit: (reason: string) => unknown;
}

interface OpenQuestion {
  id: number;
  question: Question | ReasonQuestion;
  answer: (agreed: boolean) => void;
}

export const useQuestions = create<{ open: OpenQuestion[] }>(() => ({ open: [] }));

let asked = 0;

function ask(question: OpenQuestion["question"]): Promise<boolean> {
  const id = ++asked;
  return new Promise((resolve) => {
    const answer = (agreed: boolean): void => {
      useQuestions.setState(({ open }) => ({ open: open.filter((other) => other.id !== id) }));
      resolve(agreed);
    };
    useQuestions.setState(({ open }) => ({ open: [...open, { id, question, answer }] }));
  });
}

/** Asks a yes-or-no question in a sheet. */
export const confirm: (question: Question) => Promise<boolean> = ask;

/** Asks for a reason, and resolves true once `onSubmit` has accepted it. */
export const askReason: (question: ReasonQuestion) => Promise<boolean> = ask;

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
