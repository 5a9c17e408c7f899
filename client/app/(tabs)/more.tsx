import { CommonActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { rolesText } from "@/app/(screens)/accounts/roles";
import SignOutButton from "@/app/(screens)/accounts/sign-out-button";
import AreaSwitch from "@/app/navigation/area-switch";
import { useMenu } from "@/app/navigation/menu";
import Grid from "@/components/Grid";
import Logo from "@/components/Logo";
import Screen from "@/components/Screen";
import Stack from "@/components/Stack";
import Text from "@/components/Text";
import Tile from "@/components/Tile";
import { useLayout } from "@/hooks/layout/use-layout";
import { useText } from "@/locales/en/accounts";
import { useText as useShellText } from "@/locales/en/shell";
import { useUser } from "@/stores/session";
import { useFirm } from "@/stores/workset";

const TILE_MIN_WIDTH = 140;

export default function More(): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const user = useUser();
  const firmName = useFirm((firm) => firm.organisation.name);
  const shellText = useShellText();
  const { groups } = useMenu();
  const { isDesktop } = useLayout();
  return (
    <Screen title={t("more.title")} width="form">
      <Stack align="center" gap="sm">
        <Logo />
        <Text size="heading" align="center">
          {user.name}
        </Text>
        <Text tone="muted" align="center">{`${rolesText(user)} · ${firmName}`}</Text>
      </Stack>
      {/* The sidebar has its own. */}
      {!isDesktop && <AreaSwitch />}
      {groups.map(({ heading, tiles }) => (
        <Stack key={heading ?? ""} gap="sm">
          {heading && (
            <Text size="lead" weight="semibold" heading>
              {shellText(`group.${heading}`)}
            </Text>
          )}
          <Grid minWidth={TILE_MIN_WIDTH}>
            {tiles.map(({ name, icon, title }) => (
              <Tile
                key={name}
                icon={icon}
                label={title}
                onPress={() => navigation.dispatch(CommonActions.navigate(name))}
              />
            ))}
          </Grid>
        </Stack>
      ))}
      <SignOutButton />
    </Screen>
  );
}
