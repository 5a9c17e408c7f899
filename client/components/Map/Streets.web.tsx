import { APIProvider, Map } from "@vis.gl/react-google-maps";
import { useEffect } from "react";
import type { StreetsProps } from "./types";

const SAME_DEGREES = 1e-7;

export default function Streets({
  apiKey,
  camera,
  size,
  onMove,
  onPick,
  onLoad,
  onFail,
}: StreetsProps) {
  useEffect(() => {
    // Google reports a refused key only by calling this global.
    Object.assign(window, { gm_authFailure: onFail });
  }, [onFail]);

  return (
    <APIProvider apiKey={apiKey} onError={onFail}>
      <Map
        style={size}
        center={camera.centre}
        zoom={camera.zoom}
        isFractionalZoomEnabled
        disableDefaultUI
        clickableIcons={false}
        gestureHandling="cooperative"
        onTilesLoaded={onLoad}
        onClick={({ detail }) => detail.latLng && onPick?.(detail.latLng)}
        onCameraChanged={({ detail: { center, zoom } }) => {
          // Google also reports the moves that it was told to make.
          const moved = Math.hypot(center.lat - camera.centre.lat, center.lng - camera.centre.lng);
          if (moved > SAME_DEGREES || Math.abs(zoom - camera.zoom) > 0.01)
            onMove({ centre: center, zoom });
        }}
      />
    </APIProvider>
  );
}
