import type { ReactNode } from "react";
import Row from "@/components/Row";
import Stack from "@/components/Stack";
import Text from "@/components/Text";

interface SectionProps {
  title: string;
  hint?: string;
  right?: ReactNode;
  children?: ReactNode;
}

export default function Section({ title, hint, right, children }: SectionProps): ReactNode {
  return (
    <Stack>
      <Stack gap="xs">
        <Row justify="between" wrap>
          <Text size="heading" heading>
            {title}
          </Text>
          {right}
        </Row>
        {hint ? <Text tone="muted">{hint}</Text> : null}
      </Stack>
      {children}
    </Stack>
  );
}
