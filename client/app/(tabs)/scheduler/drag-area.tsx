import type { BoardJob } from "@tjd/core/contracts/scheduler";
import {
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from "react";
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import {
  Gesture,
  GestureDetector,
  PointerType,
  type PanGesture,
} from "react-native-gesture-handler";
import DragMarks from "./drag-marks";
import { dropTargetAt, edgeScroll, type DropTarget, type Point, type Scene } from "./drop-target";
import { useHoldScroll } from "./hold-scroll";
import { ChipContext, type ChipActions } from "./job-chip";

const HOLD_MS = 250;
const SCROLL_TICK_MS = 30;

interface DragAreaProps {
  canMove: (job: BoardJob) => boolean;
  readScene: () => Scene;
  scrollBy: (distance: number) => void;
  onDrop: (job: BoardJob, target: DropTarget) => void;
  onOpen: (job: BoardJob) => void;
  style: StyleProp<ViewStyle>;
  ref: Ref<View>;
  children: ReactNode;
}

interface Drag {
  job: BoardJob;
  at: Point;
  target?: DropTarget;
}

/**
 * One gesture serves the whole board, so thousands of jobs need none of their own, and a drag
 * outlives its job's row scrolling out of view. A mouse drags at once; a finger holds first.
 */
export default function DragArea({
  canMove,
  readScene,
  scrollBy,
  onDrop,
  onOpen,
  style,
  ref,
  children,
}: DragAreaProps): ReactNode {
  const [drag, setDrag] = useState<Drag>();
  const touch = useRef<{ job?: BoardJob; from?: Point; dragged?: boolean; active?: boolean }>({});

  const follow = (at: Point): Drag | undefined => {
    const { job, from, active } = touch.current;
    const next =
      job && from && active
        ? { job, at, target: dropTargetAt(readScene(), job, from, at) }
        : undefined;
    setDrag(next);
    return next;
  };
  const start = (at: Point): void => {
    const { job } = touch.current;
    if (job && canMove(job)) Object.assign(touch.current, { active: true, dragged: true });
    follow(at);
  };
  const finish = (at: Point, completed: boolean): void => {
    const last = follow(at);
    const ended = touch.current;
    ended.active = false;
    // Any click that ends the drag comes first. A key pressed later must open its job.
    setTimeout(() => (ended.dragged = false));
    setDrag(undefined);
    if (completed && last?.target) onDrop(last.job, last.target);
  };
  const dragging = (pan: PanGesture, takes: (pointer: PointerType) => boolean): PanGesture =>
    pan
      .runOnJS(true)
      .onStart((event) => {
        if (!takes(event.pointerType)) return;
        touch.current.from = { x: event.x - event.translationX, y: event.y - event.translationY };
        start(event);
      })
      .onUpdate((event) => void (takes(event.pointerType) && follow(event)))
      .onEnd((event, completed) => void (takes(event.pointerType) && finish(event, completed)));

  const isWebMouse = (pointer: PointerType): boolean =>
    Platform.OS === "web" && pointer === PointerType.MOUSE;
  /* eslint-disable react-hooks/refs -- these only register callbacks, which run on input */
  const gesture = Gesture.Simultaneous(
    dragging(Gesture.Pan().activateAfterLongPress(HOLD_MS), (pointer) => !isWebMouse(pointer)),
    dragging(
      Gesture.Pan()
        .minDistance(4)
        .enabled(Platform.OS === "web"),
      isWebMouse,
    ),
  );
  /* eslint-enable react-hooks/refs */
  useHoldScroll(() => Boolean(touch.current.active));

  const scrollAtEdge = useEffectEvent(() => {
    const distance = drag && edgeScroll(readScene().grid, drag.at);
    if (!distance) return;
    scrollBy(distance);
    follow(drag.at);
  });
  const isDragging = drag !== undefined;
  useEffect(() => {
    if (!isDragging) return;
    const timer = setInterval(() => scrollAtEdge(), SCROLL_TICK_MS);
    return () => clearInterval(timer);
  }, [isDragging]);

  const actions = useMemo<ChipActions>(
    () => ({
      hold: (job) => void (touch.current.job = job),
      open(job) {
        // A browser ends a mouse drag with a click on what was dragged.
        if (!touch.current.dragged) onOpen(job);
      },
    }),
    [onOpen],
  );
  const forgetLastTouch = (): boolean => {
    touch.current = {};
    return false;
  };

  return (
    <GestureDetector gesture={gesture} touchAction="auto" userSelect="none">
      <View
        ref={ref}
        collapsable={false}
        onStartShouldSetResponderCapture={forgetLastTouch}
        style={[styles.area, style]}
      >
        <ChipContext value={actions}>{children}</ChipContext>
        {drag && <DragMarks {...drag} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
