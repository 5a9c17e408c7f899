import type { ReactNode } from "react";
import Section from "@/components/Section";
import ShowMore from "@/components/ShowMore";
import { useFirstRows } from "@/hooks/layout/use-first-rows";
import { useText } from "@/locales/en/outbox";
import type { OutboxItem } from "@/sync/outbox/item";
import ItemCard from "./item-card";

/** A fortnight with no signal can queue 2,000 items. */
const PAGE = 30;

interface ItemSectionProps {
  title: string;
  hint?: string;
  right?: ReactNode;
  items: OutboxItem[];
  /** By an item's id, the earlier item that must go first. */
  holders?: Map<string, OutboxItem | undefined>;
}

export default function ItemSection({ items, holders, ...heading }: ItemSectionProps): ReactNode {
  const t = useText();
  const { rows, onMore } = useFirstRows(items, PAGE);
  if (items.length === 0) return null;
  return (
    <Section {...heading}>
      {rows.map((item) => (
        <ItemCard key={item.id} item={item} heldBy={holders?.get(item.id)} />
      ))}
      <ShowMore label={t("more", { count: items.length - rows.length })} onMore={onMore} />
    </Section>
  );
}
