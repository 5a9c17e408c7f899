import { color } from "@/constants/theme";

export const FEEDBACK = {
  wash: { backgroundColor: color.wash },
  fade: { filter: "brightness(0.95)" },
  pressed: { opacity: 0.75 },
};
