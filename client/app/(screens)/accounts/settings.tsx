import { can } from "@tjd/core/access/roles";
import type { ReactElement } from "react";
import Accordion from "@/components/Accordion";
import WarningStatus from "@/components/Fatigue/WarningStatus";
import SegmentedInput from "@/components/Inputs/SegmentedInput";
import Notice from "@/components/Notice";
import Screen from "@/components/Screen";
import Stack from "@/components/Stack";
import Text from "@/components/Text";
import { useNoticeLevel } from "@/hooks/alerts/use-alert-notices";
import { useOnline } from "@/hooks/server/use-online";
import { useText } from "@/locales/en/accounts";
import { setPreferences, type NoticeLevel } from "@/stores/preferences";
import { useUser } from "@/stores/session";
import PasswordForm from "./password-form";
import ProfileForm from "./profile-form";
import SignOutButton from "./sign-out-button";

const LEVELS: NoticeLevel[] = ["all", "urgent", "none"];

export default function Settings(): ReactElement {
  const t = useText();
  const user = useUser();
  const isOnline = useOnline();
  const level = useNoticeLevel();
  return (
    <Screen title={t("settings.title")} width="form">
      {!isOnline && <Notice tone="warning" message={t("settings.offline")} />}
      <Stack gap="lg">
        <Accordion title={t("settings.profile")} icon="person" startOpen>
          <ProfileForm />
        </Accordion>
        <Accordion title={t("settings.notifications")} icon="notifications">
          {can(user, "drive") && <WarningStatus />}
          <SegmentedInput
            label={t("settings.notices")}
            options={LEVELS.map((value) => ({ value, label: t(`settings.level.${value}`) }))}
            value={level}
            onChange={(notices) => setPreferences(user.id, { notices })}
          />
          <Text size="caption" tone="muted">
            {t("settings.noticesHint")}
          </Text>
        </Accordion>
        <Accordion title={t("field.password")} icon="lock">
          <PasswordForm />
        </Accordion>
      </Stack>
      <SignOutButton />
    </Screen>
  );
}
