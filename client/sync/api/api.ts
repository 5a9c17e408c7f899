import { SECOND } from "@tjd/core/time/units";
import type { AxiosInstance, AxiosRequestConfig } from "axios";
import { t } from "@/locales/en/sync";
import { ApiError } from "../api-error";
import type { WriteRequest } from "../operation";
import type { FilePart, FileSource } from "../ports";
import type { StoredFile } from "../stored-file";

/** A transfer may take as long as it needs, so long as it keeps moving. */
const STALL_TIMEOUT_MS = 90 * SECOND;
const NOT_MODIFIED = 304;

export type QueryParams = Record<string, string | number | boolean | null | undefined>;

export interface Tagged<Body> {
  etag: string | undefined;
  body: Body;
}

interface UploadOptions {
  /** Stores the file under this key in place of its own, to fill a "File missing" placeholder. */
  asKey?: string;
  onProgress?: (fraction: number) => void;
}

/** Each call gives the answer's body, or rejects with an `ApiError`. */
export interface Api {
  get<Body>(path: string, params?: QueryParams): Promise<Body>;
  post<Body>(path: string, body?: unknown): Promise<Body>;
  patch<Body>(path: string, body: unknown): Promise<Body>;
  put<Body>(path: string, body: unknown): Promise<Body>;
  delete<Body>(path: string, body?: unknown): Promise<Body>;
  /** Gives back `held` itself when the server's copy is the same. */
  revalidate<Body>(path: string, held?: Tagged<Body>, params?: QueryParams): Promise<Tagged<Body>>;
  write(request: WriteRequest, headers: Record<string, string>): Promise<void>;
  bytes(
    path: string,
    onProgress?: (receivedBytes: number) => void,
  ): Promise<{ bytes: Uint8Array<ArrayBuffer>; type: string }>;
  upload(file: StoredFile, options?: UploadOptions): Promise<void>;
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
  form.append("facts", JSON.stringify({ name, takenAt, position, source }));
  form.append("file", part as Blob);
  return form;
}

/** `http` is asked for on each call, so that one `Api` can follow whoever is signed in. */
export function createApi(http: () => AxiosInstance, files: Pick<FileSource, "part">): Api {
  async function call<Body>(request: AxiosRequestConfig): Promise<Body> {
    return (await http().request<Body>(request)).data;
  }

  return {
    get: (url, params) => call({ url, params }),
    post: (url, data = {}) => call({ method: "POST", url, data }),
    patch: (url, data) => call({ method: "PATCH", url, data }),
    put: (url, data) => call({ method: "PUT", url, data }),
    delete: (url, data) => call({ method: "DELETE", url, data }),

    async revalidate(path, held, params) {
      const headers = { "If-None-Match": held?.etag };
      const answer = await http().get(path, { params, headers });
      if (held && answer.status === NOT_MODIFIED) return held;
      // A body cut short by the network is not JSON, and axios then hands over the raw text.
      if (typeof answer.data !== "object" || !answer.data) throw new ApiError("unreachable");
      return { etag: answer.headers.etag, body: answer.data };
    },

    async write({ method, path, body }, headers) {
      await call({ method, url: path, data: body, headers });
    },

    bytes: (path, onProgress) =>
      unlessStalled(async (config, moved) => {
        const { data, headers } = await http().get<ArrayBuffer>(path, {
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
      const answer = await unlessStalled((config, moved) =>
        call<{ key?: string } | null>({
          ...config,
          method: "POST",
          url: "/media",
          data: uploadForm(file, part),
          headers: { "Idempotency-Key": asKey },
          onUploadProgress: ({ progress = 0 }) => {
            moved();
            onProgress?.(progress);
          },
        }),
      );
      // Finishing is not succeeding: only our own key coming back shows that the file is stored.
      if (answer?.key !== asKey) throw new ApiError("unreachable");
    },
  };
}
