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
  file_missing: { status: 404, reason: "File missing" },
} satisfies RefusalEntries;
