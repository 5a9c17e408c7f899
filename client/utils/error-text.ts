import { t } from "@/locales/en/kit";

/** The sentence to show for a failure. The API's errors carry theirs as the message. */
export function errorText(error: unknown): string {
  if (typeof error === "string") return error;
  return error instanceof Error && error.message ? error.message : t("unknownError");
}
