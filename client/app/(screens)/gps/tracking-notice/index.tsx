import { NOTICE_VERSION } from "@tjd/core/gps/tracking";
import { formatDateTime } from "@tjd/core/time/format";
import type { ReactNode } from "react";
import Accordion from "@/components/Accordion";
import Button from "@/components/Button";
import Card from "@/components/Card";
import Stack from "@/components/Stack";
import Text from "@/components/Text";
import { saveFile } from "@/device/sharing";
import { useTimeText } from "@/hooks/time/use-time-text";
import { useText } from "@/locales/en/location";
import { confirm } from "@/stores/questions";
import { useWorkset } from "@/stores/workset";
import { noticeAnswerOf } from "@/sync/gps/duty";
import { recordAnswer } from "./record-answer";

const PARTS = ["what", "how", "when", "who", "choice"] as const;

/** The notice that a driver accepts before any logging. Once accepted, it folds away. */
export default function TrackingNotice(): ReactNode {
  const t = useText();
  const times = useTimeText();
  const noticeAnswer = useWorkset(noticeAnswerOf);
  const { organisation, user, tracking } = useWorkset((workset) => workset);

  const title = t("notice.title");
  const from = t("notice.from", {
    firm: organisation.name,
    name: user.name,
    version: NOTICE_VERSION,
  });
  const parts = PARTS.map((part) => [t(`notice.${part}.title`), t(`notice.${part}.body`)] as const);
  const answered =
    noticeAnswer !== "unanswered" && tracking.notice
      ? t(`notice.${noticeAnswer}`, {
          when: formatDateTime(times.zone, Date.parse(tracking.notice.at)),
        })
      : t("notice.unanswered");

  async function withdraw(): Promise<void> {
    const question = { title: t("notice.withdrawTitle"), message: t("notice.withdrawBody") };
    if (await confirm({ ...question, confirmLabel: t("notice.withdraw"), danger: true }))
      await recordAnswer(false);
  }

  function saveCopy(): Promise<void> {
    const paragraphs = [title, from, ...parts.map((part) => part.join("\n")), answered];
    return saveFile(`${paragraphs.join("\n\n")}\n`, `${title}.txt`, "text/plain");
  }

  const wording = (
    <>
      <Text tone="muted">{from}</Text>
      {parts.map(([heading, body]) => (
        <Stack key={heading} gap="xs">
          <Text weight="semibold">{heading}</Text>
          <Text tone="neutral">{body}</Text>
        </Stack>
      ))}
      {noticeAnswer !== "unanswered" && (
        <Text weight="semibold" tone={noticeAnswer === "accepted" ? "success" : "warning"}>
          {answered}
        </Text>
      )}
    </>
  );
  const save = <Button label={t("notice.save")} icon="print" variant="quiet" onPress={saveCopy} />;

  if (noticeAnswer === "accepted") {
    return (
      <Accordion title={t("notice.acceptedLabel")} icon="verified-user">
        {wording}
        {save}
        <Button label={t("notice.withdraw")} variant="secondary" onPress={withdraw} />
      </Accordion>
    );
  }
  return (
    <Card variant="outlined" title={title}>
      {wording}
      {noticeAnswer === "declined" && (
        <Button label={t("notice.accept")} size="large" onPress={() => recordAnswer(true)} />
      )}
      {save}
    </Card>
  );
}
