import type { Endpoint } from "@tjd/core/contracts/endpoint";
import { MINUTE, SECOND } from "@tjd/core/time/units";
import { t } from "@/locales/en/sync";
import { ALREADY_SAVED, ApiError, failedAs, isFinalRefusal, isRefusedAs } from "../api-error";
import type { Api } from "./api";
import { pathOf, type AnswerOf, type Call } from "./call";

const CONFLICT = 409;
/** How long someone may be busy with other records, and still be trying the same write again. */
const LONGEST_DETOUR = 10 * MINUTE;

/** The tries at one write. They share a key, so the server stores at most one of them. */
interface Tries {
  /** None for a create with an id, which is its own key and outlives a reload in a draft. */
  key: string | undefined;
  calls: Call[];
}

interface WriterSettings {
  send: Api["send"];
  newId(): string;
  now?(): number;
  resendAfterMs?: number;
}

const fieldsOf = ({ body }: Call): Record<string, unknown> => ({ ...(body as object) });
const isPost = ({ endpoint }: Call): boolean => endpoint.method === "POST";
const createdId = (call: Call): unknown => (isPost(call) ? fieldsOf(call).id : undefined);

/** What a write is about. It stays the same when the form is edited between tries. */
function subjectOf(call: Call): string {
  const fields = fieldsOf(call);
  const named = Object.entries(fields).filter(([name]) => /Id$|^kind$/.test(name));
  const record = createdId(call) ?? (isPost(call) ? named : fields.version);
  return JSON.stringify([call.endpoint.method, pathOf(call), record]);
}

function recordsNamedBy(call: Call): unknown[] {
  const fields = Object.entries({ ...fieldsOf(call), ...(call.params as object) });
  return fields.filter(([name]) => /^id$|Ids?$/.test(name)).flatMap(([, ids]) => ids ?? []);
}

/** A write that names no record, such as a request to link, could have been undone by any other. */
function mayUndo(later: Call, earlier: Call): boolean {
  const records = recordsNamedBy(earlier);
  return records.length === 0 || recordsNamedBy(later).some((id) => records.includes(id));
}

/** Without the versions, which a poll moves on once the first try is stored. */
const typedIn = (call: Call): string =>
  JSON.stringify(Object.entries(fieldsOf(call)).filter(([name]) => !name.endsWith("Version")));

/** These are refused before the key is looked at, and so say nothing of an earlier try. */
const leavesDoubt = (error: unknown): boolean =>
  !isFinalRefusal(error) || ["invalid_input", "proxy"].includes(error.code!);

/**
 * Sends office writes so that a lost answer never stores one twice, and the next try finds out
 * what became of it. That try goes under the same key: it is applied if the first never arrived,
 * gets the first answer if it is the same request, and otherwise fails as `ALREADY_SAVED`.
 */
export function createOfficeWriter({
  send,
  newId,
  now = Date.now,
  resendAfterMs = SECOND,
}: WriterSettings): <Of extends Endpoint>(call: Call<Of>) => Promise<AnswerOf<Of>> {
  const inDoubt = new Map<string, Tries & { failedAt: number }>();

  async function deliver(call: Call, { key }: Tries): Promise<unknown> {
    const headers = key ? { "Idempotency-Key": key } : undefined;
    try {
      return await send(call, headers);
    } catch (error) {
      if (!failedAs(error, "unreachable") || (error as ApiError).duringRefresh) throw error;
    }
    await new Promise((resolve) => setTimeout(resolve, resendAfterMs));
    return send(call, headers).catch((error: unknown) => {
      throw isFinalRefusal(error) ? error : new ApiError("unanswered");
    });
  }

  /** Asks which try took the key. As it is taken, none of them can be applied by this. */
  async function findFirst(tries: Tries): Promise<{ call?: Call; answer?: unknown } | "refused"> {
    for (const call of tries.calls.slice(0, -1)) {
      try {
        return { call, answer: await deliver(call, tries) };
      } catch (error) {
        if (!isFinalRefusal(error)) throw error;
        if (error.code !== "key_reused" && !leavesDoubt(error)) return "refused";
      }
    }
    // An id is taken only by a success, which a reload may have put out of memory.
    return tries.key ? "refused" : {};
  }

  async function settle(call: Call, tries: Tries): Promise<unknown> {
    tries.calls.push(call);
    try {
      return await deliver(call, tries);
    } catch (error) {
      if (!isRefusedAs(error, "key_reused")) throw error;
    }
    const first = await findFirst(tries);
    if (first !== "refused") {
      if (first.call && typedIn(first.call) === typedIn(call)) return first.answer;
      // Any other write only sets values, and the server judges it by the record as it now is.
      if (isPost(call) || "version" in fieldsOf(call)) {
        const reason = t("error.alreadySaved");
        throw new ApiError("refused", CONFLICT, {
          code: ALREADY_SAVED,
          reason,
          current: first.answer,
        });
      }
    }
    return deliver(call, Object.assign(tries, { key: tries.key && newId(), calls: [call] }));
  }

  return async <Of extends Endpoint>(call: Call<Of>) => {
    const subject = subjectOf(call);
    const tries = inDoubt.get(subject) ?? { key: createdId(call) ? undefined : newId(), calls: [] };
    const earlier = [...inDoubt].filter(([, { key }]) => key);
    inDoubt.delete(subject);
    try {
      const answer = await settle(call, tries);
      // Once the person has moved on from one of those, asking for it again is a new request.
      for (const [other, { calls, failedAt }] of earlier) {
        if (now() - failedAt > LONGEST_DETOUR || calls.some((lost) => mayUndo(call, lost)))
          inDoubt.delete(other);
      }
      return answer as AnswerOf<Of>;
    } catch (error) {
      if (leavesDoubt(error)) inDoubt.set(subject, { ...tries, failedAt: now() });
      throw error;
    }
  };
}
