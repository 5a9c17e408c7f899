import type { Job } from "@tjd/core/contracts/jobs";
import type { JobStatus } from "@tjd/core/jobs/states";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import Button from "@/components/Button";
import DateTimeField from "@/components/Form/DateTimeField";
import FormError from "@/components/Form/FormError";
import { mustBePast } from "@/components/Jobs/past-time";
import Sheet from "@/components/Sheet";
import Text from "@/components/Text";
import { nowIso } from "@/device/clock";
import { useText as useJobText } from "@/locales/en/jobs";
import { useText } from "@/locales/en/jobs-office";
import { useJobCommands } from "./use-job-commands";

interface EnterStepSheetProps {
  job: Job;
  to: JobStatus;
  onClose: () => void;
}

export default function EnterStepSheet({ job, to, onClose }: EnterStepSheetProps): ReactElement {
  const t = useText();
  const status = useJobText()(`status.${to}`);
  const { move } = useJobCommands(job);
  const [error, setError] = useState<unknown>();
  const { control, handleSubmit } = useForm({ defaultValues: { at: nowIso() } });
  const submit = handleSubmit(({ at }) => move({ status: to, at }).then(onClose, setError));
  return (
    <Sheet
      open
      title={t("job.enterTitle")}
      onClose={onClose}
      footer={<Button label={t("job.enterConfirm")} onPress={submit} />}
    >
      <Text>{t("job.enterHint", { number: job.number, status })}</Text>
      <DateTimeField
        control={control}
        name="at"
        label={t("job.when")}
        zone={job.timezone}
        validate={mustBePast}
      />
      <FormError error={error} />
    </Sheet>
  );
}
