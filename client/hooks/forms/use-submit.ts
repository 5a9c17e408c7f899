import { useRef, useState } from "react";
import { get, type FieldValues, type Path, type UseFormReturn } from "react-hook-form";
import { ApiError } from "@/sync/api-error";
import { useSaving, type FormName } from "./use-saving";

export interface Submission {
  submit: () => Promise<void>;
  busy: boolean;
  /** A failure that belongs to no one field. */
  error: unknown;
}

/** Validates a form and saves it, once at a time. A refusal that names a field shows at that field. */
export function useSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  save: (values: Values, newRecordId: string) => Promise<unknown>,
  name?: FormName,
): Submission {
  const [error, setError] = useState<unknown>(null);
  const saving = useRef(false);
  const send = useSaving(form, name, setError);

  async function attempt(values: Values): Promise<void> {
    if (saving.current) return;
    saving.current = true;
    setError(null);
    try {
      await send((id) => save(values, id));
    } catch (failure) {
      if (failure instanceof ApiError && get(values, failure.field) !== undefined) {
        form.setError(
          failure.field as Path<Values>,
          { message: failure.message },
          { shouldFocus: true },
        );
      } else setError(failure);
    } finally {
      saving.current = false;
    }
  }

  return { submit: () => form.handleSubmit(attempt)(), busy: form.formState.isSubmitting, error };
}
