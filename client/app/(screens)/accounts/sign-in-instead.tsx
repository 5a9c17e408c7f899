import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import Button from "@/components/Button";
import { useText } from "@/locales/en/accounts";

/** A page opened from a link has no Back, so it needs its own way to Sign-in. */
export default function SignInInstead(): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const open = () => navigation.dispatch(StackActions.popTo("SignIn"));
  return <Button label={t("signIn.instead")} variant="quiet" onPress={open} />;
}
