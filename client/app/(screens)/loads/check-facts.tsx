import type { BookedLoadCheck, LoadHistory } from "@tjd/core/contracts/loads";
import { formatKg, formatNumber } from "@tjd/core/fields/numbers";
import { formatCoordinates } from "@tjd/core/fields/position";
import { GOODS_CHECKS } from "@tjd/core/loads/dangerous-goods";
import { describeClockFlag } from "@tjd/core/time/device-clock";
import type { ReactNode } from "react";
import Facts from "@/components/Facts";
import Notice from "@/components/Notice";
import { useTimeText } from "@/hooks/time/use-time-text";
import { useText as useLoadText } from "@/locales/en/loads";
import { useText } from "@/locales/en/loads-office";
import { useUser } from "@/stores/session";
import { dotted } from "@/utils/dotted";
import PayloadMeter from "./payload-meter";

interface CheckFactsProps {
  check: BookedLoadCheck;
  job: LoadHistory["job"];
}

const bookingText = ({ loadDesc, customer, pickupAddress }: BookedLoadCheck["booking"]): string =>
  dotted([loadDesc, customer, pickupAddress]);

export default function CheckFacts({ check, job }: CheckFactsProps): ReactNode {
  const t = useText();
  const loadText = useLoadText();
  const { dateTime } = useTimeText();
  const { orgId } = useUser();
  // An older server sends no booking.
  const { lat, lng, goods, weightSource, booking = job } = check;
  const booked = bookingText(booking);
  const weight = formatKg(check.weightKg);
  const offBooking = check.state === "waiting" && check.vehicleId !== job.vehicleId;
  const goodsFacts = goods
    ? [
        {
          label: loadText("goods.title"),
          value: t("check.goods", {
            unNumber: goods.unNumber,
            goodsClass: goods.goodsClass,
            unit: goods.unit,
            quantity: formatNumber(goods.quantity),
          }),
        },
        {
          label: t("check.largeReceptacle"),
          value: loadText(goods.largeReceptacle ? "goods.yes" : "goods.no"),
        },
        ...GOODS_CHECKS.map((name) => ({
          label: t(`check.${name}`),
          value: loadText(`goods.results.${goods.checks[name]}`),
        })),
      ]
    : [
        {
          label: loadText("goods.title"),
          value: loadText(check.dangerousGoods ? "goods.yes" : "goods.no"),
        },
      ];

  return (
    <>
      {offBooking ? <Notice tone="warning" message={t("check.notBooked")} /> : null}
      {check.clockFlag ? (
        <Notice tone="warning" message={describeClockFlag(check, dateTime(check.receivedAt))} />
      ) : null}
      <PayloadMeter onBoardKg={check.onBoardKg} limitKg={check.payloadLimitKg} />
      <Facts
        items={[
          {
            label: t("check.weight"),
            value: weightSource
              ? t("check.weightFrom", {
                  weight,
                  source: loadText(`weight.sources.${weightSource}`),
                })
              : weight,
          },
          { label: t("check.booked"), value: formatKg(check.bookedKg) },
          ...(booked === bookingText(job) ? [] : [{ label: t("check.bookedAs"), value: booked }]),
          ...goodsFacts,
          { label: t("check.combination"), value: check.regos.join(" + ") },
          {
            label: t("check.driver"),
            value: dotted([check.driverName, check.orgId !== orgId && check.firmName]),
          },
          { label: t("check.sent"), value: dateTime(check.submittedAt) },
          {
            label: t("check.position"),
            value:
              lat === null || lng === null
                ? t("check.noPosition")
                : formatCoordinates({ lat, lng }),
          },
        ]}
      />
    </>
  );
}
