import { accountsApi } from "@tjd/core/contracts/accounts";
import type { Job } from "@tjd/core/contracts/jobs";
import { parseWorkMinutes } from "@tjd/core/jobs/fields";
import { formatDuration } from "@tjd/core/time/format";
import { isPowered } from "@tjd/core/vehicles/types";
import type { ReactElement } from "react";
import { Controller, useWatch, type UseFormReturn } from "react-hook-form";
import Columns from "@/components/Columns";
import DateTimeField from "@/components/Form/DateTimeField";
import Field from "@/components/Form/Field";
import FormError from "@/components/Form/FormError";
import Select from "@/components/Form/Select";
import { namedOption } from "@/components/Inputs/options";
import type { Option } from "@/components/Inputs/parts/props";
import AssignmentFlags from "@/components/Scheduler/AssignmentFlags";
import Section from "@/components/Section";
import TrailerPicker from "@/components/Vehicles/TrailerPicker";
import { useServerList } from "@/hooks/server/use-server-list";
import { useUnitOptions } from "@/hooks/vehicles/use-unit-options";
import { useText } from "@/locales/en/jobs-office";
import type { JobValues } from "./values";

interface CrewFieldsProps {
  form: UseFormReturn<JobValues>;
  job: Job | undefined;
}

/** What the job already has stays in its list, even if since retired or the list failed to load. */
function including(options: Option[], value?: string | null, label?: string | null): Option[] {
  const isMissing = value && label && !options.some((option) => option.value === value);
  return isMissing ? [{ value, label }, ...options] : options;
}

export default function CrewFields({ form, job }: CrewFieldsProps): ReactElement {
  const t = useText();
  const { control } = form;
  const zone = useWatch({ control, name: "timezone" });
  const people = useServerList(accountsApi.listUsers, { query: { role: "driver" }, pollMs: false });
  const inService = useUnitOptions(isPowered);
  const active = (people.data ?? []).filter((person) => person.active).map(namedOption);
  const drivers = including(active, job?.driverId, job?.driverName);
  const vehicles = including(inService, job?.vehicleId, job?.vehicleRego);

  return (
    <Section title={t("form.crew")} hint={t("form.crewHint")}>
      <FormError error={people.data ? null : people.error} />
      <Columns gap="md" minWidth={200}>
        <Select
          control={control}
          name="driverId"
          label={t("field.driverId")}
          hint={people.data && drivers.length === 0 ? t("form.noDrivers") : undefined}
          options={drivers}
          optional
        />
        <Select
          control={control}
          name="vehicleId"
          label={t("field.vehicleId")}
          hint={vehicles.length === 0 ? t("form.noVehicles") : undefined}
          options={vehicles}
          optional
        />
      </Columns>
      <Controller
        control={control}
        name="trailerIds"
        render={({ field }) => <TrailerPicker value={field.value} onChange={field.onChange} />}
      />
      <DateTimeField
        control={control}
        name="plannedStart"
        label={t("field.plannedStart")}
        hint={t("form.plannedHint")}
        zone={zone}
        optional
      />
      <Field
        control={control}
        name="workMinutes"
        label={t("field.workMinutes")}
        hint={t("form.workHint")}
        parse={parseWorkMinutes}
        format={formatDuration}
        optional
      />
      <AssignmentFlags form={form} job={{ id: job?.id }} />
    </Section>
  );
}
