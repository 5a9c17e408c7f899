import { useNavigation } from "@react-navigation/native";
import type { JobOffer } from "@tjd/core/contracts/partners";
import type { ReactElement } from "react";
import NotLoaded from "@/components/NotLoaded";
import Notice from "@/components/Notice";
import { ALERT_POLL_MS } from "@/hooks/use-alerts";
import { useServerList } from "@/hooks/use-server-list";
import { useText } from "@/locales/en/partners";
import { OFFER_VIEWS } from "./offer-views";

/** Draws nothing unless an offer waits for an answer. */
export default function WaitingOffers(): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const params = { ...OFFER_VIEWS.waiting, limit: 2 };
  const offers = useServerList<JobOffer>("/job-offers", { params, pollMs: ALERT_POLL_MS });
  const count = offers.data?.length;
  if (!count) return <NotLoaded title={t("queue.title")} queries={[offers]} />;
  return (
    <Notice
      tone="info"
      icon="move-to-inbox"
      message={t("queue.waiting", { count })}
      action={{ label: t("queue.open"), onPress: () => navigation.navigate("Offers") }}
    />
  );
}
