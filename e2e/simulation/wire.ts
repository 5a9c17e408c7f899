import { CONTRACT_VERSION, CONTRACT_VERSION_HEADER } from "@tjd/core/contract-version";
import { AxiosHeaders, type AxiosResponse, type InternalAxiosRequestConfig } from "axios";
import type { Method, Reply, Transport } from "@tjd/server/testing/transport";

export type Request = InternalAxiosRequestConfig;

/** Such as "POST /media". */
export function lineOf({ method = "get", url }: Request): string {
  return `${method.toUpperCase()} ${url}`;
}

export function deliver(transport: Transport, request: Request): Promise<Reply> {
  const { "Content-Type": _setByTransport, ...headers } = request.headers.toJSON(true);
  const body = typeof request.data === "string" ? JSON.parse(request.data) : request.data;
  const method = request.method!.toUpperCase() as Method;
  return transport(method, request.url!, body, headers as Record<string, string>);
}

export function responseTo(
  config: Request,
  { status, headers, bytes }: Pick<Reply, "status" | "headers" | "bytes">,
): AxiosResponse {
  return {
    status,
    statusText: "",
    headers: new AxiosHeaders(headers),
    data: bytes.toString(),
    config,
  };
}

export function wifiLoginPage(request: Request): AxiosResponse {
  const bytes = Buffer.from("<!doctype html><title>Roadhouse Wi-Fi</title>Accept the terms");
  return responseTo(request, { status: 200, headers: { "content-type": "text/html" }, bytes });
}

/** An answer made up in the server's own style, for a request that it never saw. */
export function serverSays(
  request: Request,
  now: number,
  status: number,
  body: unknown,
): AxiosResponse {
  const headers = {
    "content-type": "application/json",
    "server-time": String(now),
    [CONTRACT_VERSION_HEADER]: String(CONTRACT_VERSION),
  };
  return responseTo(request, { status, headers, bytes: Buffer.from(JSON.stringify(body)) });
}

export function noSignal(): Promise<never> {
  return Promise.reject(new Error("Network Error"));
}
