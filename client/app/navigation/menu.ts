import { can, type RoleHolder } from "@tjd/core/access/roles";
import { createContext, use } from "react";
import type { IconName } from "@/components/Icon";
import type { CurrentArea } from "@/hooks/use-area";
import type { Area } from "@/stores/preferences";
import type { ScreenDefinition } from "./screen-definition";
import { TAB_NAMES } from "./tab-router";

export type MenuItem = ScreenDefinition & { icon: IconName };

/** An area's screens, as far as one person may open them. */
export interface Menu extends CurrentArea {
  tabs: MenuItem[];
  tiles: MenuItem[];
  pushed: ScreenDefinition[];
}

export function menuFor(area: Area, screens: ScreenDefinition[], person: RoleHolder): Menu {
  const allowed = screens.filter(({ right }) => !right || can(person, right));
  const withIcon = (place: "tab" | "tile") =>
    allowed.flatMap((screen) => (screen[place] ? [{ ...screen, icon: screen[place] }] : []));
  return {
    area,
    canOpen: (name) => allowed.some((screen) => screen.name === name),
    tabs: withIcon("tab").sort((a, b) => TAB_NAMES.indexOf(a.name) - TAB_NAMES.indexOf(b.name)),
    tiles: withIcon("tile"),
    pushed: allowed.filter(({ tab }) => !tab),
  };
}

type MenuLists = Pick<Menu, "tabs" | "tiles">;

export const MenuContext = createContext<MenuLists>({ tabs: [], tiles: [] });

export function useMenu(): MenuLists {
  return use(MenuContext);
}
