import { can, type RoleHolder } from "./roles";
import { DAY } from "../time/units";

const UPLOAD_GRACE = 30 * DAY;

interface Member extends RoleHolder {
  deactivatedAt: number | null;
  /** When an admin signed them out while deactivated. That voids their tokens too. */
  graceEndedAt?: number | null;
}

/** For 30 days a deactivated driver may still send what their device holds. Null for anyone else. */
export function uploadsUntil(member: Member): number | null {
  const { deactivatedAt, graceEndedAt } = member;
  if (deactivatedAt === null || graceEndedAt || !can(member, "drive")) return null;
  return deactivatedAt + UPLOAD_GRACE;
}

export function mayStillUpload(member: Member, now: number): boolean {
  return member.deactivatedAt === null || now < (uploadsUntil(member) ?? -Infinity);
}

/** Office rights end at once: a request says when it was made, so it could be back-dated. */
export function withRemainingRoles<Person extends Member>(member: Person): Person {
  const isFormerDriver = member.deactivatedAt !== null && can(member, "drive");
  return isFormerDriver ? { ...member, role: "driver", extraRoles: [] } : member;
}
