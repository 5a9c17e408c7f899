import { versionText } from "@tjd/core/checklists/built-in";
import type { BookedLoadCheck, LoadCheck, LoadDecision } from "@tjd/core/contracts/loads";
import { formatKg } from "@tjd/core/fields/numbers";
import { GOODS_CHECKS } from "@tjd/core/loads/dangerous-goods";
import { changesMissed, failuresAtDock, type DockFailure } from "@tjd/core/loads/failures";
import { BOOKED_WEIGHT_TOLERANCE_PERCENT } from "@tjd/core/loads/weight";
import { inWords } from "@tjd/core/reports/values";
import type { Read } from "../../http/context";
import { loadHistoryOf } from "../../loads/records";
import type { Block } from "../pdf/content";
import { answerPhotos, answersTable } from "./checklist";
import { numbered, photoBlock, type Labelled } from "./photos";
import { clockNote, lines, positionText, when } from "./wording";

const PLAIN_FAILURES = {
  over_payload: "Over the payload limit",
  over_booked: `More than ${BOOKED_WEIGHT_TOLERANCE_PERCENT}% above the booked weight`,
  under_booked: "Less than half of the booked weight",
  goods_undeclared: "Dangerous goods not declared on the job",
  goods_not_found: "Declared dangerous goods not reported",
  goods_details_missing: "Dangerous goods details missing",
  photo_missing: "A photo could not be uploaded",
};

function failureLine(failure: DockFailure): string {
  if (failure.kind === "item") return failure.text;
  if (failure.kind === "goods_check") return `Dangerous goods: ${failure.check}`;
  if (failure.kind === "goods_licence")
    return `No current dangerous goods licence for the ${failure.holder}`;
  return PLAIN_FAILURES[failure.kind];
}

function goodsText({ dangerousGoods, goods }: LoadCheck): string {
  if (!dangerousGoods || !goods) return dangerousGoods ? "Yes" : "No";
  return lines(
    `UN ${goods.unNumber}, class ${goods.goodsClass}, ${goods.quantity} ${goods.unit}`,
    goods.largeReceptacle && "A receptacle over 500 L or kg",
    GOODS_CHECKS.map((check) => `${inWords(check)}: ${inWords(goods.checks[check])}`).join(", "),
  );
}

function decisionRow(read: Read, decision: LoadDecision): string[] {
  const { at, outcome, route, byName, reason, changes, withdrawn } = decision;
  const lead = outcome === "voided" ? "Changed" : "Changed, but the device had not heard";
  const remarks = lines(
    reason,
    changes.length > 0 && `${lead}: ${changes.map(inWords).join(", ")}`,
    withdrawn && "Its authority had been withdrawn, but the device had not heard",
  );
  return [when(read, at), inWords(outcome), route ? inWords(route) : "", byName ?? "", remarks];
}

function photosOf(check: LoadCheck): Labelled[] {
  const ofItems = new Map(answerPhotos(check));
  return numbered(check.photoKeys).map(([key, name]) => {
    const label = ofItems.get(key) ?? name;
    return [key, check.reusedPhotoKeys.includes(key) ? `${label} · Used on another load` : label];
  });
}

async function checkBlocks(read: Read, check: BookedLoadCheck): Promise<Block[]> {
  const { booking, weightSource, payloadLimitKg } = check;
  const firm = check.orgId === read.caller.orgId ? "" : ` of ${check.firmName}`;
  const limit =
    payloadLimitKg === null ? "Limit not recorded" : `Limit ${formatKg(payloadLimitKg)}`;
  return [
    { subheading: `Attempt ${check.attempt}: ${inWords(check.state)}` },
    {
      facts: [
        [
          "Checked",
          lines(
            `${when(read, check.submittedAt)} by ${check.driverName}${firm}`,
            clockNote(read, check),
          ),
        ],
        ["Position", positionText(check) ?? "No position"],
        ["Booked as", lines(booking.loadDesc, booking.customer, booking.pickupAddress)],
        ["Vehicle", check.regos.join(" + ")],
        [
          "Weight",
          `${formatKg(check.weightKg)}${weightSource ? ` (${weightSource})` : ""}. Booked ${formatKg(check.bookedKg)}`,
        ],
        ["On board", `${formatKg(check.onBoardKg)}. ${limit}`],
        ["Dangerous goods", goodsText(check)],
        ["Failed items", lines(...failuresAtDock(check.failures).map(failureLine)) || "None"],
        ["Changed meanwhile", changesMissed(check.failures).map(inWords).join(", ") || null],
        ["Photo review", check.awaitsReview ? "Nobody has reviewed these photos yet" : null],
        ["Checklist", versionText(check)],
      ],
    },
    answersTable(check),
    {
      columns: ["Time", "Decision", "How", "By", "Reason"],
      rows: check.decisions.map((decision) => decisionRow(read, decision)),
      ifEmpty: "No decision was made on this check.",
    },
    await photoBlock(read, photosOf(check)),
  ];
}

export async function loadBlocks(read: Read, jobId: string): Promise<Block[]> {
  const { checks = [], authorities = [] } = (await loadHistoryOf(read, jobId)) ?? {};
  const blocks: Block[] = [
    { heading: "Load checks" },
    {
      columns: ["Pre-authorised", "By", "Note", "Withdrawn"],
      rows: authorities.map(({ at, byName, note, withdrawnAt }) => [
        when(read, at),
        byName,
        note,
        withdrawnAt ? when(read, withdrawnAt) : "",
      ]),
    },
  ];
  if (checks.length === 0) blocks.push({ text: "No load check is on record." });
  for (const check of checks) blocks.push(...(await checkBlocks(read, check)));
  return blocks;
}
