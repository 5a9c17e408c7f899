import { MAX_TRAILERS } from "@tjd/core/shifts/states";
import { isPowered } from "@tjd/core/vehicles/types";
import type { ReactElement } from "react";
import Card from "@/components/Card";
import Icon from "@/components/Icon";
import IconButton from "@/components/IconButton";
import SelectInput from "@/components/Inputs/SelectInput";
import Row from "@/components/Row";
import Text from "@/components/Text";
import { useRego } from "@/hooks/vehicles/use-rego";
import { useUnitOptions } from "@/hooks/vehicles/use-unit-options";
import { useText } from "@/locales/en/shifts";

interface TrailerPickerProps {
  value: string[];
  onChange: (trailerIds: string[]) => void;
}

export default function TrailerPicker({ value, onChange }: TrailerPickerProps): ReactElement {
  const t = useText();
  const regoOf = useRego();
  const spare = useUnitOptions((unit) => !isPowered(unit) && !value.includes(unit.id));
  return (
    <>
      {value.map((trailerId) => (
        <Card key={trailerId}>
          <Row gap="md">
            <Icon name="rv-hookup" />
            <Text size="lead" weight="bold" grow>
              {regoOf(trailerId)}
            </Text>
            <IconButton
              icon="close"
              label={t("checklist.removeTrailer", { rego: regoOf(trailerId) })}
              single
              onPress={() => onChange(value.filter((id) => id !== trailerId))}
            />
          </Row>
        </Card>
      ))}
      {spare.length > 0 && value.length < MAX_TRAILERS && (
        <SelectInput
          key={value.length}
          label={t("checklist.addTrailer")}
          options={spare}
          value={null}
          optional
          onChange={(trailerId) => trailerId && onChange([...value, trailerId])}
        />
      )}
    </>
  );
}
