import type { JobOffer } from "@tjd/core/contracts/partners";
import { formatAbn } from "@tjd/core/fields/identifiers";
import { inWords } from "@tjd/core/reports/values";
import type { Read } from "../../http/context";
import type { Block } from "../pdf/content";
import { lines, when } from "./wording";

function blocksOf(read: Read, { partner, toOrgId, history }: JobOffer): Block[] {
  const way = toOrgId === partner.id ? "to" : "from";
  return [
    { subheading: `Offer ${way} ${partner.name} (ABN ${formatAbn(partner.abn)})` },
    {
      columns: ["Time", "Event", "By", "Note or reason"],
      rows: history.map(({ at, kind, byName, byFirmName, text }) => [
        when(read, at),
        inWords(kind),
        lines(byName ?? "Automatic", byFirmName),
        text,
      ]),
    },
  ];
}

/** `offers` are newest first, as they are listed. */
export function offerBlocks(read: Read, offers: JobOffer[]): Block[] {
  if (offers.length === 0) return [];
  const blocks = [...offers].reverse().flatMap((offer) => blocksOf(read, offer));
  return [{ heading: "Offers and answers" }, ...blocks];
}
