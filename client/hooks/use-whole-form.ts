import { useEffect, useState } from "react";
import { useAfterPaint } from "./use-after-paint";

interface WholeForm {
  /** False in the first frame, when a long form draws only the fields at its top. */
  isWhole: boolean;
  /** Holds a submit back until every field has mounted: one that has not is not validated. */
  onceWhole(submit: () => Promise<void>): Promise<void>;
}

export function useWholeForm(): WholeForm {
  const isWhole = useAfterPaint(true, false);
  const [mounting] = useState(() => {
    let finish!: () => void;
    const finished = new Promise<void>((resolve) => (finish = resolve));
    return { finish, finished };
  });
  // The fields register in their own effects, which run before this one.
  useEffect(() => {
    if (isWhole) mounting.finish();
  }, [isWhole, mounting]);
  return { isWhole, onceWhole: (submit) => mounting.finished.then(submit) };
}
