import { useNavigation } from "@react-navigation/native";
import { documentState } from "@tjd/core/compliance/expiry";
import { documentName, KIND_NAMES } from "@tjd/core/compliance/kinds";
import { licenceValidity } from "@tjd/core/compliance/licence";
import { formatDate } from "@tjd/core/time/format";
import type { ReactNode } from "react";
import { EXPIRY_TONES } from "@/components/Compliance/ExpiryPill";
import Notice from "@/components/Notice";
import { useToday } from "@/hooks/time/use-today";
import { useText } from "@/locales/en/compliance";
import { useWorkset } from "@/stores/workset";

/** The driver's missing, nearly due and expired documents. */
export default function DocumentWarnings(): ReactNode {
  const t = useText();
  const { navigate } = useNavigation();
  const documents = useWorkset((workset) => workset.documents);
  const today = useToday();
  const { state, expiresAt } = licenceValidity(documents, today);
  const isWaiting = documents.some(({ status }) => status === "pending");
  const hints = [
    state === "expired" && t("warning.blocks"),
    isWaiting ? t("warning.waiting") : state === "missing" && t("warning.missingHint"),
  ];

  return (
    <>
      {state !== "current" && (
        <Notice
          tone={state === "expired" ? "danger" : "warning"}
          icon="badge"
          title={
            state === "missing"
              ? t("warning.missing")
              : t(`warning.${state}`, { name: KIND_NAMES.licence, date: formatDate(expiresAt) })
          }
          message={hints.filter(Boolean).join(" ")}
          action={
            isWaiting
              ? undefined
              : { label: t("warning.send"), onPress: () => navigate("MyLicence") }
          }
        />
      )}
      {documents.map((document) => {
        if (document.kind === "licence" || document.status !== "current" || !document.expiresAt)
          return null;
        const lapse = documentState(document, today);
        if (lapse === "current") return null;
        const title = t(`warning.${lapse}`, {
          name: documentName(document),
          date: formatDate(document.expiresAt),
        });
        return <Notice key={document.id} tone={EXPIRY_TONES[lapse]} title={title} />;
      })}
    </>
  );
}
