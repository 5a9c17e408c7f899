import { File } from "expo-file-system";
import { startActivityAsync } from "expo-intent-launcher";
import { useState, type ReactElement } from "react";
import { Platform } from "react-native";
import { WebView } from "react-native-webview";
import EmptyState from "@/components/EmptyState";
import { useText } from "@/locales/en/media";

export interface PdfPagesProps {
  uri: string;
  name: string;
}

const GRANT_READ_URI_PERMISSION = 1;

export default function PdfPages({ uri, name }: PdfPagesProps): ReactElement {
  const t = useText();
  const [noViewer, setNoViewer] = useState(false);

  if (Platform.OS === "ios") {
    return (
      <WebView
        source={{ uri }}
        originWhitelist={["file://*"]}
        allowingReadAccessToURL={uri}
        javaScriptEnabled={false}
        accessibilityLabel={name}
      />
    );
  }

  // Android's web view downloads a PDF instead of drawing it.
  async function openInViewer(): Promise<void> {
    await startActivityAsync("android.intent.action.VIEW", {
      data: new File(uri).contentUri,
      type: "application/pdf",
      flags: GRANT_READ_URI_PERMISSION,
    }).catch(() => setNoViewer(true));
  }
  return (
    <EmptyState
      art="documents"
      title={name}
      message={noViewer ? t("noPdfApp") : undefined}
      action={{ label: t("openPdf"), onPress: openInViewer }}
    />
  );
}
