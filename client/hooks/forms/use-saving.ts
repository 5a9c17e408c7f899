import { useEffect, useEffectEvent, useRef } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import { useSession } from "@/config/session-state";
import { newId } from "@/device/ids";
import { useInView } from "@/hooks/navigation/use-in-view";
import { t } from "@/locales/en/kit";
import { toast, withdrawToast } from "@/stores/toast";
import { ALREADY_SAVED, isRefusedAs } from "@/sync/api-error";
import { differences } from "@/utils/differences";
import { errorText } from "@/utils/error-text";
import { lateFailureText, useHasLeft } from "@/hooks/navigation/use-late-failure";

export interface FormName {
  /** Names the form to someone who has left it. */
  title: string;
  /** The same whenever this form opens on this record. A form with a stored draft needs none. */
  key?: string;
}

interface Unsaved {
  changes: FieldValues;
  error: unknown;
  newRecordId?: string;
  /** The toast that said so. */
  told?: string;
}

const unsavedForms = new Map<string, Unsaved>();
const ownKey = (key: string): string => `${useSession.getState().user?.id} ${key}`;

/** Holds what was typed until the form with this key is next in view. */
export function keepUnsaved(key: string, unsaved: Unsaved): void {
  unsavedForms.set(ownKey(key), unsaved);
}

/**
 * Runs a form's saves, with one id for the record that they may create. If one fails after the user
 * has left, they are told, and the form gets back what they typed when it next opens.
 */
export function useSaving<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  name: FormName | undefined,
  onRestored: (why: string) => void,
): <Answer>(save: (newRecordId: string) => Promise<Answer>) => Promise<Answer> {
  const key = name?.key;
  const inView = useInView();
  const hasLeft = useHasLeft();
  const id = useRef<string>(undefined);

  const restore = useEffectEvent((from: string) => {
    const unsaved = unsavedForms.get(from);
    if (!unsaved) return;
    unsavedForms.delete(from);
    id.current = unsaved.newRecordId;
    form.reset({ ...form.getValues(), ...unsaved.changes }, { keepDefaultValues: true });
    if (unsaved.told) withdrawToast(unsaved.told);
    onRestored(t("late.restored", { problem: errorText(unsaved.error) }));
  });
  useEffect(() => {
    if (key && inView) restore(ownKey(key));
  }, [key, inView]);

  return async (save) => {
    const newRecordId = (id.current ??= newId());
    const keptAs = key && ownKey(key);
    const changes = differences({ ...form.formState.defaultValues } as Values, form.getValues());
    try {
      const answer = await save(newRecordId);
      id.current = undefined;
      return answer;
    } catch (error) {
      if (hasLeft()) {
        const failure = lateFailureText(error, name?.title);
        const told = name ? t("late.kept", { failure }) : failure;
        toast.lastingError(told);
        if (keptAs) unsavedForms.set(keptAs, { changes, error, newRecordId, told });
      } else if (isRefusedAs(error, ALREADY_SAVED)) id.current = undefined;
      throw error;
    }
  };
}
