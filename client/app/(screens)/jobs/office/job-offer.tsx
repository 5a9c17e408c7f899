import type { Job } from "@tjd/core/contracts/jobs";
import { partnersApi } from "@tjd/core/contracts/partners";
import { isLive } from "@tjd/core/partners/offers";
import type { ReactElement } from "react";
import OfferCard from "@/components/Partners/OfferCard";
import { JOB_POLLING } from "@/hooks/jobs/polling";
import { useServerList } from "@/hooks/server/use-server-list";

/** A job's open offer or, while it is still a draft, the last one that came to nothing. */
export default function JobOffer({ job }: { job: Job }): ReactElement | null {
  const query = { jobId: job.id, limit: 1 };
  const offers = useServerList(
    partnersApi.listOffers,
    job.wasDispatched ? { ...JOB_POLLING, query } : null,
  );
  const latest = offers.data?.[0];
  return latest && (isLive(latest.status) || job.status === "draft") ? (
    <OfferCard offer={latest} />
  ) : null;
}
