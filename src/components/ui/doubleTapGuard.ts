const DOUBLE_TAP_MS = 350;
const DOUBLE_TAP_DISTANCE = 12;

interface Touch {
  /** Identifies the control. */
  label: string;
  pageX: number;
  pageY: number;
  timeMs: number;
}

let previousTouch: Touch | null = null;

/**
 * isStray is true for the second half of a double tap that lands on another
 * control, such as the key that appears where a category was.
 */
export function recordTouch(touch: Touch): {isStray: boolean} {
  const isStray =
    previousTouch !== null &&
    previousTouch.label !== touch.label &&
    touch.timeMs - previousTouch.timeMs < DOUBLE_TAP_MS &&
    Math.hypot(
      touch.pageX - previousTouch.pageX,
      touch.pageY - previousTouch.pageY,
    ) < DOUBLE_TAP_DISTANCE;
  previousTouch = touch;
  return {isStray};
}
