import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { closeOrAsk } from "@/stores/questions";

interface OpenedReport {
  /** Changes whenever the builder must start afresh. */
  formKey: number;
  reportId: string | undefined;
  /** With no id, a new report. */
  open(reportId?: string): void;
  /** Puts the report that the form has just saved in the address, and keeps the form. */
  showSaved(reportId: string): void;
  setEdited(isEdited: boolean): void;
}

/** The builder follows the address, which the menu, a link and Back also change. Edits ask first. */
export function useOpenedReport(address: string | undefined): OpenedReport {
  const navigation = useNavigation();
  const [opened, setOpened] = useState({ formKey: 0, reportId: address });
  const [isEdited, setEdited] = useState(false);
  const { formKey, reportId } = opened;
  const open = (id?: string): void =>
    setOpened((now) => ({ formKey: now.formKey + 1, reportId: id }));

  const showInAddress = useEffectEvent(() => {
    if (address !== reportId) navigation.setParams({ reportId } as never);
  });
  const followAddress = useEffectEvent(() => {
    if (address === reportId) return;
    if (isEdited) showInAddress();
    void closeOrAsk(isEdited, () => open(address));
  });
  useEffect(() => showInAddress(), [reportId]);
  useEffect(() => followAddress(), [address]);

  return {
    formKey,
    reportId,
    open,
    // A slow save can end after another report has been opened.
    showSaved: (id) =>
      setOpened((now) => (now.formKey === formKey ? { formKey, reportId: id } : now)),
    setEdited,
  };
}
