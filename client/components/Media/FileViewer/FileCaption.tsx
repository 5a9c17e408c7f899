import { formatCoordinates } from "@tjd/core/fields/position";
import type { ReactElement } from "react";
import Pill from "@/components/Pill";
import Row from "@/components/Row";
import Text from "@/components/Text";
import { useTimeText } from "@/hooks/time/use-time-text";
import { useText } from "@/locales/en/media";
import { dotted } from "@/utils/dotted";
import { isPdf, type ShownFile } from "./shown-file";

export default function FileCaption({ file }: { file: ShownFile }): ReactElement {
  const t = useText();
  const { dateTime } = useTimeText();
  const { lat, lng } = file.position ?? file;
  const at = file.takenAt ?? file.uploadedAt;
  const place =
    typeof lat === "number" && typeof lng === "number"
      ? formatCoordinates({ lat, lng })
      : t("noPosition");
  const photoFacts = file.source ? [place, t(`source.${file.source}`)] : [];
  const facts = [file.about, at && dateTime(at), ...(isPdf(file) ? [file.name] : photoFacts)];

  return (
    <Row gap="sm" justify="center" wrap>
      {file.passwordProtected ? <Pill tone="warning" icon="lock" label={t("locked")} /> : null}
      {file.warning ? <Pill tone="warning" icon="warning" label={file.warning} /> : null}
      <Text size="caption" tone="muted" align="center">
        {dotted(facts)}
      </Text>
    </Row>
  );
}
