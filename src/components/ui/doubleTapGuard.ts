const DOUBLE_TAP_MS = 350;
const DOUBLE_TAP_DISTANCE = 12;

interface Touch {
  /** Identifies the control. */
  label: string;
  isRepeatable: boolean;
  pageX: number;
  pageY: number;
  timeMs: number;
}

let lastAcceptedTouch: Touch | null = null;

function isAccidentalDoubleTap(first: Touch, second: Touch): boolean {
  if (second.timeMs - first.timeMs >= DOUBLE_TAP_MS) {
    return false;
  }
  if (second.label === first.label) {
    return !second.isRepeatable;
  }
  // Another control has appeared under the finger, such as a key where a category was.
  return (
    Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY) <
    DOUBLE_TAP_DISTANCE
  );
}

/** isIgnored is true for the second touch of a double tap, unless it repeats a repeatable control. */
export function recordTouch(touch: Touch): {isIgnored: boolean} {
  if (lastAcceptedTouch && isAccidentalDoubleTap(lastAcceptedTouch, touch)) {
    return {isIgnored: true};
  }
  lastAcceptedTouch = touch;
  return {isIgnored: false};
}
