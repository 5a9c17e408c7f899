import type { BrowserContext } from "@playwright/test";

function holdUp(longestMs: number): void {
  // A new page starts blank, with no Web Locks.
  if (!isSecureContext) return;
  const pause = () => new Promise((done) => setTimeout(done, Math.random() * longestMs));

  // Inside the lock, so that locks are still granted in the order that they were asked for.
  const { locks } = navigator;
  const request = locks.request.bind(locks);
  Object.assign(locks, {
    request: (name: string, task: () => unknown) => request(name, () => pause().then(task)),
  });

  const { send } = XMLHttpRequest.prototype;
  XMLHttpRequest.prototype.send = function (body) {
    void pause().then(() => this.readyState === this.OPENED && send.call(this, body));
  };
}

/** With LAG set to milliseconds, each save and each call waits up to that long, at random. */
export async function addLag(context: BrowserContext): Promise<void> {
  if (process.env.LAG) await context.addInitScript(holdUp, Number(process.env.LAG));
}
