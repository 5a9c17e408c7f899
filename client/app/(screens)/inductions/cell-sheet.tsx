import { can } from "@tjd/core/access/roles";
import { inductionsApi } from "@tjd/core/contracts/inductions";
import { LIMITS } from "@tjd/core/limits";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import Accordion from "@/components/Accordion";
import Button from "@/components/Button";
import DateField from "@/components/Form/DateField";
import FormError from "@/components/Form/FormError";
import AttemptsTable from "@/components/Inductions/AttemptsTable";
import PhotoField from "@/components/Media/PhotoField";
import Sheet from "@/components/Sheet";
import Text from "@/components/Text";
import { useSubmit } from "@/hooks/forms/use-submit";
import { useHasLeft } from "@/hooks/navigation/use-late-failure";
import { uploadFiles } from "@/hooks/media/transfers";
import { writeToServer } from "@/hooks/server/writes";
import { useText } from "@/locales/en/inductions-office";
import { closeOrAsk } from "@/stores/questions";
import { useUser } from "@/stores/session";
import { toast } from "@/stores/toast";
import type { StoredFile } from "@/sync/stored-file";
import type { GridCell } from "./grid-table";

type Paper = { completedOn: string; scan: StoredFile[] };

/** One driver's attempts at one induction, and the way to record one done on paper. */
export default function CellSheet({
  driver,
  induction,
  onClose,
}: GridCell & { onClose(): void }): ReactNode {
  const t = useText();
  const hasLeft = useHasLeft();
  const pair = { userId: driver.id, inductionId: induction.id };
  const form = useForm<Paper>({ defaultValues: { completedOn: "", scan: [] } });
  const { isDirty } = form.formState;
  const write = async ({ completedOn, scan }: Paper, id: string): Promise<void> => {
    const { status } = await writeToServer(inductionsApi.recordPaper, {
      body: { id, ...pair, completedOn, uploadKeys: await uploadFiles(scan) },
    });
    if (status === "redo") toast.warning(t("paper.beforeRedo"));
    else toast.success(t("paper.saved"));
    if (!hasLeft()) onClose();
  };
  const formName = { title: t("paper.title"), key: `paper-induction:${driver.id}:${induction.id}` };
  const { submit, busy, error } = useSubmit(form, write, formName);

  return (
    <Sheet
      open
      wide
      title={`${driver.name}: ${induction.title}`}
      onClose={() => closeOrAsk(isDirty, onClose)}
    >
      <AttemptsTable
        filter={pair}
        onLeave={onClose}
        empty={<Text tone="muted">{t("grid.noAttempts")}</Text>}
      />
      {can(useUser(), "comply") && (
        <Accordion title={t("paper.title")} icon="description">
          <DateField control={form.control} name="completedOn" label={t("paper.date")} />
          <PhotoField
            control={form.control}
            name="scan"
            label={t("paper.scan")}
            max={LIMITS.filesPerRegisterItem}
            pdfs
          />
          <FormError error={error} />
          <Button label={t("paper.save")} busy={busy} onPress={submit} />
        </Accordion>
      )}
    </Sheet>
  );
}
