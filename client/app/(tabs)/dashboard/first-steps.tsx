import { useNavigation } from "@react-navigation/native";
import type { Dashboard } from "@tjd/core/contracts/dashboard";
import type { ReactNode } from "react";
import Card from "@/components/Card";
import FeedRow from "@/components/FeedRow";
import Meter from "@/components/Meter";
import Pill from "@/components/Pill";
import Stack from "@/components/Stack";
import { useArea } from "@/hooks/navigation/use-area";
import { useText } from "@/locales/en/dashboard";

const STEPS = [
  { step: "vehicle", icon: "local-shipping", screen: "Vehicles" },
  { step: "driver", icon: "person-add", screen: "People" },
  { step: "checklist", icon: "fact-check", screen: "Templates" },
  { step: "job", icon: "add-box", screen: "JobForm" },
] as const;

/** Goes once the firm can do a day's work. Its own checklist is optional. */
export default function FirstSteps({ has }: Pick<Dashboard, "has">): ReactNode {
  const t = useText();
  const navigation = useNavigation();
  const { canOpen } = useArea();
  const steps = STEPS.filter(({ screen }) => canOpen(screen));
  if (steps.every(({ step }) => has[step] || step === "checklist")) return null;

  const done = steps.filter(({ step }) => has[step]).length;
  return (
    <Card variant="outlined" title={t("steps.title")}>
      <Meter
        label={t("steps.title")}
        hideLabel
        value={done}
        max={steps.length}
        status={t("steps.progress", { done, total: steps.length })}
      />
      <Stack gap="none">
        {steps.map(({ step, icon, screen }) =>
          has[step] ? (
            <FeedRow
              key={step}
              icon="check-circle"
              tone="success"
              title={t(`steps.${step}`)}
              right={<Pill label={t("steps.done")} tone="success" />}
            />
          ) : (
            <FeedRow
              key={step}
              icon={icon}
              title={t(`steps.${step}`)}
              body={t(`steps.${step}Hint`)}
              onPress={() => navigation.navigate(screen)}
            />
          ),
        )}
      </Stack>
    </Card>
  );
}
