import { inThrees } from "@tjd/core/read-back/code";
import type { ReactNode } from "react";
import Card from "@/components/Card";
import Text from "@/components/Text";

/** A number to read aloud. */
export default function SpokenNumber({
  label,
  digits,
}: {
  label: string;
  digits: string;
}): ReactNode {
  return (
    <Card tone="brand">
      <Text tone="neutral" align="center">
        {label}
      </Text>
      <Text
        size="display"
        weight="bold"
        align="center"
        numeric
        selectable
        role="status"
        testID="spoken-number"
      >
        {inThrees(digits)}
      </Text>
    </Card>
  );
}
