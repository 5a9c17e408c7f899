import type { RouteProp } from "@react-navigation/native";
import type { Right } from "@tjd/core/access/roles";
import type { ComponentType } from "react";
import type { IconName } from "@/components/Icon";
import type { ScreenName, ScreenParams } from "@/hooks/navigation/screens";

export interface ScreenProps<Name extends ScreenName> {
  route: RouteProp<ScreenParams, Name>;
}

/** One entry of a flow's screen list. Navigators, URLs, tabs and More tiles all derive from it. */
export type ScreenDefinition = {
  [Name in ScreenName]: {
    name: Name;
    /** The whole URL path. An office screen's starts with `/office`. */
    path: string;
    /** The browser's page title, and the label of the tab or tile. */
    title: string;
    component: ComponentType<ScreenProps<Name>>;
    /** Without this right the screen, its tab and its tile do not exist. */
    right?: Right;
    /** Makes the screen a tab with this icon. */
    tab?: IconName;
    /** Lists the screen under More with this icon. */
    tile?: IconName;
  };
}[ScreenName];
