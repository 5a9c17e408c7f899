import { accountsApi } from "@tjd/core/contracts/accounts";
import { readBackApi, type NewReadBackCode } from "@tjd/core/contracts/read-back";
import { parseRequestNumber } from "@tjd/core/read-back/code";
import { parseReason } from "@tjd/core/fields/text";
import { checkNotSettled } from "@tjd/core/read-back/cover";
import { isPowered } from "@tjd/core/vehicles/types";
import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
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
import TrailerPicker from "@/components/Vehicles/TrailerPicker";
import { useServerData } from "@/hooks/server/use-server-data";
import { useWriteState, writeToServer } from "@/hooks/server/writes";
import { useTimeText } from "@/hooks/time/use-time-text";
import { useUnitOptions } from "@/hooks/vehicles/use-unit-options";
import { useText } from "@/locales/en/read-back";
import { RequestPurpose, ShiftFacts } from "./request-facts";

type Values = Omit<NewReadBackCode, "shown"> & { vehicleId?: string; trailerIds: string[] };

export default function IssueCode(): ReactNode {
  const t = useText();
  const { dateTime } = useTimeText();
  const drivers = useServerData(accountsApi.listUsers, { query: { role: "driver", active: true } });
  const trucks = useUnitOptions(isPowered);
  const { control, handleSubmit, reset, setValue } = useForm<Values>({
    defaultValues: { trailerIds: [] },
  });
  const [driverId, requestNumber, vehicleId, trailerIds] = useWatch({
    control,
    name: ["driverId", "requestNumber", "vehicleId", "trailerIds"],
  });

  // Neither read polls, as a code would cover whatever slipped onto the screen just before the press.
  const isWhole = Boolean(driverId) && parseRequestNumber(requestNumber ?? "").ok;
  const query = { driverId, requestNumber };
  const request = useServerData(readBackApi.getRequest, isWhole ? { query, pollMs: false } : null);
  const facts = request.data;
  const isBarred = !!facts?.missesFailure || !!checkNotSettled(facts?.settled);
  const needsUnits = facts?.shift?.hasArrived === false;
  const unitIds = needsUnits && vehicleId ? [vehicleId, ...trailerIds].join() : null;
  const named = useServerData(
    readBackApi.getRequest,
    unitIds ? { query: { ...query, unitIds }, pollMs: false } : null,
  );
  const shift = (needsUnits ? named.data : facts)?.shift;

  const issue = useWriteState((body: NewReadBackCode) =>
    writeToServer(readBackApi.issueCode, { body }),
  );
  const submit = handleSubmit(({ note }) =>
    issue.mutate({
      ...query,
      note,
      shown: shift && { unitIds: shift.unitIds, blocks: shift.blocks },
      seenOutcome: facts?.settled?.outcome ?? null,
    }),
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
          disabled={isBarred || (isWhole && !facts) || (!!unitIds && !shift)}
          onPress={submit}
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
              {request.error && (
                <Notice
                  tone="danger"
                  message={request.error.message}
                  action={{ label: t("issue.retry"), onPress: () => request.refetch() }}
                />
              )}
              {facts && <RequestPurpose facts={facts} />}
              {needsUnits && (
                <>
                  <Select
                    control={control}
                    name="vehicleId"
                    label={t("issue.vehicle")}
                    hint={t("issue.vehicleHint")}
                    options={trucks}
                  />
                  <TrailerPicker
                    value={trailerIds}
                    onChange={(ids) => setValue("trailerIds", ids)}
                  />
                </>
              )}
              {unitIds ? (
                <ServerData query={named}>{() => shift && <ShiftFacts shift={shift} />}</ServerData>
              ) : (
                shift && !isBarred && <ShiftFacts shift={shift} />
              )}
              {!isBarred && (
                <Field
                  control={control}
                  name="note"
                  label={t("issue.note")}
                  hint={t("issue.noteHint")}
                  kind="multiline"
                  parse={parseReason}
                />
              )}
              <FormError error={issue.error} />
            </Stack>
          )
        }
      </ServerData>
    </Screen>
  );
}
