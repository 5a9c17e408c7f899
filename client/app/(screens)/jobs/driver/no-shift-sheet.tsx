import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import Button from "@/components/Button";
import Sheet from "@/components/Sheet";
import Text from "@/components/Text";
import { useText } from "@/locales/en/jobs";
import type { JobStep } from "./use-job-step";

export default function NoShiftSheet({ step }: { step: JobStep["unshifted"] }): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const startShift = (): void => {
    step?.dismiss();
    navigation.navigate("ShiftChecklist");
  };
  return (
    <Sheet
      open={step !== null}
      title={t("noShift.title")}
      onClose={() => step?.dismiss()}
      footer={
        <>
          <Button label={t("noShift.start")} size="large" onPress={startShift} />
          <Button
            label={t("noShift.carryOn")}
            variant="secondary"
            size="large"
            onPress={() => step?.carryOn()}
          />
        </>
      }
    >
      <Text>{t("noShift.message")}</Text>
    </Sheet>
  );
}
