import { useWindowDimensions } from "react-native";

/** How many times larger than usual the reader has asked text to be. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}
