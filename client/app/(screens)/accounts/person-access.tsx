import { accountsApi, type Invite, type User } from "@tjd/core/contracts/accounts";
import type { ReactElement } from "react";
import Button from "@/components/Button";
import ButtonPair from "@/components/ButtonPair";
import Stack from "@/components/Stack";
import Text from "@/components/Text";
import { api } from "@/config/api";
import { now } from "@/device/clock";
import { refreshServerData, writeToServer } from "@/hooks/server/writes";
import { useTimeText } from "@/hooks/time/use-time-text";
import { useText } from "@/locales/en/accounts-office";
import { confirm } from "@/stores/questions";
import { useUser } from "@/stores/session";
import { toast } from "@/stores/toast";
import { useShiftWarning } from "./shift-warning";

export interface PersonAccessProps {
  person: User;
  onCode: (person: User, invite: Invite) => void;
  onClose: () => void;
}

/** What an admin can do to a person's way in: a new code, or ending and restoring access. */
export default function PersonAccess({ person, onCode, onClose }: PersonAccessProps): ReactElement {
  const t = useText();
  const shiftWarningFor = useShiftWarning();
  const { dateTime } = useTimeText();
  const { id, name, invited, uploadsUntil } = person;
  const isSelf = useUser().id === id;

  async function setActive(active: boolean): Promise<void> {
    await writeToServer(accountsApi.editUser, { params: { id }, body: { active } });
    toast.success(t(active ? "person.reactivated" : "person.deactivated", { name }));
    onClose();
  }

  async function deactivate(): Promise<void> {
    const warning = await shiftWarningFor(person);
    const isSure = await confirm({
      title: t("person.deactivateTitle", { name }),
      message: [warning, t("person.deactivateMessage")].filter(Boolean).join("\n\n"),
      confirmLabel: t(warning ? "person.endAndDeactivate" : "person.deactivate"),
      danger: true,
    });
    if (isSure) await setActive(false);
  }

  async function signOut(): Promise<void> {
    const isSure = await confirm({
      title: t("person.signOutTitle", { name }),
      message: t(person.active ? "person.signOutMessage" : "person.signOutLeaver"),
      confirmLabel: t("person.signOutConfirm"),
      danger: true,
    });
    if (!isSure) return;
    await writeToServer(accountsApi.signOutUser, { params: { id } });
    toast.success(t("person.signedOut", { name }));
    onClose();
  }

  async function issueCode(): Promise<void> {
    const question = {
      title: t("person.resetTitle", { name }),
      message: t("person.resetMessage"),
      confirmLabel: t("person.reset"),
    };
    if (!invited && !(await confirm(question))) return;
    onCode(person, await api.call(accountsApi.reissueInvite, { params: { id } }));
    refreshServerData();
  }

  const signOutButton = (
    <Button label={t("person.signOut")} variant="secondary" onPress={signOut} />
  );
  if (!person.active) {
    return (
      <Stack>
        {!invited && uploadsUntil && Date.parse(uploadsUntil) > now() ? (
          <>
            <Text tone="muted">{t("person.uploadsUntil", { until: dateTime(uploadsUntil) })}</Text>
            {signOutButton}
          </>
        ) : null}
        <Button
          label={t("person.reactivate")}
          variant="secondary"
          onPress={() => setActive(true)}
        />
      </Stack>
    );
  }
  return (
    <Stack>
      {!invited && signOutButton}
      <ButtonPair>
        {/* One's own reset would sign one out before the code could be read. */}
        {!isSelf && (
          <Button
            label={t(invited ? "person.newInvite" : "person.reset")}
            variant="secondary"
            onPress={issueCode}
          />
        )}
        <Button label={t("person.deactivate")} variant="secondary" onPress={deactivate} />
      </ButtonPair>
    </Stack>
  );
}
