import type { ReactNode } from "react";
import { View } from "react-native";
import ShowMore from "@/components/ShowMore";
import Stack from "@/components/Stack";
import { useTextScale } from "@/device/display/text-scale";
import { useOwnWidth } from "@/hooks/layout/use-own-width";
import Cards from "./cards";
import type { RowsProps } from "./column";
import Lines from "./lines";

export type { Column } from "./column";

const MIN_TABLE_WIDTH = 560;
const MIN_COLUMN_WIDTH = 104;

interface TableProps<Row> extends RowsProps<Row> {
  empty?: ReactNode;
  /** Fetches the next page; leave it out on the last. */
  onMore?: () => unknown;
}

export default function Table<Row>({ empty, onMore, ...rows }: TableProps<Row>): ReactNode {
  const [width, onLayout] = useOwnWidth();
  const fits =
    width / useTextScale() >= Math.max(MIN_TABLE_WIDTH, rows.columns.length * MIN_COLUMN_WIDTH);
  const Rows = fits ? Lines : Cards;
  return (
    <View onLayout={onLayout}>
      <Stack>
        {rows.rows.length === 0 ? empty : <Rows {...rows} />}
        <ShowMore onMore={onMore} />
      </Stack>
    </View>
  );
}
