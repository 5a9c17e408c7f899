import type { ReactNode } from "react";
import Row from "@/components/Row";
import Stack from "@/components/Stack";
import Text from "@/components/Text";
import { useText } from "@/locales/en/location";

const STEPS = ["site", "allow", "device", "secure"] as const;

export default function BrowserSteps(): ReactNode {
  const t = useText();
  return (
    <Stack gap="md">
      <Text tone="muted">{t("steps.intro")}</Text>
      {STEPS.map((step, i) => (
        <Row key={step} align="start" gap="md">
          <Text size="lead" weight="bold" tone="brand" numeric>
            {i + 1}
          </Text>
          <Text size="lead" grow>
            {t(`steps.${step}`)}
          </Text>
        </Row>
      ))}
    </Stack>
  );
}
