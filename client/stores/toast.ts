import { create } from "zustand";
import { errorText } from "@/utils/error-text";

export interface ToastMessage {
  tone: "success" | "info" | "warning" | "error";
  text: string;
}

export const useToast = create<{ message?: ToastMessage; outlets: string[] }>(() => ({
  outlets: [],
}));

const raise = (message: ToastMessage): void => useToast.setState({ message });

export const toast = {
  success: (text: string): void => raise({ tone: "success", text }),
  info: (text: string): void => raise({ tone: "info", text }),
  warning: (text: string): void => raise({ tone: "warning", text }),
  error: (error: unknown): void => raise({ tone: "error", text: errorText(error) }),
};
