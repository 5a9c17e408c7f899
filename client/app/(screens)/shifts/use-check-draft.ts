import { iso } from "@tjd/core/time/iso";
import { HOUR, MINUTE } from "@tjd/core/time/units";
import { useEffect } from "react";
import type { UseFormReturn } from "react-hook-form";
import { useDraft } from "@/hooks/use-draft";
import { useNow } from "@/hooks/use-now";

/** A check left for longer than this says nothing about the truck as it stands now. */
const CHECK_GOES_STALE_AFTER = 3 * HOUR;

/** Autosaves a check, but starts afresh rather than keep yesterday's passes and start of work. */
export function useCheckDraft<Values extends { openedAt: string }>(
  key: string,
  form: UseFormReturn<Values>,
  blank: Values,
): ReturnType<typeof useDraft> {
  const draft = useDraft(key, form);
  const now = useNow(MINUTE);
  useEffect(() => {
    const age = now - Date.parse(form.getValues().openedAt);
    if (age > CHECK_GOES_STALE_AFTER) form.reset({ ...blank, openedAt: iso(now) });
  }, [draft.restored, now, form, blank]);
  return draft;
}
