import { create } from "zustand";

/** The wait that is on show. */
export const useFileWait = create<{ giveUp: (() => void) | null }>(() => ({ giveUp: null }));

/**
 * Covers the app until a picked file is ready, as a form that was sent or left meanwhile would go
 * without it. Gives null if the user gives up: some pickers never answer.
 */
export async function waitForFile<Result>(work: Promise<Result>): Promise<Result | null> {
  let giveUp!: () => void;
  const givenUp = new Promise<null>((resolve) => (giveUp = () => resolve(null)));
  useFileWait.setState({ giveUp });
  try {
    return await Promise.race([work, givenUp]);
  } finally {
    if (useFileWait.getState().giveUp === giveUp) useFileWait.setState({ giveUp: null });
  }
}
