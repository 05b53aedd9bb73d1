const MAX_CLICK_DISTANCE = 10;

/** A mouse, unlike a finger, also clicks at the end of a horizontal drag. */
export function suppressClickAfterDrag(): void {
  let startX = 0;
  addEventListener('pointerdown', event => (startX = event.clientX), true);
  addEventListener(
    'click',
    event => {
      const isPointerClick = event.detail > 0;
      if (
        isPointerClick &&
        Math.abs(event.clientX - startX) > MAX_CLICK_DISTANCE
      ) {
        event.stopPropagation();
      }
    },
    true,
  );
}
