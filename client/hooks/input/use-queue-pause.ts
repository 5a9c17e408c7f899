import { useLayoutEffect } from "react";
import { create } from "zustand";

/** Longer than a double click, and shorter than anyone takes to read what has arrived. */
const PAUSE_MS = 500;
/** How long an empty queue may be fetching its next item. */
const NEXT_ITEM_MS = 5_000;

interface Queue {
  controls: number;
  /** Its first controls are being drawn, so nothing has moved under the pointer. */
  isOpening: boolean;
  movedAt: number;
  timer?: ReturnType<typeof setTimeout>;
}

const queues = new Map<string, Queue>();
const usePaused = create<Record<string, boolean>>(() => ({}));

function pause(name: string, queue: Queue): void {
  queue.movedAt = performance.now();
  clearTimeout(queue.timer);
  queue.timer = setTimeout(() => usePaused.setState({ [name]: false }), PAUSE_MS);
  if (!usePaused.getState()[name]) usePaused.setState({ [name]: true });
}

function join(name: string): () => void {
  const queue = queues.get(name) ?? { controls: 0, isOpening: false, movedAt: -Infinity };
  queues.set(name, queue);
  if (queue.controls++ === 0 && performance.now() - queue.movedAt > NEXT_ITEM_MS) {
    queue.isOpening = true;
    queueMicrotask(() => (queue.isOpening = false));
  }
  if (!queue.isOpening) pause(name, queue);
  return () => {
    queue.controls--;
    pause(name, queue);
  };
}

/**
 * Makes a control one of a queue's. True for a moment after any of them comes or goes, as a press
 * then was aimed at an item that is no longer in that place.
 */
export function useQueuePause(name: string | undefined): boolean {
  useLayoutEffect(() => (name === undefined ? undefined : join(name)), [name]);
  return usePaused((paused) => name !== undefined && paused[name] === true);
}
