import type {Locator} from '@playwright/test';

const STEP_COUNT = 10;

/**
 * Drags a finger from the center of target; a negative distance goes left. A
 * mouse drag would not do, because its release also clicks target.
 */
export async function swipeHorizontally(target: Locator, distance: number) {
  // A trial click waits for a screen transition to end.
  await target.click({trial: true});
  const box = await target.boundingBox();
  if (!box) {
    throw new Error(`target must be visible, got ${target}`);
  }
  const x = box.x + box.width / 2;
  const y = box.y + box.height / 2;
  const page = target.page();
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{x, y}],
  });
  for (let step = 1; step <= STEP_COUNT; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{x: x + (distance * step) / STEP_COUNT, y}],
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}
