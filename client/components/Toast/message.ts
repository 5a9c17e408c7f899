import { create } from "zustand";

export interface ToastMessage {
  tone: "success" | "info" | "warning" | "error";
  text: string;
}

export const useToast = create<{ message?: ToastMessage; outlets: string[] }>(() => ({
  outlets: [],
}));
