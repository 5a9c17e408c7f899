import { Platform } from "react-native";
import type { LocationPermission } from "@/device/location/types";

type Advice = "servicesOff" | "denied" | "approximate" | "browser" | "whileUsing";

/** What stands between this permission and a complete trail, worst first. */
export function adviceFor({ level, servicesOff, approximate }: LocationPermission): Advice[] {
  if (level === "denied") return [servicesOff ? "servicesOff" : "denied"];
  const advice: Advice[] = approximate ? ["approximate"] : [];
  if (level === "while_using") advice.push(Platform.OS === "web" ? "browser" : "whileUsing");
  return advice;
}
