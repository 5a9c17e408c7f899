import { useState, type ReactNode } from "react";
import { Image, StyleSheet } from "react-native";
import FileThumbs from "@/components/Media/FileThumbs";
import FileViewer from "@/components/Media/FileViewer";
import { isPdf, type ShownFile } from "@/components/Media/FileViewer/shown-file";
import Section from "@/components/Section";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import { color, radius } from "@/constants/theme";
import { useFileUri } from "@/hooks/media/use-file-uri";

function Picture({ file, label }: { file: ShownFile; label: string }): ReactNode {
  const { uri, error } = useFileUri(file.key, "full");
  const [zoomed, setZoomed] = useState(false);
  if (error) return <FileThumbs label={label} files={[file]} />;
  return (
    <>
      <Touchable
        aria-label={file.name || label}
        onPress={() => setZoomed(true)}
        style={styles.frame}
      >
        {uri ? (
          <Image source={{ uri }} resizeMode="contain" style={StyleSheet.absoluteFill} />
        ) : null}
      </Touchable>
      {zoomed && (
        <FileViewer
          label={label}
          files={[file]}
          index={0}
          onIndex={() => undefined}
          onClose={() => setZoomed(false)}
        />
      )}
    </>
  );
}

interface PageStepProps {
  title: string;
  text: string;
  files: ShownFile[];
}

export default function PageStep({ title, text, files }: PageStepProps): ReactNode {
  return (
    <Section title={title}>
      {text.split(/\n\s*\n/).map((paragraph, place) => (
        <Text key={place} size="lead">
          {paragraph}
        </Text>
      ))}
      {files
        .filter((file) => !isPdf(file))
        .map((file) => (
          <Picture key={file.key} file={file} label={title} />
        ))}
      <FileThumbs label={title} files={files.filter(isPdf)} />
    </Section>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 3 / 2,
    overflow: "hidden",
    borderRadius: radius.card,
    backgroundColor: color.card,
  },
});
