import { unconfirmedRest } from "@tjd/core/fatigue/declarations";
import { formatDuration } from "@tjd/core/time/format";
import { MINUTE } from "@tjd/core/time/units";
import { useState, type ReactNode } from "react";
import Button from "@/components/Button";
import Notice from "@/components/Notice";
import Row from "@/components/Row";
import { useOwnLog } from "@/hooks/fatigue/use-own-log";
import { useTimeText } from "@/hooks/time/use-time-text";
import { useText } from "@/locales/en/fatigue";
import { declare } from "./declare";
import DeclarationSheet from "./sheet";

/** Asks the driver to confirm the time that is being counted as rest. It never blocks anything. */
export default function RestDeclaration({ historyOnly }: { historyOnly?: boolean }): ReactNode {
  const t = useText();
  const { record, entries, now } = useOwnLog();
  const { dateTime } = useTimeText(record.zone);
  // Held from opening, so that the start does not slide past work that has been typed.
  const [openFrom, setOpenFrom] = useState<number | null>(null);
  const unconfirmed = unconfirmedRest(record, entries, now);
  if (!unconfirmed || (historyOnly && unconfirmed.kind !== "history")) return null;

  const { kind, from } = unconfirmed;
  const open = (): void => setOpenFrom(from);
  const length = formatDuration(Math.floor((now - from) / MINUTE));
  return (
    <>
      {kind === "history" ? (
        <Notice
          icon="history"
          title={t("declare.historyTitle")}
          message={t("declare.history")}
          action={{ label: t("declare.historyAction"), onPress: open }}
        />
      ) : (
        <Notice
          tone="info"
          icon="hotel"
          title={t("declare.gapTitle")}
          message={t("declare.gap", { length, since: dateTime(from) })}
        >
          <Row wrap>
            <Button
              variant="secondary"
              fit
              label={t("declare.rested")}
              onPress={() => declare(from, [])}
            />
            <Button variant="quiet" fit label={t("declare.otherWork")} onPress={open} />
          </Row>
        </Notice>
      )}
      {openFrom !== null && (
        <DeclarationSheet
          from={openFrom}
          zone={record.zone}
          startsWithWork={kind !== "history"}
          onClose={() => setOpenFrom(null)}
        />
      )}
    </>
  );
}
