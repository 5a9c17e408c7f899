import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import EmptyState from "@/components/EmptyState";
import { color } from "@/constants/theme";
import { useFileUri } from "@/hooks/media/use-file-uri";
import { useText } from "@/locales/en/media";
import PdfPages from "./PdfPages";
import { isPdf, type ShownFile } from "./shown-file";
import type { ZoomablePhotoProps } from "./zoom";
import ZoomablePhoto from "./ZoomablePhoto";

interface FileBodyProps extends Omit<ZoomablePhotoProps, "uri"> {
  file: ShownFile;
}

export default function FileBody({ file, ...photo }: FileBodyProps): ReactElement {
  const t = useText();
  const { uri, error, retry } = useFileUri(file.key, "full");

  if (uri && isPdf(file)) return <PdfPages uri={uri} name={file.name || photo.label} />;
  if (uri) return <ZoomablePhoto uri={uri} {...photo} />;
  if (!error)
    return <ActivityIndicator size="large" color={color.focus} aria-label={t("loading")} />;
  if (file.missing)
    return <EmptyState art="documents" title={t("missing")} message={t("missingWhy")} />;
  return (
    <EmptyState
      art="offline"
      title={t("unavailable")}
      message={error.message}
      action={{ label: t("retry"), onPress: retry }}
    />
  );
}
