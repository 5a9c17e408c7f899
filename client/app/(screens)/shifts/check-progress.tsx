import type { ReactElement } from "react";
import { useWatch, type Control } from "react-hook-form";
import { toAnswers } from "@/components/Checklists/ChecklistItems/drafts";
import Text from "@/components/Text";
import { useText } from "@/locales/en/shifts";
import type { CheckPlan } from "@/sync/operations/shift-check";
import { openQuestions } from "./check-answers";
import type { StartValues } from "./start-values";

interface CheckProgressProps {
  control: Control<StartValues>;
  plan: CheckPlan;
}

export default function CheckProgress({ control, plan }: CheckProgressProps): ReactElement {
  const t = useText();
  const drafts = useWatch({ control, name: `answers.${plan.vehicleId}` });
  const questions = openQuestions(plan);
  const done = toAnswers(questions, drafts ?? {}).length;
  return (
    <Text size="caption" weight="semibold" tone="muted" align="center" numeric>
      {t("checklist.progress", { done, total: questions.length })}
    </Text>
  );
}
