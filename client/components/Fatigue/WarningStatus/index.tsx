import { useEffect, useState, type ReactNode } from "react";
import IconText from "@/components/IconText";
import Notice from "@/components/Notice";
import { notifications } from "@/device/notifications";
import { records } from "@/device/storage";
import { useText } from "@/locales/en/fatigue-warnings";
import { allowBreakWarnings } from "@/stores/break-warnings";
import { reportFault } from "@/stores/engine";
import { useFatigue } from "@/stores/fatigue";

const ALARM_SETTING_SEEN = "break-warning:alarm-setting-seen";

/** Android does not let the app read this setting, so the driver is asked to look at it once. */
function ExactAlarmNotice({
  open,
  once,
}: {
  open: () => Promise<unknown>;
  once?: boolean;
}): ReactNode {
  const t = useText();
  const [seen, setSeen] = useState(true);
  useEffect(() => {
    records
      .read<boolean>(ALARM_SETTING_SEEN)
      .then((stored) => setSeen(stored === true), reportFault);
  }, []);
  if (once && seen) return null;

  async function check(): Promise<void> {
    await open();
    await records.write(ALARM_SETTING_SEEN, true);
    setSeen(true);
  }
  return (
    <Notice
      tone={seen ? "neutral" : "warning"}
      icon="alarm"
      message={t("exact")}
      action={{ label: t("exactAction"), onPress: check }}
    />
  );
}

/** There is no fix for this one, so it need not stand above the day's jobs. */
export function BrowserWarning(): ReactNode {
  const t = useText();
  if (useFatigue((state) => state.permission) !== "browser") return null;
  return (
    <IconText icon="notifications-none" size="caption" tone="muted">
      {t("browser")}
    </IconText>
  );
}

/** Says whether break warnings can fire on this device, and offers the fix. */
export default function WarningStatus({ problemsOnly }: { problemsOnly?: boolean }): ReactNode {
  const t = useText();
  const permission = useFatigue((state) => state.permission);
  const { openExactAlarmSetting } = notifications;
  if (permission === null) return null;
  if (permission === "browser") return problemsOnly ? null : <BrowserWarning />;
  if (permission !== "granted") {
    return (
      <Notice
        tone="warning"
        icon="notifications-off"
        title={t("offTitle")}
        message={t("off")}
        action={{ label: t("allow"), onPress: allowBreakWarnings }}
      />
    );
  }
  return (
    <>
      {!problemsOnly && <IconText icon="notifications-active">{t("on")}</IconText>}
      {openExactAlarmSetting && (
        <ExactAlarmNotice open={openExactAlarmSetting} once={problemsOnly} />
      )}
    </>
  );
}
