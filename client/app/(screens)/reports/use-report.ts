import { reportsApi, type ExportFormat, type SavedReport } from "@tjd/core/contracts/reports";
import { entityOf } from "@tjd/core/reports/catalogue";
import type { Definition } from "@tjd/core/reports/definition";
import { useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import { useSaving } from "@/hooks/forms/use-saving";
import { saveDownload } from "@/hooks/media/transfers";
import { writeToServer } from "@/hooks/server/writes";
import { t } from "@/locales/en/reports";
import { useUser } from "@/stores/session";
import { toast } from "@/stores/toast";
import { ALREADY_SAVED, isRefusedAs } from "@/sync/api-error";
import { callTo } from "@/sync/api/call";
import type { Run } from "./results";
import { blankReport, definitionFrom, valuesOf, withheldFrom, type ReportValues } from "./values";

export interface ReportState {
  form: UseFormReturn<ReportValues>;
  /** What Save replaces. Nothing for a new report, or for a copy without a withheld column. */
  saved: SavedReport | undefined;
  isOutOfDate: boolean;
  /** What the table shows. */
  shown: Run | undefined;
  /** How much of an export has arrived, while one is under way. */
  receivedBytes: number | null;
  run(): Promise<void>;
  save(asNew: boolean): Promise<void>;
  exportAs(format: ExportFormat): Promise<void>;
}

const namedDefinition = (values: ReportValues): Definition & { name: string } => ({
  ...definitionFrom(values),
  name: values.name || t("form.usualName", { entity: entityOf(values.entity).label }),
});

export function useReport(
  opened: SavedReport | undefined,
  onSaved: (id: string) => void,
): ReportState {
  const user = useUser();
  const [start] = useState(() => (opened ? valuesOf(opened, user) : blankReport("jobs")));
  const form = useForm<ReportValues>({ defaultValues: start });
  const [saved, setSaved] = useState(
    opened && withheldFrom(user, opened).length === 0 ? opened : undefined,
  );
  const [shown, setShown] = useState(opened && { definition: definitionFrom(start), turn: 0 });
  const [receivedBytes, setReceivedBytes] = useState<number | null>(null);
  const { isSubmitting } = form.formState;
  const formName = { title: opened?.name ?? t("newReport"), key: `report:${opened?.id ?? "new"}` };
  const send = useSaving(form, formName, toast.error);

  function follow(stored: SavedReport): void {
    setSaved(stored);
    onSaved(stored.id);
  }

  async function store(values: ReportValues, over?: SavedReport): Promise<void> {
    const body = namedDefinition(values);
    const stored = await send((id) =>
      over
        ? writeToServer(reportsApi.edit, {
            params: { id: over.id },
            body: { ...body, version: over.version },
          })
        : writeToServer(reportsApi.create, { body: { ...body, id } }),
    ).catch((error: unknown) => {
      if (isRefusedAs(error, ALREADY_SAVED) && error.current) follow(error.current as SavedReport);
      throw error;
    });
    form.reset({ ...values, name: body.name });
    follow(stored);
    toast.success(t("form.savedAs", { name: body.name }));
  }

  async function download(values: ReportValues, format: ExportFormat): Promise<void> {
    const body = { ...namedDefinition(values), format };
    const call = callTo(reportsApi.exportRun, { body });
    setReceivedBytes(0);
    await saveDownload(call, `${body.name}.${format}`, setReceivedBytes).finally(() =>
      setReceivedBytes(null),
    );
  }

  const runThen = (next?: (values: ReportValues) => Promise<unknown>): Promise<void> =>
    form.handleSubmit(async (values) => {
      setShown({ definition: definitionFrom(values), turn: (shown?.turn ?? 0) + 1 });
      await next?.(values);
    })();

  return {
    form,
    saved,
    isOutOfDate:
      !!saved && opened?.id === saved.id && opened.version > saved.version && !isSubmitting,
    shown,
    receivedBytes,
    run: () => runThen(),
    save: (asNew) => runThen((values) => store(values, asNew ? undefined : saved)),
    exportAs: (format) => runThen((values) => download(values, format)),
  };
}
