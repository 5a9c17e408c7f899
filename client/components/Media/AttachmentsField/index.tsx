import type { ReactNode } from "react";
import type { FieldPath, FieldValues } from "react-hook-form";
import Button from "@/components/Button";
import { useBinding, type Binding } from "@/components/Form/binding";
import FileThumbs from "@/components/Media/FileThumbs";
import PhotoInput from "@/components/Media/PhotoField/PhotoInput";
import Stack from "@/components/Stack";
import StorageWarning from "@/components/Sync/StorageWarning";
import Text from "@/components/Text";
import { useText } from "@/locales/en/media";
import { keyOf, type Attachments } from "./attachments";

type AttachmentsFieldProps<Values extends FieldValues, Name extends FieldPath<Values>> = Binding<
  Values,
  Name
> & {
  label: string;
  hint?: string;
  max: number;
};

/** Photos and PDFs for a record that may already hold some. */
export default function AttachmentsField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
>({ label, hint, max, ...binding }: AttachmentsFieldProps<Values, Name>): ReactNode {
  const t = useText();
  const { value, onChange, ...bound } = useBinding(binding, () => undefined);
  const { kept, added }: Attachments = value;
  return (
    <Stack gap="sm">
      <Text size="lead" weight="medium">
        {label}
      </Text>
      {hint ? <Text tone="muted">{hint}</Text> : null}
      <StorageWarning />
      <FileThumbs
        label={t("attached", { label })}
        files={kept}
        actions={({ key }, close) => (
          <Button
            label={t("remove")}
            icon="delete"
            variant="secondary"
            grow
            onPress={() => {
              close();
              onChange({ added, kept: kept.filter((file) => keyOf(file) !== key) });
            }}
          />
        )}
      />
      <PhotoInput
        {...bound}
        label={label}
        name={binding.name}
        hideLabel
        pdfs
        max={max - kept.length}
        value={added}
        onChange={(files) => onChange({ kept, added: files })}
      />
    </Stack>
  );
}
