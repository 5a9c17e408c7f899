import type { ReactElement } from "react";
import EmptyState from "@/components/EmptyState";
import { useText } from "@/locales/en/media";
import type { PdfPagesProps } from "./PdfPages";

export default function PdfPages({ uri, name }: PdfPagesProps): ReactElement {
  const t = useText();
  // A `sandbox` attribute would stop the browser's viewer from loading.
  if (navigator.pdfViewerEnabled)
    return (
      <iframe src={`${uri}#navpanes=0&view=FitH`} title={name} style={{ flex: 1, border: 0 }} />
    );

  const download = (): void =>
    Object.assign(document.createElement("a"), { href: uri, download: name }).click();
  return (
    <EmptyState
      art="documents"
      title={name}
      message={t("noPdfViewer")}
      action={{ label: t("downloadPdf"), onPress: download }}
    />
  );
}
