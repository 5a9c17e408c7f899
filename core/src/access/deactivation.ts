import { can, type RoleHolder } from "./roles";
import { DAY } from "../time/units";

const UPLOAD_GRACE = 30 * DAY;

interface Member extends RoleHolder {
  deactivatedAt: number | null;
}

/** For 30 days a deactivated driver may still send what they captured before. */
export function mayStillUpload(member: Member, now: number): boolean {
  const { deactivatedAt } = member;
  return deactivatedAt === null || (can(member, "drive") && now < deactivatedAt + UPLOAD_GRACE);
}

/** Office rights end at once: a request says when it was made, so it could be back-dated. */
export function withRemainingRoles<Person extends Member>(member: Person): Person {
  const isFormerDriver = member.deactivatedAt !== null && can(member, "drive");
  return isFormerDriver ? { ...member, role: "driver", extraRoles: [] } : member;
}
