import type { ReadBackRequestFacts } from "@tjd/core/contracts/read-back";
import type { ReactNode } from "react";
import IconText from "@/components/IconText";
import Notice from "@/components/Notice";
import ShiftBlocks from "@/components/Shifts/ShiftBlocks";
import Text from "@/components/Text";
import { useTimeText } from "@/hooks/time/use-time-text";
import { useRego } from "@/hooks/vehicles/use-rego";
import { useText } from "@/locales/en/read-back";
import { dotted } from "@/utils/dotted";

/** What has overtaken the request, and what it is for while a code would still approve it. */
export function RequestPurpose({ facts }: { facts: ReadBackRequestFacts }): ReactNode {
  const t = useText();
  const { dateTime } = useTimeText();
  const { purpose, settled, missesFailure } = facts;
  const asked = (
    <Notice
      tone={purpose === "load" ? "info" : "warning"}
      message={t(`issue.purpose.${purpose}`)}
    />
  );
  if (!settled)
    return missesFailure ? <Notice tone="danger" message={t("issue.missesFailure")} /> : asked;

  const { outcome, byName, at, note } = settled;
  const takesCode = !missesFailure && (outcome === "approved" || outcome === "voided");
  return (
    <>
      <Notice
        tone={outcome === "approved" ? "info" : "danger"}
        title={t(`issue.settled.${outcome}`)}
        message={dotted([byName, at && dateTime(at), note])}
      >
        <Text>{t(takesCode ? `issue.codeMeans.${outcome}` : "issue.noCode")}</Text>
      </Notice>
      {takesCode && outcome === "voided" && purpose === "load_with_failures" && asked}
    </>
  );
}

/** The truck, what a code would lift from it, and its open defects. */
export function ShiftFacts({
  shift,
}: {
  shift: NonNullable<ReadBackRequestFacts["shift"]>;
}): ReactNode {
  const t = useText();
  const regoOf = useRego();
  const { unitIds, blocks, defects } = shift;
  const isUnsafe = blocks.length > 0 || defects.some(({ critical }) => critical);
  return (
    <Notice
      tone={isUnsafe ? "danger" : "neutral"}
      icon="local-shipping"
      title={unitIds.map(regoOf).join(" + ")}
    >
      {blocks.length > 0 && (
        <>
          <Text weight="semibold">{t(shift.hasArrived ? "issue.lifts" : "issue.alsoLifts")}</Text>
          <ShiftBlocks blocks={blocks} />
        </>
      )}
      <Text weight="semibold">{t(defects.length > 0 ? "issue.defects" : "issue.noDefects")}</Text>
      {defects.map(({ id, vehicleId, text, note, critical }) => (
        <IconText key={id} icon="build">
          {dotted([regoOf(vehicleId), text, note, critical && t("issue.critical")])}
        </IconText>
      ))}
    </Notice>
  );
}
