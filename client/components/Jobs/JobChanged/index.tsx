import { changeInWords, type FieldChange } from "@tjd/core/jobs/changes";
import type { Zone } from "@tjd/core/time/zones";
import type { ReactNode } from "react";
import type { Action } from "@/components/Button";
import Notice from "@/components/Notice";
import Text from "@/components/Text";
import { useFirmZone } from "@/hooks/time/use-firm-zone";
import { useText } from "@/locales/en/jobs";

interface JobChangedProps {
  hint: string;
  changes: FieldChange[];
  zone: Zone | undefined;
  action: Action;
}

export default function JobChanged({ hint, changes, zone, action }: JobChangedProps): ReactNode {
  const t = useText();
  const firmZone = useFirmZone();
  if (changes.length === 0) return null;
  return (
    <Notice tone="warning" title={t("formChanged.title")} message={hint} action={action}>
      {changes.map((change) => (
        <Text key={change.field} weight="medium">
          {t("formChanged.field", changeInWords(change, zone ?? firmZone))}
        </Text>
      ))}
    </Notice>
  );
}
