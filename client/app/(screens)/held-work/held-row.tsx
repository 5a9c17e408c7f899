import { useNavigation } from "@react-navigation/native";
import type { HeldRecord } from "@tjd/core/contracts/held-work";
import { refusedContents, refusedTitle } from "@tjd/core/refused-records/contents";
import type { ReactElement } from "react";
import Button from "@/components/Button";
import Facts from "@/components/Facts";
import FeedRow from "@/components/FeedRow";
import FileThumbs from "@/components/Media/FileThumbs";
import Pill from "@/components/Pill";
import Row from "@/components/Row";
import Text from "@/components/Text";
import { useFirmZone } from "@/hooks/time/use-firm-zone";
import { useTimeText } from "@/hooks/time/use-time-text";
import { useText } from "@/locales/en/held-work";
import { dotted } from "@/utils/dotted";
import { accept, setAside } from "./decisions";

const TONES = { accepted: "success", set_aside: "neutral", refused: "warning" } as const;
const SMALL = { variant: "secondary", size: "small", fit: true } as const;

export default function HeldRow({ record }: { record: HeldRecord }): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const zone = useFirmZone();
  const { dateTime } = useTimeText();
  const { decision, jobId, fileKeys } = record;
  const title = refusedTitle(record);
  const times = t("times", { at: dateTime(record.at), arrived: dateTime(record.receivedAt) });
  return (
    <FeedRow title={title} time={dotted([decision && record.userName, times])}>
      {decision && (
        <Row wrap>
          <Pill label={t(`outcome.${decision.outcome}`)} tone={TONES[decision.outcome]} />
          <Text size="caption" tone="muted">
            {dotted([decision.byName, dateTime(decision.at)])}
          </Text>
        </Row>
      )}
      {record.afterAccessEnded && (
        <Row>
          <Pill label={t("afterAccessEnded")} tone="warning" />
        </Row>
      )}
      {decision?.reason ? <Text>{decision.reason}</Text> : null}
      <Facts items={refusedContents(record, zone)} />
      {fileKeys.length > 0 && <FileThumbs label={title} files={fileKeys} small />}
      <Row wrap>
        {!decision && <Button {...SMALL} label={t("accept")} onPress={() => accept([record])} />}
        {!decision && (
          <Button {...SMALL} label={t("setAside")} onPress={() => setAside([record])} />
        )}
        {jobId !== null && !record.jobMissing && (
          <Button
            {...SMALL}
            label={t("openJob")}
            onPress={() => navigation.navigate("OfficeJob", { jobId })}
          />
        )}
      </Row>
    </FeedRow>
  );
}
