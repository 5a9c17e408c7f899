import type { ReactNode } from "react";
import Notice from "@/components/Notice";
import { errorText } from "@/utils/error-text";

export default function FormError({ error }: { error: unknown }): ReactNode {
  return error ? <Notice tone="danger" message={errorText(error)} /> : null;
}
