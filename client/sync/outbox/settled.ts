import type { Api } from "../api/api";
import { isFinalRefusal } from "../api-error";
import { hasMissingFile, type OutboxItem } from "./item";
import { removeItems, type RetirePorts } from "./retire";

/** Refused, but the office holds all of it, so removing it loses nothing. */
function isWithOffice(item: OutboxItem): boolean {
  return Boolean(item.keptByServer && item.pulled) && !hasMissingFile(item);
}

/** Removes each refused record that the office has decided on, and those that led up to it. */
export async function removeSettled(ports: RetirePorts & { api: Api }): Promise<void> {
  const { api, queue, operations } = ports;
  const subjectOf = ({ op, payload }: OutboxItem): string | undefined =>
    operations.get(op)?.subject(payload);
  for (const refused of queue.items().filter(isWithOffice)) {
    const isSettled = await operations
      .get(refused.op)
      ?.isSettled?.(api, refused.payload)
      .catch((error: unknown) => (isFinalRefusal(error) ? false : Promise.reject(error)));
    if (!isSettled) continue;
    await removeItems(
      ports,
      (item) =>
        isWithOffice(item) &&
        item.sequence <= refused.sequence &&
        subjectOf(item) === subjectOf(refused) &&
        // An earlier record of the same kind has a decision of its own to wait for.
        (item.op !== refused.op || item.id === refused.id),
    );
  }
}
