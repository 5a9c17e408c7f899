import { vehiclesApi, type Vehicle, type VehiclePatch } from "@tjd/core/contracts/vehicles";
import { parseRego } from "@tjd/core/fields/identifiers";
import { formatKg, formatNumber, parseOdometerKm, parseWeightKg } from "@tjd/core/fields/numbers";
import { parseLine } from "@tjd/core/fields/text";
import { LICENCE_CLASSES, type LicenceClass } from "@tjd/core/vehicles/licence-class";
import { VEHICLE_TYPES, isPowered, type VehicleType } from "@tjd/core/vehicles/types";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import Button from "@/components/Button";
import Field from "@/components/Form/Field";
import FormError from "@/components/Form/FormError";
import Select from "@/components/Form/Select";
import { plainOption } from "@/components/Inputs/options";
import NewerValues from "@/components/NewerValues";
import Sheet from "@/components/Sheet";
import { useEdit } from "@/hooks/forms/use-edit";
import { useSubmit } from "@/hooks/forms/use-submit";
import { useHasLeft } from "@/hooks/navigation/use-late-failure";
import { writeToServer } from "@/hooks/server/writes";
import { useText } from "@/locales/en/vehicles";
import { closeOrAsk, confirm } from "@/stores/questions";
import { toast } from "@/stores/toast";

interface VehicleValues {
  rego: string;
  type: VehicleType;
  description: string | null;
  odometerKm: number | null;
  payloadKg: number | null;
  licenceClass: LicenceClass | null;
}

interface VehicleSheetProps {
  /** Null adds a new one. */
  vehicle: Vehicle | null;
  onClose: () => void;
}

const valuesOf = (vehicle: Vehicle | null): VehicleValues => ({
  rego: vehicle?.rego ?? "",
  type: vehicle?.type ?? "rigid",
  description: vehicle?.description || null,
  odometerKm: vehicle?.odometerKm || null,
  payloadKg: vehicle?.payloadKg ?? null,
  licenceClass: vehicle?.licenceClass ?? null,
});

export default function VehicleSheet({
  vehicle: opened,
  onClose,
}: VehicleSheetProps): ReactElement {
  const t = useText();
  const hasLeft = useHasLeft();
  const { form, base: vehicle, overtaken, guard } = useEdit(opened, valuesOf);
  const { control, formState } = form;
  const { isDirty } = formState;
  const powered = isPowered({ type: useWatch({ control, name: "type" }) });
  const types = VEHICLE_TYPES.filter(
    (type) => !vehicle || isPowered({ type }) === isPowered(vehicle),
  );

  const edit = ({ id, version }: Vehicle, changes: VehiclePatch): Promise<Vehicle> =>
    writeToServer(vehiclesApi.edit, { params: { id }, body: { ...changes, version } });
  async function send(
    write: () => Promise<Vehicle>,
    done: "saved" | "retiredNow" = "saved",
  ): Promise<void> {
    const { rego } = await guard(write);
    toast.success(t(done, { rego }));
    if (!hasLeft()) onClose();
  }

  const title = vehicle ? t("edit", { rego: vehicle.rego }) : t("add");
  const { submit, busy, error } = useSubmit(
    form,
    ({ description, odometerKm, ...values }, id) => {
      const reading = odometerKm ?? 0;
      const body = {
        ...values,
        description: description ?? "",
        // Drivers move the odometer all day, so an untouched one must not be written back.
        odometerKm: reading === vehicle?.odometerKm ? undefined : reading,
      };
      return send(() =>
        vehicle
          ? edit(vehicle, body)
          : writeToServer(vehiclesApi.create, { body: { ...body, id } }),
      );
    },
    { title, key: `vehicle:${opened?.id ?? "new"}` },
  );

  async function toggleService(unit: Vehicle): Promise<void> {
    const { rego, active } = unit;
    const question = { title: t("retireTitle", { rego }), message: t("retireMessage") };
    if (active && !(await confirm({ ...question, confirmLabel: t("retire"), danger: true })))
      return;
    await send(() => edit(unit, { active: !active }), active ? "retiredNow" : "saved");
  }

  return (
    <Sheet
      open
      title={title}
      onClose={() => closeOrAsk(isDirty, onClose)}
      footer={
        <>
          <FormError error={error} />
          <Button label={t("save")} busy={busy} onPress={submit} />
        </>
      }
    >
      {vehicle && (
        <NewerValues
          overtaken={overtaken}
          saved={{
            rego: [t("rego"), vehicle.rego],
            type: [t("type"), t(`types.${vehicle.type}`)],
            description: [t("description"), vehicle.description],
            odometerKm: [t("odometer"), formatNumber(vehicle.odometerKm)],
            payloadKg: [t("payload"), vehicle.payloadKg ? formatKg(vehicle.payloadKg) : null],
            licenceClass: [t("licenceClass"), vehicle.licenceClass],
          }}
        />
      )}
      <Field control={control} name="rego" label={t("rego")} kind="code" parse={parseRego} />
      <Select
        control={control}
        name="type"
        label={t("type")}
        options={types.map((value) => ({ value, label: t(`types.${value}`) }))}
      />
      <Field
        control={control}
        name="description"
        label={t("description")}
        hint={t("descriptionHint")}
        parse={parseLine}
        optional
      />
      <Field
        control={control}
        name="odometerKm"
        label={t("odometer")}
        kind="integer"
        suffix="km"
        parse={parseOdometerKm}
        format={formatNumber}
        optional
      />
      <Field
        control={control}
        name="payloadKg"
        label={t("payload")}
        hint={t("payloadHint")}
        kind="decimal"
        suffix="kg"
        parse={parseWeightKg}
        format={formatNumber}
        optional
      />
      {powered && (
        <Select
          control={control}
          name="licenceClass"
          label={t("licenceClass")}
          options={LICENCE_CLASSES.map(plainOption)}
          optional
        />
      )}
      {vehicle && (
        <Button
          variant="quiet"
          label={t(vehicle.active ? "retire" : "restore")}
          onPress={() => toggleService(vehicle)}
        />
      )}
    </Sheet>
  );
}
