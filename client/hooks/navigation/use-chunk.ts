import { useEffect, useState } from "react";
import { create } from "zustand";

const useLoaded = create(() => new Map<() => Promise<unknown>, unknown>());

/**
 * What `load` imports, once it has arrived, or why it did not. `React.lazy` would hold it back for
 * 300 ms behind its fallback, and then show it even if Back had left it meanwhile.
 */
export function useChunk<Chunk>(load: () => Promise<Chunk>): { chunk?: Chunk; fault?: unknown } {
  const chunk = useLoaded((loaded) => loaded.get(load)) as Chunk | undefined;
  const [fault, setFault] = useState<unknown>();
  useEffect(() => {
    const keep = (arrived: Chunk): void =>
      useLoaded.setState((loaded) => new Map(loaded).set(load, arrived), true);
    if (!chunk) load().then(keep, setFault);
  }, [chunk, load]);
  return chunk ? { chunk } : { fault };
}
