import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import Button from "@/components/Button";
import LocationPermission from "@/components/Gps/LocationPermission";
import LoggingTrouble from "@/components/Gps/LocationStatus/logging-trouble";
import Row from "@/components/Row";
import Screen from "@/components/Screen";
import { useText } from "@/locales/en/location";
import { isAllowed, useTracking } from "@/stores/tracking";
import { useWorkset } from "@/stores/workset";
import { noticeAnswerOf } from "@/sync/gps/duty";
import OwnTrails from "./own-trails";
import TrackingNotice from "./tracking-notice";
import { recordAnswer } from "./tracking-notice/record-answer";

export default function Location(): ReactNode {
  const t = useText();
  const navigation = useNavigation();
  const noticeAnswer = useWorkset(noticeAnswerOf);
  const allowed = useTracking((tracking) => isAllowed(tracking.permission));
  const variant = allowed && noticeAnswer === "accepted" ? "primary" : "secondary";
  const noticeFirst = noticeAnswer === "unanswered";

  const answers = (
    <Row gap="md">
      <Button
        label={t("notice.decline")}
        variant="secondary"
        size="large"
        grow
        onPress={() => recordAnswer(false)}
      />
      <Button label={t("notice.accept")} size="large" grow onPress={() => recordAnswer(true)} />
    </Row>
  );
  const onward = (
    <Button
      label={t("continue")}
      size="large"
      variant={variant}
      onPress={() => navigation.goBack()}
    />
  );

  return (
    <Screen
      // Once the notice is answered, the page starts again from its top.
      key={String(noticeFirst)}
      title={t("title")}
      width="form"
      footer={noticeFirst ? answers : onward}
    >
      <LoggingTrouble />
      {noticeFirst && <TrackingNotice />}
      <LocationPermission />
      {!noticeFirst && <TrackingNotice />}
      <OwnTrails />
    </Screen>
  );
}
