import { partnersApi, type PartnerLink } from "@tjd/core/contracts/partners";
import { formatAbn } from "@tjd/core/fields/identifiers";
import type { ReactElement } from "react";
import Button from "@/components/Button";
import EmptyState from "@/components/EmptyState";
import Pill from "@/components/Pill";
import Row from "@/components/Row";
import Table, { type Column } from "@/components/Table";
import { writeToServer } from "@/hooks/server/writes";
import { useText } from "@/locales/en/partners";
import { confirm } from "@/stores/questions";

const ANSWERS = {
  accept: "active",
  reject: "rejected",
  takeBack: "revoked",
  revoke: "revoked",
} as const;

/** "asked" is a pending link as the firm that asked for it sees it. */
const STATES = {
  asked: { tone: "info", choices: ["takeBack"] },
  pending: { tone: "warning", choices: ["accept", "reject"] },
  active: { tone: "success", choices: ["revoke"] },
  rejected: { tone: "neutral", choices: [] },
  revoked: { tone: "neutral", choices: [] },
} as const;

function stateOf({ status, toOrgId, partner }: PartnerLink): keyof typeof STATES {
  return status === "pending" && toOrgId === partner.id ? "asked" : status;
}

interface LinkTableProps {
  links: PartnerLink[];
  onMore: (() => unknown) | undefined;
}

export default function LinkTable({ links, onMore }: LinkTableProps): ReactElement {
  const t = useText();

  const answerButton = (
    { id, partner }: PartnerLink,
    choice: keyof typeof ANSWERS,
  ): ReactElement => {
    const label = t(`answer.${choice}.label`);
    const firm = { name: partner.name, abn: formatAbn(partner.abn) };
    async function answer(): Promise<void> {
      const agreed = await confirm({
        title: t(`answer.${choice}.title`, firm),
        message: t(`answer.${choice}.message`, firm),
        confirmLabel: label,
        danger: choice !== "accept",
      });
      const body = { status: ANSWERS[choice] };
      if (agreed) await writeToServer(partnersApi.editLink, { params: { id }, body });
    }
    return (
      <Button
        key={choice}
        queue="links"
        label={label}
        accessibilityLabel={t("links.named", { action: label, name: partner.name })}
        variant={choice === "accept" ? "primary" : "secondary"}
        size="small"
        onPress={answer}
      />
    );
  };

  const columns: Column<PartnerLink>[] = [
    { title: t("firm.name"), weight: 3, cell: ({ partner }) => partner.name },
    { title: t("firm.abn"), weight: 2, cell: ({ partner }) => formatAbn(partner.abn) },
    {
      title: t("firm.status"),
      weight: 2,
      cell: (link) => (
        <Row>
          <Pill label={t(`links.state.${stateOf(link)}`)} tone={STATES[stateOf(link)].tone} />
        </Row>
      ),
    },
    {
      title: t("links.actions"),
      weight: 3,
      cell(link) {
        const buttons = STATES[stateOf(link)].choices.map((choice) => answerButton(link, choice));
        return buttons.length > 0 ? (
          <Row gap="sm" wrap>
            {buttons}
          </Row>
        ) : null;
      },
    },
  ];
  return (
    <Table
      label={t("links.list")}
      rows={links}
      rowKey={(link) => link.id}
      columns={columns}
      empty={<EmptyState icon="handshake" title={t("links.none")} message={t("links.noneHint")} />}
      onMore={onMore}
    />
  );
}
