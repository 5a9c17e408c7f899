import type { RoleHolder } from "@tjd/core/access/roles";
import { t } from "@/locales/en/accounts";

/** "Admin, Driver": the main role first. */
export function rolesText({ role, extraRoles }: RoleHolder): string {
  return [role, ...extraRoles].map((held) => t(`role.${held}`)).join(", ");
}
