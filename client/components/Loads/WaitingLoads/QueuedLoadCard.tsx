import { useNavigation } from "@react-navigation/native";
import type { QueuedLoad } from "@tjd/core/contracts/loads";
import { formatKg } from "@tjd/core/fields/numbers";
import { changesMissed, failuresAtDock } from "@tjd/core/loads/failures";
import type { ReactNode } from "react";
import Card from "@/components/Card";
import IconText from "@/components/IconText";
import { failureText, missedText } from "@/components/Loads/load-text";
import FileThumbs from "@/components/Media/FileThumbs";
import Row from "@/components/Row";
import Text from "@/components/Text";
import { useTimeText } from "@/hooks/time/use-time-text";
import { useText as useLoadText } from "@/locales/en/loads";
import { useText } from "@/locales/en/loads-office";
import { dotted } from "@/utils/dotted";
import WaitPill from "./WaitPill";

const MOST_THUMBS = 3;
const MOST_FAILURES = 3;

export default function QueuedLoadCard({ load }: { load: QueuedLoad }): ReactNode {
  const t = useText();
  const loadText = useLoadText();
  const navigation = useNavigation();
  const { dateTime } = useTimeText();
  const { photoKeys } = load;
  const failures = failuresAtDock(load.failures);
  const missed = changesMissed(load.failures);
  const attempt = load.attempt > 1 && loadText("attempt", { number: load.attempt });

  return (
    <Card
      title={loadText("jobLine", { number: load.jobNumber, customer: load.customer })}
      tone={failures.length > 0 ? "danger" : undefined}
      right={
        load.state === "waiting" ? (
          <WaitPill since={load.receivedAt} />
        ) : (
          <Text size="caption" tone="muted">
            {dateTime(load.submittedAt)}
          </Text>
        )
      }
      onPress={() => navigation.navigate("LoadReview", { jobId: load.jobId })}
    >
      {failures.length === 0 ? (
        <IconText icon="check-circle" tone="success">
          {t("allPassed")}
        </IconText>
      ) : (
        failures.slice(0, MOST_FAILURES).map((failure, index) => (
          <IconText key={index} icon="error" tone="danger">
            {failureText(failure)}
          </IconText>
        ))
      )}
      {failures.length > MOST_FAILURES ? (
        <Text tone="danger">{t("andMore", { count: failures.length - MOST_FAILURES })}</Text>
      ) : null}
      {missed.length > 0 && (
        <IconText icon="edit" tone="warning">
          {missedText(missed)}
        </IconText>
      )}
      <IconText icon="local-shipping">
        {dotted([load.driverName, load.regos.join(" + "), formatKg(load.weightKg), attempt])}
      </IconText>
      <IconText icon="place">{load.pickupAddress}</IconText>
      <Row>
        <FileThumbs
          label={loadText("photos")}
          files={photoKeys.slice(0, MOST_THUMBS).map((key) => ({ key }))}
          small
        />
        {photoKeys.length > MOST_THUMBS ? (
          <Text tone="muted">{t("andMore", { count: photoKeys.length - MOST_THUMBS })}</Text>
        ) : null}
      </Row>
    </Card>
  );
}
