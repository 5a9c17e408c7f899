import { partnersApi } from "@tjd/core/contracts/partners";
import type { ReactElement } from "react";
import { useWatch, type Control } from "react-hook-form";
import Field from "@/components/Form/Field";
import Select from "@/components/Form/Select";
import NotLoaded from "@/components/NotLoaded";
import Section from "@/components/Section";
import { useWholeList } from "@/hooks/server/use-server-list";
import { useText } from "@/locales/en/partners";
import type { JobValues } from "./values";

/** Left out for a firm with no partners. */
export default function PartnerFields({ control }: { control: Control<JobValues> }): ReactElement {
  const t = useText();
  const chosen = useWatch({ control, name: "partnerOrgId" });
  const query = { status: "active" } as const;
  const links = useWholeList(partnersApi.listLinks, { query, pollMs: false });
  const options = (links.data ?? [])
    .map(({ partner }) => ({ value: partner.id, label: partner.name }))
    .sort((a, b) => a.label.localeCompare(b.label));
  const notLoaded = <NotLoaded title={t("form.partner")} queries={[links]} />;
  if (options.length === 0 && !chosen) return notLoaded;
  return (
    <Section title={t("form.title")}>
      {notLoaded}
      <Select
        control={control}
        name="partnerOrgId"
        label={t("form.partner")}
        hint={t("form.hint")}
        options={options}
        optional
      />
      {chosen && (
        <Field
          control={control}
          name="partnerNote"
          label={t("offer.note")}
          kind="multiline"
          optional
        />
      )}
    </Section>
  );
}
