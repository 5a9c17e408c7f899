import type { ReactElement } from "react";
import type { FieldPath, FieldValues } from "react-hook-form";
import { useBinding, type Binding, type Unbound } from "@/components/Form/binding";
import { useText } from "@/locales/en/media";
import PhotoInput, { type PhotoInputProps } from "./PhotoInput";

type PhotoFieldProps<Values extends FieldValues, Name extends FieldPath<Values>> = Binding<
  Values,
  Name
> &
  Unbound<PhotoInputProps> & { optional?: boolean };

/** Photos, and PDFs where allowed. The form holds them as `StoredFile[]`, kept on the device. */
export default function PhotoField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  validate,
  optional,
  ...input
}: PhotoFieldProps<Values, Name>): ReactElement {
  const t = useText();
  const bound = useBinding({ control, name, validate }, (files) =>
    optional || files?.length ? undefined : t(input.pdfs ? "requiredOrPdf" : "required"),
  );
  return <PhotoInput {...input} {...bound} name={name} value={bound.value ?? []} />;
}
