import { LIMITS } from "../limits";
import { atField, refuse, type Refusal } from "../refusals";

interface Slot {
  id: string;
  name: string;
  required: boolean;
}

export interface Upload {
  slotId: string;
  key: string;
}

export function checkAnswers(
  questions: readonly { options: readonly string[] }[],
  answers: readonly number[],
): Refusal | null {
  const isAnswered =
    answers.length === questions.length &&
    questions.every(({ options }, place) => options[answers[place]!] !== undefined);
  return isAnswered ? null : atField("answers", refuse("induction_unanswered", questions.length));
}

export function checkSlot(slot: Slot, fileCount: number): Refusal | null {
  if (slot.required && fileCount === 0) return refuse("induction_slot_empty", slot.name);
  return fileCount > LIMITS.filesPerSlot
    ? refuse("induction_slot_full", slot.name, LIMITS.filesPerSlot)
    : null;
}

export function checkUploads(slots: readonly Slot[], uploads: readonly Upload[]): Refusal | null {
  if (uploads.some(({ slotId }) => !slots.some(({ id }) => id === slotId)))
    return refuse("induction_slot_unknown");
  if (new Set(uploads.map(({ key }) => key)).size < uploads.length)
    return refuse("induction_file_repeated");
  for (const slot of slots) {
    const refusal = checkSlot(slot, uploads.filter(({ slotId }) => slotId === slot.id).length);
    if (refusal) return refusal;
  }
  return null;
}

/** For keys sent without slots: one each to the required slots, then the others; the last takes the rest. */
export function fillSlotsInOrder(slots: readonly Slot[], keys: readonly string[]): Upload[] {
  const order = [
    ...slots.filter((slot) => slot.required),
    ...slots.filter((slot) => !slot.required),
  ];
  return keys.map((key, place) => ({ key, slotId: (order[place] ?? order.at(-1))?.id ?? "" }));
}

export const FILE_STATUSES = ["pending", "accepted", "rejected", "replaced", "dropped"] as const;
export type FileStatus = (typeof FILE_STATUSES)[number];

/** A replaced or dropped file stays only in the history. */
export function isInUse({ status }: { status: FileStatus }): boolean {
  return status !== "replaced" && status !== "dropped";
}

/** The slots that a rejected file has reopened. */
export function reopenedSlots(files: readonly { slotId: string; status: FileStatus }[]): string[] {
  return [
    ...new Set(files.filter(({ status }) => status === "rejected").map(({ slotId }) => slotId)),
  ];
}

export interface Drop {
  key: string;
  reason: string;
}

/** A rejected file is dropped when it is named, and otherwise gives way to any new upload for its slot. */
export function fileAfter<File extends Upload & { status: FileStatus; droppedReason?: string }>(
  file: File,
  { uploads, dropped = [] }: { uploads: readonly Upload[]; dropped?: readonly Drop[] },
): File {
  if (file.status !== "rejected") return file;
  const drop = dropped.find(({ key }) => key === file.key);
  if (drop) return { ...file, status: "dropped", droppedReason: drop.reason };
  return uploads.some(({ slotId }) => slotId === file.slotId)
    ? { ...file, status: "replaced" }
    : file;
}
