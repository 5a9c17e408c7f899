import type { ReactElement, ReactNode } from "react";
import Logo from "@/components/Logo";
import Screen from "@/components/Screen";
import Stack from "@/components/Stack";
import Text from "@/components/Text";

interface WayInProps {
  title: string;
  heading: string;
  line: string;
  children: ReactNode;
}

/** The page that every signed-out form sits on. */
export default function WayIn({ title, heading, line, children }: WayInProps): ReactElement {
  return (
    <Screen title={title} width="narrow">
      <Stack align="center">
        <Logo />
      </Stack>
      <Stack gap="xs">
        <Text size="display" heading>
          {heading}
        </Text>
        <Text size="lead" tone="muted">
          {line}
        </Text>
      </Stack>
      {children}
    </Screen>
  );
}
