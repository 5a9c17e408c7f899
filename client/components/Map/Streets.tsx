import { useEffect, useRef } from "react";
import { StyleSheet } from "react-native";
import MapView, { PROVIDER_GOOGLE } from "react-native-maps";
import type { StreetsProps } from "./types";
import { zoomShowing, type Camera } from "./viewport";

const toNative = ({ centre, zoom }: Camera) => ({
  center: { latitude: centre.lat, longitude: centre.lng },
  zoom,
  heading: 0,
  pitch: 0,
});

/** A phone's key is part of its build, and the map reports no failure: it just never loads. */
export default function Streets({ camera, size, onMove, onPick, onLoad }: StreetsProps) {
  const map = useRef<MapView>(null);
  const reported = useRef<Camera>(null);
  const {
    centre: { lat, lng },
    zoom,
  } = camera;

  useEffect(() => {
    // Echoing the driver's own gesture back would fight it.
    if (reported.current?.centre.lat === lat && reported.current.zoom === zoom) return;
    map.current?.setCamera(toNative({ centre: { lat, lng }, zoom }));
  }, [lat, lng, zoom]);

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      provider={PROVIDER_GOOGLE}
      initialCamera={toNative(camera)}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      onMapLoaded={onLoad}
      onPress={({ nativeEvent: { coordinate } }) =>
        onPick?.({ lat: coordinate.latitude, lng: coordinate.longitude })
      }
      onRegionChange={({ latitude, longitude, longitudeDelta }, { isGesture }) => {
        if (!isGesture) return;
        const centre = { lat: latitude, lng: longitude };
        reported.current = { centre, zoom: zoomShowing(longitudeDelta, size.width) };
        onMove(reported.current);
      }}
    />
  );
}
