import { versionText } from "@tjd/core/checklists/built-in";
import type { BookedLoadCheck, LoadHistory } from "@tjd/core/contracts/loads";
import { failuresAtDock } from "@tjd/core/loads/failures";
import type { ReactNode } from "react";
import Accordion from "@/components/Accordion";
import Card from "@/components/Card";
import ChecklistAnswers from "@/components/Checklists/ChecklistAnswers";
import Columns from "@/components/Columns";
import IconText from "@/components/IconText";
import { shownPhotos } from "@/components/Loads/load-photos";
import LoadDecisions from "@/components/Loads/LoadDecisions";
import LoadFailures from "@/components/Loads/LoadFailures";
import LoadStatePill from "@/components/Loads/LoadStatePill";
import WaitPill from "@/components/Loads/WaitingLoads/WaitPill";
import FileThumbs from "@/components/Media/FileThumbs";
import Stack from "@/components/Stack";
import { useText as useLoadText } from "@/locales/en/loads";
import { useText } from "@/locales/en/loads-office";
import CheckFacts from "./check-facts";

/** More than these would push the facts out of sight. */
const MOST_LARGE_PHOTOS = 4;
const FACTS_MIN_WIDTH = 340;

/** One attempt, failures first. */
export default function AttemptCard({
  history,
  check,
}: {
  history: LoadHistory;
  check: BookedLoadCheck;
}): ReactNode {
  const t = useText();
  const loadText = useLoadText();
  const title = loadText("attempt", { number: check.attempt });
  return (
    <Card
      variant="outlined"
      title={title}
      right={
        check.state === "waiting" ? (
          <WaitPill since={check.receivedAt} />
        ) : (
          <LoadStatePill state={check.state} />
        )
      }
    >
      <LoadFailures failures={check.failures} answers={check.answers} />
      {failuresAtDock(check.failures).length === 0 ? (
        <IconText icon="check-circle" tone="success">
          {t("allPassed")}
        </IconText>
      ) : null}
      <Columns weights={[3, 2]} minWidth={FACTS_MIN_WIDTH} gap="lg">
        <FileThumbs
          label={title}
          files={shownPhotos(history, check)}
          large={check.photoKeys.length <= MOST_LARGE_PHOTOS}
        />
        <Stack>
          <LoadDecisions decisions={check.decisions} />
          <CheckFacts check={check} job={history.job} />
          <Accordion title={t("check.checklist", { version: versionText(check) })} icon="checklist">
            <ChecklistAnswers answers={check.answers} />
          </Accordion>
        </Stack>
      </Columns>
    </Card>
  );
}
