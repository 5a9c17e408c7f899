import type { Alert } from "@tjd/core/contracts/alerts";

/** How alerts reach this device. A push service would be another implementation. */
interface Notifier {
  /** Starts delivery. Alerts from before it are not announced. */
  register: () => Promise<void>;
  /** The handler gets alerts that arrived together. Returns a function that removes it. */
  onMessage: (handler: (alerts: Alert[]) => void) => () => void;
}

interface FeedNotifier extends Notifier {
  /** Takes the latest reading of the alert feed. */
  read: (feed: Alert[]) => void;
}

/** The local notifier: it announces what is new in the alert feed, which the app polls anyway. */
export function createFeedNotifier(): FeedNotifier {
  const handlers = new Set<(alerts: Alert[]) => void>();
  let isRegistered = false;
  let last: Alert[] | undefined;

  function newIn(feed: Alert[], before: Alert[]): Alert[] {
    const known = new Set(before.map(({ id }) => id));
    // The feed is one page, so closing an alert pulls an old one in at the bottom.
    const bottom = feed.findLastIndex(({ id }) => known.has(id));
    return feed.slice(0, bottom < 0 ? undefined : bottom).filter(({ id }) => !known.has(id));
  }

  return {
    async register() {
      isRegistered = true;
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    read(feed) {
      const arrived = last && isRegistered ? newIn(feed, last) : [];
      last = feed;
      if (arrived.length > 0) handlers.forEach((handler) => handler(arrived));
    },
  };
}
