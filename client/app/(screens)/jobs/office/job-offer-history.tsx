import type { Job } from "@tjd/core/contracts/jobs";
import type { ReactElement } from "react";
import Card from "@/components/Card";
import OfferHistory from "@/components/Partners/OfferHistory";
import Section from "@/components/Section";
import ServerData from "@/components/ServerData";
import { useText } from "@/locales/en/partners";
import { useJobOffers } from "./use-job-offers";

/** Every offer of the job, oldest first. Most jobs have none, and show nothing. */
export default function JobOfferHistory({ job }: { job: Job }): ReactElement | null {
  const t = useText();
  const query = useJobOffers(job);
  if (!query.data?.length && !query.error) return null;
  return (
    <Section title={t("history.title")}>
      <ServerData query={query}>
        {(offers) =>
          [...offers].reverse().map((offer) => (
            <Card key={offer.id} variant="outlined" title={offer.partner.name}>
              <OfferHistory offer={offer} />
            </Card>
          ))
        }
      </ServerData>
    </Section>
  );
}
