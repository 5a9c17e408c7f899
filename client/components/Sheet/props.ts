import type { ReactNode } from "react";

export interface SheetProps {
  open: boolean;
  title: string;
  onClose: () => void;
  /** Buttons that stay in view under the content. */
  footer?: ReactNode;
  /** A wider dialog, for pictures and tables. */
  wide?: boolean;
  children?: ReactNode;
}
