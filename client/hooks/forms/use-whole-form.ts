import { useEffect, useState } from "react";
import { useAfterPaint } from "@/hooks/layout/use-after-paint";

export interface WholeForm {
  /** False in the first frame, when a long form draws only the fields at its top. */
  isWhole: boolean;
  /** Holds a submit back until every field has mounted: one that has not is not validated. */
  onceWhole: (submit: () => Promise<void>) => Promise<void>;
}

/**
 * A form that shows fields before its draft has been read passes `hasDraft`. The rest must wait for
 * it: a field misses a reset that comes while it is being drawn, and would not show what it holds.
 */
export function useWholeForm(hasDraft = true): WholeForm {
  const isWhole = useAfterPaint(hasDraft, false);
  const [{ finish, onceWhole }] = useState(() => {
    let finish!: () => void;
    const finished = new Promise<void>((resolve) => (finish = resolve));
    return { finish, onceWhole: (submit: () => Promise<void>) => finished.then(submit) };
  });
  // The fields register in their own effects, which run before this one.
  useEffect(() => {
    if (isWhole) finish();
  }, [isWhole, finish]);
  return { isWhole, onceWhole };
}
