import { changeInWords, type FieldChange } from "@tjd/core/jobs/changes";
import type { Zone } from "@tjd/core/time/zones";
import type { ReactNode } from "react";
import type { Action } from "@/components/Button";
import Notice from "@/components/Notice";
import Text from "@/components/Text";
import { useFirmZone } from "@/hooks/time/use-firm-zone";
import { useText } from "@/locales/en/deliveries";

interface JobChangedProps {
  changes: FieldChange[];
  zone: Zone | undefined;
  action: Action;
}

export default function JobChanged({ changes, zone, action }: JobChangedProps): ReactNode {
  const t = useText();
  const firmZone = useFirmZone();
  if (changes.length === 0) return null;
  return (
    <Notice tone="warning" title={t("changed.title")} message={t("changed.hint")} action={action}>
      {changes.map((change) => (
        <Text key={change.field} weight="medium">
          {t("changed.field", changeInWords(change, zone ?? firmZone))}
        </Text>
      ))}
    </Notice>
  );
}
