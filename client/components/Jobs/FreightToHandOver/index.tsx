import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import Notice from "@/components/Notice";
import { useHandovers } from "@/hooks/jobs/use-handovers";
import { useText } from "@/locales/en/jobs";

/** Freight on this driver's truck whose job is no longer theirs. */
export default function FreightToHandOver(): ReactNode {
  const t = useText();
  const navigation = useNavigation();
  const { waiting } = useHandovers();
  return waiting.map(({ id, number, customer }) => (
    <Notice
      key={id}
      tone="warning"
      message={t("reassigned.summary", { number, customer })}
      action={{
        label: t("reassigned.open"),
        onPress: () => navigation.navigate("JobDetail", { jobId: id }),
      }}
    />
  ));
}
