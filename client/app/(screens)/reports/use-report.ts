import { reportsApi, type ExportFormat, type SavedReport } from "@tjd/core/contracts/reports";
import { entityOf } from "@tjd/core/reports/catalogue";
import type { Definition } from "@tjd/core/reports/definition";
import { useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import { saveDownload } from "@/hooks/media/transfers";
import { useWriteState, writeToServer } from "@/hooks/server/writes";
import { t } from "@/locales/en/reports";
import { confirm } from "@/stores/questions";
import { useUser } from "@/stores/session";
import { toast } from "@/stores/toast";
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
  const { isDirty } = form.formState;
  const write = useWriteState(
    ({ body, over }: { body: Definition & { name: string }; over?: SavedReport }) =>
      over
        ? writeToServer(reportsApi.edit, {
            params: { id: over.id },
            body: { ...body, version: over.version },
          })
        : writeToServer(reportsApi.create, { body }),
  );

  async function store(values: ReportValues, over?: SavedReport): Promise<SavedReport> {
    const name = values.name || t("form.usualName", { entity: entityOf(values.entity).label });
    const stored = await write.mutateAsync({ body: { ...definitionFrom(values), name }, over });
    form.reset({ ...values, name });
    setSaved(stored);
    onSaved(stored.id);
    toast.success(t("form.savedAs", { name }));
    return stored;
  }

  async function savedForExport(values: ReportValues): Promise<SavedReport | undefined> {
    if (!saved) return store(values);
    if (!isDirty) return saved;
    const agreed = await confirm({
      title: t("form.replaceTitle", { name: saved.name }),
      message: t("form.replaceHint"),
      confirmLabel: t("form.replace"),
    });
    return agreed ? store(values, saved) : undefined;
  }

  async function download(values: ReportValues, format: ExportFormat): Promise<void> {
    const report = await savedForExport(values);
    if (!report) return;
    const call = callTo(reportsApi.export, { params: { id: report.id }, query: { format } });
    setReceivedBytes(0);
    await saveDownload(call, `${report.name}.${format}`, setReceivedBytes).finally(() =>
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
      !!saved && opened?.id === saved.id && opened.version > saved.version && !write.isPending,
    shown,
    receivedBytes,
    run: () => runThen(),
    save: (asNew) => runThen((values) => store(values, asNew ? undefined : saved)),
    exportAs: (format) => runThen((values) => download(values, format)),
  };
}
