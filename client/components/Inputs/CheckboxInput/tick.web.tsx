import type { ReactNode } from "react";
import Icon from "@/components/Icon";

// The library's web checkbox is an unnamed input, which would be a second stop inside the row.
export default function Tick({ checked }: { checked: boolean }): ReactNode {
  return checked ? <Icon name="check-box" /> : <Icon name="check-box-outline-blank" tone="muted" />;
}
