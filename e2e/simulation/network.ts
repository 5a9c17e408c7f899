import type { AxiosAdapter, AxiosResponse } from "axios";
import type { Site } from "@tjd/server/testing/person";
import type { Dice } from "./dice";
import { deliver, lineOf, responseTo, serverSays, wifiLoginPage, type Request } from "./wire";

const FAULTS = [
  "request lost",
  "reply lost",
  "reply lost",
  "reply cut short",
  "request repeated late",
  "Wi-Fi login page",
  "server error",
  "server busy",
] as const;

interface InFlight {
  request: Request;
  resolve(response: AxiosResponse): void;
  reject(error: Error): void;
}

/** Holds each request and reply until the run picks it, so that they interleave in a seeded order. */
export class Network {
  up = true;
  faultRate = 0;
  /** This many more writes are answered with a server error. */
  writesToBreak = 0;
  writesServed = 0;
  private readonly moves: (() => Promise<void>)[] = [];

  constructor(
    private readonly site: Site,
    private readonly dice: Dice,
    private readonly note: (event: string, detail?: string) => void,
    private readonly afterServer: () => Promise<void>,
  ) {}

  readonly adapter: AxiosAdapter = (request) =>
    new Promise((resolve, reject) =>
      this.moves.push(() => this.carry({ request, resolve, reject })),
    );

  get busy(): boolean {
    return this.moves.length > 0;
  }

  /** Moves one request to the server, or one reply to the phone. */
  async step(): Promise<void> {
    const [move] = this.moves.splice(this.dice.between(0, this.moves.length - 1), 1);
    await move?.();
  }

  private async reachServer(request: Request): Promise<AxiosResponse> {
    const reply = await deliver(this.site.transport, request);
    if (request.headers.has("Idempotency-Key")) this.writesServed++;
    await this.afterServer();
    const refusal = reply.status >= 400 ? reply.bytes : "";
    this.note("request served", `${lineOf(request)} ${reply.status} ${refusal}`);
    if (reply.status >= 500) throw new Error(`${lineOf(request)} broke the server`);
    return responseTo(request, reply);
  }

  private faultFor({ method }: Request): (typeof FAULTS)[number] | null {
    if (method !== "get" && this.writesToBreak-- > 0) return "server error";
    return this.dice.chance(this.faultRate) ? this.dice.pick(FAULTS) : null;
  }

  private async carry({ request, resolve, reject }: InFlight): Promise<void> {
    const lose = (): void => reject(new Error("Network Error"));
    if (!this.up) return lose();
    const fault = this.faultFor(request);
    if (fault) this.note(fault, lineOf(request));
    const now = this.site.now();
    switch (fault) {
      case "request lost":
        return lose();
      case "Wi-Fi login page":
        return resolve(wifiLoginPage(request));
      case "server error":
        return resolve(serverSays(request, now, 500, { code: "fault", reason: "It broke" }));
      case "server busy":
        return resolve(
          serverSays(request, now, 429, { code: "too_many_requests", reason: "Wait" }),
        );
      case "request repeated late":
        this.moves.push(async () => void (await this.reachServer(request)));
    }
    const response = await this.reachServer(request);
    if (fault === "reply cut short") response.data = response.data.slice(0, -2);
    this.moves.push(async () => (this.up && fault !== "reply lost" ? resolve(response) : lose()));
  }
}
