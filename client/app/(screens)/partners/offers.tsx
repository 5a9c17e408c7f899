import { useNavigation } from "@react-navigation/native";
import { partnersApi, type JobOffer } from "@tjd/core/contracts/partners";
import { useState, type ReactElement } from "react";
import EmptyState from "@/components/EmptyState";
import FilterTabs from "@/components/FilterTabs";
import JobRoute from "@/components/Jobs/JobRoute";
import OfferPill from "@/components/Partners/OfferPill";
import Row from "@/components/Row";
import Screen from "@/components/Screen";
import ServerData from "@/components/ServerData";
import Table, { type Column } from "@/components/Table";
import { ALERT_POLL_MS } from "@/hooks/alerts/use-alerts";
import { useSpanText } from "@/hooks/jobs/use-span-text";
import { OFFER_VIEWS, type OfferView } from "@/hooks/partners/offer-views";
import { moreOf, useServerList } from "@/hooks/server/use-server-list";
import { t as jobText } from "@/locales/en/jobs-office";
import { useText } from "@/locales/en/partners";

const VIEWS = Object.keys(OFFER_VIEWS) as OfferView[];

export default function Offers(): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const span = useSpanText();
  const [view, setView] = useState<OfferView>("waiting");
  const offers = useServerList(partnersApi.listOffers, {
    query: OFFER_VIEWS[view],
    pollMs: ALERT_POLL_MS,
  });

  const columns: Column<JobOffer>[] = [
    {
      title: t("queue.job"),
      weight: 3,
      cell: ({ job: { number, customer } }) => jobText("list.name", { number, customer }),
    },
    { title: t("queue.partner"), weight: 3, cell: ({ partner }) => partner.name },
    { title: t("queue.route"), weight: 4, cell: ({ job }) => <JobRoute job={job} /> },
    {
      title: t("queue.window"),
      weight: 3,
      cell: ({ job }) => span(job.windowStart, job.windowEnd),
    },
    {
      title: t("firm.status"),
      weight: 2,
      corner: true,
      cell: ({ status }) => (
        <Row>
          <OfferPill status={status} />
        </Row>
      ),
    },
  ];
  return (
    <Screen title={t("queue.title")} width="full" onRefresh={offers.refetch}>
      <FilterTabs
        label={t("queue.views")}
        options={VIEWS.map((value) => ({ value, label: t(`queue.view.${value}`) }))}
        value={view}
        onChange={setView}
      />
      <ServerData query={offers}>
        {(rows) => (
          <Table
            label={t("queue.title")}
            rows={rows}
            rowKey={(offer) => offer.id}
            columns={columns}
            onRowPress={({ id }) => navigation.navigate("Offer", { offerId: id })}
            empty={
              <EmptyState
                art="truck"
                title={t(`queue.none.${view}`)}
                message={t(`queue.noneHint.${view}`)}
              />
            }
            onMore={moreOf(offers)}
          />
        )}
      </ServerData>
    </Screen>
  );
}
