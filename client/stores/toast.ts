import { create } from "zustand";
import { errorText } from "@/utils/error-text";

export interface ToastMessage {
  tone: "success" | "info" | "warning" | "error";
  text: string;
}

interface Toasts {
  message?: ToastMessage;
  /** These stay until they are dismissed, and show in turn whenever there is no `message`. */
  lasting: ToastMessage[];
  outlets: string[];
}

export const useToast = create<Toasts>(() => ({ lasting: [], outlets: [] }));

const raise = (message: ToastMessage): void => useToast.setState({ message });

export const toast = {
  success: (text: string): void => raise({ tone: "success", text }),
  info: (text: string): void => raise({ tone: "info", text }),
  warning: (text: string): void => raise({ tone: "warning", text }),
  error: (error: unknown): void => raise({ tone: "error", text: errorText(error) }),
  lastingError: (text: string): void =>
    useToast.setState(({ lasting }) => ({ lasting: [...lasting, { tone: "error", text }] })),
};

export function hideToast(): void {
  useToast.setState(({ message, lasting }) =>
    message ? { message: undefined } : { lasting: lasting.slice(1) },
  );
}

export function withdrawToast(text: string): void {
  useToast.setState(({ lasting }) => ({ lasting: lasting.filter((each) => each.text !== text) }));
}

export function clearLastingToasts(): void {
  useToast.setState({ lasting: [] });
}
