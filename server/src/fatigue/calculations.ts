import { checkRoster } from "@tjd/core/fatigue/check";
import type { Calculation } from "../http/calculation";

/** `edges` holds each span's start and then its end, as plain numbers are quick to clone. */
type FlatRoster = Omit<Parameters<typeof checkRoster>[0], "work"> & { edges: number[] };

export const rosterCheck: Calculation<FlatRoster, ReturnType<typeof checkRoster>> = {
  name: "roster check",
  run({ edges, ...roster }) {
    const work = Array.from({ length: edges.length / 2 }, (_, place) => ({
      start: edges[2 * place]!,
      end: edges[2 * place + 1]!,
    }));
    return checkRoster({ ...roster, work });
  },
};
