import type { AnswerResult } from "@tjd/core/checklists/answers";
import type { RecordedAnswer } from "@tjd/core/contracts/checklists";
import type { ReactElement } from "react";
import FeedRow from "@/components/FeedRow";
import FileThumbs from "@/components/Media/FileThumbs";
import Pill from "@/components/Pill";
import Stack from "@/components/Stack";
import { useText } from "@/locales/en/checklists";
import { dotted } from "@/utils/dotted";

const LOOK = {
  fail: { icon: "cancel", tone: "danger" },
  na: { icon: "remove-circle", tone: "neutral" },
  pass: { icon: "check-circle", tone: "success" },
} as const satisfies Record<AnswerResult, object>;

interface ChecklistAnswersProps {
  answers: RecordedAnswer[];
}

/** A submitted checklist in the wording that the driver saw, with its failures first. */
export default function ChecklistAnswers({ answers }: ChecklistAnswersProps): ReactElement {
  const t = useText();
  const failuresFirst = [
    ...answers.filter((answer) => answer.result === "fail"),
    ...answers.filter((answer) => answer.result !== "fail"),
  ];
  return (
    <Stack gap="none">
      {failuresFirst.map((answer) => (
        <FeedRow
          key={`${answer.itemId} ${answer.vehicleId}`}
          {...LOOK[answer.result]}
          title={answer.text}
          body={dotted([answer.vehicleRego, answer.critical && t("critical"), answer.note])}
          right={<Pill tone={LOOK[answer.result].tone} label={t(`result.${answer.result}`)} />}
        >
          {answer.photoKeys.length > 0 && (
            <FileThumbs label={answer.text} files={answer.photoKeys} small />
          )}
        </FeedRow>
      ))}
    </Stack>
  );
}
