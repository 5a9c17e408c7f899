import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import Card from "@/components/Card";
import { adviceFor } from "@/components/Gps/LocationPermission/advice";
import Icon from "@/components/Icon";
import Notice from "@/components/Notice";
import Row from "@/components/Row";
import Stack from "@/components/Stack";
import Text from "@/components/Text";
import { useText } from "@/locales/en/location";
import { useText as useTrackingText } from "@/locales/en/tracking";
import { useTracking } from "@/stores/tracking";
import { useWorkset } from "@/stores/workset";
import { noticeAnswerOf } from "@/sync/gps/duty";
import LoggingTrouble from "./logging-trouble";
import { useLocationPrompt } from "./use-location-prompt";

/** For Driver home: whether location is being logged, and the way to the settings. */
export default function LocationStatus(): ReactNode {
  const t = useText();
  const trackingText = useTrackingText();
  const navigation = useNavigation();
  const { permission, state, faulty } = useTracking();
  const noticeAnswer = useWorkset(noticeAnswerOf);
  useLocationPrompt();

  const open = (): void => navigation.navigate("Location");
  const readNotice = { label: t("status.readNotice"), onPress: open };
  const noGps = { tone: "warning", icon: "location-off", title: t("status.noGps") } as const;

  if (state === "elsewhere" || (faulty && state !== null)) return <LoggingTrouble />;
  if (state === "notice_not_accepted") {
    return <Notice {...noGps} message={t("status.noticeNotAccepted")} action={readNotice} />;
  }
  if (state === "permission_off") {
    return (
      <Notice
        {...noGps}
        message={t("status.permissionOff")}
        action={{ label: t("settings"), onPress: open }}
      />
    );
  }
  if (noticeAnswer === "unanswered") {
    return (
      <Notice
        tone="info"
        icon="location-on"
        title={t("status.noticeDue")}
        message={t("status.noticeDueBody")}
        action={readNotice}
      />
    );
  }

  const look =
    state === "logging"
      ? ({ icon: "my-location", tone: "brand", title: trackingText("logging") } as const)
      : state === "no_fix"
        ? ({ icon: "location-searching", tone: "warning", title: t("status.searching") } as const)
        : ({ icon: "location-disabled", tone: "neutral", title: t("status.off") } as const);
  const [advice] = permission && state !== null ? adviceFor(permission) : [];

  return (
    <Card tone={look.tone} onPress={open}>
      <Row gap="md">
        <Icon name={look.icon} tone={look.tone} />
        <Stack gap="xs" grow>
          <Text size="lead" weight="semibold" tone={look.tone}>
            {look.title}
          </Text>
          {permission && (
            <Text size="caption" tone="muted">
              {t("levelLine", { level: t(`level.${permission.level}`) })}
            </Text>
          )}
          {advice && (
            <Text size="caption" tone="warning">
              {t(`advice.${advice}`)}
            </Text>
          )}
        </Stack>
        <Icon name="settings" tone="muted" />
      </Row>
    </Card>
  );
}
