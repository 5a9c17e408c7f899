import type { ReactElement } from "react";
import ShowMore from "@/components/ShowMore";
import { useFirstRows } from "@/hooks/layout/use-first-rows";

interface FirstFewProps {
  atATime?: number;
  children: ReactElement[];
}

/** The first of a list of cards, and a button for more. */
export default function FirstFew({ atATime = 8, children }: FirstFewProps): ReactElement {
  const { rows, onMore } = useFirstRows(children, atATime);
  return (
    <>
      {rows}
      <ShowMore onMore={onMore} />
    </>
  );
}
