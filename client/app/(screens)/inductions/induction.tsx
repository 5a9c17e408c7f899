import { useNavigation } from "@react-navigation/native";
import type { DriverInduction } from "@tjd/core/contracts/inductions";
import type { ReactNode } from "react";
import { useForm, useWatch, type UseFormReturn } from "react-hook-form";
import type { ScreenProps } from "@/app/navigation/screen-definition";
import EmptyState from "@/components/EmptyState";
import { keysIn } from "@/components/Media/AttachmentsField/attachments";
import Notice from "@/components/Notice";
import Screen from "@/components/Screen";
import Skeleton from "@/components/Skeleton";
import { nowIso } from "@/device/clock";
import { newId } from "@/device/ids";
import { useDraft } from "@/hooks/forms/use-draft";
import { useOwnInductions } from "@/hooks/inductions/use-own-inductions";
import { useText } from "@/locales/en/inductions";
import { enqueue } from "@/stores/outbox";
import { submitAttempt, type AttemptPayload } from "@/sync/operations/inductions";
import InductionSteps from "./induction-steps";
import { startingValues, type AttemptValues } from "./induction-steps/attempt-values";
import Overview from "./overview";

/** The draft holds the version that was started, so that only a redo interrupts it. */
type Values = AttemptValues & { started: DriverInduction | null };

const NOT_STARTED: Values = { started: null, step: 0, answers: [], uploads: [] };

function payloadOf(
  { id, version, slots }: DriverInduction,
  { answers, uploads }: Values,
): AttemptPayload {
  return {
    id: newId(),
    inductionId: id,
    inductionVersion: version,
    answers: answers as number[],
    uploads: slots.flatMap((slot, index) =>
      keysIn(uploads[index]!).map((key) => ({ slotId: slot.id, key })),
    ),
    files: uploads.flatMap(({ added }) => added),
    completedAt: nowIso(),
  };
}

function InductionFlow({ inductionId }: { inductionId: string }): ReactNode {
  const t = useText();
  const { navigate } = useNavigation();
  const own = useOwnInductions().find(({ induction }) => induction.id === inductionId);
  const form = useForm<Values>({ defaultValues: NOT_STARTED });
  const draft = useDraft(`induction:${inductionId}`, form);
  const started = useWatch({ control: form.control, name: "started" });

  function start(induction: DriverInduction): void {
    const { stage, files } = own?.latest ?? {};
    const fresh = startingValues(
      induction,
      stage === "failed" || stage === "outdated" ? files : [],
    );
    const picked = form.getValues("uploads");
    // Moving to a newer version keeps the files of the slots that it still has.
    const uploads = induction.slots.map(
      ({ id }, index) =>
        picked[started?.slots.findIndex((slot) => slot.id === id) ?? -1] ?? fresh.uploads[index]!,
    );
    form.reset({ ...fresh, uploads, started: null });
    form.setValue("started", induction);
  }

  async function submit(induction: DriverInduction): Promise<void> {
    await enqueue(
      submitAttempt,
      payloadOf(induction, form.getValues()),
      t("outbox.attempt", { title: induction.title }),
    );
    await draft.clear();
    form.reset(NOT_STARTED);
  }

  const isSetAside = !!started && !!own && started.version < own.induction.redoBeforeVersion;
  if (started && !isSetAside) {
    const newer = own && own.induction.version > started.version && own.induction;
    return (
      <InductionSteps
        key={started.version}
        title={started.title}
        material={started}
        form={form as unknown as UseFormReturn<AttemptValues>}
        finish={{ label: t("step.submit"), onPress: () => submit(started) }}
        notice={
          newer && (
            <Notice
              tone="info"
              title={t("newerTitle")}
              message={t("newer")}
              action={{ label: t("startNewer"), onPress: () => start(newer) }}
            />
          )
        }
      />
    );
  }
  if (own && draft.ready)
    return <Overview {...own} isSetAside={isSetAside} onStart={() => start(own.induction)} />;
  return (
    <Screen title={t("one")} width="form">
      {draft.ready ? (
        <EmptyState
          art="done"
          title={t("goneTitle")}
          action={{ label: t("toList"), onPress: () => navigate("Inductions") }}
        />
      ) : (
        <Skeleton count={2} />
      )}
    </Screen>
  );
}

export default function Induction({ route }: ScreenProps<"Induction">): ReactNode {
  return <InductionFlow key={route.params.inductionId} inductionId={route.params.inductionId} />;
}
