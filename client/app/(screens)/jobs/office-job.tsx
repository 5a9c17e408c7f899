import { useNavigation } from "@react-navigation/native";
import { jobsApi, type Job } from "@tjd/core/contracts/jobs";
import { rightsOver } from "@tjd/core/jobs/rights";
import { isFinished } from "@tjd/core/jobs/states";
import type { ReactElement } from "react";
import type { ScreenProps } from "@/app/navigation/screen-definition";
import Button from "@/components/Button";
import Columns from "@/components/Columns";
import JobFacts from "@/components/Jobs/JobFacts";
import JobHeading from "./job-heading";
import JobEvidenceButton from "./office/job-evidence-button";

import JobStops from "@/components/Jobs/JobStops";
import LoadHistory from "./office/load-history";
import RefusedRecords from "@/components/Audit/RefusedRecords";
import Screen from "@/components/Screen";
import ServerData from "@/components/ServerData";
import Stack from "@/components/Stack";
import { useServerData } from "@/hooks/server/use-server-data";
import { useText as useJobText } from "@/locales/en/jobs";
import { useText } from "@/locales/en/jobs-office";
import { useUser } from "@/stores/session";
import JobDeliveries from "./office/deliveries/job-deliveries";
import JobOffer from "./office/job-offer";
import JobOfferHistory from "./office/job-offer-history";
import TrackedJobMap from "./office/tracked-job-map";
import JobActions from "./office/job-actions";
import JobChanges from "./office/job-changes";
import JobHistory from "./office/job-history";
import JobPlan from "./office/job-plan";
import { JOB_POLLING } from "@/hooks/jobs/polling";
import TripDefects from "./office/trip-defects";
import WhatNext from "./office/what-next";

export default function OfficeJob({ route }: ScreenProps<"OfficeJob">): ReactElement {
  const { jobId } = route.params;
  const t = useText();
  const jobText = useJobText();
  const navigation = useNavigation();
  const user = useUser();
  const query = useServerData(jobsApi.get, { ...JOB_POLLING, params: { id: jobId } });

  const editButton = (job: Job): ReactElement | false => {
    const { dispatchesForOwner, dispatchesForAssignee } = rightsOver(job, user);
    return (
      (dispatchesForOwner || dispatchesForAssignee) &&
      !isFinished(job.status) && (
        <Button
          label={t("job.edit")}
          icon="edit"
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate("JobForm", { jobId })}
        />
      )
    );
  };

  return (
    <Screen
      title={query.data ? jobText("name", { number: query.data.number }) : jobText("job")}
      right={query.data && editButton(query.data)}
      onRefresh={query.refetch}
    >
      <ServerData query={query}>
        {(job) => (
          <>
            <JobHeading job={job} forOffice />
            <WhatNext job={job} />
            <JobOffer job={job} />
            <Columns weights={[3, 2]}>
              <Stack gap="xl">
                <JobDeliveries job={job} />
                <JobStops job={job} />
                <TrackedJobMap job={job} />
                <JobFacts job={job} />
                <LoadHistory jobId={job.id} />
                <TripDefects jobId={job.id} />
                <JobChanges job={job} />
              </Stack>
              <Stack gap="xl">
                <JobPlan job={job} />
                <JobActions job={job} />
                <JobEvidenceButton job={job} />
                <JobHistory job={job} />
                <JobOfferHistory job={job} />
                <RefusedRecords of={{ jobId: job.id }} zone={job.timezone} />
              </Stack>
            </Columns>
          </>
        )}
      </ServerData>
    </Screen>
  );
}
