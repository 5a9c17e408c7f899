import type { AlertKind } from "@tjd/core/alerts/kinds";
import type { Alert } from "@tjd/core/contracts/alerts";
import type { Person } from "../testing/person";

/** A person's alerts of one kind, oldest first, each as its message and its resolution. */
export async function storyOf(person: Person, kind: AlertKind): Promise<[string, string | null][]> {
  const alerts = await person.list<Alert>(`/alerts?kind=${kind}`);
  return alerts.reverse().map(({ message, resolution }) => [message, resolution]);
}

export async function resolutionsOf(person: Person, kind: AlertKind): Promise<(string | null)[]> {
  return (await storyOf(person, kind)).map(([, resolution]) => resolution);
}
