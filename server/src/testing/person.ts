import type { Session, User } from "@tjd/core/contracts/accounts";
import type { RefusalAnswer } from "@tjd/core/contracts/common";
import { httpTransport, type Headers, type Method, type Reply, type Transport } from "./transport";

export const PASSWORD = "correct horse battery";

/** Where calls go, and the time there. */
export interface Site {
  transport: Transport;
  now(): number;
}

/** A server that is listening at `origin`, on the real clock. */
export const siteAt = (origin: string): Site => ({
  transport: httpTransport(origin),
  now: Date.now,
});

/** Calls the API with no token. `get`, `post` and the rest throw unless the call succeeds. */
export class ApiClient {
  constructor(readonly site: Site) {}

  /** Gives the reply whatever its status. */
  send<Body = RefusalAnswer>(
    method: Method,
    path: string,
    body?: unknown,
    headers: Headers = {},
  ): Promise<Reply<Body>> {
    return this.site.transport(method, path, body, headers) as Promise<Reply<Body>>;
  }

  get<Body>(path: string): Promise<Body> {
    return this.succeed("GET", path);
  }

  post<Body>(path: string, body?: unknown, headers?: Headers): Promise<Body> {
    return this.succeed("POST", path, body, headers);
  }

  put<Body>(path: string, body?: unknown, headers?: Headers): Promise<Body> {
    return this.succeed("PUT", path, body, headers);
  }

  patch<Body>(path: string, body?: unknown, headers?: Headers): Promise<Body> {
    return this.succeed("PATCH", path, body, headers);
  }

  delete<Body>(path: string, body?: unknown): Promise<Body> {
    return this.succeed("DELETE", path, body);
  }

  /** The first page's items. */
  async list<Item>(path: string): Promise<Item[]> {
    return (await this.get<{ items: Item[] }>(path)).items;
  }

  private async succeed<Body>(
    method: Method,
    path: string,
    body?: unknown,
    headers?: Headers,
  ): Promise<Body> {
    const reply = await this.send<Body>(method, path, body, headers);
    if (reply.status >= 300) throw new Error(`${method} ${path}: ${reply.status} ${reply.bytes}`);
    return reply.body;
  }
}

/** A signed-in user, who refreshes their token when it runs out. */
export class Person extends ApiClient {
  readonly user: User;
  readonly id: string;

  constructor(
    site: Site,
    public session: Session,
  ) {
    super(site);
    this.user = session.user;
    this.id = session.user.id;
  }

  override async send<Body = RefusalAnswer>(
    method: Method,
    path: string,
    body?: unknown,
    headers: Headers = {},
  ): Promise<Reply<Body>> {
    const attempt = (): Promise<Reply<Body>> =>
      super.send<Body>(method, path, body, {
        authorization: `Bearer ${this.session.accessToken}`,
        ...headers,
      });
    const reply = await attempt();
    if (reply.status !== 401) return reply;
    const refreshed = await super.send<Session>("POST", "/auth/refresh", {
      refreshToken: this.session.refreshToken,
    });
    if (refreshed.status !== 200) return reply;
    this.session = refreshed.body;
    return attempt();
  }
}
