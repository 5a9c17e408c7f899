import type { BrowserContext } from "@playwright/test";

// The browser logs every refusal and every call made with no signal. The app deals with both.
const ROUTINE = [
  /^Failed to load resource: the server responded with a status of 4\d\d .*\/api\//,
  /^Failed to load resource: net::ERR_(INTERNET_DISCONNECTED|FAILED|CONNECTION_\w+)/,
];

/** Collects what should never happen in a browser. */
export class PageFaults {
  private readonly seen: string[] = [];
  private readonly allowed = [...ROUTINE];

  watch(context: BrowserContext): void {
    context.on("console", (message) => {
      if (message.type() === "error") this.seen.push(`${message.text()} ${message.location().url}`);
    });
    context.on("weberror", (fault) => this.seen.push(fault.error().stack ?? fault.error().message));
    context.on("request", (request) => {
      const { protocol, hostname } = new URL(request.url());
      if (protocol.startsWith("http") && hostname !== "127.0.0.1") {
        this.seen.push(`Request off loopback: ${request.url()}`);
      }
    });
  }

  allow(pattern: RegExp): void {
    this.allowed.push(pattern);
  }

  unexpected(): string[] {
    return this.seen.filter((fault) => !this.allowed.some((pattern) => pattern.test(fault)));
  }
}
