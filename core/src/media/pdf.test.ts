import { expect, test } from "vitest";
import { checkPdf, isPasswordProtected } from "./pdf";

const bytesOf = (text) => new TextEncoder().encode(text);

test.each([
  ["a header and an end marker", "%PDF-1.7\nbody\n%%EOF\n", "whole"],
  ["bytes before the header", `${"x".repeat(656)}%PDF-2.0\nbody\n%%EOF`, "whole"],
  ["no end marker", "%PDF-1.7\nbody", "cut"],
  ["an end marker long before the end", `%PDF-1.7\n%%EOF${"x".repeat(2000)}`, "cut"],
  ["a header too far in", `${"x".repeat(1024)}%PDF-1.7\n%%EOF`, "other"],
  ["text that starts like a PDF", "%PDF is a format\n%%EOF", "other"],
  ["nothing", "", "other"],
])("a file with %s", (_, text, found) => {
  expect(checkPdf(bytesOf(text))).toBe(found);
});

test.each([
  ["trailer<</Size 9/Encrypt 14 0 R>>", true],
  ["trailer<</Encrypt<</Filter/Standard>>>>", true],
  ["(How to Encrypt 1 0 R) /EncryptMetadata false", false],
])("%s is password-protected: %s", (text, expected) => {
  expect(isPasswordProtected(bytesOf(text))).toBe(expected);
});
