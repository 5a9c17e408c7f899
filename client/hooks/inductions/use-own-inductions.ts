import type { DriverInduction, InductionRecord } from "@tjd/core/contracts/inductions";
import { inductionProgress, type InductionProgress } from "@tjd/core/inductions/progress";
import { useToday } from "@/hooks/time/use-today";
import { useWorkset } from "@/stores/workset";

export interface OwnInduction {
  induction: DriverInduction;
  progress: InductionProgress;
  latest: InductionRecord | undefined;
}

export function useOwnInductions(): OwnInduction[] {
  const inductions = useWorkset((workset) => workset.inductions);
  const records = useWorkset((workset) => workset.inductionRecords);
  const today = useToday();
  return inductions.map((induction) => {
    const attempts = records.filter(({ inductionId }) => inductionId === induction.id);
    return {
      induction,
      progress: inductionProgress(induction.redoBeforeVersion, attempts, today),
      latest: attempts.at(-1),
    };
  });
}
