import { t } from "@/locales/en/media";
import type { StoredFile } from "@/sync/stored-file";

export interface Picking {
  files: StoredFile[];
  /** A sentence for each file that was not taken, with a way out. */
  problems: string[];
}

export const failedPicking = (problem: string): Picking => ({ files: [], problems: [problem] });

/** Keeps files one at a time, to bound memory. A bad file does not cost the good ones. */
export async function keepEach<Asset>(
  assets: readonly Asset[],
  room: number,
  keep: (asset: Asset) => Promise<StoredFile>,
): Promise<Picking> {
  const picking: Picking = { files: [], problems: [] };
  for (const [index, asset] of assets.entries()) {
    if (picking.files.length === room) {
      picking.problems.push(t("problem.leftOut", { count: assets.length - index }));
      break;
    }
    try {
      picking.files.push(await keep(asset));
    } catch (error) {
      picking.problems.push(error instanceof Error ? error.message : String(error));
    }
  }
  return picking;
}
