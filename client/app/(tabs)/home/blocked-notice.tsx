import { useNavigation } from "@react-navigation/native";
import type { ReadBackProof } from "@tjd/core/contracts/read-back";
import type { OwnShift } from "@tjd/core/contracts/shifts";
import { formatPhone } from "@tjd/core/fields/identifiers";
import { failedTrailers } from "@tjd/core/shifts/blocks";
import type { Block } from "@tjd/core/shifts/gate";
import { openURL } from "expo-linking";
import { useState, type ReactElement } from "react";
import Button from "@/components/Button";
import Card from "@/components/Card";
import Icon from "@/components/Icon";
import ReadBackSheet from "@/components/ReadBack/ReadBackSheet";
import Row from "@/components/Row";
import ShiftBlocks from "@/components/Shifts/ShiftBlocks";
import Text from "@/components/Text";
import { nowIso } from "@/device/clock";
import { newId } from "@/device/ids";
import { useFastPull } from "@/hooks/sync/use-fast-pull";
import { useText } from "@/locales/en/shifts";
import { enqueue, useQueued } from "@/stores/outbox";
import { askReason } from "@/stores/questions";
import { useWorkset } from "@/stores/workset";
import { overrideShift, startShift, swapTrailers } from "@/sync/operations/shifts";
import DropTrailer from "./drop-trailer";

export default function BlockedNotice({ shift }: { shift: OwnShift }): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const phone = useWorkset((workset) => workset.organisation.phone);
  const soleDecider = useWorkset((workset) => workset.soleDecider);
  const checks = [...useQueued(startShift), ...useQueued(swapTrailers)];
  const [isReadingBack, setReadingBack] = useState(false);
  useFastPull(true);

  const { id: shiftId, checkId } = shift;
  const isUnsent = checks.some(
    ({ payload, state }) => payload.id === checkId && (state === "waiting" || state === "failed"),
  );
  const override = (
    grounds: { note: string; blocks: Block[] } | { proof: ReadBackProof },
  ): Promise<unknown> =>
    enqueue(
      overrideShift,
      { id: newId(), shiftId, checkId, at: nowIso(), ...grounds },
      t("blocked.queued"),
    );
  const overrideOwn = (): unknown =>
    askReason({
      title: t("blocked.selfTitle"),
      message: t("override.means"),
      label: t("override.note"),
      confirmLabel: t("blocked.selfConfirm"),
      danger: true,
      onSubmit: (note) => override({ note, blocks: shift.blocks }),
    });

  return (
    <Card variant="outlined" tone="danger">
      <Row gap="sm">
        <Icon name="block" tone="danger" />
        <Text size="heading" weight="semibold" tone="danger" role="alert" grow>
          {t("blocked.title")}
        </Text>
      </Row>
      <ShiftBlocks blocks={shift.blocks} />
      {soleDecider ? (
        <Button
          variant="secondary"
          icon="lock-open"
          label={t("blocked.self")}
          onPress={() => void overrideOwn()}
        />
      ) : (
        <>
          <Text weight="semibold">{t(isUnsent ? "blocked.notTold" : "blocked.told")}</Text>
          {phone !== "" && (
            <Button
              variant="secondary"
              icon="call"
              label={t("blocked.call", { phone: formatPhone(phone) })}
              onPress={() => openURL(`tel:${phone}`)}
            />
          )}
          <Button
            variant="secondary"
            icon="dialpad"
            label={t("blocked.code")}
            onPress={() => setReadingBack(true)}
          />
        </>
      )}
      {failedTrailers(shift).map((id) => (
        <DropTrailer key={id} shift={shift} trailerId={id} />
      ))}
      <Button
        variant="secondary"
        icon="swap-horiz"
        label={t("blocked.otherVehicle")}
        onPress={() => navigation.navigate("ShiftChecklist")}
      />
      <ReadBackSheet
        open={isReadingBack}
        purpose="shift"
        subjectId={checkId}
        onAccepted={(proof) => override({ proof })}
        onClose={() => setReadingBack(false)}
      />
    </Card>
  );
}
