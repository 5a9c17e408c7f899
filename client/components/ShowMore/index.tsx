import type { ReactNode } from "react";
import Button from "@/components/Button";
import { useText } from "@/locales/en/kit";

interface ShowMoreProps {
  label?: string;
  /** Left out at the end of the list, where nothing is drawn. */
  onMore: (() => unknown) | undefined;
}

export default function ShowMore({ label, onMore }: ShowMoreProps): ReactNode {
  const t = useText();
  if (!onMore) return null;
  return (
    <Button label={label ?? t("showMore")} variant="quiet" icon="expand-more" onPress={onMore} />
  );
}
