import { describe, expect, it } from "vitest";
import {
  answerFault,
  checkAnswers,
  shiftQuestions,
  trailerQuestions,
  type Answer,
} from "./answers";
import { BUILT_IN_CHECKLISTS, currentChecklist } from "./built-in";
import type { ChecklistItem } from "./template";

const item = (id: string, details: Partial<ChecklistItem> = {}): ChecklistItem => ({
  id,
  text: id,
  critical: false,
  photoRequired: false,
  about: "vehicle",
  ...details,
});

describe("an answer", () => {
  it.each([
    ["is needed for every item", {}, undefined, "unanswered"],
    ["may fail a critical item with no note", { critical: true }, { result: "fail" }, null],
    [
      "needs a reason for N/A on a critical item",
      { critical: true },
      { result: "na", note: " " },
      "reason_needed",
    ],
    [
      "may be N/A on a critical item with a reason",
      { critical: true },
      { result: "na", note: "None fitted" },
      null,
    ],
    ["may be N/A on any other item as it is", {}, { result: "na" }, null],
    [
      "needs the photo that its item asks for",
      { photoRequired: true },
      { result: "pass" },
      "photo_needed",
    ],
    ["needs no photo of what does not apply", { photoRequired: true }, { result: "na" }, null],
    [
      "needs no photo when a defect failed it",
      { photoRequired: true },
      { result: "fail", prefilled: true },
      null,
    ],
    [
      "cannot skip a photo by claiming a prefilled pass",
      { photoRequired: true },
      { result: "pass", prefilled: true },
      "photo_needed",
    ],
  ] as const)("%s", (_rule, details, answer, fault) => {
    expect(answerFault(item("brakes", details), answer)).toBe(fault);
  });
});

describe("the questions of a shift", () => {
  const items = [
    item("coupling", { about: "trailer" }),
    item("brakes"),
    item("fit", { about: "driver" }),
  ];
  const pass = (itemId: string, trailerId?: string): Answer => ({
    itemId,
    trailerId,
    result: "pass",
  });
  const check = (answers: Answer[]) =>
    checkAnswers(items, answers, shiftQuestions(items, ["a", "b"]));

  it("leave out trailer items when there is no trailer", () => {
    expect(shiftQuestions(items, []).map(({ id }) => id)).toEqual(["brakes", "fit"]);
  });

  it("are only the trailer items at a swap, once for each trailer", () => {
    expect(trailerQuestions(items, ["a", "b"])).toMatchObject([
      { id: "coupling", trailerId: "a" },
      { id: "coupling", trailerId: "b" },
    ]);
  });

  it("need an answer for each trailer, or one that names none", () => {
    const rest = [pass("brakes"), pass("fit")];
    expect(check([...rest, pass("coupling", "a")])?.reason).toBe('"coupling" is not answered');
    expect(check([...rest, pass("coupling", "a"), pass("coupling", "b")])).toBeNull();
    expect(check([...rest, pass("coupling")])).toBeNull();
  });

  it("refuse an answer to an item that the checklist lacks", () => {
    expect(check([pass("horn")])?.code).toBe("checklist_unknown_item");
  });
});

it("uses the built-in checklist until the firm publishes one of that kind", () => {
  const own = (version: number) => ({ id: "own", kind: "shift" as const, version, items: [] });
  expect(currentChecklist([own(1), own(2)], "shift").version).toBe(2);
  expect(currentChecklist([own(1)], "load")).toBe(BUILT_IN_CHECKLISTS.load);
});
