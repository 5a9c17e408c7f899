import { useEffect, useState } from "react";
import { storage } from "@/device/storage";

const keyFor = (subjectId: string): string => `read-back-tries:${subjectId}`;

/** Kept on the device, so that closing the app gives no fresh tries. Undefined until read. */
export function useWrongTries(
  subjectId: string,
): [number | undefined, (tries: number) => Promise<void>] {
  const [read, setRead] = useState<{ subjectId: string; tries: number }>();

  useEffect(() => {
    void storage
      .getItem(keyFor(subjectId))
      .then((stored) => setRead({ subjectId, tries: Number(stored ?? 0) }));
  }, [subjectId]);

  async function save(tries: number): Promise<void> {
    await storage.setItem(keyFor(subjectId), String(tries));
    setRead({ subjectId, tries });
  }
  return [read?.subjectId === subjectId ? read.tries : undefined, save];
}
