import { can, type RoleHolder } from "@tjd/core/access/roles";
import type { Area } from "@/stores/preferences";

export const AREA_HOME: Record<Area, string> = { driver: "/home", office: "/office" };

const OFFICE_PATH = /^\/office([/?]|$)/;
const JOINING_PATH = /^\/(invite|sign-up)([/?]|$)/;
const WAY_IN_PATH = /^\/(launch|sign-in)?(\?|$)/;

/** An invite, reset or sign-up link. */
export function isJoiningPath(path: string): boolean {
  return JOINING_PATH.test(path);
}

export function hasBothAreas(person: RoleHolder): boolean {
  return can(person, "drive") && can(person, "watch");
}

/** Rights decide first, then the address, then where the person was last, then their main role. */
export function areaFor(person: RoleHolder, path: string, last?: Area): Area {
  const usual = person.role === "driver" ? "driver" : "office";
  if (!hasBothAreas(person)) return usual;
  if (WAY_IN_PATH.test(path) || isJoiningPath(path)) return last ?? usual;
  return OFFICE_PATH.test(path) ? "office" : "driver";
}
