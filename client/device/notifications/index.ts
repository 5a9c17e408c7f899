import { SECOND } from "@tjd/core/time/units";
import Constants from "expo-constants";
import { ActivityAction, startActivityAsync } from "expo-intent-launcher";
import { openSettings } from "expo-linking";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { records } from "@/device/storage";
import { t } from "@/locales/en/fatigue-warnings";
import type { LocalNotice, LocalNotifications, NoticePermission } from "./types";

const channelId = "break-warnings";
const VIBRATION_MS = [0, 600, 200, 600];
const ANDROID_12 = 31;
const HANDED_OVER = "notifications:handed-over";
const FIRED_KEPT = 8;

// Without a handler, nothing shows while the app is on screen.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function createChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(channelId, {
    name: t("channel"),
    importance: Notifications.AndroidImportance.MAX,
    enableVibrate: true,
    vibrationPattern: VIBRATION_MS,
  });
}

function schedule(
  { key, title, body }: LocalNotice,
  trigger: Notifications.NotificationTriggerInput,
): Promise<string> {
  const content = { title, body, sound: true, vibrate: VIBRATION_MS };
  return Notifications.scheduleNotificationAsync({ identifier: key, content, trigger });
}

/** The keys of notices that the system has fired or is about to. */
async function handedOver(): Promise<string[]> {
  return (await records.read<string[]>(HANDED_OVER)) ?? [];
}

/** Android lets the driver turn off this one kind of notice, which the permission does not show. */
async function isChannelOff(): Promise<boolean> {
  if (Platform.OS !== "android") return false;
  const channel = await Notifications.getNotificationChannelAsync(channelId);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function permission(): Promise<NoticePermission> {
  const { granted, status, canAskAgain } = await Notifications.getPermissionsAsync();
  // From Android 13, `granted` stays true when notifications are off: only `status` says so.
  if (granted) return status === "denied" || (await isChannelOff()) ? "denied" : "granted";
  return canAskAgain ? "unasked" : "denied";
}

const hasExactAlarmSetting = Platform.OS === "android" && Platform.Version >= ANDROID_12;

export const notifications: LocalNotifications = {
  permission,
  async allow() {
    // Android 13 shows its prompt only once a channel exists.
    await createChannel();
    if ((await permission()) === "denied") await openSettings();
    else await Notifications.requestPermissionsAsync();
  },
  openExactAlarmSetting: hasExactAlarmSetting
    ? () =>
        startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
          data: `package:${Constants.expoConfig?.android?.package}`,
        })
    : null,
  async notifyNow(notice) {
    if (notice.key && (await handedOver()).includes(notice.key)) return;
    await createChannel();
    await schedule(notice, { channelId });
  },
  async reschedule(notices) {
    await createChannel();
    const waiting = await Notifications.getAllScheduledNotificationsAsync();
    const fired = (await handedOver()).filter(
      (key) => !waiting.some(({ identifier }) => identifier === key),
    );
    await Notifications.cancelAllScheduledNotificationsAsync();
    // An interval, not a date: the device's clock may differ from the one that records use.
    const type = Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL;
    for (const notice of notices) {
      await schedule(notice, { type, channelId, seconds: Math.ceil(notice.inMs / SECOND) });
    }
    await records.write(HANDED_OVER, [
      ...fired.slice(-FIRED_KEPT),
      ...notices.map(({ key }) => key),
    ]);
  },
};
