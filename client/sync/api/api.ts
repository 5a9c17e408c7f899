import {
  CONTRACT_VERSION_HEADER,
  FIRST_CONTRACT_VERSION,
  versionNeededBy,
} from "@tjd/core/contract-version";
import type { Endpoint } from "@tjd/core/contracts/endpoint";
import { mediaApi, type CaptureFactsInput } from "@tjd/core/contracts/media";
import { serverApi } from "@tjd/core/contracts/server";
import {
  assemble,
  digestsOf,
  HELD_PIECES_HEADER,
  IN_PIECES,
  type Assembled,
  type PiecesAnswer,
} from "@tjd/core/pieces";
import { SECOND } from "@tjd/core/time/units";
import type { AxiosInstance, AxiosRequestConfig, AxiosResponse } from "axios";
import { t } from "@/locales/en/sync";
import { ApiError } from "../api-error";
import type { FilePart, FileSource } from "../ports";
import type { StoredFile } from "../stored-file";
import {
  axiosRequestFor,
  callTo,
  type AnswerOf,
  type Call,
  type Exactly,
  type RequestOf,
} from "./call";

/** A transfer may take as long as it needs, so long as it keeps moving. */
const STALL_TIMEOUT_MS = 90 * SECOND;
const NOT_MODIFIED = 304;

export interface Tagged<Body> extends Assembled<Body> {
  etag: string | undefined;
}

interface UploadOptions {
  /** Stores the file under this key in place of its own, to fill a "File missing" placeholder. */
  asKey?: string;
  onProgress?: (fraction: number) => void;
}

/** Each call gives the answer's body, or rejects with an `ApiError`. */
export interface Api {
  call<Of extends Endpoint, const Given extends RequestOf<Of>>(
    endpoint: Of,
    ...request: Exactly<Given, RequestOf<Of>>
  ): Promise<AnswerOf<Of>>;
  send<Of extends Endpoint>(
    call: Call<Of>,
    headers?: Record<string, string>,
    lateHeaders?: AxiosRequestConfig["lateHeaders"],
  ): Promise<AnswerOf<Of>>;
  /** Gives back `held` itself when the server's copy is the same, and else fetches what differs. */
  revalidate<Of extends Endpoint>(
    call: Call<Of>,
    held?: Tagged<AnswerOf<Of>>,
  ): Promise<Tagged<AnswerOf<Of>>>;
  bytes(
    call: Call,
    onProgress?: (receivedBytes: number) => void,
  ): Promise<{ bytes: Uint8Array<ArrayBuffer>; type: string }>;
  upload(file: StoredFile, options?: UploadOptions): Promise<void>;
  /** Whether the server, when it last answered, was too old to store all of this call. */
  isAheadOfServer(call: Call): boolean;
  /** When a call last succeeded, by the server's clock. */
  answeredAt(): number | undefined;
}

async function unlessStalled<Result>(
  transfer: (config: AxiosRequestConfig, moved: () => void) => Promise<Result>,
): Promise<Result> {
  const stalled = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const moved = (): void => {
    clearTimeout(timer);
    timer = setTimeout(() => stalled.abort(), STALL_TIMEOUT_MS);
  };
  moved();
  try {
    return await transfer({ timeout: 0, signal: stalled.signal }, moved);
  } finally {
    clearTimeout(timer);
  }
}

function uploadForm({ name, takenAt, position, source }: StoredFile, part: FilePart): FormData {
  const form = new FormData();
  form.append(
    "facts",
    JSON.stringify({ name, takenAt, position, source } satisfies CaptureFactsInput),
  );
  form.append("file", part as Blob);
  return form;
}

/** `http` is asked for on each call, so that one `Api` can follow whoever is signed in. */
export function createApi(http: () => AxiosInstance, files: Pick<FileSource, "part">): Api {
  let serverVersion: number | undefined;
  let answeredAt: number | undefined;

  const isAheadOfServer = (call: Call): boolean =>
    versionNeededBy(call.endpoint, call) > (serverVersion ?? Infinity);

  // A server drops the fields that it does not know, and still answers 200.
  async function exchange<Of extends Endpoint, Data = AnswerOf<Of>>(
    call: Call<Of>,
    config?: AxiosRequestConfig,
  ): Promise<AxiosResponse<Data>> {
    if (versionNeededBy(call.endpoint, call) > (serverVersion ?? FIRST_CONTRACT_VERSION)) {
      await exchange(callTo(serverApi.health));
      if (isAheadOfServer(call)) throw new ApiError("serverBehind");
    }
    const headers = { ...call.headers, ...config?.headers };
    const response = await http().request<Data>({ ...axiosRequestFor(call), ...config, headers });
    answeredAt = Number(response.headers["server-time"]);
    serverVersion = Number(response.headers[CONTRACT_VERSION_HEADER]) || FIRST_CONTRACT_VERSION;
    // Part-way through an upgrade, an older process can answer after a newer one.
    if (isAheadOfServer(call)) throw new ApiError("serverBehind");
    // A body cut short by the network is not JSON, and axios then hands over the raw text.
    if (response.status !== NOT_MODIFIED && typeof response.data !== "object")
      throw new ApiError("unreachable");
    return response;
  }

  const send: Api["send"] = async (call, headers, lateHeaders) =>
    (await exchange(call, { headers, lateHeaders })).data;

  return {
    send,
    isAheadOfServer,
    answeredAt: () => answeredAt,
    call: (endpoint, ...request) => send(callTo(endpoint, ...request)),

    async revalidate(call, held) {
      const headers = { "If-None-Match": held?.etag, [HELD_PIECES_HEADER]: digestsOf(held) };
      const answer = await exchange(call, { headers });
      if (held && answer.status === NOT_MODIFIED) return held;
      const { etag } = answer.headers;
      if (answer.status !== IN_PIECES) return { etag, body: answer.data };
      return { etag, ...assemble(answer.data as PiecesAnswer, held) };
    },

    bytes: (call, onProgress) =>
      unlessStalled(async (config, moved) => {
        const { data, headers } = await exchange<Endpoint, ArrayBuffer>(call, {
          ...config,
          responseType: "arraybuffer",
          onDownloadProgress({ loaded }) {
            moved();
            onProgress?.(loaded);
          },
        });
        return { bytes: new Uint8Array(data), type: String(headers["content-type"]) };
      }),

    async upload(file, { asKey = file.key, onProgress } = {}) {
      const part = await files.part(file);
      if (!part) {
        throw new ApiError("refused", undefined, { code: "file_gone", reason: t("file.gone") });
      }
      const { data } = await unlessStalled((config, moved) =>
        exchange(callTo(mediaApi.upload), {
          ...config,
          data: uploadForm(file, part),
          headers: { "Idempotency-Key": asKey },
          onUploadProgress: ({ progress = 0 }) => {
            moved();
            onProgress?.(progress);
          },
        }),
      );
      // Finishing is not succeeding: only our own key coming back shows that the file is stored.
      if (data?.key !== asKey) throw new ApiError("unreachable");
    },
  };
}
