import { useNavigation } from "@react-navigation/native";
import { partnersApi, type JobOffer } from "@tjd/core/contracts/partners";
import { isLive } from "@tjd/core/partners/offers";
import type { ReactElement } from "react";
import type { ScreenProps } from "@/app/navigation/screen-definition";
import Button from "@/components/Button";
import Columns from "@/components/Columns";
import JobFacts from "@/components/Jobs/JobFacts";
import JobMap from "@/components/Jobs/JobMap";
import JobStops from "@/components/Jobs/JobStops";
import Notice from "@/components/Notice";
import OfferCard from "@/components/Partners/OfferCard";
import OfferHistory from "@/components/Partners/OfferHistory";
import Pill from "@/components/Pill";
import Row from "@/components/Row";
import Screen from "@/components/Screen";
import Section from "@/components/Section";
import ServerData from "@/components/ServerData";
import Stack from "@/components/Stack";
import Text from "@/components/Text";
import { JOB_POLLING } from "@/hooks/jobs/polling";
import { useServerData } from "@/hooks/server/use-server-data";
import { t as jobText } from "@/locales/en/jobs";
import { useText } from "@/locales/en/partners";

function Details({ offer }: { offer: JobOffer }): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const { job, jobId, status } = offer;
  const isOwn = offer.toOrgId === offer.partner.id;
  return (
    <>
      <Row justify="between" wrap>
        <Text size="display" heading>
          {job.customer}
        </Text>
        {job.dangerousGoods && <Pill label={jobText("flag.dangerousGoods")} tone="warning" />}
      </Row>
      {!isLive(status) && <Notice tone="neutral" message={t("offer.ended")} />}
      <Columns weights={[3, 2]}>
        <Stack gap="xl">
          <JobStops job={job} />
          <JobFacts job={job} />
        </Stack>
        <Stack gap="xl">
          <OfferCard offer={offer} />
          {(isOwn || status === "accepted") && (
            <Button
              label={t("offer.openJob")}
              variant="secondary"
              onPress={() => navigation.navigate("OfficeJob", { jobId })}
            />
          )}
          <JobMap job={job} />
          <Section title={t("history.title")}>
            <OfferHistory offer={offer} />
          </Section>
        </Stack>
      </Columns>
    </>
  );
}

export default function Offer({ route }: ScreenProps<"Offer">): ReactElement {
  const t = useText();
  const query = useServerData(partnersApi.getOffer, {
    ...JOB_POLLING,
    params: { id: route.params.offerId },
  });
  return (
    <Screen title={t("offer.title")} onRefresh={query.refetch}>
      <ServerData query={query}>{(offer) => <Details offer={offer} />}</ServerData>
    </Screen>
  );
}
