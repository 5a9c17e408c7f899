import type { Job } from "@tjd/core/contracts/jobs";
import { isLive } from "@tjd/core/partners/offers";
import type { ReactElement } from "react";
import OfferCard from "@/components/Partners/OfferCard";
import { useJobOffers } from "./use-job-offers";

/** A job's open offer or, while it is still a draft, the last one that came to nothing. */
export default function JobOffer({ job }: { job: Job }): ReactElement | null {
  const offers = useJobOffers(job).data ?? [];
  const shown =
    offers.find(({ status }) => isLive(status)) ?? (job.status === "draft" && offers[0]);
  return shown ? <OfferCard offer={shown} /> : null;
}
