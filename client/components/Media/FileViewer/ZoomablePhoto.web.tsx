import { useLayoutEffect, useRef, type PointerEvent, type ReactElement } from "react";
import { TAP_ZOOM, type ZoomablePhotoProps } from "./zoom";

const DRAG_FROM_PX = 4;

/** The browser's own scrolling pans the photo, so touch, the wheel and the arrow keys all work. */
export default function ZoomablePhoto({
  uri,
  label,
  zoom,
  onZoom,
}: ZoomablePhotoProps): ReactElement {
  const frame = useRef<HTMLDivElement>(null);
  /** The point to keep in the middle, as a share of the photo's width and height. */
  const focus = useRef({ x: 0.5, y: 0.5 });
  const draggedPx = useRef(0);

  useLayoutEffect(() => {
    const box = frame.current;
    box?.scrollTo(
      focus.current.x * box.scrollWidth - box.clientWidth / 2,
      focus.current.y * box.scrollHeight - box.clientHeight / 2,
    );
  }, [zoom]);

  function focusOn(box: HTMLElement, left: number, top: number): void {
    focus.current = {
      x: (box.scrollLeft + left) / box.scrollWidth,
      y: (box.scrollTop + top) / box.scrollHeight,
    };
  }

  function drag(event: PointerEvent<HTMLDivElement>): void {
    if (event.pointerType !== "mouse" || event.buttons !== 1) return;
    draggedPx.current += Math.hypot(event.movementX, event.movementY);
    event.currentTarget.scrollBy(-event.movementX, -event.movementY);
  }

  const side = `${zoom * 100}%`;
  return (
    <div
      ref={frame}
      role="group"
      aria-label={label}
      tabIndex={0}
      style={{
        position: "absolute",
        inset: 0,
        overflow: "auto",
        cursor: zoom > 1 ? "grab" : "zoom-in",
      }}
      onScroll={({ currentTarget: box }) => focusOn(box, box.clientWidth / 2, box.clientHeight / 2)}
      onPointerDown={() => (draggedPx.current = 0)}
      onPointerMove={drag}
      onClick={({ currentTarget: box, clientX, clientY }) => {
        if (draggedPx.current > DRAG_FROM_PX) return;
        const { left, top } = box.getBoundingClientRect();
        focusOn(box, clientX - left, clientY - top);
        onZoom(zoom > 1 ? 1 : TAP_ZOOM);
      }}
    >
      <img
        src={uri}
        alt={label}
        draggable={false}
        style={{ display: "block", width: side, height: side, objectFit: "contain" }}
      />
    </div>
  );
}
