import { pairAnswers } from "@tjd/core/checklists/answers";
import { unitAskedAbout } from "@tjd/core/shifts/gate";
import type { ReactElement } from "react";
import type { Control, FieldValues } from "react-hook-form";
import Card from "@/components/Card";
import ChecklistItems from "@/components/Checklists/ChecklistItems";
import Notice from "@/components/Notice";
import Pill from "@/components/Pill";
import Section from "@/components/Section";
import { defectText } from "@/components/Shifts/defect-text";
import Text from "@/components/Text";
import { useRego } from "@/hooks/vehicles/use-rego";
import { useText as useChecklistText } from "@/locales/en/checklists";
import { useText } from "@/locales/en/shifts";
import { dotted } from "@/utils/dotted";
import type { CheckPlan } from "@/sync/operations/shift-check";
import { openQuestions } from "./check-answers";

interface CheckQuestionsProps<Values extends FieldValues> {
  control: Control<Values>;
  plan: CheckPlan;
}

/** The driver's questions, then each unit's with the defects already known on it. */
export default function CheckQuestions<Values extends FieldValues>({
  control,
  plan,
}: CheckQuestionsProps<Values>): ReactElement {
  const t = useText();
  const checklistText = useChecklistText();
  const regoOf = useRego();
  const open = openQuestions(plan);
  const failed = pairAnswers(plan.questions, plan.prefilled).map(({ question }) => question);

  const groups = [null, ...plan.unitIds].map((unitId) => {
    const isAbout = (question: (typeof open)[number]): boolean =>
      unitAskedAbout(question, plan.vehicleId) === unitId;
    const defects = plan.defects.filter((defect) => defect.vehicleId === unitId);
    const questions = open.filter(isAbout);
    if (questions.length + defects.length === 0) return null;
    const grounded = defects.some((defect) => defect.critical);
    return (
      <Section
        key={unitId ?? "driver"}
        title={
          unitId ? t("checklist.groupUnit", { rego: regoOf(unitId) }) : t("checklist.groupDriver")
        }
      >
        {defects.length > 0 && (
          <Notice
            tone={grounded ? "danger" : "warning"}
            title={t("checklist.knownDefects")}
            message={grounded ? t("checklist.willBlock") : undefined}
          >
            {defects.map((defect) => (
              <Text key={defect.id} weight="semibold">
                {dotted([defectText(defect), defect.note])}
              </Text>
            ))}
          </Notice>
        )}
        {failed.filter(isAbout).map(({ id, text }) => (
          <Card
            key={id}
            tone="danger"
            title={text}
            right={<Pill tone="danger" icon="lock" label={checklistText("result.fail")} />}
          >
            <Text>{checklistText("prefilled")}</Text>
          </Card>
        ))}
        <ChecklistItems
          control={control}
          questions={questions}
          name={`answers.${plan.vehicleId}`}
        />
      </Section>
    );
  });
  return <>{groups}</>;
}
