import { formatKg } from "@tjd/core/fields/numbers";
import type { ReactNode } from "react";
import Meter from "@/components/Meter";
import Pill from "@/components/Pill";
import Row from "@/components/Row";
import Text from "@/components/Text";
import { useText } from "@/locales/en/loads";

interface PayloadMeterProps {
  onBoardKg: number;
  limitKg: number | null;
}

export default function PayloadMeter({ onBoardKg, limitKg }: PayloadMeterProps): ReactNode {
  const t = useText();
  if (limitKg === null) {
    return (
      <Row justify="between" wrap>
        <Text tone="neutral" numeric>{`${t("weight.onBoard")}: ${formatKg(onBoardKg)}`}</Text>
        <Pill tone="neutral" label={t("weight.noLimit")} />
      </Row>
    );
  }
  return (
    <Meter
      label={t("weight.onBoard")}
      value={onBoardKg}
      max={limitKg}
      tone={onBoardKg > limitKg ? "danger" : "brand"}
      status={t("weight.ofLimit", { weight: formatKg(onBoardKg), limit: formatKg(limitKg) })}
    />
  );
}
