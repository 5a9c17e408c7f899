import type { ReactElement } from "react";
import EmptyState from "@/components/EmptyState";
import Screen from "@/components/Screen";
import { useText } from "@/locales/en/accounts";
import { useUser } from "@/stores/session";
import SignOutButton from "./sign-out-button";

/** Where an invite or sign-up link lands on a device that someone is signed in to. */
export default function SignOutFirst(): ReactElement {
  const t = useText();
  const { name } = useUser();
  return (
    <Screen title={t("signOutFirst.title")} width="narrow">
      <EmptyState
        icon="account-circle"
        title={t("signOutFirst.heading", { name })}
        message={t("signOutFirst.message")}
      />
      <SignOutButton />
    </Screen>
  );
}
