import { create } from "zustand";
import { shallow } from "zustand/vanilla/shallow";
import { location } from "@/device/location";
import type { LocationPermission } from "@/device/location/types";
import type { DeviceState } from "@/sync/gps/tracker";

// Apart from the tracker, which the Launch prompt would otherwise bring into the web's first load.

interface Tracking {
  /** Null until it has been read. */
  permission: LocationPermission | null;
  /** Null unless a shift is open. */
  state: DeviceState | null;
  /** The device failed to start its receiver or to save a point, and will keep trying. */
  faulty: boolean;
}

export const useTracking = create<Tracking>(() => ({
  permission: null,
  state: null,
  faulty: false,
}));

/** Screens draw again only if the permission has changed. */
export async function refreshPermission(): Promise<LocationPermission> {
  const permission = await location.readPermission();
  if (!shallow(permission, useTracking.getState().permission)) useTracking.setState({ permission });
  return permission;
}
