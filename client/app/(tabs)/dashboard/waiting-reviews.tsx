import { useNavigation } from "@react-navigation/native";
import { complianceApi } from "@tjd/core/contracts/compliance";
import { inductionsApi } from "@tjd/core/contracts/inductions";
import type { ReactNode } from "react";
import Card from "@/components/Card";
import FeedRow from "@/components/FeedRow";
import NotLoaded from "@/components/NotLoaded";
import Stack from "@/components/Stack";
import { useServerList } from "@/hooks/server/use-server-list";
import { useText } from "@/locales/en/dashboard";

const MOST_OF_EACH = 3;
const PENDING = { query: { status: "pending", limit: MOST_OF_EACH } } as const;

/** Licence renewals and inductions that wait for compliance. Draws nothing when there are none. */
export default function WaitingReviews(): ReactNode {
  const t = useText();
  const { navigate } = useNavigation();
  const renewals = useServerList(complianceApi.list, PENDING);
  const attempts = useServerList(inductionsApi.listRecords, PENDING);
  const notLoaded = <NotLoaded title={t("reviews.title")} queries={[renewals, attempts]} />;
  if (!renewals.data?.length && !attempts.data?.length) return notLoaded;
  return (
    <Card variant="outlined" title={t("reviews.title")}>
      {notLoaded}
      <Stack gap="none">
        {renewals.data?.map(({ id, subjectName }) => (
          <FeedRow
            key={id}
            icon="badge"
            title={subjectName}
            body={t("reviews.renewal")}
            onPress={() => navigate("Register", { tab: "pending" })}
          />
        ))}
        {attempts.data?.map(({ id, userName, title }) => (
          <FeedRow
            key={id}
            icon="school"
            title={userName}
            body={t("reviews.induction", { title })}
            onPress={() => navigate("InductionReview", { recordId: id })}
          />
        ))}
      </Stack>
    </Card>
  );
}
