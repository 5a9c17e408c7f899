import { accountsApi } from "@tjd/core/contracts/accounts";
import { readBackApi, type NewReadBackCode } from "@tjd/core/contracts/read-back";
import { parseRequestNumber } from "@tjd/core/read-back/code";
import { parseReason } from "@tjd/core/fields/text";
import type { ReactNode } from "react";
import { useForm, useWatch, type Control } from "react-hook-form";
import Button from "@/components/Button";
import EmptyState from "@/components/EmptyState";
import Field from "@/components/Form/Field";
import FormError from "@/components/Form/FormError";
import Select from "@/components/Form/Select";
import { namedOption } from "@/components/Inputs/options";
import Notice from "@/components/Notice";
import SpokenNumber from "@/components/ReadBack/ReadBackSheet/SpokenNumber";
import Screen from "@/components/Screen";
import ServerData from "@/components/ServerData";
import Stack from "@/components/Stack";
import Text from "@/components/Text";
import { useServerData } from "@/hooks/server/use-server-data";
import { useWriteState, writeToServer } from "@/hooks/server/writes";
import { useTimeText } from "@/hooks/time/use-time-text";
import { useText } from "@/locales/en/read-back";

/** Says what the request is for as soon as its last digit is typed, while the driver is on the line. */
function RequestPurpose({ control }: { control: Control<NewReadBackCode> }): ReactNode {
  const t = useText();
  const [driverId, requestNumber] = useWatch({ control, name: ["driverId", "requestNumber"] });
  const isWhole = Boolean(driverId) && parseRequestNumber(requestNumber ?? "").ok;
  const { data, error } = useServerData(
    readBackApi.getRequest,
    isWhole ? { query: { driverId, requestNumber } } : null,
  );
  if (!isWhole) return null;
  if (error) return <Notice tone="danger" message={error.message} />;
  return data ? (
    <Notice
      tone={data.purpose === "load" ? "info" : "warning"}
      message={t(`issue.purpose.${data.purpose}`)}
    />
  ) : null;
}

export default function IssueCode(): ReactNode {
  const t = useText();
  const { dateTime } = useTimeText();
  const drivers = useServerData(accountsApi.listUsers, { query: { role: "driver", active: true } });
  const { control, handleSubmit, reset } = useForm<NewReadBackCode>();
  const issue = useWriteState((request: NewReadBackCode) =>
    writeToServer(readBackApi.issueCode, { body: request }),
  );

  if (issue.data) {
    const { code, issuedByName, issuedAt } = issue.data;
    const driver = drivers.data?.items.find(({ id }) => id === issue.variables.driverId);
    const startAgain = (): void => {
      reset();
      issue.reset();
    };
    return (
      <Screen
        title={t("issue.title")}
        width="form"
        footer={<Button label={t("issue.another")} variant="secondary" onPress={startAgain} />}
      >
        <SpokenNumber label={t("issue.readBack", { name: driver?.name ?? "" })} digits={code} />
        <Text tone="muted" align="center">
          {t("issue.issued", { name: issuedByName, time: dateTime(issuedAt) })}
        </Text>
      </Screen>
    );
  }

  return (
    <Screen
      title={t("issue.title")}
      width="form"
      footer={
        <Button
          label={t("issue.submit")}
          busy={issue.isPending}
          onPress={handleSubmit((values) => issue.mutate(values))}
        />
      }
    >
      <Text size="lead">{t("issue.intro")}</Text>
      <ServerData query={drivers}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="people"
              title={t("issue.noDrivers")}
              message={t("issue.noDriversHint")}
            />
          ) : (
            <Stack>
              <Select
                control={control}
                name="driverId"
                label={t("issue.driver")}
                options={items.map(namedOption)}
              />
              <Field
                control={control}
                name="requestNumber"
                label={t("issue.request")}
                kind="integer"
                parse={parseRequestNumber}
              />
              <RequestPurpose control={control} />
              <Field
                control={control}
                name="note"
                label={t("issue.note")}
                hint={t("issue.noteHint")}
                kind="multiline"
                parse={parseReason}
              />
              <FormError error={issue.error} />
            </Stack>
          )
        }
      </ServerData>
    </Screen>
  );
}
