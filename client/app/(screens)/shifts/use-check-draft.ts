import { HOUR } from "@tjd/core/time/units";
import { useEffect } from "react";
import type { UseFormReturn } from "react-hook-form";
import { now } from "@/device/clock";
import { useDraft } from "@/hooks/use-draft";

/** A check left for longer than this says nothing about the truck as it stands now. */
const CHECK_GOES_STALE_AFTER = 3 * HOUR;

/** Autosaves a check, but starts afresh rather than bring back yesterday's passes. */
export function useCheckDraft<Values extends { openedAt: string }>(
  key: string,
  form: UseFormReturn<Values>,
  blank: Values,
): ReturnType<typeof useDraft> {
  const draft = useDraft(key, form);
  useEffect(() => {
    const age = now() - Date.parse(form.getValues().openedAt);
    if (draft.restored && age > CHECK_GOES_STALE_AFTER) form.reset(blank);
  }, [draft.restored, form, blank]);
  return draft;
}
