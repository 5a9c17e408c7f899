import type { LoadCheck, LoadHistory } from "@tjd/core/contracts/loads";
import type { ShownFile } from "@/components/Media/FileViewer/shown-file";
import { t } from "@/locales/en/loads-office";
import { dotted } from "@/utils/dotted";

/** A check's photos, each labelled where it may not show this load as it is now. */
export function shownPhotos({ checks, photos }: LoadHistory, check: LoadCheck): ShownFile[] {
  const factsOf = new Map(photos.map((photo) => [photo.key, photo]));
  const earlierHashes = new Set(
    checks
      .filter(({ attempt }) => attempt < check.attempt)
      .flatMap(({ photoKeys }) => photoKeys.map((key) => factsOf.get(key)?.sha256)),
  );
  return check.photoKeys.map((key) => {
    const facts = factsOf.get(key);
    const warnings = [
      check.reusedPhotoKeys.includes(key) && t("check.reused"),
      facts?.sha256 && earlierHashes.has(facts.sha256) && t("check.repeated"),
      facts?.source === "library" && t("check.library"),
    ];
    const about = check.answers.find(({ photoKeys }) => photoKeys.includes(key))?.text;
    return { ...facts, key, about, warning: dotted(warnings) || undefined };
  });
}
