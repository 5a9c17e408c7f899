import { useCallback, useEffect, useLayoutEffect, useRef, useState } from "react";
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
  /** Stores the form now, without waiting for a change. */
  save(): Promise<void>;
  /** Call this once the form has been queued. */
  clear(): Promise<void>;
}

interface DraftOptions<Values> {
  /** Ends the name. The draft of the latest version that has one opens, and `clear` removes all. */
  version?: number;
  /** What to store, when that is more than the values. */
  pack?(values: Values): FieldValues;
  /** Puts what was stored into the form. */
  unpack?(stored: FieldValues, version: number | undefined): void;
}

const keyOf = (stem: string, version?: number): string =>
  version === undefined ? stem : `${stem}:${version}`;

/** Latest first. */
async function storedVersions(stem: string, version?: number): Promise<(number | undefined)[]> {
  if (version === undefined) return [undefined];
  const keys = await records.keys(`${stem}:`);
  return keys.map((key) => Number(key.slice(stem.length + 1))).sort((a, b) => b - a);
}

/** Saves a form on every change, for this user, and puts it back when the form next opens. */
export function useDraft<Values extends FieldValues, Context, Output>(
  name: string,
  { getValues, reset, subscribe }: UseFormReturn<Values, Context, Output>,
  options: DraftOptions<Values> = {},
): Draft {
  const { version } = options;
  const stem = storageKeys.draft(useUser().id, name);
  const key = keyOf(stem, version);
  const [loaded, setLoaded] = useState({ key: "", restored: false });
  const unsaved = useRef<Values | null>(null);
  const latest = useRef(options);
  useLayoutEffect(() => {
    latest.current = options;
  });

  const store = useCallback(
    () =>
      withLock(stem, async () => {
        const values = unsaved.current;
        unsaved.current = null;
        if (!values) return;
        await records.write(key, latest.current.pack?.(values) ?? values).catch(reportFault);
      }),
    [stem, key],
  );

  useEffect(() => {
    let open = true;
    let stopSaving: (() => void) | undefined;
    const save = coalesce(store);
    const read = async () => {
      const [found] = await storedVersions(stem, version);
      const stored = await records.read<Values>(keyOf(stem, found));
      return stored && { stored, found };
    };
    void withLock(stem, () => read().catch(reportFault)).then((draft) => {
      if (!open) return;
      const { unpack } = latest.current;
      if (draft && unpack) unpack(draft.stored, draft.found);
      else if (draft) reset({ ...getValues(), ...draft.stored }, { keepDefaultValues: true });
      setLoaded({ key, restored: draft !== undefined });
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
  }, [stem, version, key, store, getValues, reset, subscribe]);

  const clear = useCallback(async () => {
    unsaved.current = null;
    await withLock(stem, async () => {
      const versions = await storedVersions(stem, version);
      await records.remove(versions.map((each) => keyOf(stem, each)));
    }).catch(reportFault);
  }, [stem, version]);

  return {
    ready: loaded.key === key,
    restored: loaded.key === key && loaded.restored,
    save() {
      unsaved.current = getValues();
      return store();
    },
    clear,
  };
}
