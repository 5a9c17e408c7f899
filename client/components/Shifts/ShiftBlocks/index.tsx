import type { Shift } from "@tjd/core/contracts/shifts";
import type { ReactElement } from "react";
import IconText from "@/components/IconText";
import Stack from "@/components/Stack";
import { useRego } from "@/hooks/vehicles/use-rego";
import { useText } from "@/locales/en/shifts";

type ShiftBlocksProps = Pick<Shift, "blocks" | "regos">;

/** Why a shift is blocked, one reason to a line. */
export default function ShiftBlocks({ blocks, regos }: ShiftBlocksProps): ReactElement {
  const t = useText();
  const regoOf = useRego(regos);
  return (
    <Stack gap="xs">
      {blocks.map(({ cause, text, vehicleId }, index) => (
        <IconText key={index} icon={vehicleId ? "build" : "person"}>
          {t(`block.${cause}`, { text, unit: vehicleId ? regoOf(vehicleId) : t("block.driver") })}
        </IconText>
      ))}
    </Stack>
  );
}
