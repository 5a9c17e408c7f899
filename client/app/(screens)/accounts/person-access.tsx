import { accountsApi, type Invite, type User } from "@tjd/core/contracts/accounts";
import type { ReactElement } from "react";
import Button from "@/components/Button";
import ButtonPair from "@/components/ButtonPair";
import { api } from "@/config/api";
import { writeToServer } from "@/hooks/server/writes";
import { useText } from "@/locales/en/accounts-office";
import { confirm } from "@/stores/questions";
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
  const { id, name } = person;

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

  if (!person.active) {
    return (
      <Button label={t("person.reactivate")} variant="secondary" onPress={() => setActive(true)} />
    );
  }
  return (
    <ButtonPair>
      <Button
        label={t(person.invited ? "person.newInvite" : "person.reset")}
        variant="secondary"
        onPress={async () =>
          onCode(person, await api.call(accountsApi.reissueInvite, { params: { id } }))
        }
      />
      <Button label={t("person.deactivate")} variant="secondary" onPress={deactivate} />
    </ButtonPair>
  );
}
