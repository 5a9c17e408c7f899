import {
  CommonActions,
  type NavigationAction,
  type ParamListBase,
  type Router,
  type StackNavigationState,
} from "@react-navigation/native";

/** The stack's first screen, which holds the tabs. */
export const TABS = "Tabs";

const TAB_NAMES: readonly string[] = [
  ...["Home", "ActiveJob", "RestLog", "More"],
  ...["Dashboard", "Scheduler", "Jobs", "Loads", "OfficeMore"],
];

type StackRouter<Action extends NavigationAction> = Router<
  StackNavigationState<ParamListBase>,
  Action
>;

/** Lets a pushed screen go to a tab by its name alone, closing whatever covers the tabs. */
export function withTabs<Action extends NavigationAction>(
  stack: StackRouter<Action>,
): Partial<StackRouter<Action>> {
  return {
    getStateForAction(state, action, options) {
      const { name = "", params } = (action.payload ?? {}) as { name?: string; params?: object };
      const toTab = CommonActions.navigate(TABS, { screen: name, params }, { pop: true });
      return stack.getStateForAction(
        state,
        TAB_NAMES.includes(name) ? (toTab as Action) : action,
        options,
      );
    },
  };
}
