import { questionKey, type Wording } from "@tjd/core/refused-records/contents";
import { fromJson } from "../db/table";
import type { Read } from "../http/context";
import type { RefusedRequest } from "../refused-records/wording";
import { findVersion } from "./template-queries";

/** The title, questions and chosen options of the version that a refused attempt was made on. */
export async function attemptWording(
  read: Read,
  { kind, request }: RefusedRequest,
): Promise<Wording> {
  if (kind !== "induction_attempt") return {};
  const attempt = request as { inductionId: string; inductionVersion?: number; answers?: number[] };
  const version = await findVersion(read, attempt.inductionId, attempt.inductionVersion);
  if (!version) return {};
  const wording = { [attempt.inductionId]: version.title };
  fromJson(version.material).questions.forEach(({ text, options }, place) => {
    const chosen = attempt.answers?.[place] ?? -1;
    wording[questionKey(place)] = text;
    if (options[chosen]) wording[questionKey(place, chosen)] = options[chosen];
  });
  return wording;
}
