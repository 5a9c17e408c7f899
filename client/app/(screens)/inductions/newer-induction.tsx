import type { Induction } from "@tjd/core/contracts/inductions";
import type { ReactNode } from "react";
import NewerValues from "@/components/NewerValues";
import type { Overtaken } from "@/hooks/forms/use-edit";
import { useText } from "@/locales/en/inductions-office";
import { dotted } from "@/utils/dotted";
import type { EditorValues } from "./editor-values";

interface NewerInductionProps {
  induction: Induction;
  overtaken: Overtaken<EditorValues> | null;
}

const numbered = (lines: string[]): string =>
  lines.map((line, place) => `${place + 1}. ${line}`).join("\n");

export default function NewerInduction({ induction, overtaken }: NewerInductionProps): ReactNode {
  const t = useText();
  const { title, validMonths, driverIds, active, pages, pageFiles, questions, slots } = induction;
  const pageLines = pages.map((text, place) => {
    const count = pageFiles[place]?.length;
    return dotted([text, !!count && t("editor.fileCount", { count })]);
  });
  const questionLines = questions.map(({ text, options, answer }) =>
    dotted([text, ...options.map((option, place) => (place === answer ? `✓ ${option}` : option))]),
  );
  const slotLines = slots.map(({ name, instructions, required }) =>
    dotted([name, instructions, required && t("editor.required")]),
  );
  return (
    <NewerValues
      overtaken={overtaken}
      saved={{
        title: [t("editor.name"), title],
        validMonths: [t("editor.validMonths"), `${validMonths} ${t("editor.months")}`],
        who: [t("editor.who"), t(driverIds ? "editor.named" : "editor.everyone")],
        driverIds: [t("editor.named"), driverIds && String(driverIds.length)],
        active: [t("editor.active"), active],
        pages: [t("editor.pages"), numbered(pageLines)],
        questions: [t("editor.questions"), numbered(questionLines)],
        slots: [t("editor.slots"), numbered(slotLines)],
      }}
    />
  );
}
