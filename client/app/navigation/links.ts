import {
  getStateFromPath,
  type InitialState,
  type LinkingOptions,
  type NavigatorScreenParams,
  type ParamListBase,
} from "@react-navigation/native";
import { currentPath } from "@/device/address";
import type { ScreenDefinition } from "./screen-definition";

const LINK_PREFIX = "tjd://";

/** The address that opens a path in the installed phone app. */
export function phoneLink(path: string): string {
  return LINK_PREFIX + path.slice(1);
}

export function pathsOf(screens: ScreenDefinition[]): Record<string, string> {
  return Object.fromEntries(screens.map(({ name, path }) => [name, path.slice(1)]));
}

export type Linking = LinkingOptions<
  Record<string, NavigatorScreenParams<ParamListBase> | undefined>
>;

/** `otherwise` gives the screen for an address that names none here. */
export function linkingFor(
  config: Linking["config"],
  otherwise: (path: string) => Pick<InitialState, "routes">,
): Linking {
  return {
    prefixes: [LINK_PREFIX],
    config,
    getInitialURL: () => phoneLink(currentPath()),
    getStateFromPath(path, options) {
      try {
        return getStateFromPath(path, options) ?? otherwise(path);
      } catch {
        // A link cut short in a text message may end in half of a percent escape.
        return otherwise(path);
      }
    },
  };
}
