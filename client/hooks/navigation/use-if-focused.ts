import { useNavigation } from "@react-navigation/native";

/** For navigating after a slow call, by when the user may have moved on to another screen. */
export function useIfFocused(): (navigate: () => void) => void {
  const navigation = useNavigation();
  return (navigate) => {
    if (navigation.isFocused()) navigate();
  };
}
