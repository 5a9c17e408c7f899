import { afterAll } from "vitest";
import { startTestServer, type TestServer, type TestServerOptions } from "./test-server";

/** One server for a whole test file. Tests keep apart by each signing up its own firm. */
export async function serverForFile(options?: TestServerOptions): Promise<TestServer> {
  const server = await startTestServer(options);
  afterAll(() => server.close());
  return server;
}
