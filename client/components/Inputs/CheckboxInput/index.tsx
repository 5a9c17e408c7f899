import type { ReactNode } from "react";
import OptionRow from "@/components/Inputs/parts/option-row";
import type { OnOffProps } from "@/components/Inputs/parts/props";
import Tick from "./tick";

export default function CheckboxInput({ value = false, onChange, ...row }: OnOffProps): ReactNode {
  return (
    <OptionRow
      {...row}
      role="checkbox"
      checked={value}
      onPress={() => onChange(!value)}
      mark={<Tick checked={value} />}
    />
  );
}
