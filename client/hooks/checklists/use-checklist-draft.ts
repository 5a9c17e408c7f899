import { currentChecklist } from "@tjd/core/checklists/built-in";
import type { Checklist, ChecklistKind } from "@tjd/core/checklists/template";
import { useState } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import { useDraft } from "@/hooks/forms/use-draft";
import { useFirm } from "@/stores/workset";

export type ChecklistDraft = ReturnType<typeof useDraft> & { checklist: Checklist };

/**
 * Autosaves a form with the checklist that it answers. That is the firm's current one until the
 * form `hasBegun`, and from then on stays the same, whatever is published.
 */
export function useChecklistDraft<Values extends FieldValues>(
  name: string,
  form: UseFormReturn<Values>,
  kind: ChecklistKind,
  hasBegun: (values: Values) => boolean,
): ChecklistDraft {
  const current = useFirm((firm) => currentChecklist(firm.checklistTemplates, kind));
  const [checklist, setChecklist] = useState(current);
  const isOvertaken = checklist.id !== current.id || checklist.version !== current.version;
  if (isOvertaken && !hasBegun(form.getValues())) setChecklist(current);

  const draft = useDraft(name, form, {
    pack: (values) => ({ ...values, checklist }),
    unpack({ checklist: begunOn = current, ...values }) {
      form.reset({ ...form.getValues(), ...values }, { keepDefaultValues: true });
      setChecklist(begunOn);
    },
  });
  return { ...draft, checklist };
}
