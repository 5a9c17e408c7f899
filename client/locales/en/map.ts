import { defineText } from "@/config/i18n";

export const { useText, t } = defineText("map", {
  zoomIn: "Zoom in",
  zoomOut: "Zoom out",
  fit: "Show everything",
  metres: "{{metres}} m",
  km: "{{km}} km",
  andMore: "{{name}} +{{count}}",
  streetsFailed: "Streets did not load. Positions are still drawn to scale.",
  places: {
    label: "Map of the pickup and drop",
    pickup: "Pickup",
    drop: "Drop",
    you: "You",
    truck: "Truck",
    place: "{{role}}: {{address}}",
    noCoordinates: "No coordinates",
    apart: "{{km}} km apart in a straight line",
  },
});
