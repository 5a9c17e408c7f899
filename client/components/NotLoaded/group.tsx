import { createContext, useCallback, useState, type ReactNode } from "react";
import Warning, { type FailedList } from "./warning";

/** Adds a list to the group's warning, and gives back what takes it off again. */
export const GroupContext = createContext<((list: FailedList) => () => void) | null>(null);

/** One warning for every `NotLoaded` inside it, as lists tend to fail together. */
export default function NotLoadedGroup({ children }: { children: ReactNode }): ReactNode {
  const [lists, setLists] = useState<FailedList[]>([]);
  const add = useCallback((list: FailedList) => {
    setLists((others) => [...others, list]);
    return () => setLists((all) => all.filter((other) => other !== list));
  }, []);
  return (
    <GroupContext value={add}>
      <Warning lists={lists} />
      {children}
    </GroupContext>
  );
}
