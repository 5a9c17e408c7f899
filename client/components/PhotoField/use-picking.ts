import { NavigationRouteContext } from "@react-navigation/native";
import { use, useEffect, useEffectEvent, useRef, useState } from "react";
import { choosePdfs } from "@/device/documents";
import { choosePhotos, recoverPhoto, takePhoto } from "@/device/photos";
import { failedPicking, type Picking } from "@/device/picking";
import type { StoredFile } from "@/sync/stored-file";

export type Picker = "take" | "choose" | "attach";

interface PickingOptions {
  /** Tells this field from the screen's others. */
  id: string;
  files: readonly StoredFile[];
  max: number;
  onChange(files: StoredFile[]): void;
  onBusy?(busy: boolean): void;
}

interface Picks {
  busy: boolean;
  problems: string[];
  /** With `replacedKey`, the new file takes that one's place. */
  pick(picker: Picker, replacedKey?: string): void;
}

export function usePicking({ id, files, max, onChange, onBusy }: PickingOptions): Picks {
  const route = use(NavigationRouteContext);
  const field = JSON.stringify([route?.name, route?.params, id]);
  const running = useRef(0);
  const [busy, setBusy] = useState(false);
  const [problems, setProblems] = useState<string[]>([]);

  // The form can change while a picker is open.
  const latest = useRef({ files, onChange });
  useEffect(() => {
    latest.current = { files, onChange };
  });

  function accept(picking: Picking, replacedKey?: string): void {
    setProblems(picking.problems);
    if (picking.files.length === 0) return;
    const held = latest.current.files;
    const next = held.some((file) => file.key === replacedKey)
      ? held.flatMap((file) => (file.key === replacedKey ? picking.files : file))
      : [...held, ...picking.files].slice(0, max);
    latest.current.onChange(next);
  }

  const onRecovered = useEffectEvent((picking: Picking | null) => picking && accept(picking));
  useEffect(() => {
    void recoverPhoto(field).then(onRecovered);
  }, [field]);

  function countRunning(change: 1 | -1): void {
    running.current += change;
    setBusy(running.current > 0);
    onBusy?.(running.current > 0);
  }

  async function pick(picker: Picker, replacedKey?: string): Promise<void> {
    const room = replacedKey ? 1 : max - files.length;
    const open = {
      take: () => takePhoto(field),
      choose: () => choosePhotos(room),
      attach: () => choosePdfs(room),
    };
    countRunning(1);
    const picking = await open[picker]().catch((error: Error) => failedPicking(error.message));
    countRunning(-1);
    accept(picking, replacedKey);
  }

  return {
    busy,
    problems,
    pick: (picker, replacedKey) => void pick(picker, replacedKey),
  };
}
