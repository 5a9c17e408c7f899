import { LIMITS } from "@tjd/core/limits";
import { checkPdf, isPasswordProtected } from "@tjd/core/media/pdf";
import { getDocumentAsync, type DocumentPickerAsset } from "expo-document-picker";
import { keepFile } from "@/device/files";
import { t } from "@/locales/en/media";
import type { StoredFile } from "@/sync/stored-file";
import { keepEach, type Picking } from ".";
import { readPicked } from "./picked";

const PDF = "application/pdf";

/** Pickers return files of other types whatever they are asked for, so the bytes decide. */
async function keepPdf(
  asset: DocumentPickerAsset,
): Promise<StoredFile & { passwordProtected: boolean }> {
  const { name, uri, size = 0 } = asset;
  if (size > LIMITS.fileBytes) throw new Error(t("problem.pdfTooLarge", { name }));
  const bytes = await readPicked(asset);
  const found = checkPdf(bytes);
  if (found === "other") throw new Error(t("problem.notPdf", { name }));
  if (found === "cut") throw new Error(t("problem.cut", { name }));
  const file = await keepFile({ uri, type: PDF, name, source: "library" });
  return { ...file, passwordProtected: isPasswordProtected(bytes) };
}

export async function choosePdfs(room: number): Promise<Picking> {
  const { assets } = await getDocumentAsync({ type: PDF, multiple: room > 1, base64: false });
  return keepEach(assets ?? [], room, keepPdf);
}
