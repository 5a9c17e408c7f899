import type { ReactNode } from "react";
import { Modal } from "react-native";
import type { LayerProps } from "./layer-props";

export default function Layer({ label, children }: LayerProps): ReactNode {
  return (
    <Modal transparent aria-label={label}>
      {children}
    </Modal>
  );
}
