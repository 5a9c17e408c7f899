import type { Right } from "@tjd/core/access/roles";
import type { Write } from "../http/context";
import { holdersOf } from "./queries";

/** For a change to something that is cached with the own work of everyone who holds a right. */
export async function noteHoldersChanged(
  { db, caller, changed }: Write,
  right: Right,
): Promise<void> {
  for (const { id } of await holdersOf(db, caller.orgId, right)) changed.driver(id);
}
