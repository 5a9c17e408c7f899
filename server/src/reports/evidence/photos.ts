import { buffer } from "node:stream/consumers";
import sharp from "sharp";
import type { Row } from "../../db/schema";
import type { Read } from "../../http/context";
import { readableFiles } from "../../media/access";
import { storedName } from "../../media/stored-names";
import { formatDateTime } from "@tjd/core/time/format";
import type { Block, Picture } from "../pdf/content";
import { positionText } from "./wording";

export type Labelled = [key: string, label: string];

// Enough to zoom in on a strap, while a job with 30 photos still fits in an email.
const LONG_EDGE = 1_000;

async function jpegOf({ env }: Read, file: Row<"media"> | undefined): Promise<Buffer | null> {
  const stream = file?.sha256 && (await env.files.open(storedName(file.sha256, "full")));
  if (!stream) return null;
  return sharp(await buffer(stream), { autoOrient: true })
    .resize(LONG_EDGE, LONG_EDGE, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality: 72 })
    .toBuffer();
}

function originOf({ caller }: Read, file: Row<"media">): (string | null | false)[] {
  return [
    file.takenAt !== null && formatDateTime(caller.timezone, file.takenAt),
    positionText(file),
    file.source === "library" && "From the photo library",
  ];
}

/** Draws only the files that the reader may open. */
export async function photoBlock(read: Read, photos: Labelled[]): Promise<Block> {
  const readable = await readableFiles(
    read,
    photos.map(([key]) => key),
  );
  const pictures = photos.map(([key, label]): Picture => {
    const file = readable.find((one) => one.file.key === key && !one.personalTo)?.file;
    return {
      caption: [label, ...(file ? originOf(read, file) : [])].filter(Boolean).join(" · "),
      load: () => jpegOf(read, file),
    };
  });
  return { pictures };
}

export function numbered(keys: readonly string[]): Labelled[] {
  return keys.map((key, index) => [key, `Photo ${index + 1}`]);
}
