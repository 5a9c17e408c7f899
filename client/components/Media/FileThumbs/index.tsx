import { mediaApi } from "@tjd/core/contracts/media";
import { useState, type ReactElement, type ReactNode } from "react";
import Grid from "@/components/Grid";
import FileViewer from "@/components/Media/FileViewer";
import { isPdf, type ShownFile } from "@/components/Media/FileViewer/shown-file";
import Row from "@/components/Row";
import { useServerData } from "@/hooks/server/use-server-data";
import { useText } from "@/locales/en/media";
import Thumb from "./Thumb";

const LARGE_MIN_WIDTH = 220;

interface FileThumbsProps {
  label: string;
  /** The facts of a bare key are fetched. */
  files: readonly (string | ShownFile)[];
  small?: boolean;
  /** Shows whole photos, which downloads them. */
  large?: boolean;
  /** Buttons that the viewer shows under a file. */
  actions?(file: ShownFile, close: () => void): ReactNode;
}

export default function FileThumbs(props: FileThumbsProps): ReactElement | null {
  const { label, files, small, large, actions } = props;
  const t = useText();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const bareKeys = files.filter((file) => typeof file === "string");
  const { data } = useServerData(
    mediaApi.listFacts,
    bareKeys.length > 0 ? { query: { keys: bareKeys.join() } } : null,
  );
  if (files.length === 0) return null;

  const shown = files.map((file): ShownFile =>
    typeof file === "string"
      ? (data?.items.find(({ key }) => key === file) ?? { key: file })
      : file,
  );
  const open = openIndex === null ? undefined : shown[openIndex];
  const close = (): void => setOpenIndex(null);

  const thumbs = shown.map((file, index) => (
    <Thumb
      key={file.key}
      file={file}
      label={t("open", {
        kind: isPdf(file) ? t("pdf") : t("photo").toLowerCase(),
        number: index + 1,
        total: shown.length,
        label,
      })}
      size={small ? "small" : large ? "large" : "regular"}
      onPress={() => setOpenIndex(index)}
    />
  ));

  return (
    <>
      {large ? (
        <Grid minWidth={LARGE_MIN_WIDTH} gap="sm" even={thumbs.length <= 2}>
          {thumbs}
        </Grid>
      ) : (
        <Row gap="sm" align="start" wrap>
          {thumbs}
        </Row>
      )}
      {open && openIndex !== null ? (
        <FileViewer
          label={label}
          files={shown}
          index={openIndex}
          onIndex={setOpenIndex}
          onClose={close}
          actions={actions?.(open, close)}
        />
      ) : null}
    </>
  );
}
