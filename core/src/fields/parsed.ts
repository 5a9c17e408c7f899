export type Parsed<Value> = { ok: true; value: Value } | { ok: false; problem: string };

/** Reads a field as people type it. Forms and the API's contracts share each one. */
export type Parser<Value> = (typed: string) => Parsed<Value>;

export const clean = <Value>(value: Value): Parsed<Value> => ({ ok: true, value });
export const problem = (message: string): Parsed<never> => ({ ok: false, problem: message });
