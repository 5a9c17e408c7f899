import { can, type RoleHolder } from "@tjd/core/access/roles";
import { createContext, use } from "react";
import type { IconName } from "@/components/Icon";
import type { ScreenName } from "@/hooks/navigation/screens";
import type { CurrentArea } from "@/hooks/navigation/use-area";
import type { Area } from "@/stores/preferences";
import type { ScreenDefinition } from "./screen-definition";

export type MenuItem = ScreenDefinition & { icon: IconName };

const OFFICE_GROUPS = {
  operations: ["Alerts", "Shifts", "Fatigue", "Defects", "Offers", "IssueCode"],
  compliance: [
    "Register",
    "InductionReviews",
    "InductionGrid",
    "Templates",
    "Reports",
    "AuditLog",
    "RefusedList",
    "HeldWork",
  ],
} satisfies Record<string, ScreenName[]>;

interface TileGroup {
  /** A driver's few tiles need no heading. */
  heading?: keyof typeof OFFICE_GROUPS | "firm";
  tiles: MenuItem[];
}

/** A tile that no group names comes last, with the firm's set-up. */
function groupsOf(area: Area, tiles: MenuItem[]): TileGroup[] {
  if (area === "driver") return [{ tiles }];
  const named = (["operations", "compliance"] as const).map((heading) => ({
    heading,
    tiles: OFFICE_GROUPS[heading].flatMap((name) => tiles.filter((tile) => tile.name === name)),
  }));
  const others = tiles.filter((tile) => !named.some((group) => group.tiles.includes(tile)));
  const groups: TileGroup[] = [...named, { heading: "firm", tiles: others }];
  return groups.filter((group) => group.tiles.length > 0);
}

/** An area's screens, as far as one person may open them. */
interface Menu extends CurrentArea {
  tabs: MenuItem[];
  groups: TileGroup[];
  pushed: ScreenDefinition[];
}

export function menuFor(area: Area, screens: ScreenDefinition[], person: RoleHolder): Menu {
  const allowed = screens.filter(({ right }) => !right || can(person, right));
  const withIcon = (place: "tab" | "tile") =>
    allowed.flatMap((screen) => (screen[place] ? [{ ...screen, icon: screen[place] }] : []));
  return {
    area,
    canOpen: (name) => allowed.some((screen) => screen.name === name),
    isListed: (name) => allowed.some((screen) => screen.name === name && screen.tile),
    tabs: withIcon("tab"),
    groups: groupsOf(area, withIcon("tile")),
    pushed: allowed.filter(({ tab }) => !tab),
  };
}

type MenuLists = Pick<Menu, "tabs" | "groups">;

export const MenuContext = createContext<MenuLists>({ tabs: [], groups: [] });

export function useMenu(): MenuLists {
  return use(MenuContext);
}
