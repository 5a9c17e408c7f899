import { useEffect, useState } from "react";
import { mediaApi } from "@tjd/core/contracts/media";
import { api } from "@/config/api";
import { viewLocalFile } from "@/device/files";
import type { Viewable } from "@/device/files/types";
import { makeViewable } from "@/device/files/viewing";
import { useOnline } from "@/hooks/server/use-online";
import { callTo } from "@/sync/api/call";

type Size = "thumbnail" | "full";

interface FileUri {
  uri?: string;
  error?: Error;
  retry(): void;
}

async function openFile(key: string, size: Size): Promise<Viewable> {
  const local = await viewLocalFile(key);
  if (local) return local;
  const endpoint = size === "full" ? mediaApi.download : mediaApi.thumbnail;
  const { bytes, type } = await api.bytes(callTo(endpoint, { params: { key } }));
  return makeViewable(bytes, type);
}

/** Where to draw a file from: this device's own copy, or else the server's. */
export function useFileUri(key: string, size: Size): FileUri {
  const [attempt, setAttempt] = useState(0);
  const [loaded, setLoaded] = useState<{ key: string; uri?: string; error?: Error }>();
  const current = loaded?.key === key ? loaded : undefined;

  useEffect(() => {
    let wanted = true;
    let viewable: Viewable | undefined;
    openFile(key, size).then(
      (opened) => {
        viewable = opened;
        if (wanted) setLoaded({ key, uri: opened.uri });
        else opened.release();
      },
      (error: Error) => wanted && setLoaded({ key, error }),
    );
    return () => {
      wanted = false;
      viewable?.release();
      setLoaded(undefined);
    };
  }, [key, size, attempt]);

  function retry(): void {
    setLoaded(undefined);
    setAttempt((count) => count + 1);
  }

  const online = useOnline();
  const [wasOnline, setWasOnline] = useState(online);
  if (online !== wasOnline) {
    setWasOnline(online);
    if (online && current?.error) retry();
  }

  return { uri: current?.uri, error: current?.error, retry };
}
