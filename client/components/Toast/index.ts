import { errorText } from "@/utils/error-text";
import { useToast, type ToastMessage } from "./message";

const raise = (message: ToastMessage): void => useToast.setState({ message });

export const toast = {
  success: (text: string): void => raise({ tone: "success", text }),
  info: (text: string): void => raise({ tone: "info", text }),
  warning: (text: string): void => raise({ tone: "warning", text }),
  error: (error: unknown): void => raise({ tone: "error", text: errorText(error) }),
};
