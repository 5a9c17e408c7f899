import type { Induction, NewInduction } from "@tjd/core/contracts/inductions";
import { keysIn, type Attachments } from "@/components/Media/AttachmentsField/attachments";
import type { Material } from "./induction-steps/attempt-values";

export interface EditorValues {
  title: string;
  validMonths: number;
  who: "everyone" | "named";
  driverIds: string[];
  active: boolean;
  pages: { text: string | null; files: Attachments }[];
  questions: { text: string; options: string[]; answer: number | null }[];
  /** Not `id`, which react-hook-form's lists keep for themselves. */
  slots: { slotId: string; name: string; instructions: string | null; required: boolean }[];
}

export const blankPage = (): EditorValues["pages"][number] => ({
  text: "",
  files: { kept: [], added: [] },
});

export function editorValues(induction: Induction | undefined): EditorValues {
  if (!induction) {
    return {
      title: "",
      validMonths: 12,
      who: "everyone",
      driverIds: [],
      active: true,
      pages: [blankPage()],
      questions: [],
      slots: [],
    };
  }
  const { title, validMonths, driverIds, active, pages, pageFiles, questions, slots } = induction;
  return {
    title,
    validMonths,
    active,
    who: driverIds ? "named" : "everyone",
    driverIds: driverIds ?? [],
    pages: pages.map((text, place) => ({
      text,
      files: { kept: pageFiles[place] ?? [], added: [] },
    })),
    questions: questions.map(({ text, options, answer = null }) => ({ text, options, answer })),
    slots: slots.map(({ id, ...slot }) => ({ ...slot, slotId: id })),
  };
}

const filledPages = ({ pages }: EditorValues): EditorValues["pages"] =>
  pages.filter(({ text, files }) => text || keysIn(files).length > 0);

export function materialOf(values: EditorValues): Material {
  const pages = filledPages(values);
  return {
    pages: pages.map(({ text }) => text ?? ""),
    pageFiles: pages.map(
      ({ files }) => [...files.kept, ...files.added] as Material["pageFiles"][number],
    ),
    questions: values.questions,
    slots: values.slots.map(({ slotId, name, instructions, required }) => ({
      id: slotId,
      name,
      instructions: instructions ?? "",
      required,
    })),
  };
}

/** What a driver reads, answers and uploads: a change to any of it makes a new version. */
export function contentOf(values: EditorValues): Omit<NewInduction, "id"> {
  const { pages, slots } = materialOf(values);
  return {
    title: values.title,
    validMonths: values.validMonths,
    pages,
    pageFileKeys: filledPages(values).map(({ files }) => keysIn(files)),
    questions: values.questions.map(({ text, options, answer }) => ({
      text,
      options,
      answer: answer!,
    })),
    slots,
  };
}
