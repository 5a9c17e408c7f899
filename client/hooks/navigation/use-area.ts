import { createContext, use } from "react";
import type { Area } from "@/stores/preferences";
import type { ScreenName } from "./screens";

export interface CurrentArea {
  area: Area;
  /** Whether the area has this screen and the person has the right to it. */
  canOpen: (screen: ScreenName) => boolean;
  /** Whether the sidebar and More list this screen. */
  isListed: (screen: string | undefined) => boolean;
}

export const AreaContext = createContext<CurrentArea>({
  area: "driver",
  canOpen: () => false,
  isListed: () => false,
});

export function useArea(): CurrentArea {
  return use(AreaContext);
}
