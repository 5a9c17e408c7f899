import type { Coordinates } from "@tjd/core/fields/position";
import { lazy, Suspense, useState } from "react";
import { StyleSheet, View } from "react-native";
import Notice from "@/components/Notice";
import { color, radius } from "@/constants/theme";
import { useTextScale } from "@/device/display/text-scale";
import { useText } from "@/locales/en/map";
import Backdrop from "./Backdrop";
import Controls, { controlBoxes } from "./Controls";
import Lines from "./Lines";
import Pins from "./Pins";
import { placePins } from "./place-pins";
import type { MapLine, MapMarker } from "./types";
import { useDrag } from "./use-drag";
import type { StreetsState } from "./use-streets";
import { fitted, MAX_ZOOM, zoomed, type Camera, type Size } from "./viewport";

const Streets = lazy(() => import("./Streets"));

interface MapProps {
  label: string;
  height: number;
  streets: StreetsState;
  markers: readonly MapMarker[];
  lines?: readonly MapLine[];
  selectedId?: string | null;
  onSelect?(id: string | null): void;
  /** A tap on the streets. The plain map has nothing to aim at, so it takes none. */
  onPick?(place: Coordinates): void;
}

/** Markers and lines to scale: over Google's streets once they load, on a plain ground otherwise. */
export default function Map({ label, height, ...drawing }: MapProps) {
  const t = useText();
  const [width, setWidth] = useState(0);
  return (
    <View role="group" aria-label={label} style={styles.frame}>
      <View
        style={[styles.window, { height }]}
        // A covered screen measures zero on the web, and the map must keep its view meanwhile.
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
      >
        {width > 0 && <Drawing {...drawing} size={{ width, height }} />}
      </View>
      {drawing.streets.status === "failed" && (
        <Notice strip tone="warning" message={t("streetsFailed")} />
      )}
    </View>
  );
}

type DrawingProps = Omit<MapProps, "label" | "height"> & { size: Size };

function Drawing({
  size,
  streets,
  markers,
  lines = [],
  selectedId = null,
  onSelect,
  onPick,
}: DrawingProps) {
  // Until someone moves it, the camera follows the markers. A new selection takes it back.
  const [moved, setMoved] = useState<{ camera: Camera; selectedId: string | null } | null>(null);
  const everything = fitted([...markers, ...lines.flatMap(({ path }) => path)], size);
  const selected = markers.find(({ id }) => id === selectedId);
  const resting = moved?.camera ?? everything;
  const camera =
    selected && moved?.selectedId !== selectedId
      ? { centre: { lat: selected.lat, lng: selected.lng }, zoom: Math.max(resting.zoom, 11) }
      : resting;

  const move = (to: Camera): void => setMoved({ camera: to, selectedId });
  const textScale = useTextScale();
  const drag = useDrag(camera, move);
  const view = { ...camera, ...size };
  const { pins, taken } = placePins(
    markers,
    selectedId,
    view,
    lines,
    controlBoxes(size),
    textScale,
  );
  const overStreets = streets.status === "shown";

  function press(pressed: MapMarker[]): void {
    const closer = fitted(pressed, size, MAX_ZOOM - 1);
    if (pressed.length > 1 && closer.zoom > camera.zoom + 0.5) return move(closer);
    // Markers on one spot cannot be parted, so each press picks the next of them.
    const inTurn = markers.filter((marker) => pressed.includes(marker));
    const id = inTurn[inTurn.findIndex((marker) => marker.id === selectedId) + 1]?.id ?? null;
    setMoved({ camera, selectedId: id });
    onSelect?.(id);
  }

  function showEverything(): void {
    setMoved(null);
    onSelect?.(null);
  }

  return (
    <>
      {streets.apiKey && (
        <Suspense>
          <Streets
            apiKey={streets.apiKey}
            camera={camera}
            size={size}
            onMove={move}
            onPick={onPick}
            onLoad={streets.onLoad}
            onFail={streets.onFail}
          />
        </Suspense>
      )}
      {!overStreets && (
        <View style={styles.ground} {...drag}>
          <Backdrop view={view} taken={taken} />
        </View>
      )}
      {lines.length > 0 && <Lines view={view} lines={lines} />}
      <Pins pins={pins} selectedId={selectedId} onPress={press} />
      <Controls
        view={view}
        overStreets={overStreets}
        onZoom={(levels) => move(zoomed(camera, levels))}
        onFit={moved || selected ? showEverything : null}
      />
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: color.edge,
    overflow: "hidden",
  },
  window: { backgroundColor: color.card, overflow: "hidden", userSelect: "none" },
  ground: { ...StyleSheet.absoluteFill, cursor: "pointer" },
});
