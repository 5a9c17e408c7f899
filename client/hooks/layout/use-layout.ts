import { useWindowDimensions } from "react-native";
import { breakpoint, space } from "@/constants/theme";

interface Layout {
  width: number;
  isWide: boolean;
  isDesktop: boolean;
  gutter: number;
}

/** Layout follows the window's width, never the platform. */
export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  const isWide = width >= breakpoint.wide;
  return {
    width,
    isWide,
    isDesktop: width >= breakpoint.desktop,
    gutter: isWide ? space.xxl : space.md,
  };
}
