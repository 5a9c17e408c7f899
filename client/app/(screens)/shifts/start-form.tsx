import { useNavigation } from "@react-navigation/native";
import type { Checklist } from "@tjd/core/checklists/template";
import { isPowered } from "@tjd/core/vehicles/types";
import { memo, useState, type ReactElement } from "react";
import { useController, useForm, useWatch, type UseFormReturn } from "react-hook-form";
import Button from "@/components/Button";
import RestDeclaration from "@/components/Fatigue/RestDeclaration";
import Select from "@/components/Form/Select";
import Notice from "@/components/Notice";
import Screen from "@/components/Screen";
import Section from "@/components/Section";
import OdometerField from "@/components/Shifts/OdometerField";
import { standsByReading } from "@/components/Shifts/OdometerField/doubt";
import ShiftBlocks from "@/components/Shifts/ShiftBlocks";
import Skeleton from "@/components/Skeleton";
import Text from "@/components/Text";
import TrailerPicker from "@/components/Vehicles/TrailerPicker";
import { now, nowIso } from "@/device/clock";
import { newId } from "@/device/ids";
import { useCurrentShift } from "@/hooks/shifts/use-current-shift";
import { useRego } from "@/hooks/vehicles/use-rego";
import { useUnitOptions } from "@/hooks/vehicles/use-unit-options";
import { useText } from "@/locales/en/shifts";
import { enqueue } from "@/stores/outbox";
import { useWhileLeaving } from "@/stores/screen-sync";
import { toast } from "@/stores/toast";
import { useWorkset } from "@/stores/workset";
import { planStart } from "@/sync/operations/shift-check";
import { startShift } from "@/sync/operations/shifts";
import { checkFrom } from "./check-answers";
import CheckProgress from "./check-progress";
import CheckQuestions from "./check-questions";
import { blankStart, type StartValues } from "./start-values";
import { useCheckDraft } from "./use-check-draft";
import WorkStart from "./work-start";
import { workStartFrom } from "./work-start-values";

interface FormProps {
  form: UseFormReturn<StartValues>;
  checklist: Checklist;
  clearDraft: () => Promise<void>;
}

const Form = memo(function Form({ form, checklist, clearDraft }: FormProps): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const regoOf = useRego();
  const workset = useWorkset((whole) => whole);
  const vehicles = useUnitOptions(isPowered);
  const current = useCurrentShift();

  const { control } = form;
  const whileLeaving = useWhileLeaving();
  const vehicleId = useWatch({ control, name: "vehicleId" });
  const trailers = useController({ control, name: "trailerIds" }).field;
  const plan = vehicleId ? planStart(workset, vehicleId, trailers.value, checklist) : null;
  const holds = plan?.holds ?? [];

  async function start(values: StartValues): Promise<void> {
    const { startOdometer, previousOdometer, trailerIds } = values;
    if (!values.vehicleId || startOdometer === null) return;
    // From what was validated: a draft may have changed the truck since the tap.
    const plan = planStart(workset, values.vehicleId, trailerIds, checklist);
    if (current && !(await standsByReading(current.vehicleId, previousOdometer))) return;
    if (!(await standsByReading(plan.vehicleId, startOdometer))) return;

    const startAt = nowIso();
    const check = checkFrom(plan, values.answers, startAt);
    await enqueue(
      startShift,
      {
        id: newId(),
        vehicleId: plan.vehicleId,
        trailerIds,
        startAt,
        ...workStartFrom(values),
        startOdometer,
        replaces: current ? { shiftId: current.id, endOdometer: previousOdometer } : undefined,
        check,
      },
      t("checklist.queued", { rego: regoOf(plan.vehicleId) }),
    );
    if (check.blocks.length === 0) toast.success(t("checklist.started"));
    navigation.goBack();
    await clearDraft();
  }

  const submit = form.handleSubmit((values) => whileLeaving(() => start(values)));

  return (
    <Screen
      title={t("checklist.title")}
      width="form"
      footer={
        <>
          {plan && <CheckProgress control={control} plan={plan} />}
          <Button size="large" label={t("checklist.submit")} onPress={submit} />
        </>
      }
    >
      {current ? (
        <Notice
          tone="info"
          message={t("checklist.replacing", { rego: regoOf(current.vehicleId) })}
        />
      ) : (
        <RestDeclaration />
      )}
      {holds.length > 0 && (
        <Notice tone="danger" title={t("checklist.heldTitle")} message={t("checklist.heldMessage")}>
          <ShiftBlocks blocks={holds} />
        </Notice>
      )}
      {current?.status === "open" && (
        <OdometerField
          control={control}
          name="previousOdometer"
          label={t("checklist.previousOdometer", { rego: regoOf(current.vehicleId) })}
          vehicleId={current.vehicleId}
          optional
        />
      )}
      <Section title={t("checklist.vehicleSection")}>
        <Select
          control={control}
          name="vehicleId"
          label={t("checklist.vehicle")}
          options={vehicles}
        />
        <OdometerField
          control={control}
          name="startOdometer"
          label={t("checklist.odometer")}
          vehicleId={vehicleId}
        />
        <TrailerPicker value={trailers.value} onChange={trailers.onChange} />
        <WorkStart control={control} onShift={current !== null} />
      </Section>
      {plan ? (
        <CheckQuestions control={control} plan={plan} />
      ) : (
        <Text tone="muted" align="center">
          {t("checklist.chooseVehicle")}
        </Text>
      )}
    </Screen>
  );
});

/** Apart from the fields, as the form and its draft each draw their owner again as they start. */
export default function StartForm(): ReactElement {
  const t = useText();
  const workset = useWorkset((whole) => whole);
  const [blank] = useState(() => blankStart(workset, now()));
  const form = useForm<StartValues>({ defaultValues: blank });
  const draft = useCheckDraft("shift-checklist", form, blank);
  if (draft.ready)
    return (
      <Form
        key={draft.fieldsKey}
        form={form}
        checklist={draft.checklist}
        clearDraft={draft.clear}
      />
    );
  return (
    <Screen title={t("checklist.title")} width="form">
      <Skeleton />
    </Screen>
  );
}
