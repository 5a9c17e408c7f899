import type { OwnShift } from "@tjd/core/contracts/shifts";
import { currentShift } from "@tjd/core/shifts/states";
import { useState, type ReactNode } from "react";
import Button from "@/components/Button";
import ButtonPair from "@/components/ButtonPair";
import Notice from "@/components/Notice";
import Sheet from "@/components/Sheet";
import EndShiftSheet from "@/components/Shifts/EndShiftSheet";
import Text from "@/components/Text";
import { useText } from "@/locales/en/sync";
import { useSyncState } from "@/stores/engine";
import { useSyncStatus } from "@/stores/outbox";
import { signOut } from "@/stores/session";
import { flagSignOut } from "@/stores/tracking";

interface SignOutSheetProps {
  visible: boolean;
  onClose: () => void;
}

export default function SignOutSheet({ visible, onClose }: SignOutSheetProps): ReactNode {
  const t = useText();
  const { pending } = useSyncStatus();
  const shift = useSyncState(({ workset }) => workset && currentShift(workset.shifts));
  const [ending, setEnding] = useState<OwnShift | null>(null);
  const warned = pending > 0 || shift !== null;

  async function leave(): Promise<void> {
    if (shift) await flagSignOut();
    await signOut();
    onClose();
  }

  if (ending) return <EndShiftSheet shift={ending} onClose={() => setEnding(null)} />;
  return (
    <Sheet
      open={visible}
      title={t("signOut.title")}
      onClose={onClose}
      footer={
        <ButtonPair>
          <Button label={t("signOut.cancel")} variant="secondary" onPress={onClose} />
          <Button label={t("signOut.confirm")} variant="danger" onPress={leave} />
        </ButtonPair>
      }
    >
      {shift && (
        <Notice
          tone="warning"
          title={t("signOut.onShift")}
          message={t("signOut.onShiftEffect")}
          action={{ label: t("signOut.endShift"), onPress: () => setEnding(shift) }}
        />
      )}
      {pending > 0 && (
        <Notice
          tone="warning"
          icon="cloud-upload"
          title={t("signOut.unsent", { count: pending })}
          message={t("signOut.unsentKept")}
        />
      )}
      {!warned && <Text size="lead">{t("signOut.plain")}</Text>}
    </Sheet>
  );
}
