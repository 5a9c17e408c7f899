import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { ANSWER_RESULTS, pairAnswers, shiftQuestions, type Answer } from "../checklists/answers";
import { BUILT_IN_CHECKLISTS } from "../checklists/built-in";
import {
  canBeOverridden,
  judgeInspection,
  prefilledFails,
  withDriverHolds,
  type Block,
  type Fault,
} from "./gate";

const questions = shiftQuestions(BUILT_IN_CHECKLISTS.shift.items, ["lead", "rear"]);
const allPass: Answer[] = questions.map(({ id, trailerId }) => ({
  itemId: id,
  trailerId,
  result: "pass",
}));
const fail = (itemId: string, trailerId?: string): Answer => ({
  itemId,
  trailerId,
  result: "fail",
});
const defect = (itemId: string | null, critical: boolean, vehicleId = "truck"): Fault => ({
  vehicleId,
  itemId,
  text: questions.find(({ id }) => id === itemId)?.text ?? "Known",
  critical,
});

function judge(changed: Answer[], openDefects: Fault[] = []) {
  const answered = pairAnswers(questions, [...allPass, ...changed]);
  return judgeInspection({
    answered,
    vehicleId: "truck",
    unitIds: ["truck", "lead", "rear"],
    openDefects,
  });
}

describe("the shift gate", () => {
  it("blocks on a critical fail, and opens a defect on that unit alone", () => {
    expect(judge([fail("coupling", "rear")])).toMatchObject({
      blocks: [{ cause: "failed_item", vehicleId: "rear" }],
      found: [{ vehicleId: "rear", itemId: "coupling", critical: true }],
    });
  });

  it("opens a defect for any other fail without blocking, once", () => {
    expect(judge([fail("leaks")])).toMatchObject({ blocks: [], found: [{ itemId: "leaks" }] });
    expect(judge([fail("leaks")], [defect("leaks", false)])).toEqual({ blocks: [], found: [] });
  });

  it("opens no defect for a fail about the driver", () => {
    expect(judge([fail("fit-for-duty")])).toMatchObject({
      blocks: [{ vehicleId: null }],
      found: [],
    });
  });

  it("blocks on an open critical defect whatever the driver answers", () => {
    expect(judge([], [defect("brakes", true)]).blocks).toMatchObject([{ cause: "open_defect" }]);
    expect(judge([], [defect(null, true, "lead")]).blocks).toMatchObject([{ vehicleId: "lead" }]);
    expect(judge([], [defect("brakes", true, "another truck")]).blocks).toEqual([]);
  });

  it("fills in the item of an open critical defect, and counts it once", () => {
    const open = [defect("coupling", true, "lead"), defect("leaks", false)];
    const prefilled = prefilledFails(questions, "truck", open);
    expect(prefilled).toEqual([{ ...fail("coupling", "lead"), prefilled: true }]);
    expect(judge(prefilled, open)).toMatchObject({ blocks: [{ cause: "open_defect" }], found: [] });
  });

  it("asks a reworded item afresh, and blocks in the defect's own words", () => {
    const open = [{ ...defect("brakes", true), text: "Old words" }];
    const blocks = [{ cause: "open_defect", text: "Old words", vehicleId: "truck" }];
    expect(prefilledFails(questions, "truck", open)).toEqual([]);
    expect(judge([], open)).toEqual({ blocks, found: [] });
    expect(judge([{ ...fail("brakes"), prefilled: true }], open)).toEqual({ blocks, found: [] });
    expect(judge([fail("brakes")], open).found).toHaveLength(1);
  });

  it("does not reopen a defect that was cleared before the device heard", () => {
    expect(judge([{ ...fail("brakes"), prefilled: true }])).toMatchObject({
      blocks: [{ cause: "failed_item" }],
      found: [],
    });
  });

  it("raises a minor defect to a critical one when its critical item fails", () => {
    expect(judge([fail("brakes")], [defect("brakes", false)]).found).toMatchObject([
      { critical: true },
    ]);
  });

  it("blocks exactly when a critical item fails", () => {
    const results = fc.array(fc.constantFrom(...ANSWER_RESULTS, "pass", "pass", "pass", "pass"), {
      minLength: questions.length,
      maxLength: questions.length,
    });
    const property = fc.property(results, (given) => {
      const criticalFails = questions.filter(
        ({ critical }, at) => critical && given[at] === "fail",
      );
      const answers = allPass.map((answer, at) => ({ ...answer, result: given[at]! }));
      expect(judge(answers).blocks).toHaveLength(criticalFails.length);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe("a critical fail about the driver", () => {
  const unfit: Block = { cause: "failed_item", text: "Fit for duty", vehicleId: null };
  const brakes: Block = { cause: "failed_item", text: "Brakes", vehicleId: "truck" };

  it("follows them to the next attempt, where the truck's does not", () => {
    expect(withDriverHolds([], [unfit, brakes])).toEqual([{ ...unfit, cause: "earlier_attempt" }]);
    expect(withDriverHolds([unfit], [unfit])).toEqual([unfit]);
  });

  it("can be overridden after its shift has closed", () => {
    expect(canBeOverridden({ status: "closed", blocks: [unfit] })).toBe(true);
    expect(canBeOverridden({ status: "closed", blocks: [brakes] })).toBe(false);
  });
});
