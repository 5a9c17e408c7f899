import type { Board, BoardJob } from "@tjd/core/contracts/scheduler";
import { useMemo, useRef, useState, type ReactNode } from "react";
import { FlatList, StyleSheet, View, type LayoutRectangle } from "react-native";
import { color, radius, space } from "@/constants/theme";
import { useTextScale } from "@/device/display/text-scale";
import { useLayout } from "@/hooks/layout/use-layout";
import { useOwnWidth } from "@/hooks/layout/use-own-width";
import DragArea from "./drag-area";
import type { DropTarget, Scene } from "./drop-target";
import GridRow from "./grid-row";
import { placeRows, type Metrics, type PlacedRow } from "./lanes";
import NoRows from "./no-rows";
import { AxisHead, AxisLines } from "./time-axis";
import Tray from "./tray";
import type { Choices } from "./use-choices";

interface BoardViewProps {
  board: Board;
  choices: Choices;
  search: string;
  canMove: (job: BoardJob) => boolean;
  onDrop: (job: BoardJob, target: DropTarget) => void;
  onOpen: (job: BoardJob) => void;
}

/** Kept clear for a scroll bar, so that the grid's columns never shift under its head. */
const SCROLL_BAR = 10;

function metricsFor(gridWidth: number, textScale: number): Metrics {
  const isRoomy = gridWidth / textScale >= 600;
  const nameWidth = isRoomy ? 148 * textScale : 0;
  return {
    width: gridWidth - nameWidth - (isRoomy ? SCROLL_BAR : 0),
    nameWidth,
    nameHeight: isRoomy ? 0 : 30 * textScale,
    chipHeight: 48 * textScale + 6,
    minChipWidth: 92 * textScale,
  };
}

function boxWithin(area: View | null, part: View | null): LayoutRectangle {
  const [outer, { x, y, width, height }] = [
    area!.getBoundingClientRect(),
    part!.getBoundingClientRect(),
  ];
  return { x: x - outer.x, y: y - outer.y, width, height };
}

export default function BoardView({
  board,
  choices,
  search,
  ...handlers
}: BoardViewProps): ReactNode {
  const { period, kind, choose } = choices;
  const { isDesktop } = useLayout();
  const textScale = useTextScale();
  const [gridWidth, measureGrid] = useOwnWidth();
  const [isMeasured, setMeasured] = useState(false);
  const onGridLayout: typeof measureGrid = (event) => {
    measureGrid(event);
    setMeasured(true);
  };
  const metrics = useMemo(() => metricsFor(gridWidth, textScale), [gridWidth, textScale]);
  const rows = useMemo(
    () => placeRows(board, kind, search, period, metrics),
    [board, kind, search, period, metrics],
  );
  const drafts = useMemo(() => board.jobs.filter((job) => job.status === "draft"), [board]);

  const area = useRef<View>(null);
  const grid = useRef<View>(null);
  const tray = useRef<View>(null);
  const list = useRef<FlatList<PlacedRow>>(null);
  const scrollTop = useRef(0);
  const readScene = (): Scene => ({
    grid: boxWithin(area.current, grid.current),
    tray: boxWithin(area.current, tray.current),
    scrollTop: scrollTop.current,
    rows,
    period,
    metrics,
  });
  const scrollBy = (distance: number): void =>
    list.current?.scrollToOffset({
      offset: Math.max(0, scrollTop.current + distance),
      animated: false,
    });

  return (
    <DragArea
      {...handlers}
      ref={area}
      readScene={readScene}
      scrollBy={scrollBy}
      style={isDesktop ? styles.sideBySide : styles.stacked}
    >
      <Tray
        ref={tray}
        jobs={drafts}
        more={board.moreDrafts}
        zone={period.zone}
        beside={isDesktop}
      />
      <View style={styles.frame}>
        <AxisHead
          period={period}
          metrics={metrics}
          onDay={(date) => choose({ date, span: "day" })}
        />
        <View ref={grid} onLayout={onGridLayout} style={styles.body}>
          {rows.length > 0 && <AxisLines period={period} metrics={metrics} />}
          {/* Rows drawn at a guessed width would all be drawn again. */}
          {isMeasured && (
            <FlatList
              ref={list}
              data={rows}
              keyExtractor={({ row }) => row.id}
              renderItem={({ item }) => <GridRow placed={item} period={period} metrics={metrics} />}
              getItemLayout={(_, index) => ({
                index,
                offset: rows[index]!.top,
                length: rows[index]!.height,
              })}
              onScroll={({ nativeEvent }) => (scrollTop.current = nativeEvent.contentOffset.y)}
              scrollEventThrottle={16}
              initialNumToRender={6}
              windowSize={3}
              tabIndex={0}
              ListEmptyComponent={<NoRows kind={kind} isSearch={board[kind].length > 0} />}
            />
          )}
        </View>
      </View>
    </DragArea>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: "row", gap: space.lg },
  stacked: { gap: space.sm },
  frame: {
    flex: 1,
    borderWidth: 1,
    borderColor: color.edge,
    borderRadius: radius.button,
    overflow: "hidden",
  },
  body: { flex: 1 },
});
