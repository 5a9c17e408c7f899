import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import Button from "@/components/Button";
import LocationPermission from "@/components/LocationPermission";
import LoggingTrouble from "@/components/LocationStatus/logging-trouble";
import Screen from "@/components/Screen";
import TrackingNotice from "@/components/TrackingNotice";
import { useText } from "@/locales/en/location";
import { isAllowed, useTracking } from "@/stores/tracking";
import { useWorkset } from "@/stores/workset";
import { noticeStanding } from "@/sync/gps/duty";
import OwnTrails from "./own-trails";

export default function Location(): ReactNode {
  const t = useText();
  const navigation = useNavigation();
  const standing = useWorkset(noticeStanding);
  const allowed = useTracking((tracking) => isAllowed(tracking.permission));
  const variant = allowed && standing === "accepted" ? "primary" : "secondary";
  const noticeFirst = standing === "unanswered";
  return (
    <Screen
      title={t("title")}
      width="form"
      footer={
        <Button
          label={t("continue")}
          size="large"
          variant={variant}
          onPress={() => navigation.goBack()}
        />
      }
    >
      <LoggingTrouble />
      {noticeFirst && <TrackingNotice />}
      <LocationPermission />
      {!noticeFirst && <TrackingNotice />}
      <OwnTrails />
    </Screen>
  );
}
