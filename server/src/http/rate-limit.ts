import rateLimit from "@fastify/rate-limit";
import { refuse } from "@tjd/core/refusals";
import { MINUTE } from "@tjd/core/time/units";
import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import { RefusalError } from "./refusal-error";

export type CountRequest = (request: FastifyRequest, reply: FastifyReply) => Promise<void>;

/** Counted per user, as a whole depot shares one address, and in each process apart. */
export async function limitRequests(
  api: FastifyInstance,
  perMinute: number,
): Promise<CountRequest> {
  await api.register(rateLimit, { global: false, cache: 20_000 });
  const count = api.createRateLimit({
    max: perMinute,
    timeWindow: MINUTE,
    keyGenerator: ({ caller }) => caller!.id,
  });
  return async (request, reply) => {
    const limit = await count(request);
    if (limit.isAllowed || !limit.isExceeded) return;
    reply.header("retry-after", limit.ttlInSeconds);
    throw new RefusalError(refuse("too_many_requests"));
  };
}
