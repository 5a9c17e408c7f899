import type { ExpiryState } from "@tjd/core/compliance/expiry";
import type { ReactNode } from "react";
import Pill from "@/components/Pill";
import { useText } from "@/locales/en/compliance";

export const EXPIRY_TONES = { current: "success", due: "warning", expired: "danger" } as const;

export default function ExpiryPill({ state }: { state: ExpiryState }): ReactNode {
  const t = useText();
  return <Pill label={t(`state.${state}`)} tone={EXPIRY_TONES[state]} />;
}
