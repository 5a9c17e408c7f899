import { useTextScale } from "@/device/display/text-scale";
import { useLayout } from "@/hooks/layout/use-layout";

const LARGE_TEXT = 1.3;

/** A phone with large text, where what sits above the grid would leave it no room. */
export function useCramped(): boolean {
  const { isWide } = useLayout();
  return useTextScale() > LARGE_TEXT && !isWide;
}
