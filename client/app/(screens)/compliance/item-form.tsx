import {
  DOCUMENT_KINDS,
  KIND_NAMES,
  documentName,
  isPersonalLicence,
  type DocumentKind,
} from "@tjd/core/compliance/kinds";
import { complianceApi, type ComplianceItem } from "@tjd/core/contracts/compliance";
import { formatNumber, parseOdometerKm } from "@tjd/core/fields/numbers";
import { LIMITS } from "@tjd/core/limits";
import { formatDate } from "@tjd/core/time/format";
import { useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import Button from "@/components/Button";
import DateField from "@/components/Form/DateField";
import Field from "@/components/Form/Field";
import FormError from "@/components/Form/FormError";
import Select from "@/components/Form/Select";
import AttachmentsField from "@/components/Media/AttachmentsField";
import { mergeAttachments } from "@/components/Media/AttachmentsField/attachments";
import NewerValues from "@/components/NewerValues";
import Pill from "@/components/Pill";
import Sheet from "@/components/Sheet";
import { useEdit } from "@/hooks/forms/use-edit";
import { useSubmit } from "@/hooks/forms/use-submit";
import { useHasLeft } from "@/hooks/navigation/use-late-failure";
import { uploadFiles } from "@/hooks/media/transfers";
import { writeToServer } from "@/hooks/server/writes";
import { t as shared } from "@/locales/en/compliance";
import { useText } from "@/locales/en/compliance-office";
import { askReason, closeOrAsk } from "@/stores/questions";
import { toast } from "@/stores/toast";
import { detailsOf, renewalOf, valuesOf, type ItemValues } from "./item-values";
import LicenceEffects from "./licence-effects";
import LicenceFields from "./licence-fields";
import RenewalField, { renewedBy } from "./renewal-field";
import { useOnFile } from "./use-on-file";
import { useSubjects } from "./use-subjects";
import WithdrawButton from "./withdraw-button";

interface ItemFormProps {
  /** Leave it out to add one. */
  item?: ComplianceItem;
  /** The item that a new one starts from. */
  renewing?: ComplianceItem;
  kind: DocumentKind;
  onRenew(item: ComplianceItem): void;
  onClose(): void;
}

export default function ItemForm({
  item: opened,
  renewing,
  kind: firstKind,
  onRenew,
  onClose,
}: ItemFormProps): ReactNode {
  const t = useText();
  const hasLeft = useHasLeft();
  const {
    form,
    base: item,
    overtaken,
    guard,
  } = useEdit(
    opened,
    (each) => (!each && renewing ? renewalOf(renewing) : valuesOf(each, firstKind)),
    {
      fixed: ["kind", "subjectId"],
      merge: (typed, from, newer) => ({
        fileKeys: mergeAttachments(typed.fileKeys, from.fileKeys, newer.fileKeys),
      }),
    },
  );
  const {
    control,
    formState: { isDirty },
  } = form;
  const [kind, subjectId, expiresAt] = useWatch({
    control,
    name: ["kind", "subjectId", "expiresAt"],
  });
  const subjects = useSubjects(kind);
  const typeOf = (chosen: string) => subjects.find(({ value }) => value === chosen)?.type;
  const subjectType = typeOf(subjectId);
  const isLicence = !!subjectType && isPersonalLicence({ kind, subjectType });
  // Its own earlier try may be on file by now, and is nothing to renew.
  const [sentId, setSentId] = useState("");
  const { onFile, isLoading } = useOnFile(
    !item && subjectType ? { id: sentId, kind, subjectId } : null,
  );

  const save = async (values: ItemValues, id: string): Promise<void> => {
    setSentId(id);
    await uploadFiles(values.fileKeys.added);
    const replacesId = isLicence ? undefined : renewedBy(values, onFile)?.id;
    await (item
      ? writeToServer(complianceApi.edit, {
          params: { id: item.id },
          body: { ...detailsOf(values), version: item.version },
        })
      : writeToServer(complianceApi.create, {
          body: {
            ...detailsOf(values),
            id,
            kind,
            subjectId,
            subjectType: subjectType!,
            replacesId,
          },
        }));
    toast.success(t("saved"));
    if (!hasLeft()) onClose();
  };
  const formName = {
    title: item ? documentName(item) : t("add"),
    key: `register-item:${opened?.id ?? "new"}:${renewing?.id ?? firstKind}`,
  };
  const { submit, busy, error } = useSubmit(
    form,
    (values, id) => guard(() => save(values, id)),
    formName,
  );
  const archive = (reason: string): Promise<void> =>
    writeToServer(complianceApi.archive, { params: { id: item!.id }, body: { reason } }).then(
      onClose,
    );
  const title = item
    ? t("expiring.row", { name: documentName(item), subject: item.subjectName })
    : t("add");
  const askToDelete = (): void =>
    void askReason({
      title: t("deleteTitle", { name: title }),
      message: t(item?.kind === "licence" ? "deleteLicence" : "deleteMessage"),
      confirmLabel: t("delete"),
      danger: true,
      onSubmit: archive,
    });

  return (
    <Sheet
      open
      title={title}
      onClose={() => closeOrAsk(isDirty, onClose)}
      footer={
        <>
          <FormError error={error} />
          <Button label={t("save")} busy={busy} disabled={isLoading} onPress={submit} />
        </>
      }
    >
      {item && (
        <NewerValues
          overtaken={overtaken}
          saved={{
            title: [t("field.title"), item.title],
            number: [shared("field.number"), item.number],
            expiresAt: [t("column.due"), item.expiresAt && formatDate(item.expiresAt)],
            dueOdometerKm: [
              t("field.dueOdometerKm"),
              item.dueOdometerKm === null ? null : formatNumber(item.dueOdometerKm),
            ],
            licenceState: [shared("field.licenceState"), item.licenceState],
            licenceClass: [shared("field.licenceClass"), item.licenceClass],
            fileKeys: [t("field.files"), formatNumber(item.fileKeys.length)],
          }}
        />
      )}
      {item?.selfApproved && <Pill tone="warning" label={shared("selfApproved")} />}
      {!item && (
        <>
          <Select
            control={control}
            name="kind"
            label={t("field.kind")}
            options={DOCUMENT_KINDS.map((value) => ({ value, label: KIND_NAMES[value] }))}
          />
          <Select
            control={control}
            name="subjectId"
            label={t("field.subject")}
            options={subjects}
            validate={(chosen) => (typeOf(chosen) ? undefined : t("field.chooseAgain"))}
          />
        </>
      )}
      {kind === "licence" ? (
        <LicenceFields control={control} optional />
      ) : (
        <Field control={control} name="title" label={t("field.title")} optional />
      )}
      <Field control={control} name="number" label={shared("field.number")} optional />
      <DateField
        control={control}
        name="expiresAt"
        label={kind === "maintenance" ? t("field.dueDate") : shared("field.expiresAt")}
        optional={kind === "maintenance"}
      />
      {kind === "maintenance" && (
        <Field
          control={control}
          name="dueOdometerKm"
          label={t("field.dueOdometerKm")}
          kind="integer"
          parse={parseOdometerKm}
          suffix="km"
          optional
        />
      )}
      {!item && isLicence && <LicenceEffects licence={{ kind, expiresAt }} onFile={onFile} />}
      {!isLicence && onFile.length > 0 && <RenewalField control={control} onFile={onFile} />}
      <AttachmentsField
        control={control}
        name="fileKeys"
        label={t("field.files")}
        max={LIMITS.filesPerRegisterItem}
      />
      {item && (
        <>
          <Button
            label={t("renews.open")}
            icon="autorenew"
            variant="secondary"
            onPress={() => closeOrAsk(isDirty, () => onRenew(item))}
          />
          <WithdrawButton item={item} onDone={onClose} />
          <Button label={t("delete")} icon="delete" variant="quiet" onPress={askToDelete} />
        </>
      )}
    </Sheet>
  );
}
