import type { Tone } from "@/constants/theme";
import { t } from "@/locales/en/map";
import { boxesAlong, cluster, pinBox, placeLabel, type Bounds, type Cluster } from "./layout";
import type { MapLine, MapMarker } from "./types";
import { isInside, projector, type Size, type Viewport } from "./viewport";

export interface Pin extends Cluster<MapMarker> {
  title: string;
  detail: string | undefined;
  tone: Tone;
  /** Null where there is no room. The pin still reads out its name. */
  labelBox: Bounds | null;
}

// A cluster takes its worst member's colour, so it never hides trouble.
const WORST_FIRST: readonly Tone[] = ["danger", "warning", "neutral", "info", "brand", "success"];
const MOST_LABELS = 14;

/** An estimate: text cannot be measured before it is drawn, and what does not fit is cut short. */
function labelSize(title: string, detail: string | undefined, textScale: number): Size {
  const widest = Math.max(title.length * 6.7, (detail?.length ?? 0) * 5.9);
  return {
    width: Math.min(182, widest) * textScale + 18,
    height: (detail ? 32 : 16) * textScale + 10,
  };
}

/** Lays out the markers in view, the selected one and those in trouble first, so that nothing covers anything else. */
export function placePins(
  markers: readonly MapMarker[],
  selectedId: string | null,
  view: Viewport,
  lines: readonly MapLine[],
  controls: readonly Bounds[],
  textScale: number,
): { pins: Pin[]; taken: Bounds[] } {
  const project = projector(view);
  const prominence = ({ id, tone }: MapMarker): number =>
    id === selectedId ? 3 : ["warning", "danger"].indexOf(tone) + 1;
  const inView = markers
    .map((item) => ({ ...project(item), item }))
    .filter((pin) => isInside(pin, view))
    .sort((a, b) => prominence(b.item) - prominence(a.item));
  const clusters = cluster(inView);
  const route = lines.flatMap(({ path }) => boxesAlong(path.map(project), view));
  const taken = [...controls, ...clusters.map(pinBox)];

  const pins = clusters.map((group): Pin => {
    const [first, ...others] = group.items;
    const selected = first.id === selectedId;
    const title =
      others.length > 0 ? t("andMore", { name: first.label, count: others.length }) : first.label;
    const detail = others.length === 0 || selected ? first.detail : undefined;
    const labelled = selected || clusters.length <= MOST_LABELS;
    const place = (avoided: readonly Bounds[]): Bounds | null =>
      placeLabel(group, labelSize(title, detail, textScale), view, avoided);
    const labelBox = labelled
      ? (place([...taken, ...route]) ?? place(selected ? controls : taken))
      : null;
    if (labelBox) taken.push(labelBox);
    const tone =
      WORST_FIRST.find((worst) => group.items.some((item) => item.tone === worst)) ?? first.tone;
    return { ...group, title, detail, tone, labelBox };
  });
  return { pins, taken: [...taken, ...route] };
}
