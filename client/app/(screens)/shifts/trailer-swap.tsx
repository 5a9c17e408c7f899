import { useNavigation } from "@react-navigation/native";
import type { OwnShift } from "@tjd/core/contracts/shifts";
import { combinationChanges } from "@tjd/core/loads/voiding";
import { useState, type ReactElement } from "react";
import { useController, useForm } from "react-hook-form";
import Button from "@/components/Button";
import EmptyState from "@/components/EmptyState";
import Screen from "@/components/Screen";
import Section from "@/components/Section";
import Text from "@/components/Text";
import TrailerPicker from "@/components/Vehicles/TrailerPicker";
import { nowIso } from "@/device/clock";
import { newId } from "@/device/ids";
import { useCurrentShift } from "@/hooks/shifts/use-current-shift";
import { useText } from "@/locales/en/shifts";
import { enqueue } from "@/stores/outbox";
import { toast } from "@/stores/toast";
import { useWorkset } from "@/stores/workset";
import { planSwap } from "@/sync/operations/shift-check";
import { swapTrailers } from "@/sync/operations/shifts";
import { checkFrom, type AnswersByVehicle } from "./check-answers";
import CheckQuestions from "./check-questions";
import { useCheckDraft } from "./use-check-draft";

interface SwapValues {
  openedAt: string;
  trailerIds: string[];
  answers: AnswersByVehicle;
}

export default function TrailerSwap(): ReactElement {
  const t = useText();
  const shift = useCurrentShift();
  if (shift?.status === "open") return <SwapForm shift={shift} />;
  return (
    <Screen title={t("swap.title")} width="form">
      <EmptyState art="truck" title={t("swap.noShiftTitle")} message={t("swap.noShiftMessage")} />
    </Screen>
  );
}

function SwapForm({ shift }: { shift: OwnShift }): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const workset = useWorkset((whole) => whole);
  const [blank] = useState(() => ({
    openedAt: nowIso(),
    trailerIds: shift.trailerIds,
    answers: {},
  }));
  const form = useForm<SwapValues>({ defaultValues: blank });
  const draft = useCheckDraft(`trailer-swap:${shift.id}`, form, blank);
  const trailers = useController({ control: form.control, name: "trailerIds" }).field;
  const plan = planSwap(workset, shift, trailers.value, draft.checklist);
  const isChanged = combinationChanges(shift, { ...shift, trailerIds: trailers.value }).length > 0;

  const submit = form.handleSubmit(async ({ trailerIds, answers }) => {
    const at = nowIso();
    const check = checkFrom(plan, answers, at);
    await enqueue(
      swapTrailers,
      { id: newId(), shiftId: shift.id, at, trailerIds, check },
      t("swap.queued"),
    );
    if (check.blocks.length === 0) toast.success(t("swap.saved"));
    navigation.goBack();
    await draft.clear();
  });

  return (
    <Screen
      title={t("swap.title")}
      width="form"
      footer={
        <Button size="large" label={t("swap.submit")} disabled={!isChanged} onPress={submit} />
      }
    >
      <Section title={t("swap.coupled")}>
        {trailers.value.length === 0 && <Text tone="muted">{t("swap.none")}</Text>}
        <TrailerPicker value={trailers.value} onChange={trailers.onChange} />
      </Section>
      <CheckQuestions key={draft.fieldsKey} control={form.control} plan={plan} />
    </Screen>
  );
}
