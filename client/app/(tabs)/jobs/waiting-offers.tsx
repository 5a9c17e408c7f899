import { useNavigation } from "@react-navigation/native";
import { partnersApi } from "@tjd/core/contracts/partners";
import type { ReactElement } from "react";
import Notice from "@/components/Notice";
import NotLoaded from "@/components/NotLoaded";
import { ALERT_POLL_MS } from "@/hooks/alerts/use-alerts";
import { OFFER_VIEWS } from "@/hooks/partners/offer-views";
import { useServerList } from "@/hooks/server/use-server-list";
import { useText } from "@/locales/en/partners";

/** Draws nothing unless an offer waits for an answer. */
export default function WaitingOffers(): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const query = { ...OFFER_VIEWS.waiting, limit: 2 };
  const offers = useServerList(partnersApi.listOffers, { query, pollMs: ALERT_POLL_MS });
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
