import type { ReactNode } from "react";

export interface LayerProps {
  label: string;
  children: ReactNode;
}
