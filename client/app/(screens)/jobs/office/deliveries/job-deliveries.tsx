import { deliveriesApi } from "@tjd/core/contracts/deliveries";
import type { Job } from "@tjd/core/contracts/jobs";
import type { ReactElement } from "react";
import Card from "@/components/Card";
import NotLoaded from "@/components/NotLoaded";
import Pill from "@/components/Pill";
import ServerData from "@/components/ServerData";
import { JOB_POLLING } from "@/hooks/jobs/polling";
import { useWholeList } from "@/hooks/server/use-server-list";
import { useText } from "@/locales/en/deliveries";
import CaptureFacts from "./capture-facts";
import ProofCard from "./proof-card";

const NOTHING = { count: 0 };

/** Every proof of delivery and failed attempt that a job has had. */
export default function JobDeliveries({ job }: { job: Job }): ReactElement {
  const t = useText();
  const options = { ...JOB_POLLING, query: { jobId: job.id } };
  const proofs = useWholeList(deliveriesApi.listProofs, options);
  const failures = useWholeList(deliveriesApi.listFailures, options);
  return (
    <>
      <ServerData query={proofs} skeleton={NOTHING}>
        {(items) =>
          items.map((proof) => (
            <ProofCard key={proof.id} proof={proof} jobProofs={items} job={job} />
          ))
        }
      </ServerData>
      <NotLoaded title={t("failure.title")} queries={[failures]} />
      {failures.data?.map((failure) => (
        <Card
          key={failure.id}
          variant="outlined"
          title={t("failure.title")}
          right={<Pill label={t(`reason.${failure.reason}`)} tone="danger" />}
        >
          <CaptureFacts capture={failure} zone={job.timezone} />
        </Card>
      ))}
    </>
  );
}
