import { DIGEST_LENGTH, type Piece, type PiecesAnswer } from "@tjd/core/pieces";
import { hash } from "node:crypto";
import { crc32 } from "node:zlib";

/** Smaller pieces would shorten an answer, but lengthen the header of every request. */
const PIECES_OF_FULL_SIZE = 160;
const LEAST_FULL_SIZE = 4_096;

interface Item {
  value: unknown;
  json: string;
  rank: number;
}

function itemOf(value: { id?: unknown } | null): Item {
  const json = JSON.stringify(value);
  return { value, json, rank: crc32(String(value?.id ?? json)) };
}

/** Splits before the highest rank until each run fits, so that a change moves no other run's ends. */
function runsOf(items: Item[], size: number): Item[][] {
  const length = items.reduce((sum, { json }) => sum + json.length, 0);
  if (length <= size || items.length === 1) return [items];
  const top = items.slice(1).reduce((most, { rank }) => Math.max(most, rank), 0);
  const tied = items.filter(({ rank }, place) => place > 0 && rank === top);
  const at = items.indexOf(tied[Math.floor(tied.length / 2)]!);
  return [...runsOf(items.slice(0, at), size), ...runsOf(items.slice(at), size)];
}

/** Only a single item or text makes a piece of more than `size` characters. */
function cut(value: unknown, json: string, path: string[], size: number): Piece[] {
  const digestOf = (text: string): string =>
    hash("sha1", JSON.stringify(path) + text, "base64url").slice(0, DIGEST_LENGTH);
  if (json.length <= size || typeof value !== "object") {
    return [{ digest: digestOf(json), path, value }];
  }
  if (!Array.isArray(value)) {
    return Object.entries(value!).flatMap(([key, field]) =>
      cut(field, JSON.stringify(field), [...path, key], size),
    );
  }
  return runsOf(value.map(itemOf), size).map((run) => ({
    digest: digestOf(run.map((item) => `,${item.json}`).join("")),
    path,
    count: run.length,
    value: run.map((item) => item.value),
  }));
}

/** `json`, for a caller who holds the pieces whose digests are joined in `held`. */
export function inPieces(json: string, held: string): PiecesAnswer {
  const places = new Map<string, number>();
  for (let at = 0; at < held.length; at += DIGEST_LENGTH) {
    places.set(held.slice(at, at + DIGEST_LENGTH), at / DIGEST_LENGTH);
  }
  // A power of two, so that it seldom changes as the answer grows.
  const size = Math.max(
    LEAST_FULL_SIZE,
    2 ** Math.ceil(Math.log2(json.length / PIECES_OF_FULL_SIZE)),
  );
  const answer: PiecesAnswer = [];
  for (const piece of cut(JSON.parse(json), json, [], size)) {
    const [place, last] = [places.get(piece.digest), answer.at(-1)];
    if (place === undefined) answer.push(piece);
    else if (Array.isArray(last) && last[1] === place) last[1]++;
    else answer.push([place, place + 1]);
  }
  return answer;
}
