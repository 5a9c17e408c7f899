import { currentShift } from "@tjd/core/shifts/states";
import type { ReactNode } from "react";
import Button from "@/components/Button";
import Notice from "@/components/Notice";
import Row from "@/components/Row";
import Sheet from "@/components/Sheet";
import Text from "@/components/Text";
import { useText } from "@/locales/en/sync";
import { useSyncState } from "@/stores/engine";
import { useSyncStatus } from "@/stores/outbox";
import { signOut } from "@/stores/session";

export interface SignOutSheetProps {
  visible: boolean;
  onClose: () => void;
}

export default function SignOutSheet({ visible, onClose }: SignOutSheetProps): ReactNode {
  const t = useText();
  const { pending } = useSyncStatus();
  const shift = useSyncState(({ workset }) => workset && currentShift(workset.shifts));
  const warned = pending > 0 || shift !== null;

  async function leave(): Promise<void> {
    await signOut();
    onClose();
  }

  return (
    <Sheet
      open={visible}
      title={t("signOut.title")}
      onClose={onClose}
      footer={
        <Row gap="md">
          <Button label={t("signOut.cancel")} variant="secondary" grow onPress={onClose} />
          <Button label={t("signOut.confirm")} variant="danger" grow onPress={leave} />
        </Row>
      }
    >
      {shift && (
        <Notice tone="warning" title={t("signOut.onShift")} message={t("signOut.onShiftEffect")} />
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
