import type { ReactNode } from "react";
import Button from "@/components/Button";
import Card from "@/components/Card";
import InductionPill from "@/components/Inductions/InductionPill";
import Notice from "@/components/Notice";
import Screen from "@/components/Screen";
import Text from "@/components/Text";
import type { OwnInduction } from "@/hooks/inductions/use-own-inductions";
import { useText } from "@/locales/en/inductions";
import { syncNow } from "@/stores/outbox";
import { dotted } from "@/utils/dotted";
import { contentsText, validityText } from "./induction-text";
import Outcome from "./outcome";
import OwnFiles from "./own-files";
import ReplaceFiles from "./replace-files";

interface OverviewProps extends OwnInduction {
  /** A redo was ordered while the driver was part of the way through. */
  isSetAside: boolean;
  onStart(): void;
}

export default function Overview({
  induction,
  progress,
  latest,
  isSetAside,
  onStart,
}: OverviewProps): ReactNode {
  const t = useText();
  const { validity, underWay } = progress;
  if (latest && underWay === "files_rejected") return <ReplaceFiles record={latest} />;

  const isWaiting = underWay === "pending" || underWay === "marking";
  const action = underWay ? "retake" : progress.expiresAt ? "renew" : "start";
  const labels = [
    latest?.enteredByOffice && t("enteredByOffice"),
    latest?.reviews.at(-1)?.selfApproved && t("selfApproved"),
  ];
  return (
    <Screen
      title={t("one")}
      width="form"
      onRefresh={syncNow}
      footer={
        isWaiting ? undefined : (
          <Button
            label={t(action)}
            size="large"
            variant={validity === "current" && !underWay ? "secondary" : "primary"}
            onPress={onStart}
          />
        )
      }
    >
      {isSetAside && <Notice tone="warning" title={t("newerTitle")} message={t("newerRedo")} />}
      <Card
        variant="outlined"
        title={induction.title}
        right={<InductionPill progress={progress} />}
      >
        {progress.expiresAt ? (
          <Text size="lead" weight="semibold">
            {dotted([validityText(progress), ...labels])}
          </Text>
        ) : null}
        {validity === "redo" && !isSetAside && !underWay && <Text>{t("redo")}</Text>}
        <Text tone="neutral">{contentsText(induction)}</Text>
        {!latest && <Text tone="muted">{t("worksOffline")}</Text>}
      </Card>
      {latest && <Outcome record={latest} />}
      {latest && <OwnFiles record={latest} />}
    </Screen>
  );
}
