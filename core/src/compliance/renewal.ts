import { atField, refuse, type Refusal } from "../refusals";
import type { DocumentKind, DocumentStatus } from "./kinds";

interface Owned {
  kind: DocumentKind;
  subjectId: string;
}

interface Described {
  kind: DocumentKind;
  title: string;
  number: string;
}

export function checkRenewal(
  item: Owned,
  renewed: Owned & { status: DocumentStatus },
): Refusal | null {
  if (item.kind !== renewed.kind || item.subjectId !== renewed.subjectId)
    return atField("replacesId", refuse("not_a_renewal"));
  return renewed.status === "current" ? null : refuse("document_not_current");
}

const isSameText = (one: string, other: string): boolean =>
  one.trim() !== "" && one.trim().toLowerCase() === other.trim().toLowerCase();

/**
 * Which of an owner's current items of one kind a new one plainly renews. A firm holds several
 * policies, and a wrong guess would hide a lapsed one, so any doubt is left to a person.
 */
export function plainlyRenewed<Item extends Described>(
  item: Described,
  onFile: readonly Item[],
): Item | undefined {
  const alike = onFile.filter(
    ({ title, number }) =>
      item.kind === "registration" ||
      isSameText(title, item.title) ||
      isSameText(number, item.number),
  );
  return alike.length === 1 ? alike[0] : undefined;
}
