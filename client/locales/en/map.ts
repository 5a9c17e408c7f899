import { defineText } from "@/locales/i18n";

export const { useText, t } = defineText("map", {
  zoomIn: "Zoom in",
  zoomOut: "Zoom out",
  fit: "Show everything",
  metres: "{{metres}} m",
  km: "{{km}} km",
  andMore: "{{name}} +{{count}}",
  streetsFailed: "Streets did not load. Positions are still drawn to scale.",
});
