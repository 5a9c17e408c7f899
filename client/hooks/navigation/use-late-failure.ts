import { useLayoutEffect, useRef } from "react";
import { useInView } from "./use-in-view";
import { t } from "@/locales/en/kit";
import { toast } from "@/stores/toast";
import { errorText } from "@/utils/error-text";

/** Tells whether the user has since closed or covered the caller's screen or sheet. */
export function useHasLeft(): () => boolean {
  const inView = useInView();
  const hasLeft = useRef(false);
  useLayoutEffect(() => {
    hasLeft.current = !inView;
    return () => void (hasLeft.current = true);
  }, [inView]);
  return () => hasLeft.current;
}

export function lateFailureText(error: unknown, title: string | undefined): string {
  const problem = errorText(error);
  return title ? t("late.named", { title, problem }) : t("late.unnamed", { problem });
}

/** For a failure that is shown in place: says it in a toast when the user is no longer there. */
export function useLateFailure(title?: string): (error: unknown) => void {
  const hasLeft = useHasLeft();
  return (error) => {
    if (hasLeft()) toast.lastingError(lateFailureText(error, title));
  };
}
