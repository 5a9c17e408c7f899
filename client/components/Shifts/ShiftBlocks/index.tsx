import type { Block } from "@tjd/core/shifts/gate";
import type { ReactElement } from "react";
import IconText from "@/components/IconText";
import Stack from "@/components/Stack";
import { useRego } from "@/hooks/vehicles/use-rego";
import { useText } from "@/locales/en/shifts";

interface ShiftBlocksProps {
  blocks: Block[];
}

/** Why a shift is blocked, one reason to a line. */
export default function ShiftBlocks({ blocks }: ShiftBlocksProps): ReactElement {
  const t = useText();
  const regoOf = useRego();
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
