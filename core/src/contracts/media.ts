import { z } from "zod";
import { Id, Instant, IsoTime, Line, pageOf, positionFields, recordedPosition } from "./common";
import type { Endpoints } from "./endpoint";

export const FileType = z.enum(["image/jpeg", "image/png", "application/pdf"]);
export type FileType = z.infer<typeof FileType>;

export const FileSource = z.enum(["camera", "library", "unknown"]);
export type FileSource = z.infer<typeof FileSource>;

export const FileParams = z.object({ key: Id });

/** What the device knew about a file, sent beside it as JSON in the multipart field `facts`. */
export const CaptureFacts = z.object({
  // A file is never refused over its name.
  name: Line.optional().catch(undefined),
  takenAt: Instant.optional(),
  position: z.object(positionFields).nullish(),
  source: FileSource.default("unknown"),
});
export type CaptureFacts = z.output<typeof CaptureFacts>;
export type CaptureFactsInput = z.input<typeof CaptureFacts>;

export const UploadedFile = z.object({ key: z.string() });
export type UploadedFile = z.infer<typeof UploadedFile>;

export const MissingFileRequest = z.object({ key: Id, reason: Line.default("") });
export const MissingFile = UploadedFile.extend({ missing: z.boolean() });

export const FileFacts = z.object({
  key: z.string(),
  /** The device could not upload it. Its type, size and SHA-256 are then null. */
  missing: z.boolean(),
  type: FileType.nullable(),
  name: z.string(),
  bytes: z.number().nullable(),
  sha256: z.string().nullable(),
  takenAt: IsoTime.nullable(),
  uploadedAt: IsoTime,
  ...recordedPosition,
  source: FileSource,
  passwordProtected: z.boolean(),
});
export type FileFacts = z.infer<typeof FileFacts>;

export const FileFactsQuery = z.object({
  /** Separated by commas. */
  keys: z
    .string()
    .transform((keys) => keys.split(","))
    .pipe(z.array(Id).max(100)),
});

export const mediaApi = {
  upload: {
    method: "POST",
    path: "/media",
    summary: "Upload a JPEG, PNG or PDF of up to 10 MB, in the multipart field `file`",
    answer: UploadedFile,
  },
  markMissing: {
    method: "POST",
    path: "/missing-media",
    summary: "Stand in for a file that could not be uploaded; one later upload may fill it",
    body: MissingFileRequest,
    answer: MissingFile,
  },
  listFacts: {
    method: "GET",
    path: "/media",
    summary: "The facts of the named files that the caller may read",
    query: FileFactsQuery,
    answer: pageOf(FileFacts),
  },
  download: {
    method: "GET",
    path: "/media/:key",
    summary: "A file, exactly as it was uploaded",
    params: FileParams,
  },
  thumbnail: {
    method: "GET",
    path: "/media/:key/thumbnail",
    summary: "A small square JPEG of an image",
    params: FileParams,
  },
} as const satisfies Endpoints;
