import type { BrowserContext, Page } from "@playwright/test";

function countWork(lagMs: number): void {
  // A new page starts blank, with no Web Locks.
  if (!isSecureContext) return;
  const work = { underWay: 0 };
  Object.assign(globalThis, { work });
  const end = (): number => work.underWay--;
  const afterLag = <Result>(task: () => Result): Result | Promise<Result> =>
    lagMs ? new Promise((done) => setTimeout(done, Math.random() * lagMs)).then(task) : task();

  // The lag is inside the lock, so that locks are still granted in the order asked for.
  const { locks } = navigator;
  const request = locks.request.bind(locks);
  Object.assign(locks, {
    request(name: string, task: () => unknown) {
      work.underWay++;
      return request(name, () => afterLag(task)).finally(end);
    },
  });

  const { send } = XMLHttpRequest.prototype;
  XMLHttpRequest.prototype.send = function (body) {
    work.underWay++;
    void afterLag(() => {
      if (this.readyState !== this.OPENED) return end();
      this.addEventListener("loadend", end);
      return send.call(this, body);
    });
  };

  const { geolocation } = navigator;
  const ask = geolocation.getCurrentPosition.bind(geolocation);
  geolocation.getCurrentPosition = (onFix, onFailure, options) => {
    work.underWay++;
    void new Promise<GeolocationPosition>((resolve, reject) => ask(resolve, reject, options))
      .then(onFix, onFailure)
      .finally(end);
  };
}

/** With LAG set to milliseconds, it also holds up each save and call by up to that long. */
export async function watchWork(context: BrowserContext): Promise<void> {
  await context.addInitScript(countWork, Number(process.env.LAG ?? 0));
}

/** Waits until no page has a save, a call or a location fix under way. */
export async function workDone(context: BrowserContext): Promise<void> {
  const isDone = () => !(globalThis as { work?: { underWay: number } }).work?.underWay;
  await Promise.all(context.pages().map((page) => page.waitForFunction(isDone, 0, { polling: 5 })));
}

/** Waits until the page's storage holds this text exactly so many times. */
export async function draftHolds(page: Page, text: string, times = 1): Promise<void> {
  await page.waitForFunction(
    ([text, times]) => Object.values(localStorage).join().split(text).length - 1 === times,
    [text, times] as const,
  );
}
