import { parsePassword } from "@tjd/core/fields/identifiers";
import type { Parser } from "@tjd/core/fields/parsed";
import { LIMITS } from "@tjd/core/limits";
import type { ReactNode } from "react";
import type { Control, FieldValues, Path, PathValue } from "react-hook-form";
import { Platform } from "react-native";
import Checkbox from "@/components/Form/Checkbox";
import Field from "@/components/Form/Field";
import Select from "@/components/Form/Select";
import { ZONE_OPTIONS } from "@/components/Inputs/options";
import { useText } from "@/locales/en/accounts";

interface Bound<Values extends FieldValues> {
  control: Control<Values>;
  name: Path<Values>;
}

export function NewPasswordField<Values extends FieldValues>(
  props: Bound<Values> & { label: string; onSubmit?: () => void },
): ReactNode {
  const t = useText();
  const hint = t("field.passwordHint", { count: LIMITS.passwordMinChars });
  const parse = parsePassword as Parser<PathValue<Values, Path<Values>>>;
  return <Field {...props} kind="newPassword" parse={parse} hint={hint} />;
}

/** A phone always stays signed in, so only a browser asks. */
export function KeepSignedInField<Values extends FieldValues>(props: Bound<Values>): ReactNode {
  const t = useText();
  return Platform.OS === "web" && <Checkbox {...props} label={t("field.keepSignedIn")} />;
}

export function ZoneField<Values extends FieldValues>(props: Bound<Values>): ReactNode {
  const t = useText();
  return (
    <Select
      {...props}
      label={t("field.timezone")}
      hint={t("signUp.zoneHint")}
      options={ZONE_OPTIONS}
    />
  );
}
