import { useNavigation } from "@react-navigation/native";
import type { Action } from "@/components/Button";
import { useArea } from "@/hooks/navigation/use-area";
import { useText } from "@/locales/en/jobs-office";

/** The action that opens a blank Job form, for someone who may create jobs. */
export function useNewJob(): Required<Action> | undefined {
  const t = useText();
  const navigation = useNavigation();
  if (!useArea().canOpen("JobForm")) return undefined;
  return { label: t("list.add"), icon: "add", onPress: () => navigation.navigate("JobForm") };
}
