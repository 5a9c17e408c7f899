import { CommonActions, useNavigation } from "@react-navigation/native";
import type { Alert } from "@tjd/core/contracts/alerts";
import { MINUTE } from "@tjd/core/time/units";
import type { ReactElement, ReactNode } from "react";
import FeedRow from "@/components/FeedRow";
import Pill from "@/components/Pill";
import Row from "@/components/Row";
import Text from "@/components/Text";
import { lookOfAlert, titleOfAlert } from "@/hooks/alerts/alert-look";
import { useArea } from "@/hooks/navigation/use-area";
import { useTimeText } from "@/hooks/time/use-time-text";
import { useText } from "@/locales/en/alerts";
import { subjectOf } from "./subject";

/** A longer delay than this is worth showing, as when a phone had no signal. */
const LATE_MS = 2 * MINUTE;

interface AlertRowProps {
  alert: Alert;
  unread?: boolean;
  right?: ReactNode;
  onOpened?: () => void;
}

export default function AlertRow({ alert, unread, right, onOpened }: AlertRowProps): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const { area, canOpen } = useArea();
  const { dateTime } = useTimeText();
  const { occurredAt, createdAt, acknowledgedAt, acknowledgedByName, resolution } = alert;
  const subject = subjectOf(alert, area);
  const open =
    subject && canOpen(subject.name)
      ? () => {
          navigation.dispatch(CommonActions.navigate(subject.name, subject.params));
          onOpened?.();
        }
      : undefined;
  const happened = dateTime(occurredAt);
  const isLate = Date.parse(createdAt) - Date.parse(occurredAt) > LATE_MS;

  return (
    <FeedRow
      {...lookOfAlert(alert)}
      title={titleOfAlert(alert)}
      body={alert.message}
      time={isLate ? t("arrivedLate", { happened, arrived: dateTime(createdAt) }) : happened}
      unread={unread}
      right={right}
      onPress={open}
    >
      {resolution && (
        <Row>
          <Pill label={resolution} tone="neutral" />
        </Row>
      )}
      {acknowledgedAt && acknowledgedByName && (
        <Text size="caption" tone="muted">
          {t("acknowledged", { name: acknowledgedByName, when: dateTime(acknowledgedAt) })}
        </Text>
      )}
    </FeedRow>
  );
}
