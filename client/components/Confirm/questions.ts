import { create } from "zustand";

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

export function ask(question: OpenQuestion["question"]): Promise<boolean> {
  const id = ++asked;
  return new Promise((resolve) => {
    const answer = (agreed: boolean): void => {
      useQuestions.setState(({ open }) => ({ open: open.filter((other) => other.id !== id) }));
      resolve(agreed);
    };
    useQuestions.setState(({ open }) => ({ open: [...open, { id, question, answer }] }));
  });
}
