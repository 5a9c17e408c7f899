import type { ReactNode } from "react";
import ConfirmOutlet from "@/components/Confirm";
import FileWaitOutlet from "@/components/FileWait/outlet";
import ToastOutlet from "@/components/Toast";
import Stage from "./stage";

export default function Overlays({ children }: { children: ReactNode }): ReactNode {
  return (
    <>
      <Stage>
        {children}
        <ConfirmOutlet />
      </Stage>
      <FileWaitOutlet />
      <ToastOutlet />
    </>
  );
}
