import { useState } from "react";
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from "react-hook-form";
import { differences } from "@/utils/differences";
import { ALREADY_SAVED, isRefusedAs } from "@/sync/api-error";

export interface Overtaken<Values> {
  /** The fields whose saved values the user has not seen. */
  fields: (keyof Values)[];
  /** They are the user's own, from a save whose answer was lost. */
  isOwn?: boolean;
  /** Set when that save made the record. */
  saveAsNew?: () => void;
}

export interface Edit<Item, Values extends FieldValues> {
  form: UseFormReturn<Values>;
  /** The copy that the form's changes are measured against, and whose version a save names. */
  base: Item;
  overtaken: Overtaken<Values> | null;
  /** Makes the form an edit of `item`, with `changes` on top. */
  restart(item: Item, changes?: Partial<Values>, overtaken?: Overtaken<Values>): void;
  /** Moves what was typed over `from` on to `newer`. With no `from`, all of it counts as typed. */
  rebase(newer: Item, typed: Values, from?: Values): void;
  /** Puts all that is in the form on top of what its own earlier save stored. */
  adopt(saved: Item, saveAsNew?: () => void): void;
  /** Runs a write. One that a newer copy overtook still fails, and leaves the form ready to be saved again. */
  guard<Answer>(write: () => Promise<Answer>): Promise<Answer>;
}

interface EditOptions<Values> {
  /** Changes that the form opens with. */
  proposed?: Partial<Values>;
  /** Fields that no edit changes, so that a form which differs in one is about another record. */
  fixed?: (keyof Values & string)[];
  /** Combines both people's changes, in fields where the typed value must not simply win. */
  merge?(typed: Values, from: Values, newer: Values): Partial<Values>;
}

/** A form over a record that someone else may change meanwhile. Show `overtaken` in `NewerValues`. */
export function useEdit<Item, Values extends FieldValues>(
  opened: Item,
  valuesOf: (item: Item) => Values,
  { proposed, merge, fixed }: EditOptions<Values> = {},
): Edit<Item, Values> {
  const [{ base, overtaken }, setState] = useState<{ base: Item; overtaken?: Overtaken<Values> }>({
    base: opened,
  });
  const form = useForm<Values>({
    defaultValues: { ...valuesOf(base), ...proposed } as DefaultValues<Values>,
  });

  const restart: Edit<Item, Values>["restart"] = (item, changes, notice) => {
    setState({ base: item, overtaken: notice });
    // In two steps, so that the changes still count as unsaved.
    form.reset(valuesOf(item));
    form.reset({ ...valuesOf(item), ...changes }, { keepDefaultValues: true });
  };

  const rebase: Edit<Item, Values>["rebase"] = (newer, typed, from) => {
    const fields = Object.keys(differences(from ?? typed, valuesOf(newer)));
    const changes = from && {
      ...differences(from, typed),
      ...merge?.(typed, from, valuesOf(newer)),
    };
    restart(newer, changes ?? typed, { fields });
  };

  const adopt: Edit<Item, Values>["adopt"] = (saved, saveAsNew) => {
    const typed = form.getValues();
    const fields = Object.keys(differences(typed, valuesOf(saved)));
    if (fixed?.some((field) => fields.includes(field))) return;
    restart(saved, typed, { fields, isOwn: true, saveAsNew });
  };

  const guard: Edit<Item, Values>["guard"] = (write) =>
    write().catch((error: unknown) => {
      if (isRefusedAs(error, "stale_edit"))
        rebase(error.current as Item, form.getValues(), valuesOf(base));
      else if (isRefusedAs(error, ALREADY_SAVED) && error.current)
        adopt(error.current as Item, base ? undefined : () => restart(base, form.getValues()));
      throw error;
    });

  return { form, base, overtaken: overtaken ?? null, restart, rebase, adopt, guard };
}
