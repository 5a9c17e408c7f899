import type { DriverInduction } from "@tjd/core/contracts/inductions";
import { mediaApi } from "@tjd/core/contracts/media";
import { useEffect } from "react";
import { api } from "@/config/api";
import { keepBytes, localFileKeys } from "@/device/files";
import { useSyncStatus } from "@/stores/outbox";
import { useWorkset } from "@/stores/workset";
import { callTo } from "@/sync/api/call";
import { coalesce } from "@/sync/coalesce";

let wanted: DriverInduction[] = [];

const download = coalesce(async () => {
  const files = wanted.flatMap(({ pageFiles }) => pageFiles.flat());
  if (files.length === 0) return;
  const held = new Set(await localFileKeys());
  for (const { key, type } of files) {
    if (held.has(key)) continue;
    // A file that fails now is tried again after the next pull.
    await api
      .bytes(callTo(mediaApi.download, { params: { key } }))
      .then(({ bytes }) => keepBytes(key, type, bytes))
      .then(() => held.add(key))
      .catch(() => undefined);
  }
});

/** Keeps every required induction's images and PDFs on the device, for reading with no signal. */
export function useDownloadAhead(): void {
  const inductions = useWorkset((workset) => workset.inductions);
  const { online, pulledAt } = useSyncStatus();
  useEffect(() => {
    wanted = inductions;
    if (online) void download();
  }, [inductions, online, pulledAt]);
}
