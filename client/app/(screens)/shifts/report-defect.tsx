import { useNavigation } from "@react-navigation/native";
import { parseName } from "@tjd/core/fields/text";
import { isPowered } from "@tjd/core/vehicles/types";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import Button from "@/components/Button";
import Checkbox from "@/components/Form/Checkbox";
import Field from "@/components/Form/Field";
import Select from "@/components/Form/Select";
import PhotoField from "@/components/Media/PhotoField";
import Notice from "@/components/Notice";
import Screen from "@/components/Screen";
import Stack from "@/components/Stack";
import { nowIso } from "@/device/clock";
import { newId } from "@/device/ids";
import { useChecklistDraft } from "@/hooks/checklists/use-checklist-draft";
import { useCurrentShift } from "@/hooks/shifts/use-current-shift";
import { useRego } from "@/hooks/vehicles/use-rego";
import { useUnitOptions } from "@/hooks/vehicles/use-unit-options";
import { useText } from "@/locales/en/shifts";
import { enqueue } from "@/stores/outbox";
import { toast } from "@/stores/toast";
import { useFirm } from "@/stores/workset";
import { reportDefect } from "@/sync/operations/shifts";
import type { StoredFile } from "@/sync/stored-file";

interface DefectValues {
  vehicleId: string | null;
  itemId: string | null;
  problem: string;
  unsafe: boolean;
  photos: StoredFile[];
}

export default function ReportDefect(): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const regoOf = useRego();
  const shift = useCurrentShift();
  const inUse = shift ? [shift.vehicleId, ...shift.trailerIds] : [];
  const units = [
    ...useUnitOptions(({ id }) => inUse.includes(id)),
    ...useUnitOptions(({ id }) => !inUse.includes(id)),
  ];

  const form = useForm<DefectValues>({
    defaultValues: {
      vehicleId: shift?.vehicleId ?? null,
      itemId: null,
      problem: "",
      unsafe: false,
      photos: [],
    },
  });
  const { control } = form;
  const draft = useChecklistDraft("report-defect", form, "shift", ({ itemId }) => !!itemId);
  const [chosenId, itemId] = useWatch({ control, name: ["vehicleId", "itemId"] });
  const unit = useFirm((firm) => firm.vehicles.find(({ id }) => id === chosenId));
  const about = unit && (isPowered(unit) ? "vehicle" : "trailer");
  const items = draft.checklist.items.filter((item) => item.about === about);
  const item = items.find(({ id }) => id === itemId);

  const submit = form.handleSubmit(async ({ vehicleId, problem, unsafe, photos }) => {
    if (!vehicleId) return;
    const critical = unsafe || Boolean(item?.critical);
    const wording = item
      ? { itemId: item.id, text: item.text, note: problem }
      : { itemId: null, text: problem, note: "" };
    const defect = { ...wording, id: newId(), vehicleId, critical, photos, openedAt: nowIso() };
    await enqueue(reportDefect, defect, t("defect.queued", { rego: regoOf(vehicleId) }));
    if (critical) toast.warning(t("defect.savedCritical"));
    else toast.success(t("defect.saved"));
    navigation.goBack();
    await draft.clear();
  });

  return (
    <Screen
      title={t("defect.title")}
      width="form"
      footer={<Button size="large" label={t("defect.submit")} onPress={submit} />}
    >
      <Stack gap="md">
        {/* A restored draft may be about the truck of an earlier shift. */}
        {shift && chosenId && !inUse.includes(chosenId) && (
          <Notice tone="warning" message={t("defect.otherUnit", { rego: regoOf(chosenId) })} />
        )}
        <Select
          control={control}
          name="vehicleId"
          label={t("defect.unit")}
          hint={units.length === 0 ? t("checklist.noVehiclesMessage") : undefined}
          options={units}
        />
        {items.length > 0 && (
          <Select
            control={control}
            name="itemId"
            label={t("defect.item")}
            options={items.map(({ id, text }) => ({ value: id, label: text }))}
            optional
          />
        )}
        <Field control={control} name="problem" label={t("defect.text")} parse={parseName} />
        {item?.critical ? (
          <Notice
            tone="danger"
            title={t("defect.criticalItem")}
            message={t("defect.criticalHint")}
          />
        ) : (
          <Checkbox
            control={control}
            name="unsafe"
            label={t("defect.critical")}
            hint={t("defect.criticalHint")}
          />
        )}
      </Stack>
      <PhotoField control={control} name="photos" label={t("defect.photos")} optional />
    </Screen>
  );
}
