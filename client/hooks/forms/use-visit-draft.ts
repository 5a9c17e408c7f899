import { HOUR } from "@tjd/core/time/units";
import { useState } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import { now } from "@/device/clock";
import { useDraft } from "./use-draft";

/** A form that was left for longer than this was begun on another visit. */
const LONGEST_PAUSE = 6 * HOUR;

export interface Visit {
  /** The place or truck that the form is about, in words. Unknown once the job has gone. */
  about: string | undefined;
  /** When the last visit is known to have ended. */
  since?: string | null;
}

interface Stamp {
  about?: string;
  at: number;
}

export interface EarlierDraft extends Stamp {
  restore(): Promise<void>;
}

/** A draft with no stamp is as old as its newest photo or signature. */
function newestFileIn(values: FieldValues): Stamp | undefined {
  const times = Object.values(values)
    .flat()
    .flatMap((value) => value?.takenAt ?? []);
  return times.length > 0 ? { at: Math.max(...times.map(Date.parse)) } : undefined;
}

/**
 * A draft of what happens on one visit to a site. One from an earlier visit is offered and never
 * put back unasked: its signature, photos and answers were about something else.
 * Its fields take `fieldsKey`, so that they show what is put back.
 */
export function useVisitDraft<Values extends FieldValues>(
  name: string,
  form: UseFormReturn<Values>,
  { about, since }: Visit,
): ReturnType<typeof useDraft> & { earlier: EarlierDraft | null; fieldsKey: string } {
  const [earlier, setEarlier] = useState<Stamp & { values: FieldValues }>();
  const [isRestoredLate, setRestoredLate] = useState(false);
  const putBack = (values: FieldValues): void =>
    form.reset({ ...form.getValues(), ...values }, { keepDefaultValues: true });
  const hasEnded = ({ at }: Stamp): boolean => !!since && at <= Date.parse(since);
  const isLeft = (stamp: Stamp): boolean =>
    now() - stamp.at > LONGEST_PAUSE || (!!about && !!stamp.about && about !== stamp.about);

  const draft = useDraft(name, form, {
    pack: (values) => ({ ...values, visit: { about, at: now() } }),
    unpack({ visit, ...values }) {
      const stamp: Stamp | undefined = visit ?? newestFileIn(values);
      if (stamp && (hasEnded(stamp) || (visit && isLeft(stamp)))) setEarlier({ ...stamp, values });
      else putBack(values);
    },
  });

  async function restore(values: FieldValues): Promise<void> {
    putBack(values);
    setRestoredLate(true);
    await draft.save();
  }
  const waiting = isRestoredLate ? undefined : earlier;
  return {
    ...draft,
    restored: draft.restored && !waiting,
    earlier: waiting ? { ...waiting, restore: () => restore(waiting.values) } : null,
    fieldsKey: String(isRestoredLate),
  };
}
