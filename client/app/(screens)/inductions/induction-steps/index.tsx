import { checkSlot } from "@tjd/core/inductions/attempts";
import { PASS_PERCENT } from "@tjd/core/inductions/marking";
import { LIMITS } from "@tjd/core/limits";
import { useRef, type ReactNode } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";
import type { ScrollView } from "react-native";
import Button, { type Action } from "@/components/Button";
import Card from "@/components/Card";
import RadioGroup from "@/components/Form/RadioGroup";
import AttachmentsField from "@/components/Media/AttachmentsField";
import { keysIn } from "@/components/Media/AttachmentsField/attachments";
import Meter from "@/components/Meter";
import Row from "@/components/Row";
import Screen from "@/components/Screen";
import Section from "@/components/Section";
import { useText } from "@/locales/en/inductions";
import { stepsOf, type AttemptValues, type Material } from "./attempt-values";
import PageStep from "./page-step";

interface InductionStepsProps {
  title: string;
  material: Material;
  form: UseFormReturn<AttemptValues>;
  /** The last step's button, pressed only once that step is complete. */
  finish: Action;
  onBack?: () => void;
  notice?: ReactNode;
}

/** An induction's pages, questions and uploads, one step at a time: for a driver, and in preview. */
export default function InductionSteps({
  title,
  material,
  form,
  finish,
  onBack,
  notice,
}: InductionStepsProps): ReactNode {
  const t = useText();
  const { control } = form;
  const scroller = useRef<ScrollView>(null);
  const steps = stepsOf(material);
  const place = useWatch({ control, name: "step" });
  const step = steps[place];
  const isLast = place >= steps.length - 1;
  const goTo = (next: number): void => {
    form.setValue("step", next);
    form.clearErrors();
    scroller.current?.scrollTo({ y: 0, animated: false });
  };

  return (
    <Screen
      title={title}
      width="form"
      onBack={onBack}
      scrollRef={scroller}
      footer={
        <Row>
          {place > 0 && (
            <Button
              label={t("step.back")}
              variant="secondary"
              size="large"
              fit
              onPress={() => goTo(place - 1)}
            />
          )}
          <Button
            label={isLast ? finish.label : t("step.next")}
            size="large"
            grow
            onPress={() => form.handleSubmit(() => (isLast ? finish.onPress() : goTo(place + 1)))()}
          />
        </Row>
      }
    >
      {steps.length > 1 && (
        <Meter
          label={t("step.progress")}
          value={place + 1}
          max={steps.length}
          status={t("step.place", { place: place + 1, count: steps.length })}
        />
      )}
      {notice}
      {typeof step === "number" && (
        <PageStep
          title={t("step.page", { number: step + 1 })}
          text={material.pages[step] ?? ""}
          files={material.pageFiles[step] ?? []}
        />
      )}
      {step === "questions" && (
        <Section title={t("step.questions")} hint={t("step.questionsHint", { pass: PASS_PERCENT })}>
          {material.questions.map(({ text, options }, question) => (
            <Card key={question}>
              <RadioGroup
                control={control}
                name={`answers.${question}`}
                label={t("step.question", { number: question + 1, text })}
                options={options.map((label, value) => ({ label, value }))}
              />
            </Card>
          ))}
        </Section>
      )}
      {step === "uploads" && (
        <Section
          title={t("step.uploads")}
          hint={t("step.uploadsHint", { most: LIMITS.filesPerSlot })}
        >
          {material.slots.map((slot, index) => (
            <Card key={slot.id}>
              <AttachmentsField
                control={control}
                name={`uploads.${index}`}
                label={slot.required ? slot.name : t("step.optionalSlot", { name: slot.name })}
                hint={slot.instructions}
                max={LIMITS.filesPerSlot}
                validate={(files) => checkSlot(slot, keysIn(files).length)?.reason}
              />
            </Card>
          ))}
        </Section>
      )}
    </Screen>
  );
}
