import { LIMITS } from "@tjd/core/limits";
import type { ReactElement, Ref } from "react";
import type { View } from "react-native";
import Box from "@/components/Box";
import Button from "@/components/Button";
import type { IconName } from "@/components/Icon";
import Message from "@/components/Inputs/parts/message";
import FileThumbs from "@/components/Media/FileThumbs";
import { isPdf } from "@/components/Media/FileViewer/shown-file";
import Notice from "@/components/Notice";
import Row from "@/components/Row";
import Stack from "@/components/Stack";
import StorageWarning from "@/components/Sync/StorageWarning";
import Text from "@/components/Text";
import { useText } from "@/locales/en/media";
import type { StoredFile } from "@/sync/stored-file";
import { usePicking, type Picker } from "./use-picking";

export interface PhotoInputProps {
  label: string;
  value: readonly StoredFile[];
  onChange(files: StoredFile[]): void;
  /** Needed when two fields of a screen share a label. */
  name?: string;
  hint?: string;
  error?: string;
  max?: number;
  pdfs?: boolean;
  /** Leaves the label to screen readers, where the surroundings already say it. */
  hideLabel?: boolean;
  focusRef?: Ref<View>;
}

const ICONS: Record<Picker, IconName> = {
  take: "photo-camera",
  choose: "photo-library",
  attach: "attach-file",
};

export default function PhotoInput(props: PhotoInputProps): ReactElement {
  const {
    label,
    value,
    onChange,
    name,
    hint,
    error,
    max = LIMITS.photosPerRecord,
    pdfs,
    hideLabel,
    focusRef,
  } = props;
  const t = useText();
  const { problems, pick } = usePicking({ id: name ?? label, files: value, max, onChange });
  const pickers: Picker[] = pdfs ? ["take", "choose", "attach"] : ["take", "choose"];
  const isFull = value.length >= max;
  const status = isFull ? t("full", { max }) : value.length > 0 && t("tapToPreview");

  return (
    <Box ref={focusRef} role="group" aria-label={label} tabIndex={-1}>
      <Stack gap="sm">
        {hideLabel ? null : (
          <Text size="lead" weight="medium">
            {label}
          </Text>
        )}
        {hint ? <Text tone="muted">{hint}</Text> : null}
        {hideLabel ? null : <StorageWarning />}
        <FileThumbs
          label={label}
          files={value}
          actions={(file, close) => (
            <>
              <Button
                label={t("remove")}
                icon="delete"
                variant="secondary"
                grow
                onPress={() => {
                  close();
                  onChange(value.filter(({ key }) => key !== file.key));
                }}
              />
              {isPdf(file) ? null : (
                <Button
                  label={t("retake")}
                  icon={ICONS.take}
                  grow
                  onPress={() => pick("take", file.key)}
                />
              )}
            </>
          )}
        />
        {isFull ? null : (
          <Row gap="sm" wrap>
            {pickers.map((picker) => (
              <Button
                key={picker}
                label={t(picker)}
                accessibilityLabel={t("forField", { action: t(picker), label })}
                icon={ICONS[picker]}
                variant="secondary"
                size="small"
                fit
                onPress={() => pick(picker)}
              />
            ))}
          </Row>
        )}
        {status ? (
          <Text size="caption" tone="muted">
            {status}
          </Text>
        ) : null}
        {problems.length > 0 ? <Notice tone="warning" message={problems.join("\n")} /> : null}
        <Message error={error} />
      </Stack>
    </Box>
  );
}
