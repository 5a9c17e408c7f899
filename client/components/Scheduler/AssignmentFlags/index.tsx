import { schedulerApi } from "@tjd/core/contracts/scheduler";
import { isRed } from "@tjd/core/scheduler/flags";
import type { ReactNode } from "react";
import { useFormState, useWatch, type FieldValues, type UseFormReturn } from "react-hook-form";
import Button from "@/components/Button";
import Field from "@/components/Form/Field";
import Notice from "@/components/Notice";
import FlagList from "@/components/Scheduler/FlagList";
import Stack from "@/components/Stack";
import { useServerData } from "@/hooks/server/use-server-data";
import { useTimeText } from "@/hooks/time/use-time-text";
import { useText } from "@/locales/en/scheduler";
import { checkRequest, type Proposal } from "./query";

interface AssignmentFlagsProps<Values extends FieldValues> {
  /** With `driverId`, `vehicleId`, `plannedStart`, `workMinutes` and `assignmentReason`. */
  form: UseFormReturn<Values>;
  /** What the form itself does not hold. */
  job: Proposal;
}

/** Checks an assignment as it is typed, and asks for the reason that a red flag needs. */
export default function AssignmentFlags<Values extends FieldValues>({
  form,
  job,
}: AssignmentFlagsProps<Values>): ReactNode {
  const t = useText();
  const { dateTime } = useTimeText();
  const { control, setValue } = form as UseFormReturn<FieldValues>;
  const { errors } = useFormState({ control, name: "assignmentReason" });
  const request = checkRequest({ ...job, ...useWatch({ control }) });
  const { data: outlook, error } = useServerData(schedulerApi.checkAssignment, request);

  if (!request) return null;
  if (outlook?.refusal) return <Notice tone="danger" message={outlook.refusal} />;
  const earliest = outlook?.earliestStart;
  // Saving may find a red flag that this check has not shown. Only such an error has no type.
  const wasRefused = errors.assignmentReason && !errors.assignmentReason.type;
  const needsReason = outlook?.flags.some(isRed) || wasRefused;
  return (
    <Stack>
      {error && <Notice message={t("outlook.failed", { problem: error.message })} />}
      {!error && !outlook && <Notice message={t("outlook.checking")} />}
      {/* Old flags are still worth showing, and an old all-clear is not. */}
      {outlook && (!error || outlook.flags.length > 0) && (
        <FlagList outlook={outlook}>
          {earliest ? (
            <Button
              label={t("outlook.useEarliest", { at: dateTime(earliest) })}
              variant="secondary"
              size="small"
              fit
              onPress={() =>
                setValue("plannedStart", earliest, { shouldDirty: true, shouldValidate: true })
              }
            />
          ) : null}
        </FlagList>
      )}
      {needsReason && (
        <Field
          control={control}
          name="assignmentReason"
          kind="multiline"
          label={t("outlook.reason")}
          hint={t("outlook.reasonHint")}
        />
      )}
    </Stack>
  );
}
