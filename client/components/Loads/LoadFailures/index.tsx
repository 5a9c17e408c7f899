import type { LoadFailure } from "@tjd/core/loads/failures";
import type { ReactNode } from "react";
import { failureText } from "@/components/Loads/load-text";
import Notice from "@/components/Notice";
import Text from "@/components/Text";
import { useText } from "@/locales/en/loads";

interface LoadFailuresProps {
  failures: readonly LoadFailure[];
  /** The driver's notes on failed items. */
  answers?: readonly { itemId: string; note: string }[];
  message?: string;
}

export default function LoadFailures({
  failures,
  answers = [],
  message,
}: LoadFailuresProps): ReactNode {
  const t = useText();
  if (failures.length === 0) return null;
  return (
    <Notice tone="danger" title={t("failed", { count: failures.length })} message={message}>
      {failures.map((failure, index) => {
        const note =
          failure.kind === "item" && answers.find(({ itemId }) => itemId === failure.itemId)?.note;
        return (
          <Text key={index} weight="medium">
            {failureText(failure)}
            {note ? <Text tone="neutral">{`\n“${note}”`}</Text> : null}
          </Text>
        );
      })}
    </Notice>
  );
}
