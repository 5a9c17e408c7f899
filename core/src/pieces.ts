/**
 * A large answer that changes a little travels as pieces. The caller lists the digests of those
 * that it holds, and the server, which remembers nothing, sends only the others.
 */
export const HELD_PIECES_HEADER = "held-pieces";
export const DIGEST_LENGTH = 8;
/** HTTP's "IM Used". */
export const IN_PIECES = 226;
/** Half of the 8 KB that proxies commonly allow a header. */
const MOST_DIGESTS = 512;

export interface PieceLabel {
  digest: string;
  /** The keys that lead to it. */
  path: string[];
  /** For a run of a list's items, how many. Otherwise it is the whole value at its path. */
  count?: number;
}

export interface Piece extends PieceLabel {
  value: unknown;
}

/** In the answer's order. A pair stands for the caller's own pieces `from` up to `to`. */
export type PiecesAnswer = (Piece | [from: number, to: number])[];

export interface Assembled<Body = unknown> {
  body: Body;
  pieces?: PieceLabel[];
}

/** The header's value, which a proxy would drop if it were empty. */
export function digestsOf(held?: Assembled): string {
  const digests = held?.pieces?.slice(0, MOST_DIGESTS).map(({ digest }) => digest);
  return digests?.join("") ?? "none";
}

type Branch = Record<string, unknown>;

function takeApart({ body, pieces = [] }: Assembled): Piece[] {
  const taken = new Map<unknown, number>();
  return pieces.map((label) => {
    const value = label.path.reduce((branch, key) => (branch as Branch)[key], body);
    if (label.count === undefined) return { ...label, value };
    const start = taken.get(value) ?? 0;
    taken.set(value, start + label.count);
    return { ...label, value: (value as unknown[]).slice(start, start + label.count) };
  });
}

export function assemble<Body>(answer: PiecesAnswer, held?: Assembled<Body>): Assembled<Body> {
  const own = held ? takeApart(held) : [];
  const root: { body?: Body } = {};
  const pieces = answer
    .flatMap((part) => (Array.isArray(part) ? own.slice(...part) : [part]))
    .map(({ value, ...label }) => {
      const keys = ["body", ...label.path];
      const last = keys.pop()!;
      const parent = keys.reduce((branch, key) => (branch[key] ??= {}) as Branch, root as Branch);
      if (label.count === undefined) parent[last] = value;
      else ((parent[last] ??= []) as unknown[]).push(...(value as unknown[]));
      return label;
    });
  return { body: root.body!, pieces };
}
