import { newId } from "@/device/ids";
import { pointStore, sentStore } from "@/device/storage/chunk-stores";
import { PointQueue } from "@/sync/gps/point-queue";
import { createSentLog } from "@/sync/restore/sent-log";

export const sentLog = createSentLog(sentStore, newId);
export const pointQueue = new PointQueue(pointStore, newId);
