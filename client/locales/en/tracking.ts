import { defineText } from "@/locales/i18n";

/** What logging says with no screen mounted. It loads with the app, so it is kept short. */
export const { useText, t } = defineText("tracking", {
  logging: "Location is being logged",
  systemNotice: "Logging stops when you end your shift.",
  moving: {
    title: "Your break is still running",
    body: "The vehicle has been moving for 3 minutes. If you are driving, end the break when it is safe to stop.",
  },
});
