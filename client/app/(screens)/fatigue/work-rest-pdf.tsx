import { reportsApi } from "@tjd/core/contracts/reports";
import { workDaysProblem } from "@tjd/core/reports/filters";
import { plusDays, type CalendarDate } from "@tjd/core/time/calendar";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import Button from "@/components/Button";
import Columns from "@/components/Columns";
import DateField from "@/components/Form/DateField";
import FormError from "@/components/Form/FormError";
import Section from "@/components/Section";
import { useSubmit } from "@/hooks/forms/use-submit";
import { saveDownload } from "@/hooks/media/transfers";
import { useToday } from "@/hooks/time/use-today";
import { t } from "@/locales/en/reports";
import { callTo } from "@/sync/api/call";

const USUAL_DAYS = 28;

export default function WorkRestPdf({
  driverId,
  name,
}: {
  driverId: string;
  name: string;
}): ReactNode {
  const today = useToday();
  const form = useForm<{ from: CalendarDate; to: CalendarDate }>({
    defaultValues: { from: plusDays(today, 1 - USUAL_DAYS), to: today },
  });
  const { submit, busy, error } = useSubmit(form, ({ from, to }) =>
    saveDownload(
      callTo(reportsApi.workAndRestPdf, { params: { id: driverId }, query: { from, to } }),
      `${t("file.hoursName", { name, from, to })}.pdf`,
    ),
  );
  return (
    <Section title={t("file.hours")} hint={t("file.hoursHint")}>
      <Columns minWidth={160}>
        <DateField control={form.control} name="from" label={t("file.firstDay")} />
        <DateField
          control={form.control}
          name="to"
          label={t("file.lastDay")}
          validate={(_, days) => workDaysProblem(days)}
        />
      </Columns>
      <FormError error={error} />
      <Button
        fit
        label={t("file.download")}
        icon="download"
        variant="secondary"
        busy={busy}
        onPress={submit}
      />
    </Section>
  );
}
