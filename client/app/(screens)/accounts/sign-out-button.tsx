import { useState, type ReactElement } from "react";
import Button from "@/components/Button";
import { useText } from "@/locales/en/accounts";
import SignOutSheet from "./sign-out-sheet";

export default function SignOutButton(): ReactElement {
  const t = useText();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button
        label={t("more.signOut")}
        icon="logout"
        variant="secondary"
        onPress={() => setIsAsking(true)}
      />
      <SignOutSheet visible={isAsking} onClose={() => setIsAsking(false)} />
    </>
  );
}
