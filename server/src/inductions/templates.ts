import type { Induction, InductionPatch, NewInduction } from "@tjd/core/contracts/inductions";
import { checkContent } from "@tjd/core/inductions/content-rules";
import { atField, checkVersion, isRefusal, refuse, type Refusal } from "@tjd/core/refusals";
import { MINUTE } from "@tjd/core/time/units";
import { isDeepStrictEqual } from "node:util";
import type { z } from "zod";
import { audit } from "../audit/audit";
import { newId } from "../db/ids";
import { lockRow } from "../db/lock";
import { toFlag, toJson } from "../db/table";
import type { Write } from "../http/context";
import { attachFiles } from "../media/attachments";
import { filesByKey } from "../media/queries";
import {
  arePeopleOf,
  findVersion,
  insertInduction,
  insertVersion,
  updateInduction,
  visibleInductions,
} from "./template-queries";

export const INDUCTION_SUBJECT = "induction";
/** Covers what an earlier restore lost. */
const SPARE_VERSIONS = 100;

type Edit = z.output<typeof InductionPatch>;
type Content = Pick<
  Induction,
  "title" | "validMonths" | "pages" | "pageFiles" | "questions" | "slots"
>;

const BLANK: Content = {
  title: "",
  validMonths: 12,
  pages: [],
  pageFiles: [],
  questions: [],
  slots: [],
};

function slotsAfter({ slots, uploadsRequired }: Edit, before: Content["slots"]): Content["slots"] {
  if (slots) return slots.map((slot) => ({ ...slot, id: slot.id ?? newId() }));
  if (
    uploadsRequired === undefined ||
    uploadsRequired === before.filter((slot) => slot.required).length
  )
    return before;
  return Array.from({ length: uploadsRequired }, (_, place) => ({
    ...(before[place] ?? { id: newId(), name: `Document ${place + 1}`, instructions: "" }),
    required: true,
  }));
}

async function contentAfter(
  write: Write,
  id: string,
  before: Content,
  edit: Edit,
): Promise<Content | Refusal> {
  if (edit.driverIds && !(await arePeopleOf(write.db, write.caller.orgId, edit.driverIds))) {
    return atField("driverIds", refuse("not_found", "Driver"));
  }
  const {
    title = before.title,
    validMonths = before.validMonths,
    pages = before.pages,
    questions = before.questions,
  } = edit;
  const givenKeys =
    edit.pageFileKeys ?? before.pageFiles.map((files) => files.map(({ key }) => key));
  if (edit.pageFileKeys && edit.pageFileKeys.length > pages.length) {
    return atField(
      "pageFileKeys",
      refuse("invalid_input", "pageFileKeys: There are more lists than pages"),
    );
  }
  const keys = pages.map((_, place) => givenKeys[place] ?? []);
  const unknown = await attachFiles(write, keys.flat(), { kind: INDUCTION_SUBJECT, id });
  if (unknown) return unknown;
  const files = new Map((await filesByKey(write.db, keys.flat())).map((file) => [file.key, file]));
  if ([...files.values()].some((file) => file.type === null)) return refuse("unknown_file");
  const pageFiles = keys.map((page) =>
    page.map((key) => ({ key, type: files.get(key)!.type!, name: files.get(key)!.name })),
  );
  return { title, validMonths, pages, pageFiles, questions, slots: slotsAfter(edit, before.slots) };
}

function publish(
  { db, now }: Write,
  inductionId: string,
  version: number,
  content: Content,
): Promise<void> {
  const { title, validMonths, pages, pageFiles, questions, slots } = content;
  return insertVersion(db, {
    inductionId,
    version,
    title,
    validMonths,
    material: toJson({
      pages,
      pageFiles,
      questions: questions.map(({ text, options }) => ({ text, options })),
    }),
    slots: toJson(slots),
    answerKey: toJson(questions.map(({ answer }) => answer!)),
    publishedAt: now,
  });
}

async function finish(write: Write, id: string, before?: Induction): Promise<Induction> {
  const [after] = await visibleInductions(write, id);
  await audit(write, {
    action: before ? "changed" : "created",
    subjectKind: INDUCTION_SUBJECT,
    subjectId: id,
    before,
    after,
  });
  return after!;
}

export async function addInduction(
  write: Write,
  { id = newId(), ...request }: z.output<typeof NewInduction>,
): Promise<Induction | Refusal> {
  const content = await contentAfter(write, id, BLANK, request);
  if (isRefusal(content)) return content;
  const empty = checkContent(content);
  if (empty) return empty;
  const driverIds = request.driverIds ? toJson(request.driverIds) : null;
  await insertInduction(write.db, {
    id,
    orgId: write.caller.orgId,
    version: 1,
    redoBeforeVersion: 1,
    driverIds,
    active: 1,
    createdAt: write.now,
  });
  await publish(write, id, 1, content);
  return finish(write, id);
}

/**
 * The first after a restore skips a number for each lost minute. A phone may hold an attempt on a
 * lost version, which must not be marked against other questions.
 */
async function nextVersion(write: Write, id: string): Promise<number> {
  const { version, publishedAt } = (await findVersion(write, id))!;
  const { backup, startedAt } = write.env.epoch;
  if (!backup || publishedAt >= startedAt) return version + 1;
  return version + SPARE_VERSIONS + Math.ceil(Math.max(0, startedAt - backup.takenAt) / MINUTE);
}

/** A change to what a driver reads, answers or uploads publishes a new version. */
export async function changeInduction(
  write: Write,
  id: string,
  edit: Edit,
): Promise<Induction | Refusal> {
  await lockRow(write, "inductions", id);
  const [before] = await visibleInductions(write, id);
  if (!before) return refuse("not_found", "Induction");
  const content =
    checkVersion(edit.version, before) ?? (await contentAfter(write, id, before, edit));
  if (isRefusal(content)) return content;

  const isNewVersion = edit.mustRedo || !isDeepStrictEqual({ ...before, ...content }, before);
  const empty = isNewVersion && checkContent(content);
  if (empty) return empty;
  const version = isNewVersion ? await nextVersion(write, id) : before.version;
  if (isNewVersion) await publish(write, id, version, content);
  const { driverIds = before.driverIds, active = before.active } = edit;
  await updateInduction(write.db, id, {
    version,
    redoBeforeVersion: edit.mustRedo ? version : before.redoBeforeVersion,
    driverIds: driverIds && toJson(driverIds),
    active: toFlag(active),
  });
  return finish(write, id, before);
}
