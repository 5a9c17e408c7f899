import { useNavigation } from "@react-navigation/native";
import { formatDate } from "@tjd/core/time/format";
import type { ReactNode } from "react";
import Notice from "@/components/Notice";
import { useOwnInductions } from "@/hooks/inductions/use-own-inductions";
import { useText } from "@/locales/en/inductions";
import { useDownloadAhead } from "./use-download-ahead";

/** One notice for each induction that needs the driver to do something. None of them blocks work. */
export default function InductionReminders(): ReactNode {
  const t = useText();
  const { navigate } = useNavigation();
  useDownloadAhead();

  return useOwnInductions().map(
    ({ induction: { id, title }, progress: { validity, expiresAt, underWay } }) => {
      if (underWay === "pending" || underWay === "marking") return null;
      const need = underWay && validity !== "expired" ? "fix" : validity;
      if (need === "current") return null;
      return (
        <Notice
          key={id}
          tone={need === "expired" ? "danger" : "warning"}
          icon="school"
          title={t(`reminder.${need}`, { title, date: expiresAt ? formatDate(expiresAt) : "" })}
          action={{
            label: t("reminder.open"),
            onPress: () => navigate("Induction", { inductionId: id }),
          }}
        />
      );
    },
  );
}
