import { can } from "@tjd/core/access/roles";
import { shiftsApi, type Defect } from "@tjd/core/contracts/shifts";
import type { ReactElement } from "react";
import Button from "@/components/Button";
import Card from "@/components/Card";
import FileThumbs from "@/components/Media/FileThumbs";
import Pill from "@/components/Pill";
import Row from "@/components/Row";
import { defectText } from "@/components/Shifts/defect-text";
import Text from "@/components/Text";
import { writeToServer } from "@/hooks/server/writes";
import { useTimeText } from "@/hooks/time/use-time-text";
import { useText } from "@/locales/en/shifts-office";
import { askReason } from "@/stores/questions";
import { useUser } from "@/stores/session";
import { toast } from "@/stores/toast";
import { useFirm } from "@/stores/workset";

const TONES = { cleared: "success", critical: "danger", minor: "warning" } as const;

interface DefectCardProps {
  defect: Defect;
  onViewShift?: (shiftId: string) => void;
}

export default function DefectCard({ defect, onViewShift }: DefectCardProps): ReactElement {
  const t = useText();
  const { dateTime } = useTimeText();
  const mayClear = can(useUser(), "comply");
  const { vehicleRego: then, clearedAt, shiftId } = defect;
  // The workshop looks for the truck by the plate that it wears today.
  const today = useFirm((firm) => firm.vehicles.find(({ id }) => id === defect.vehicleId)?.rego);
  const rego = today && today !== then ? t("defects.renamed", { then, today }) : then;
  const text = defectText(defect);
  const state = clearedAt ? "cleared" : defect.critical ? "critical" : "minor";

  const askToClear = (): void =>
    void askReason({
      title: t("defects.clearTitle", { rego }),
      message: defect.critical ? t("defects.clearMeans", { text }) : text,
      label: t("defects.clearNote"),
      confirmLabel: t("defects.clear"),
      async onSubmit(clearedNote) {
        await writeToServer(shiftsApi.clearDefect, {
          params: { id: defect.id },
          body: { clearedNote },
        });
        toast.success(t("defects.clearedToast"));
      },
    });

  return (
    <Card title={rego} right={<Pill tone={TONES[state]} label={t(`defects.${state}`)} />}>
      <Text weight="semibold">{text}</Text>
      {defect.note !== "" && <Text>{defect.note}</Text>}
      {defect.photoKeys.length > 0 && <FileThumbs label={text} files={defect.photoKeys} small />}
      <Text size="caption" tone="muted">
        {t("defects.opened", { name: defect.openedByName, when: dateTime(defect.openedAt) })}
      </Text>
      {clearedAt && (
        <Text>
          {t("defects.clearedBy", {
            name: defect.clearedByName ?? "",
            when: dateTime(clearedAt),
            note: defect.clearedNote ?? "",
          })}
        </Text>
      )}
      <Row wrap>
        {mayClear && !clearedAt && (
          <Button
            variant="secondary"
            size="small"
            label={t("defects.clear")}
            accessibilityLabel={t("defects.clearFor", { rego, text })}
            onPress={askToClear}
            fit
          />
        )}
        {onViewShift && shiftId && (
          <Button
            variant="quiet"
            size="small"
            label={t("defects.viewShift")}
            onPress={() => onViewShift(shiftId)}
            fit
          />
        )}
      </Row>
    </Card>
  );
}
