/** One feature's handler for one hook, as its `feature.ts` lists it. */
export interface Registration {
  hook: unknown;
  handler: unknown;
}

type Arguments = [scope: { env: { hooks: Registration[] } }, ...rest: unknown[]];

interface Hook<Args extends Arguments, Result> {
  /** Runs each handler in turn, in any transaction that is under way, and gives their results. */
  (...args: Args): Promise<Result[]>;
  register(handler: (...args: Args) => Promise<Result>): Registration;
}

/** How a folder sets off or asks the features above it, which it may not import. */
export function hook<Args extends Arguments, Result = unknown>(): Hook<Args, Result> {
  async function fire(...args: Args): Promise<Result[]> {
    const results: Result[] = [];
    for (const { hook, handler } of args[0].env.hooks) {
      if (hook === fire) results.push(await (handler as (...args: Args) => Result)(...args));
    }
    return results;
  }
  return Object.assign(fire, { register: (handler: unknown) => ({ hook: fire, handler }) });
}
