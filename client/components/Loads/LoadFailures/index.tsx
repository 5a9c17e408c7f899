import { changesMissed, failuresAtDock, type LoadFailure } from "@tjd/core/loads/failures";
import type { ReactNode } from "react";
import { failureText, missedText } from "@/components/Loads/load-text";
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
  const failed = failuresAtDock(failures);
  const missed = changesMissed(failures);
  return (
    <>
      {failed.length > 0 && (
        <Notice tone="danger" title={t("failed", { count: failed.length })} message={message}>
          {failed.map((failure, index) => {
            const note =
              failure.kind === "item" &&
              answers.find(({ itemId }) => itemId === failure.itemId)?.note;
            return (
              <Text key={index} weight="medium">
                {failureText(failure)}
                {note ? <Text tone="neutral">{`\n“${note}”`}</Text> : null}
              </Text>
            );
          })}
        </Notice>
      )}
      {missed.length > 0 && <Notice tone="warning" message={missedText(missed)} />}
    </>
  );
}
