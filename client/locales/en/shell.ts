import { defineText } from "@/locales/i18n";

export const { useText, t } = defineText("shell", {
  appName: "Transport Job Dispatch",
  pageTitle: "{{title}} · Transport Job Dispatch",
  opening: "Opening",
  menu: "Main",
  group: { operations: "Operations", compliance: "Compliance", firm: "Set-up" },
  area: { label: "Working as", driver: "Drive", office: "Office" },
  crash: {
    title: "This screen didn't open",
    message: "Everything you saved is safe. Check your connection, then reload.",
    reload: "Reload",
  },
});
