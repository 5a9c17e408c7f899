import { useCallback, useEffect, useRef, useState } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import { records } from "@/device/storage";
import { reportFault } from "@/stores/engine";
import { useUser } from "@/stores/session";
import { coalesce } from "@/sync/coalesce";
import { createLocalLocks } from "@/sync/local-locks";
import { storageKeys } from "@/sync/storage-keys";

// Within this tab only: the last tab to write wins anyway, and a Web Lock takes a frame to get.
const withLock = createLocalLocks();

interface Draft {
  /** The stored values, if there were any, are in the form. */
  ready: boolean;
  restored: boolean;
  /** Call this once the form has been queued. */
  clear(): Promise<void>;
}

/** Saves a form on every change, for this user, and puts it back when the form next opens. */
export function useDraft<Values extends FieldValues, Context, Output>(
  name: string,
  { getValues, reset, subscribe }: UseFormReturn<Values, Context, Output>,
): Draft {
  const key = storageKeys.draft(useUser().id, name);
  const [loaded, setLoaded] = useState({ key: "", restored: false });
  const unsaved = useRef<Values | null>(null);

  useEffect(() => {
    let open = true;
    let stopSaving: (() => void) | undefined;
    const save = coalesce(() =>
      withLock(key, async () => {
        const values = unsaved.current;
        unsaved.current = null;
        if (values) await records.write(key, values).catch(reportFault);
      }),
    );
    void withLock(key, () => records.read<Values>(key).catch(reportFault)).then((stored) => {
      if (!open) return;
      if (stored) reset({ ...getValues(), ...stored }, { keepDefaultValues: true });
      setLoaded({ key, restored: stored !== undefined });
      let lastSeen = JSON.stringify(getValues());
      stopSaving = subscribe({
        formState: { values: true },
        callback: ({ values, name: changed }) => {
          // Saving on a reset, which names no field, or on a blur would bring a sent draft back.
          const seen = JSON.stringify(values);
          const edited = changed !== undefined && seen !== lastSeen;
          lastSeen = seen;
          if (!edited) return;
          unsaved.current = values;
          void save();
        },
      });
    });
    return () => {
      open = false;
      stopSaving?.();
    };
  }, [key, getValues, reset, subscribe]);

  const clear = useCallback(async () => {
    unsaved.current = null;
    await withLock(key, () => records.remove([key])).catch(reportFault);
  }, [key]);

  return {
    ready: loaded.key === key,
    restored: loaded.key === key && loaded.restored,
    clear,
  };
}
