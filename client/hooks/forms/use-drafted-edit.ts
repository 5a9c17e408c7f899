import { useRef, useState } from "react";
import type { FieldValues } from "react-hook-form";
import { newId } from "@/device/ids";
import { differs } from "@/utils/differences";
import { ALREADY_SAVED, isRefusedAs } from "@/sync/api-error";
import { useDraft } from "./use-draft";
import { useEdit, type Edit } from "./use-edit";

/** Stored beside a draft's values. The first release stored none. */
interface Origin<Values> {
  /** The id that a create was sent with, so that sending it again cannot make a second record. */
  id?: string;
  /** The saved values that the draft was typed over. */
  from?: Values;
}

export interface DraftedEdit<Item, Values extends FieldValues> extends Pick<
  Edit<Item | undefined, Values>,
  "form" | "base" | "overtaken" | "rebase"
> {
  ready: boolean;
  /** Set while the form holds changes from an earlier visit. */
  discard: (() => Promise<void>) | null;
  /** Gives `write` the record's id. Undefined means that `overtaken` must be read first. */
  save(write: (id: string) => Promise<Item>): Promise<Item | undefined>;
  /** Keeps the form open, as an edit of what it has just saved. */
  carryOn(saved: Item, changes: Partial<Values>): void;
}

/** `useEdit` for a long form: what is typed outlives a reload, a lost answer and a newer version. */
export function useDraftedEdit<
  Item extends { id: string; version: number },
  Values extends FieldValues,
>(
  { name, fetchSaved }: { name: string; fetchSaved(id: string): Promise<Item> },
  opened: Item | undefined,
  valuesOf: (item: Item | undefined) => Values,
): DraftedEdit<Item, Values> {
  const { form, base, overtaken, restart, rebase, adopt, guard } = useEdit(opened, valuesOf);
  const [named, setNamed] = useState(opened);
  const [discarded, setDiscarded] = useState(false);
  const sentId = useRef<string>(undefined);

  const draft = useDraft(named ? `${name}:${named.id}` : `${name}:new`, form, {
    version: named?.version,
    pack: (values) => ({
      ...values,
      origin: { id: base?.id ?? sentId.current, from: base && valuesOf(base) },
    }),
    unpack({ origin, ...stored }, version) {
      const saved = valuesOf(base);
      const typed = { ...saved, ...stored };
      const { id, from = !base || version === base.version ? saved : undefined }: Origin<Values> =
        origin ?? {};
      sentId.current = id;
      if (base && differs(from ?? typed, saved)) rebase(base, typed, from);
      else restart(base, typed);
    },
  });

  function saveAsNew(): void {
    sentId.current = undefined;
    restart(undefined, form.getValues());
  }

  async function send(write: (id: string) => Promise<Item>): Promise<Item | undefined> {
    const isRepeat = !base && sentId.current !== undefined;
    const id = base?.id ?? (sentId.current ??= newId());
    if (!base) await draft.save();
    try {
      const answer = await (base ? guard(() => write(id)) : write(id));
      // A repeat gets the first answer, even if the record has been deleted since.
      const saved = isRepeat ? await fetchSaved(id) : answer;
      await draft.clear();
      return saved;
    } catch (error) {
      const wasSaved = isRefusedAs(error, ALREADY_SAVED);
      if (isRepeat && wasSaved) adopt(await fetchSaved(id), saveAsNew);
      else if (!wasSaved && !isRefusedAs(error, "stale_edit")) throw error;
      return undefined;
    }
  }

  function save(write: (id: string) => Promise<Item>): Promise<Item | undefined> {
    return send(write).catch((error: unknown) => {
      if (base || !isRefusedAs(error, "not_found")) throw error;
      // The id is spent on a record that was deleted.
      sentId.current = undefined;
      return send(write);
    });
  }

  async function discard(): Promise<void> {
    sentId.current = undefined;
    restart(named && base);
    setDiscarded(true);
    await draft.clear();
  }

  return {
    form,
    base,
    overtaken,
    rebase,
    save,
    ready: draft.ready,
    discard: draft.restored && !discarded ? discard : null,
    carryOn(saved, changes) {
      setNamed(saved);
      restart(saved, changes);
    },
  };
}
