import type { Checklist, ChecklistItem, ChecklistKind, ItemSubject } from "./template";

function critical(about: ItemSubject, id: string, text: string): ChecklistItem {
  return { id, text, about, critical: true, photoRequired: false };
}

function routine(about: ItemSubject, id: string, text: string): ChecklistItem {
  return { ...critical(about, id, text), critical: false };
}

/**
 * Used until an organisation publishes its own. Phones may answer these long after an upgrade, so
 * never edit them: add a list under a new id.
 */
export const BUILT_IN_CHECKLISTS: Record<ChecklistKind, Checklist> = {
  shift: {
    id: "00000000-0000-4000-8000-000000000001",
    kind: "shift",
    version: 1,
    items: [
      critical("driver", "fit-for-duty", "I am rested, well and free of drugs and alcohol"),
      critical("vehicle", "brakes", "Brakes work and air pressure holds"),
      critical("vehicle", "steering", "Steering has no free play or binding"),
      critical("vehicle", "tyres", "Tyres, wheels and wheel nuts are sound"),
      critical("vehicle", "lights", "Lights, indicators and reflectors work"),
      routine("vehicle", "vision", "Windscreen, wipers and mirrors are clear and whole"),
      routine("vehicle", "leaks", "No oil, fuel or coolant leaks"),
      routine("vehicle", "cabin", "Seatbelt, horn and emergency gear are in order"),
      critical("trailer", "coupling", "Coupling is locked, with air lines and leads connected"),
      critical("trailer", "trailer-brakes", "Trailer brakes, tyres and wheels are sound"),
      routine("trailer", "trailer-body", "Trailer lights, doors, curtains and gates are in order"),
    ],
  },
  load: {
    id: "00000000-0000-4000-8000-000000000002",
    kind: "load",
    version: 1,
    items: [
      critical("vehicle", "restraint", "Straps, chains and anchor points are sound and tight"),
      critical("vehicle", "blocking", "The load is blocked or tied so that it cannot shift"),
      critical("vehicle", "placement", "The load sits low, centred and spread over the axles"),
      critical("vehicle", "dimensions", "Height, width and overhang are within limits"),
      critical("vehicle", "weight", "The weight is within what this combination may carry"),
      critical(
        "vehicle",
        "dangerous-goods",
        "Any dangerous goods are declared and match the papers",
      ),
    ],
  },
};

export function isBuiltInChecklist(id: string): boolean {
  return Object.values(BUILT_IN_CHECKLISTS).some((checklist) => checklist.id === id);
}

/** The checklist that drivers answer now: the newest published one, or else the built-in one. */
export function currentChecklist(published: readonly Checklist[], kind: ChecklistKind): Checklist {
  const ofKind = published.filter((checklist) => checklist.kind === kind);
  return ofKind.sort((a, b) => b.version - a.version)[0] ?? BUILT_IN_CHECKLISTS[kind];
}

/** Which checklist was answered. The number alone does not say: a built-in one is also version 1. */
export function versionText(answered: { templateId: string; templateVersion: number }): string {
  return isBuiltInChecklist(answered.templateId)
    ? "Built-in list"
    : `Version ${answered.templateVersion}`;
}
