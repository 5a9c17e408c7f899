import { loadsApi, type LoadAuthority } from "@tjd/core/contracts/loads";
import type { ReactNode } from "react";
import Button from "@/components/Button";
import FeedRow from "@/components/FeedRow";
import { writeToServer } from "@/hooks/server/writes";
import { useTimeText } from "@/hooks/time/use-time-text";
import { useText } from "@/locales/en/loads-office";
import { askReason, confirm } from "@/stores/questions";

interface AuthoritiesProps {
  jobId: string;
  authorities: readonly LoadAuthority[];
  /** The reader decides this job's load, and it is not yet approved. */
  editable: boolean;
}

export default function Authorities({ jobId, authorities, editable }: AuthoritiesProps): ReactNode {
  const t = useText();
  const { dateTime } = useTimeText();
  const stands = authorities.some(({ withdrawnAt }) => withdrawnAt === null);

  const askToGive = (): void =>
    void askReason({
      title: t("authority.give"),
      message: t("authority.giveHint"),
      label: t("authority.note"),
      confirmLabel: t("authority.confirm"),
      optional: true,
      onSubmit: (note) => writeToServer(loadsApi.giveAuthority, { body: { jobId, note } }),
    });

  async function askToWithdraw(): Promise<void> {
    const question = { title: t("authority.withdrawTitle"), message: t("authority.withdrawHint") };
    if (await confirm({ ...question, confirmLabel: t("authority.withdraw"), danger: true })) {
      await writeToServer(loadsApi.withdrawAuthority, { params: { id: jobId } });
    }
  }

  return (
    <>
      {authorities.map(({ id, byName, note, at, withdrawnAt }) => (
        <FeedRow
          key={id}
          icon={withdrawnAt ? "block" : "verified"}
          tone={withdrawnAt ? "neutral" : "info"}
          title={t(withdrawnAt ? "authority.withdrawn" : "authority.given", { name: byName })}
          body={note}
          time={dateTime(withdrawnAt ?? at)}
          right={
            editable && !withdrawnAt ? (
              <Button
                label={t("authority.withdraw")}
                variant="quiet"
                size="small"
                fit
                onPress={askToWithdraw}
              />
            ) : undefined
          }
        />
      ))}
      {editable && !stands ? (
        <Button
          label={t("authority.give")}
          icon="verified"
          variant="secondary"
          size="small"
          fit
          onPress={askToGive}
        />
      ) : null}
    </>
  );
}
