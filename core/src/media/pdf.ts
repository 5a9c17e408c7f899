/** Readers accept a header anywhere in the first kilobyte, and an end marker in the last. */
const MARKER_REACH_BYTES = 1024;
const ENCRYPT_ENTRY = /^Encrypt\s*(\d+\s+\d+\s+R|<<)/;
const ENCRYPT_ENTRY_BYTES = 32;
const SLASH = 0x2f;
const CAPITAL_E = 0x45;

const asText = (bytes: Uint8Array): string => String.fromCharCode(...bytes);

type PdfCheck = "whole" | "cut" | "other";

/** A type check, not a validator: a PDF's header, then its end marker. */
export function checkPdf(bytes: Uint8Array): PdfCheck {
  if (!/%PDF-\d\.\d/.test(asText(bytes.subarray(0, MARKER_REACH_BYTES)))) return "other";
  return asText(bytes.subarray(-MARKER_REACH_BYTES)).includes("%%EOF") ? "whole" : "cut";
}

/** Whether a trailer names an encryption dictionary. A trailer can lie anywhere in the file. */
export function isPasswordProtected(bytes: Uint8Array): boolean {
  for (let at = bytes.indexOf(CAPITAL_E); at !== -1; at = bytes.indexOf(CAPITAL_E, at + 1)) {
    if (bytes[at - 1] !== SLASH) continue;
    if (ENCRYPT_ENTRY.test(asText(bytes.subarray(at, at + ENCRYPT_ENTRY_BYTES)))) return true;
  }
  return false;
}
