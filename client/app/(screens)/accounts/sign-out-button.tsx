import { useState, type ReactElement } from "react";
import Button from "@/components/Button";
import SignOutSheet from "@/components/SignOutSheet";
import { useText } from "@/locales/en/accounts";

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
