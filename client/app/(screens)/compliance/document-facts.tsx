import type { HeldDocument } from "@tjd/core/contracts/compliance";
import { formatDate } from "@tjd/core/time/format";
import type { ReactNode } from "react";
import Facts from "@/components/Facts";
import FileThumbs from "@/components/Media/FileThumbs";
import Pill from "@/components/Pill";
import { useText } from "@/locales/en/compliance";

export default function DocumentFacts({
  document,
  label,
  large,
}: {
  document: HeldDocument;
  label: string;
  /** Shows whole photos, to check the facts against. */
  large?: boolean;
}): ReactNode {
  const t = useText();
  return (
    <>
      <Facts
        items={[
          { label: t("field.number"), value: document.number },
          { label: t("field.licenceState"), value: document.licenceState },
          { label: t("field.licenceClass"), value: document.licenceClass },
          {
            label: t("field.expiresAt"),
            value: document.expiresAt && formatDate(document.expiresAt),
          },
        ]}
      />
      {document.selfApproved && <Pill tone="warning" label={t("selfApproved")} />}
      <FileThumbs label={label} files={document.fileKeys} large={large} />
    </>
  );
}
