import { useNavigation } from "@react-navigation/native";
import type { Job } from "@tjd/core/contracts/jobs";
import { rightsOver } from "@tjd/core/jobs/rights";
import { isFinished } from "@tjd/core/jobs/states";
import type { ReactElement } from "react";
import Button from "@/components/Button";
import Notice from "@/components/Notice";
import Row from "@/components/Row";
import { openPath } from "@/device/address";
import { t as jobText } from "@/locales/en/jobs";
import { useText } from "@/locales/en/jobs-office";
import { useUser } from "@/stores/session";
import { useJobCommands } from "./use-job-commands";

/** What has gone wrong with a job, and what the dispatcher can do about it. */
export default function WhatNext({ job }: { job: Job }): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const user = useUser();
  const { dispatchesForOwner } = rightsOver(job, user);
  const isOwn = job.driverId === user.id;
  const { cancel } = useJobCommands(job);
  const hasFailed = job.deliveryProblem === "not_delivered";
  return (
    <>
      {job.hasConflict && (
        <Notice tone="danger" title={t("next.conflict")} message={t("next.conflictHint")} />
      )}
      {hasFailed && (
        <Notice tone="danger" title={t("next.failed")} message={t("next.failedHint")}>
          {dispatchesForOwner && (
            <Row wrap>
              <Button
                label={t("next.replan")}
                size="small"
                onPress={() => navigation.navigate("JobForm", { jobId: job.id })}
              />
              <Button label={t("job.cancel")} variant="secondary" size="small" onPress={cancel} />
            </Row>
          )}
        </Notice>
      )}
      {job.deliveryProblem && !hasFailed && (
        <Notice tone="warning" title={t("next.exception")} message={t("next.exceptionHint")} />
      )}
      {isOwn && !isFinished(job.status) && (
        <Button
          label={jobText("run.drive")}
          icon="local-shipping"
          fit
          onPress={() => openPath(`/jobs/${job.id}`)}
        />
      )}
      {!isOwn && !job.onDriverPhone && job.driverName && job.assigneeOrgId === user.orgId && (
        <Notice
          tone="warning"
          icon="phonelink-off"
          message={t("next.unseen", { driver: job.driverName })}
        />
      )}
    </>
  );
}
