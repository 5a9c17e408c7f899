import type { JobOffer } from "@tjd/core/contracts/partners";
import { formatAbn } from "@tjd/core/fields/identifiers";
import { isFinished } from "@tjd/core/jobs/states";
import { acceptedNote } from "@tjd/core/partners/offers";
import type { ReactElement } from "react";
import Button from "@/components/Button";
import Card from "@/components/Card";
import Facts from "@/components/Facts";
import OfferPill from "@/components/Partners/OfferPill";
import Pill from "@/components/Pill";
import Row from "@/components/Row";
import { useLayout } from "@/hooks/layout/use-layout";
import { useTimeText } from "@/hooks/time/use-time-text";
import { useText } from "@/locales/en/partners";
import { useOfferActions } from "./use-offer-actions";

/** One offer as either firm sees it, with what that firm can do next. */
export default function OfferCard({ offer }: { offer: JobOffer }): ReactElement {
  const t = useText();
  const { dateTime } = useTimeText();
  const { isWide } = useLayout();
  const actions = useOfferActions(offer);
  const { partner, status } = offer;
  const isOwn = offer.toOrgId === partner.id;
  // An older server sends no history.
  const agreed = acceptedNote(offer.history ?? []) ?? offer.note;
  // New terms count as a new item in the queue, so a press that was meant for the old ones misses.
  const terms = status === "offered" ? `${offer.job.version} ${offer.note}` : status;
  return (
    <Card
      variant="outlined"
      title={t(isOwn ? "offer.to" : "offer.from", { name: partner.name })}
      right={<OfferPill status={status} />}
    >
      <Facts
        items={[
          { label: t("firm.abn"), value: formatAbn(partner.abn) },
          { label: t("offer.when"), value: dateTime(offer.createdAt) },
          { label: t(isOwn ? "offer.note" : "offer.theirNote"), value: offer.note },
          {
            label: t("offer.acceptedNote"),
            value: agreed === offer.note ? "" : agreed || t("offer.noNote"),
          },
          { label: t("offer.reason"), value: offer.reason },
        ]}
      />
      {isOwn && status === "accepted" && !isFinished(offer.job.status) && (
        <Row>
          <Pill label={t("offer.fatigue")} tone="neutral" />
        </Row>
      )}
      {actions.length > 0 && (
        <Row key={terms} gap="sm" wrap>
          {actions.map((action) => (
            <Button
              key={action.label}
              queue="offers"
              variant="secondary"
              grow={!isWide}
              {...action}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}
