import { LICENCE_STATES } from "@tjd/core/compliance/kinds";
import type { HeldDocument } from "@tjd/core/contracts/compliance";
import { LICENCE_CLASSES } from "@tjd/core/vehicles/licence-class";
import type { ReactNode } from "react";
import type { Control, Path } from "react-hook-form";
import Columns from "@/components/Columns";
import Select from "@/components/Form/Select";
import { plainOption } from "@/components/Inputs/options";
import { useText } from "@/locales/en/compliance";

export type LicenceValues = Pick<HeldDocument, "licenceState" | "licenceClass">;

export default function LicenceFields<Values extends LicenceValues>({
  control,
  optional,
}: {
  control: Control<Values>;
  optional?: boolean;
}): ReactNode {
  const t = useText();
  return (
    <Columns minWidth={140}>
      <Select
        control={control}
        name={"licenceState" as Path<Values>}
        label={t("field.licenceState")}
        options={LICENCE_STATES.map(plainOption)}
        optional={optional}
      />
      <Select
        control={control}
        name={"licenceClass" as Path<Values>}
        label={t("field.licenceClass")}
        options={LICENCE_CLASSES.map(plainOption)}
        optional={optional}
      />
    </Columns>
  );
}
