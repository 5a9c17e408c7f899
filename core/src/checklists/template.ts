export const CHECKLIST_KINDS = ["shift", "load"] as const;
export type ChecklistKind = (typeof CHECKLIST_KINDS)[number];

export const ITEM_SUBJECTS = ["vehicle", "trailer", "driver"] as const;
export type ItemSubject = (typeof ITEM_SUBJECTS)[number];

export interface ChecklistItem {
  /** Stays the same from version to version, so that a defect keeps pointing at its item. */
  id: string;
  text: string;
  critical: boolean;
  photoRequired: boolean;
  /** Load checklists leave this at "vehicle". */
  about: ItemSubject;
  help?: string | undefined;
}

export interface Checklist {
  id: string;
  kind: ChecklistKind;
  version: number;
  items: ChecklistItem[];
}
