import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";

interface OpenedReport {
  /** Changes whenever the builder must start afresh. */
  formKey: number;
  /** With no id, a new report. */
  open(reportId?: string): void;
  /** Puts the report that the form has just saved in the address, and keeps the form. */
  showSaved(reportId: string): void;
}

interface Opening {
  key: number;
  address: string | undefined;
  /** A saved report that is on its way into the address. */
  savedId?: string;
}

/** The builder follows the address, which the menu, a link and Back also change. */
export function useOpenedReport(address: string | undefined): OpenedReport {
  const navigation = useNavigation();
  const [opening, setOpening] = useState<Opening>({ key: 0, address });
  const { key, savedId } = opening;
  if (address !== opening.address)
    setOpening({ address, key: savedId && savedId === address ? key : key + 1 });

  useEffect(() => {
    if (savedId) navigation.setParams({ reportId: savedId } as never);
  }, [navigation, savedId]);

  return {
    formKey: key,
    open(reportId) {
      navigation.setParams({ reportId } as never);
      if (reportId === address) setOpening({ address, key: key + 1 });
    },
    // A slow save can end after another report has been opened.
    showSaved: (reportId) =>
      setOpening((now) => (now.key === key ? { ...now, savedId: reportId } : now)),
  };
}
