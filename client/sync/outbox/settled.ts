import type { Api } from "../api/api";
import { isFinalRefusal } from "../api-error";
import { hasMissingFile, type OutboxItem } from "./item";
import { removeItems, type RetirePorts } from "./retire";

const isKept = (item: OutboxItem): boolean => Boolean(item.keptByServer && item.pulled);

/** Refused, but the office holds all of it, so removing it loses nothing. */
function isWithOffice(item: OutboxItem): boolean {
  return isKept(item) && !hasMissingFile(item);
}

/** Removes each refused record that the office has decided on, and those that led up to it. */
export async function removeSettled(
  ports: RetirePorts & { api: Api },
  hasNews: boolean,
): Promise<void> {
  const { api, queue, operations } = ports;
  const subjectOf = ({ op, payload }: OutboxItem): string | undefined =>
    operations.get(op)?.subject(payload);
  for (const refused of queue.items().filter(isKept)) {
    const goesWithIt = (item: OutboxItem): boolean =>
      isWithOffice(item) &&
      item.sequence <= refused.sequence &&
      subjectOf(item) === subjectOf(refused) &&
      // An earlier record of the same kind has a decision of its own to wait for.
      (item.op !== refused.op || item.id === refused.id);
    if (hasMissingFile(refused) && !queue.items().some(goesWithIt)) continue;
    const isSettled = await operations
      .get(refused.op)
      ?.isSettled?.(api, refused.payload, hasNews)
      .catch((error: unknown) => (isFinalRefusal(error) ? false : Promise.reject(error)));
    if (isSettled) await removeItems(ports, goesWithIt);
  }
}
