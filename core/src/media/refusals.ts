import type { RefusalEntries } from "../refusal-entry";

export const mediaRefusals = {
  file_required: { status: 400, reason: 'Send one file in the multipart field "file"' },
  file_too_large: { status: 413, reason: "The file is over 10 MB" },
  image_too_large: {
    status: 413,
    reason: (megapixels: number) => `The image is over ${megapixels} megapixels`,
  },
  file_type_unsupported: { status: 415, reason: "Only JPEG and PNG images and PDFs are accepted" },
  image_unreadable: { status: 415, reason: "The image is cut short or cannot be decoded" },
  pdf_cut_short: { status: 415, reason: "The PDF is cut short" },
  photo_expected: { status: 400, reason: "A photo is needed here, not a PDF" },
  // Both are 429, as after any other refusal a device sends its record without the file.
  too_many_loose_files: {
    status: 429,
    reason: (megabytes: number) =>
      `You have uploaded ${megabytes} MB of files that are on no record. Save their records, or try again tomorrow`,
  },
  backlog_too_large: {
    status: 429,
    reason: (megabytes: number) =>
      `A deactivated account can upload at most ${megabytes} MB. Ask an admin to reactivate it`,
  },
  file_missing: { status: 404, reason: "File missing" },
} satisfies RefusalEntries;
