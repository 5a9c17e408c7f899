import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import Button from "@/components/Button";
import LocationPermission from "@/components/Gps/LocationPermission";
import Logo from "@/components/Logo";
import Screen from "@/components/Screen";
import Stack from "@/components/Stack";
import { useText } from "@/locales/en/location";
import { useTracking } from "@/stores/tracking-state";

export default function Launch(): ReactNode {
  const t = useText();
  const navigation = useNavigation();
  const canAsk = useTracking((tracking) => tracking.permission?.canAsk);
  return (
    <Screen title={t("welcome")} width="narrow">
      <Stack align="center">
        <Logo />
      </Stack>
      <LocationPermission />
      <Button
        label={t("continue")}
        size="large"
        variant={canAsk ? "secondary" : "primary"}
        onPress={() => navigation.navigate("SignIn")}
      />
    </Screen>
  );
}
