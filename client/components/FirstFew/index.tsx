import type { ReactElement } from "react";
import Button from "@/components/Button";
import { useFirstRows } from "@/hooks/use-first-rows";
import { useText } from "@/locales/en/kit";

const AT_A_TIME = 8;

/** The first of a list of cards, and a button for more. */
export default function FirstFew({ children }: { children: ReactElement[] }): ReactElement {
  const t = useText();
  const { rows, onMore } = useFirstRows(children, AT_A_TIME);
  return (
    <>
      {rows}
      {onMore && (
        <Button label={t("showMore")} variant="quiet" icon="expand-more" onPress={onMore} />
      )}
    </>
  );
}
