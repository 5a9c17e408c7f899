import type { Trail } from "@tjd/core/contracts/gps";
import { MARKS } from "@tjd/core/gps/point";
import type { ReactNode } from "react";
import Card from "@/components/Card";
import Coverage from "@/components/Gps/ShiftCoverage/coverage";
import Row from "@/components/Row";
import Stack from "@/components/Stack";
import Text from "@/components/Text";
import { useText } from "@/locales/en/gps";

export default function TrailSummary({ trail }: { trail: Trail }): ReactNode {
  const t = useText();
  const figures = [
    [t("trail.distance"), t("km", { km: trail.distanceKm.toFixed(1) })],
    [t("trail.stops"), trail.stops.length],
    [t("trail.gaps"), trail.gaps.length],
    [t("trail.points"), trail.points.length],
  ] as const;
  const assumedKm = trail.gaps.reduce((sum, gap) => sum + gap.distanceKm, 0);
  const leftOut = MARKS.flatMap((mark) => {
    const count = trail.marked[mark];
    return count ? [t(`mark.${mark}`, { count })] : [];
  });

  return (
    <Card variant="outlined">
      <Row justify="between" gap="md" wrap>
        {figures.map(([label, figure]) => (
          <Stack key={label} gap="none">
            <Text size="title" numeric>
              {figure}
            </Text>
            <Text size="caption" tone="muted">
              {label}
            </Text>
          </Stack>
        ))}
      </Row>
      <Coverage {...trail} />
      {assumedKm >= 0.1 && (
        <Text size="caption" tone="muted">
          {t("trail.acrossGaps", { km: assumedKm.toFixed(1) })}
        </Text>
      )}
      {leftOut.length > 0 && (
        <Text size="caption" tone="muted">
          {t("trail.leftOut", { counts: leftOut.join(", ") })}
        </Text>
      )}
    </Card>
  );
}
