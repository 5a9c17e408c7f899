import { coordinatesOf, formatCoordinates, type Coordinates } from "@tjd/core/fields/position";
import { metresBetween } from "@tjd/core/gps/geometry";
import { useState } from "react";
import Map from "@/components/Map";
import type { MapMarker } from "@/components/Map/types";
import { useStreets } from "@/components/Map/use-streets";
import Stack from "@/components/Stack";
import Text from "@/components/Text";
import { lastPosition } from "@/device/location/last-position";
import { useLayout } from "@/hooks/layout/use-layout";
import { useNow } from "@/hooks/time/use-now";
import { useText } from "@/locales/en/jobs";

interface MapPlace {
  role: "pickup" | "drop";
  address: string;
  lat: number | null;
  lng: number | null;
}

interface PlacesMapProps {
  places: readonly MapPlace[];
  /** Adds this device's own position, while it has a fresh one. */
  showDriver?: boolean;
  truck?: Coordinates | null;
  onPick?(place: Coordinates): void;
}

const LOOKS = {
  pickup: { icon: "inventory-2", tone: "info" },
  drop: { icon: "flag", tone: "success" },
} as const;

/** A job's places on the map, and as text wherever streets or coordinates are lacking. */
export default function PlacesMap({ places, showDriver, truck, onPick }: PlacesMapProps) {
  const t = useText();
  const streets = useStreets();
  const { isWide } = useLayout();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  useNow(10_000);

  const pinned = places.flatMap((place): MapMarker[] => {
    const at = coordinatesOf(place);
    return at
      ? [{ ...at, ...LOOKS[place.role], id: place.role, label: t(`places.${place.role}`) }]
      : [];
  });
  const vehicle = truck ?? (showDriver ? lastPosition() : null);
  const label = t(truck ? "places.truck" : "places.you");
  const markers: MapMarker[] = vehicle
    ? [...pinned, { ...vehicle, id: "truck", label, icon: "local-shipping", tone: "brand" }]
    : pinned;
  const [from, to] = pinned;
  const asText =
    streets.status === "shown" ? places.filter((place) => !coordinatesOf(place)) : places;

  return (
    <Stack gap="sm">
      {(pinned.length > 0 || (onPick && streets.apiKey)) && (
        <Map
          label={t("places.label")}
          height={isWide ? 320 : 240}
          streets={streets}
          markers={markers}
          lines={from && to ? [{ path: [from, to], assumed: true }] : []}
          selectedId={selectedId}
          onSelect={setSelectedId}
          onPick={onPick}
        />
      )}
      {asText.map((place) => {
        const at = coordinatesOf(place);
        return (
          <Text key={place.role} size="caption" tone="muted">
            {t("places.place", { role: t(`places.${place.role}`), address: place.address })}
            {` (${at ? formatCoordinates(at) : t("places.noCoordinates")})`}
          </Text>
        );
      })}
      {from && to && (
        <Text size="caption" tone="muted">
          {t("places.apart", { km: (metresBetween(from, to) / 1000).toFixed(1) })}
        </Text>
      )}
    </Stack>
  );
}
