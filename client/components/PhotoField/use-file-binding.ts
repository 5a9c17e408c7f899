import { useRef, useState } from "react";
import type { FieldPath, FieldPathValue, FieldValues } from "react-hook-form";
import { useBinding, type Binding } from "@/components/Form/binding";
import { t } from "@/locales/en/media";

/** Holds a form back while a file is being prepared, as the record would be saved without it. */
export function useFileBinding<Values extends FieldValues, Name extends FieldPath<Values>>(
  binding: Binding<Values, Name>,
  check: (value: FieldPathValue<Values, Name>) => string | undefined,
): ReturnType<typeof useBinding<Values, Name>> & { onBusy: (busy: boolean) => void } {
  // The rule is asked again as the file arrives, which is before the next render.
  const isBusyNow = useRef(false);
  const [isBusy, setBusy] = useState(false);
  const wait = t("stillPreparing");
  const bound = useBinding(binding, (value) => (isBusyNow.current ? wait : check(value)));
  return {
    ...bound,
    // A pick that brings no file changes nothing, so the rule is not asked again.
    error: bound.error === wait && !isBusy ? undefined : bound.error,
    onBusy: (busy) => setBusy((isBusyNow.current = busy)),
  };
}
