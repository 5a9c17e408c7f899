import { iso } from "@tjd/core/time/iso";
import { HOUR, MINUTE } from "@tjd/core/time/units";
import { useEffect, useRef, useState } from "react";
import type { UseFormReturn } from "react-hook-form";
import { hasAnswer } from "@/components/Checklists/ChecklistItems/drafts";
import { now as clockNow } from "@/device/clock";
import { useChecklistDraft, type ChecklistDraft } from "@/hooks/checklists/use-checklist-draft";
import { useNow } from "@/hooks/time/use-now";
import { t } from "@/locales/en/shifts";
import { toast } from "@/stores/toast";
import type { AnswersByVehicle } from "./check-answers";

/** A check left for longer than this says nothing about the truck as it stands now. */
const CHECK_GOES_STALE_AFTER = 3 * HOUR;
/** It is never cleared under a driver who is still answering it. */
const IN_USE_FOR = 30 * MINUTE;

/**
 * Autosaves a check, but starts afresh rather than keep yesterday's passes and start of work.
 * Its fields take `fieldsKey`: a cleared field would go on showing the answer that it mounted with.
 */
export function useCheckDraft<Values extends { openedAt: string; answers: AnswersByVehicle }>(
  key: string,
  form: UseFormReturn<Values>,
  blank: Values,
): ChecklistDraft & { fieldsKey: number } {
  const draft = useChecklistDraft(key, form, "shift", ({ answers }) =>
    Object.values(answers).some(hasAnswer),
  );
  const now = useNow(MINUTE);
  const [clearedAt, setClearedAt] = useState(0);
  const editedAt = useRef<number>(null);
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ type }) {
          if (type === "change") editedAt.current = clockNow();
        },
      }),
    [form],
  );
  useEffect(() => {
    const age = now - Date.parse(form.getValues().openedAt);
    const isInUse = editedAt.current !== null && now - editedAt.current < IN_USE_FOR;
    if (age <= CHECK_GOES_STALE_AFTER || isInUse) return;
    if (editedAt.current !== null || draft.restored) toast.info(t("checklist.cleared"));
    form.reset({ ...blank, openedAt: iso(now) });
    setClearedAt(now);
  }, [draft.restored, now, form, blank]);
  return { ...draft, fieldsKey: clearedAt };
}
