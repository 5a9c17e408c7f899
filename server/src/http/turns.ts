import type { FastifyReply } from "fastify";
import pLimit from "p-limit";

/** Thrown to stop work whose answer nobody is waiting for. It is no fault. */
export class HungUp extends Error {}

export function hangUpOf(reply: FastifyReply): AbortSignal {
  const hangUp = new AbortController();
  const abort = (): void => hangUp.abort(new HungUp());
  if (reply.raw.destroyed) abort();
  else reply.raw.once("close", abort);
  return hangUp.signal;
}

export type InTurn = <Result>(orgId: string, run: () => Promise<Result>) => Promise<Result>;

/** Runs so many at once, and one for each firm, so that a firm's backlog delays only itself. */
export function turnsByFirm(atOnce: number): InTurn {
  const lanes = pLimit(atOnce);
  const lastOf = new Map<string, Promise<unknown>>();
  return (orgId, run) => {
    const result = Promise.resolve(lastOf.get(orgId)).then(() => lanes(run));
    const leave = (): unknown => lastOf.get(orgId) === ended && lastOf.delete(orgId);
    const ended: Promise<unknown> = result.then(leave, leave);
    lastOf.set(orgId, ended);
    return result;
  };
}
