import type { LoadChange } from "@tjd/core/loads/voiding";

const CAUSES: Record<LoadChange, string> = {
  vehicle: "the vehicle changed",
  trailers: "the trailers changed",
  weight: "the weight changed",
  dangerous_goods: "the dangerous goods changed",
  step_undone: "the office undid a step",
  unassigned: "the job was unassigned",
};

/** Changes as they read inside a sentence. */
export function describeChanges(changes: LoadChange[]): string {
  return changes.map((change) => CAUSES[change]).join(" and ");
}
