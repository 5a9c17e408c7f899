import { setStringAsync } from "expo-clipboard";
import type { ReactElement } from "react";
import Button from "@/components/Button";
import Card from "@/components/Card";
import Sheet from "@/components/Sheet";
import Text from "@/components/Text";
import { webAddress } from "@/config/web-address";
import { useTimeText } from "@/hooks/time/use-time-text";
import { useText } from "@/locales/en/accounts-office";
import { toast } from "@/stores/toast";

/** A single-use code that an admin passes on by hand, as no mail is sent. */
export interface HandOver {
  title: string;
  code: string;
  /** The app's path that takes the code. */
  path: string;
  expiresAt: string;
}

const inFours = (code: string): string => code.replace(/(\w{4})(?=\w)/g, "$1-");

export default function HandOverSheet({
  handOver,
  onClose,
}: {
  handOver: HandOver;
  onClose: () => void;
}): ReactElement {
  const t = useText();
  const { dateTime } = useTimeText();
  const link = webAddress(handOver.path);

  async function copy(): Promise<void> {
    if (await setStringAsync(link)) toast.success(t("handOver.copied"));
    else toast.warning(t("handOver.notCopied"));
  }

  const buttons = (
    <>
      <Button label={t("handOver.copy")} icon="content-copy" onPress={copy} />
      <Button label={t("handOver.done")} variant="quiet" onPress={onClose} />
    </>
  );
  return (
    <Sheet open title={handOver.title} onClose={onClose} footer={buttons}>
      <Text>{t("handOver.message", { until: dateTime(handOver.expiresAt) })}</Text>
      <Card>
        <Text size="caption" tone="muted">
          {t("handOver.code")}
        </Text>
        <Text size="display" selectable testID="code">
          {inFours(handOver.code)}
        </Text>
        <Text size="caption" tone="muted">
          {t("handOver.link")}
        </Text>
        <Text selectable testID="link">
          {link}
        </Text>
      </Card>
    </Sheet>
  );
}
