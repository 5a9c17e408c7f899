import { NavigationRouteContext } from "@react-navigation/native";
import { use, useEffect, useEffectEvent, useRef, useState } from "react";
import { waitForFile } from "@/components/FileWait";
import { failedPicking, type Picking } from "@/device/picking";
import { choosePdfs } from "@/device/picking/documents";
import { choosePhotos, recoverPhoto, takePhoto } from "@/device/picking/photos";
import type { StoredFile } from "@/sync/stored-file";

export type Picker = "take" | "choose" | "attach";

interface PickingOptions {
  /** Tells this field from the screen's others. */
  id: string;
  files: readonly StoredFile[];
  max: number;
  onChange(files: StoredFile[]): void;
}

interface Picks {
  problems: string[];
  /** With `replacedKey`, the new file takes that one's place. */
  pick(picker: Picker, replacedKey?: string): void;
}

export function usePicking({ id, files, max, onChange }: PickingOptions): Picks {
  const route = use(NavigationRouteContext);
  const field = JSON.stringify([route?.name, route?.params, id]);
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

  async function pick(picker: Picker, replacedKey?: string): Promise<void> {
    const room = replacedKey ? 1 : max - files.length;
    const open = {
      take: () => takePhoto(field),
      choose: () => choosePhotos(room),
      attach: () => choosePdfs(room),
    };
    const picking = await waitForFile(open[picker]()).catch((error: Error) =>
      failedPicking(error.message),
    );
    if (picking) accept(picking, replacedKey);
  }

  return {
    problems,
    pick: (picker, replacedKey) => void pick(picker, replacedKey),
  };
}
