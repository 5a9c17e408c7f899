import { z } from "zod";
import { ANSWER_RESULTS, questionKey } from "../checklists/answers";
import { CHECKLIST_KINDS, ITEM_SUBJECTS } from "../checklists/template";
import { LIMITS } from "../limits";
import { MAX_TRAILERS } from "../shifts/states";
import { Id, IdParams, Instant, IsoTime, Name, Note, pageOf, PageQuery, Version } from "./common";
import type { Endpoints } from "./endpoint";

const Kind = z.enum(CHECKLIST_KINDS);
const About = z.enum(ITEM_SUBJECTS);
const Result = z.enum(ANSWER_RESULTS);
const ItemId = z.string().regex(/^[\w.:-]{1,64}$/, "Must be 1 to 64 letters, digits or dashes");

const isDistinct = (keys: string[]): boolean => new Set(keys).size === keys.length;

/** A checklist as a driver answers it. */
export const Checklist = z.object({
  id: z.string(),
  kind: Kind,
  version: z.number(),
  items: z.array(
    z.object({
      id: z.string(),
      text: z.string(),
      critical: z.boolean(),
      photoRequired: z.boolean(),
      about: About,
      help: z.string().optional(),
    }),
  ),
});

/** One published version. */
export const ChecklistTemplate = Checklist.extend({
  orgId: z.string(),
  publishedAt: IsoTime,
  publishedByName: z.string(),
});
export type ChecklistTemplate = z.infer<typeof ChecklistTemplate>;

const ItemsInput = z
  .array(
    z.object({
      id: ItemId.optional(),
      text: Name,
      critical: z.boolean().default(false),
      photoRequired: z.boolean().default(false),
      about: About.default("vehicle"),
      help: Note.optional(),
    }),
  )
  .min(1, "A checklist needs at least one item")
  .max(LIMITS.checklistItems, `A checklist has at most ${LIMITS.checklistItems} items`)
  .refine((items) => isDistinct(items.flatMap((item) => item.id ?? [])), "Two items share an id");

export const NewChecklistTemplate = z.object({
  id: Id.optional(),
  kind: Kind,
  items: ItemsInput,
  /** The version that was edited, or 0 for the built-in list. */
  basedOnVersion: Version.optional(),
});
export type NewChecklistTemplate = z.input<typeof NewChecklistTemplate>;

export const ChecklistTemplatePatch = z.object({ items: ItemsInput, version: Version.optional() });

export const ChecklistTemplateQuery = PageQuery.extend({ kind: Kind.optional() });

export const CurrentChecklistQuery = z.object({ kind: Kind });

const AnswersInput = z
  .array(
    z.object({
      itemId: ItemId,
      trailerId: Id.nullish(),
      result: Result,
      note: Note.nullish(),
      photoKeys: z.array(Id).max(LIMITS.photosPerRecord).default([]),
      prefilled: z.boolean().optional(),
    }),
  )
  .max(LIMITS.checklistItems * MAX_TRAILERS)
  .refine(
    (answers) => isDistinct(answers.map((one) => questionKey(one.itemId, one.trailerId))),
    "An item is answered twice",
  );

/** Without a template or a version, the answers are to the current one. */
export const ChecklistInput = z.object({
  templateId: Id.optional(),
  templateVersion: Version.optional(),
  answers: AnswersInput,
  submittedAt: Instant.optional(),
});
export type ChecklistInput = z.input<typeof ChecklistInput>;

/** An answer beside the wording that the driver saw. */
export const RecordedAnswer = z.object({
  itemId: z.string(),
  text: z.string(),
  critical: z.boolean(),
  /** The unit that a shift item was about; null for driver and load items. */
  vehicleId: z.string().nullable(),
  vehicleRego: z.string().nullable(),
  result: Result,
  note: z.string(),
  photoKeys: z.array(z.string()),
});
export type RecordedAnswer = z.infer<typeof RecordedAnswer>;

export const ChecklistResponse = z.object({
  id: z.string(),
  templateId: z.string(),
  templateVersion: z.number(),
  shiftId: z.string().nullable(),
  jobId: z.string().nullable(),
  answers: z.array(RecordedAnswer),
  submittedAt: IsoTime,
});
export type ChecklistResponse = z.infer<typeof ChecklistResponse>;

export const ResponseQuery = PageQuery.extend({ jobId: Id.optional(), shiftId: Id.optional() });

/** The newest version of each kind that the firm has published. Read with `currentChecklist`. */
export const checklistsFirm = { checklistTemplates: z.array(Checklist) };

export const checklistsApi = {
  listTemplates: {
    method: "GET",
    path: "/checklist-templates",
    summary: "Every published version, newest first. With none, the built-in checklist applies",
    query: ChecklistTemplateQuery,
    answer: pageOf(ChecklistTemplate),
  },
  currentTemplate: {
    method: "GET",
    path: "/checklist-templates/current",
    summary: "The checklist of one kind that drivers answer now, which may be the built-in one",
    query: CurrentChecklistQuery,
    answer: Checklist,
  },
  getTemplate: {
    method: "GET",
    path: "/checklist-templates/:id",
    summary: "A checklist's newest version",
    params: IdParams,
    answer: ChecklistTemplate,
  },
  publishTemplate: {
    method: "POST",
    path: "/checklist-templates",
    summary: "Publish the shift or load checklist, as its next version",
    body: NewChecklistTemplate,
    answer: ChecklistTemplate,
  },
  editTemplate: {
    method: "PATCH",
    path: "/checklist-templates/:id",
    summary: "Publish new items as this checklist's next version",
    params: IdParams,
    body: ChecklistTemplatePatch,
    answer: ChecklistTemplate,
  },
  listResponses: {
    method: "GET",
    path: "/checklist-responses",
    summary: "One job's or shift's responses in order, or the firm's or driver's, newest first",
    query: ResponseQuery,
    answer: pageOf(ChecklistResponse),
  },
  getResponse: {
    method: "GET",
    path: "/checklist-responses/:id",
    summary: "One of the firm's responses, or of a driver's own",
    params: IdParams,
    answer: ChecklistResponse,
  },
} as const satisfies Endpoints;
