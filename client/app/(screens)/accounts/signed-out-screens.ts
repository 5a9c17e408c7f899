import type { ScreenDefinition } from "@/app/navigation/screen-definition";
import { t } from "@/locales/en/accounts";
import Invite from "./invite";
import SignIn from "./sign-in";
import SignUp from "./sign-up";

export const screens: ScreenDefinition[] = [
  { name: "SignIn", path: "/sign-in", title: t("signIn.title"), component: SignIn },
  { name: "SignUp", path: "/sign-up", title: t("signUp.title"), component: SignUp },
  { name: "Invite", path: "/invite/:code?", title: t("invite.title"), component: Invite },
];
