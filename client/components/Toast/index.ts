import { errorText } from "@/utils/error-text";
import { useToast, type ToastMessage } from "./message";

const showToast = (message: ToastMessage): void => useToast.setState({ message });

export const toast = {
  success: (text: string): void => showToast({ tone: "success", text }),
  info: (text: string): void => showToast({ tone: "info", text }),
  warning: (text: string): void => showToast({ tone: "warning", text }),
  error: (error: unknown): void => showToast({ tone: "error", text: errorText(error) }),
};
