import type { ScreenDefinition } from "@/app/navigation/screen-definition";
import { t } from "@/locales/en/accounts";
import SignOutFirst from "./sign-out-first";

const shared = { title: t("signOutFirst.title"), component: SignOutFirst };

/** The invite and sign-up addresses, for someone who is already signed in. */
export const joiningLinks: ScreenDefinition[] = [
  { name: "Invite", path: "/invite/:code?", ...shared },
  { name: "SignUp", path: "/sign-up", ...shared },
];
