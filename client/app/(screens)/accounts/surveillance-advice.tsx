import type { ReactNode } from "react";
import Card from "@/components/Card";
import Facts from "@/components/Facts";
import Text from "@/components/Text";
import { useText } from "@/locales/en/gps-office";

const STATES = ["nsw", "act", "vic", "other"] as const;

/** What an admin must do under workplace surveillance law before drivers are tracked. */
export default function SurveillanceAdvice(): ReactNode {
  const t = useText();
  return (
    <Card title={t("advice.title")}>
      <Text tone="neutral">{t("advice.intro")}</Text>
      <Facts
        items={STATES.map((state) => ({
          label: t(`advice.states.${state}`),
          value: t(`advice.${state}`),
        }))}
      />
      <Text size="caption" tone="muted">
        {t("advice.caveat")}
      </Text>
    </Card>
  );
}
