import { shiftsApi, type Shift } from "@tjd/core/contracts/shifts";
import type { ReactElement } from "react";
import Button from "@/components/Button";
import { writeToServer } from "@/hooks/server/writes";
import { t as shiftText } from "@/locales/en/shifts";
import { useText } from "@/locales/en/shifts-office";
import { askReason } from "@/stores/questions";
import { toast } from "@/stores/toast";

interface OverrideButtonProps {
  shift: Shift;
}

/** Lets the office open a blocked shift, with a note. */
export default function OverrideButton({ shift }: OverrideButtonProps): ReactElement {
  const t = useText();
  const title = t("blocked.overrideFor", { name: shift.driverName });

  const ask = (): void =>
    void askReason({
      title,
      message: shiftText("override.means"),
      label: shiftText("override.note"),
      confirmLabel: t("blocked.override"),
      danger: true,
      async onSubmit(note) {
        await writeToServer(shiftsApi.override, {
          body: { shiftId: shift.id, checkId: shift.checkId, note },
        });
        toast.success(t("blocked.done"));
      },
    });

  return (
    <Button
      variant="secondary"
      size="small"
      icon="lock-open"
      label={t("blocked.override")}
      accessibilityLabel={title}
      onPress={ask}
      fit
    />
  );
}
