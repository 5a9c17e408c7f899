import { can, ROLES, type Role } from "@tjd/core/access/roles";
import { accountsApi, type NewUser, type User } from "@tjd/core/contracts/accounts";
import { formatPhone, parseEmail, parsePhone } from "@tjd/core/fields/identifiers";
import { parseName } from "@tjd/core/fields/text";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import Button from "@/components/Button";
import CheckboxGroup from "@/components/Form/CheckboxGroup";
import Field from "@/components/Form/Field";
import FormError from "@/components/Form/FormError";
import Select from "@/components/Form/Select";
import NewerValues from "@/components/NewerValues";
import Sheet from "@/components/Sheet";
import { api } from "@/config/api";
import { useEdit } from "@/hooks/forms/use-edit";
import { useSubmit } from "@/hooks/forms/use-submit";
import { useHasLeft } from "@/hooks/navigation/use-late-failure";
import { writeToServer } from "@/hooks/server/writes";
import { useText as useAccountText } from "@/locales/en/accounts";
import { useText } from "@/locales/en/accounts-office";
import { closeOrAsk, confirm } from "@/stores/questions";
import { updateUser, useUser } from "@/stores/session";
import { toast } from "@/stores/toast";
import PersonAccess, { type PersonAccessProps } from "./person-access";
import { useShiftWarning } from "./shift-warning";

type Values = Pick<User, "name" | "email" | "role" | "extraRoles"> & { phone: string | null };

const valuesOf = (person: User | undefined): Values => ({
  name: person?.name ?? "",
  email: person?.email ?? "",
  phone: person?.phone || null,
  role: person?.role ?? "driver",
  extraRoles: person?.extraRoles ?? [],
});

type PersonSheetProps = Omit<PersonAccessProps, "person"> & { person?: User };

/** Adds a person, or edits the one given. */
export default function PersonSheet({
  person: opened,
  onCode,
  onClose,
}: PersonSheetProps): ReactElement {
  const t = useText();
  const hasLeft = useHasLeft();
  const account = useAccountText();
  const me = useUser();
  const { form, base: person, overtaken, guard } = useEdit(opened, valuesOf);
  const {
    control,
    formState: { isDirty },
  } = form;
  const mainRole = useWatch({ control, name: "role" });
  const option = (role: Role) => ({ value: role, label: account(`role.${role}`) });

  const shiftWarningFor = useShiftWarning();

  async function mayStopDriving(driver: User): Promise<boolean> {
    const message = await shiftWarningFor(driver);
    const title = t("person.stopDrivingTitle");
    return (
      !message || confirm({ title, message, confirmLabel: t("person.endAndSave"), danger: true })
    );
  }

  const write = async (fields: Omit<NewUser, "id">, id: string): Promise<void> => {
    if (!person) {
      const invited = await guard(() =>
        writeToServer(accountsApi.inviteUser, { body: { ...fields, id } }),
      );
      if (hasLeft()) return toast.success(t("person.addedUnseen", { name: invited.name }));
      return onCode(invited, invited);
    }
    if (!can({ ...person, ...fields }, "drive") && !(await mayStopDriving(person))) return;
    const saved = await guard(() =>
      writeToServer(accountsApi.editUser, {
        params: { id: person.id },
        body: { ...fields, version: person.version },
      }),
    );
    // The answer that held their first code was lost.
    if (!opened && !hasLeft())
      return onCode(saved, await api.call(accountsApi.reissueInvite, { params: { id: saved.id } }));
    if (saved.id === me.id) updateUser(saved);
    toast.success(t("person.saved", { name: saved.name }));
    if (!hasLeft()) onClose();
  };
  const title = person?.name ?? t("people.add");
  const { submit, busy, error } = useSubmit(
    form,
    ({ name, email, phone, role, extraRoles }, id) =>
      write(
        {
          name,
          email,
          phone: phone ?? "",
          role,
          extraRoles: extraRoles.filter((extra) => extra !== role),
        },
        id,
      ),
    { title, key: `person:${opened?.id ?? "new"}` },
  );

  return (
    <Sheet
      open
      title={title}
      onClose={() => closeOrAsk(isDirty, onClose)}
      footer={
        <>
          <FormError error={error} />
          <Button
            label={t(person ? "person.save" : "person.invite")}
            busy={busy}
            onPress={submit}
          />
        </>
      }
    >
      {person && (
        <NewerValues
          overtaken={overtaken}
          saved={{
            name: [account("field.name"), person.name],
            email: [account("field.email"), person.email],
            phone: [account("field.phone"), person.phone && formatPhone(person.phone)],
            role: [t("person.role"), option(person.role).label],
            extraRoles: [
              t("person.extraRoles"),
              person.extraRoles.map((role) => option(role).label).join(", "),
            ],
          }}
        />
      )}
      <Field
        control={control}
        name="name"
        label={account("field.name")}
        kind="name"
        parse={parseName}
      />
      <Field
        control={control}
        name="email"
        label={account("field.email")}
        kind="email"
        parse={parseEmail}
      />
      <Field
        control={control}
        name="phone"
        label={account("field.phone")}
        kind="phone"
        parse={parsePhone}
        format={formatPhone}
        optional
      />
      <Select
        control={control}
        name="role"
        label={t("person.role")}
        hint={t(`person.roleHint.${mainRole}`)}
        options={ROLES.map(option)}
      />
      <CheckboxGroup
        control={control}
        name="extraRoles"
        label={t("person.extraRoles")}
        options={ROLES.filter((role) => role !== mainRole).map(option)}
        optional
      />
      {person && <PersonAccess person={person} onCode={onCode} onClose={onClose} />}
    </Sheet>
  );
}
