import { useNavigation } from "@react-navigation/native";
import type { Board, BoardJob, BoardRow } from "@tjd/core/contracts/scheduler";
import { formatKg } from "@tjd/core/fields/numbers";
import { parseWorkMinutes } from "@tjd/core/jobs/fields";
import { isOnBoard } from "@tjd/core/jobs/states";
import { formatDuration } from "@tjd/core/time/format";
import type { ReactNode } from "react";
import Button from "@/components/Button";
import Columns from "@/components/Columns";
import DateTimeField from "@/components/Form/DateTimeField";
import Field from "@/components/Form/Field";
import FormError from "@/components/Form/FormError";
import Select from "@/components/Form/Select";
import IconText from "@/components/IconText";
import JobStatusPill from "@/components/Jobs/JobStatusPill";
import NewerValues from "@/components/NewerValues";
import Pill from "@/components/Pill";
import Row from "@/components/Row";
import AssignmentFlags from "@/components/Scheduler/AssignmentFlags";
import Sheet from "@/components/Sheet";
import { useEdit } from "@/hooks/forms/use-edit";
import { useSubmit } from "@/hooks/forms/use-submit";
import { useHasLeft } from "@/hooks/navigation/use-late-failure";
import { useTimeText } from "@/hooks/time/use-time-text";
import { t as jobText } from "@/locales/en/jobs";
import { useText } from "@/locales/en/scheduler";
import { closeOrAsk } from "@/stores/questions";
import type { Moves, Plan } from "./use-moves";

interface PlanSheetProps {
  job: BoardJob;
  /** Where the job was dropped. */
  proposed?: Plan;
  board: Board;
  moves: Pick<Moves, "save" | "unschedule">;
  onClose: () => void;
}

const planOf = ({ driverId, vehicleId, plannedStart, workMinutes }: BoardJob): Plan => ({
  driverId,
  vehicleId,
  plannedStart,
  workMinutes,
  assignmentReason: "",
});

const nameIn = (rows: BoardRow[], id: string | null): string | undefined =>
  rows.find((row) => row.id === id)?.name;

/** The form route to everything that a drag does. */
export default function PlanSheet({
  job: opened,
  proposed,
  board,
  moves,
  onClose,
}: PlanSheetProps): ReactNode {
  const t = useText();
  const hasLeft = useHasLeft();
  const navigation = useNavigation();
  const { dateTime } = useTimeText();
  const { form, base: job, overtaken, guard } = useEdit(opened, planOf, { proposed });
  const { id, number, customer, driverId, vehicleId, plannedStart, workMinutes } = job;
  const {
    control,
    formState: { isDirty },
  } = form;
  const formName = { title: t("job.name", { number, customer }), key: `plan:${id}` };
  const { submit, busy, error } = useSubmit(
    form,
    (plan) => guard(() => moves.save(job, plan)).then(() => hasLeft() || onClose()),
    formName,
  );

  const optionsOf = (rows: BoardRow[], chosen: string | null) =>
    rows
      .filter((row) => row.active || row.id === chosen)
      .map(({ id: value, name, flags: [flag] }) => ({
        value,
        label: flag ? t("plan.flagged", { name, flag: t(`flag.${flag.kind}`) }) : name,
      }));
  const leaveFor = (screen: "OfficeJob" | "JobForm") => () =>
    closeOrAsk(isDirty, () => {
      onClose();
      navigation.navigate(screen, { jobId: id });
    });
  const isScheduled = job.status !== "draft";

  return (
    <Sheet
      open
      title={t("job.name", { number, customer })}
      onClose={() => void closeOrAsk(isDirty, onClose)}
      footer={
        <>
          <FormError error={error} />
          <Button label={t("plan.save")} busy={busy} onPress={submit} />
        </>
      }
    >
      <NewerValues
        overtaken={overtaken}
        saved={{
          driverId: [t("plan.driver"), nameIn(board.drivers, driverId)],
          vehicleId: [t("plan.vehicle"), nameIn(board.vehicles, vehicleId)],
          plannedStart: [t("plan.start"), dateTime(plannedStart)],
          workMinutes: [t("plan.work"), workMinutes ? formatDuration(workMinutes) : null],
        }}
      />
      <Row wrap>
        <JobStatusPill status={job.status} />
        <Pill label={formatKg(job.weightKg)} />
        {!job.onDriverPhone && <Pill label={jobText("flag.notOnPhone")} tone="warning" />}
      </Row>
      <IconText icon="schedule" tone="neutral">
        {t("range", { from: dateTime(job.windowStart), to: dateTime(job.windowEnd) })}
      </IconText>
      <Columns minWidth={200} gap="md">
        <Select
          control={control}
          name="driverId"
          label={t("plan.driver")}
          options={optionsOf(board.drivers, proposed?.driverId ?? driverId)}
        />
        <Select
          control={control}
          name="vehicleId"
          label={t("plan.vehicle")}
          options={optionsOf(board.vehicles, proposed?.vehicleId ?? vehicleId)}
        />
      </Columns>
      <DateTimeField control={control} name="plannedStart" label={t("plan.start")} />
      <Field
        control={control}
        name="workMinutes"
        label={t("plan.work")}
        hint={t("plan.workHint")}
        parse={parseWorkMinutes}
        format={formatDuration}
        optional
      />
      <AssignmentFlags form={form} job={job} />
      <Row justify="between" wrap>
        <Button
          label={t("plan.open")}
          variant="quiet"
          size="small"
          onPress={leaveFor("OfficeJob")}
        />
        <Button label={t("plan.edit")} variant="quiet" size="small" onPress={leaveFor("JobForm")} />
        {isScheduled && !isOnBoard(job.status) && (
          <Button
            label={t("plan.unschedule")}
            variant="quiet"
            size="small"
            onPress={() => guard(() => moves.unschedule(job)).then((done) => done && onClose())}
          />
        )}
      </Row>
    </Sheet>
  );
}
