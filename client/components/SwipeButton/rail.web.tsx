import type { ReactNode } from "react";
import Button from "@/components/Button";
import type { RailProps } from "./rail-props";

// A browser always reports a screen reader, which makes the swipe library fire on one click.
export default function Rail({ label, disabled, onTap }: RailProps): ReactNode {
  return (
    <Button label={label} icon="arrow-forward" size="large" disabled={disabled} onPress={onTap} />
  );
}
