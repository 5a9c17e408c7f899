import {
  codeFor,
  parseReadBackCode,
  requestNumberFor,
  roundAfter,
  type ReadBackPurpose,
} from "@tjd/core/read-back/code";
import type { ReadBackProof } from "@tjd/core/contracts/read-back";
import { openURL } from "expo-linking";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import Button from "@/components/Button";
import Field from "@/components/Form/Field";
import Sheet from "@/components/Sheet";
import Text from "@/components/Text";
import { useText } from "@/locales/en/read-back";
import { useWorkset } from "@/stores/workset";
import { errorText } from "@/utils/error-text";
import SpokenNumber from "./SpokenNumber";
import { useWrongTries } from "./use-wrong-tries";

interface ReadBackSheetProps {
  open: boolean;
  purpose: ReadBackPurpose;
  /** The load check or shift check that the code is for. */
  subjectId: string;
  onAccepted(proof: ReadBackProof): unknown;
  onClose(): void;
}

export default function ReadBackSheet({
  open,
  purpose,
  subjectId,
  onAccepted,
  onClose,
}: ReadBackSheetProps): ReactNode {
  const t = useText();
  const key = useWorkset(({ readBackKey }) => readBackKey);
  const phone = useWorkset(({ organisation }) => organisation.phone);
  const [wrongTries, saveWrongTries] = useWrongTries(subjectId);
  const form = useForm<{ code: string }>({ reValidateMode: "onSubmit" });
  if (wrongTries === undefined) return null;

  const { round } = roundAfter(wrongTries);
  const requestNumber = requestNumberFor(key, { purpose, subjectId, round });

  async function verify(code: string, tries: number): Promise<void> {
    if (code === codeFor(key, requestNumber)) {
      await onAccepted({ round, code });
      // A code works once. If the server finds that it covers too little, a new request is needed.
      await saveWrongTries(tries + roundAfter(tries).triesLeft);
      return onClose();
    }
    await saveWrongTries(tries + 1);
    const next = roundAfter(tries + 1);
    throw new Error(
      next.round === round ? t("sheet.wrong", { count: next.triesLeft }) : t("sheet.newRequest"),
    );
  }
  const submit = form.handleSubmit(({ code }) =>
    verify(code, wrongTries).catch((error: unknown) =>
      form.setError("code", { message: errorText(error) }, { shouldFocus: true }),
    ),
  );

  return (
    <Sheet
      open={open}
      title={t("sheet.title")}
      onClose={onClose}
      footer={<Button label={t("sheet.check")} size="large" onPress={submit} />}
    >
      <Text size="lead">
        {t("sheet.read")} {purpose === "load" ? null : t("sheet.readFailures")}
      </Text>
      <SpokenNumber label={t("sheet.request")} digits={requestNumber} />
      {phone ? (
        <Button
          label={t("sheet.call", { phone })}
          icon="call"
          variant="secondary"
          onPress={() => openURL(`tel:${phone.replace(/[^\d+]/g, "")}`)}
        />
      ) : null}
      <Field
        control={form.control}
        name="code"
        label={t("sheet.code")}
        kind="integer"
        parse={parseReadBackCode}
        onSubmit={submit}
      />
    </Sheet>
  );
}
