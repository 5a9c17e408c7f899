import { Image } from "expo-image";
import type { ReactElement } from "react";
import Text from "@/components/Text";
import { useFileUri } from "@/hooks/media/use-file-uri";
import { useText } from "@/locales/en/deliveries";

interface SignatureImageProps {
  fileKey: string;
  height: number;
}

export default function SignatureImage({ fileKey, height }: SignatureImageProps): ReactElement {
  const t = useText();
  const { uri, error } = useFileUri(fileKey, "full");
  if (error) return <Text tone="warning">{t("signature.unavailable")}</Text>;
  return (
    <Image
      source={uri}
      contentFit="contain"
      contentPosition="left"
      accessibilityLabel={t("signature.image")}
      style={{ height }}
    />
  );
}
