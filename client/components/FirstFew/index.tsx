import type { ReactElement } from "react";
import ShowMore from "@/components/ShowMore";
import { useFirstRows } from "@/hooks/layout/use-first-rows";

const AT_A_TIME = 8;

/** The first of a list of cards, and a button for more. */
export default function FirstFew({ children }: { children: ReactElement[] }): ReactElement {
  const { rows, onMore } = useFirstRows(children, AT_A_TIME);
  return (
    <>
      {rows}
      <ShowMore onMore={onMore} />
    </>
  );
}
