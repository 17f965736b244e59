import { interpolatePoint } from '../../../map/page/planeGeometry.js';

/** Sends trusted touches, several at once, at points relative to a Playwright frame. */
export async function createTouchscreen(frame) {
  const page = frame.page();
  const session = await page.context().newCDPSession(page);
  const origin = frame.parentFrame()
    ? await (await frame.frameElement()).boundingBox()
    : { x: 0, y: 0 };
  let currentPoints = [];

  function dispatchTouches(type, points) {
    currentPoints = points;
    const touchPoints = points.map(({ x, y }, id) => ({ id, x: origin.x + x, y: origin.y + y }));
    return session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  return {
    press: (points) => dispatchTouches('touchStart', points),
    release: () => dispatchTouches('touchEnd', []),

    // Queued together, so that a busy computer cannot stretch a tap into a long press.
    tap: (point, tapCount = 1) =>
      Promise.all(
        Array.from({ length: tapCount }).flatMap(() => [
          dispatchTouches('touchStart', [point]),
          dispatchTouches('touchEnd', []),
        ]),
      ),

    async move(points, { stepCount = 4 } = {}) {
      const startPoints = currentPoints;
      for (let step = 1; step <= stepCount; step += 1) {
        const stepPoints = points.map((point, index) =>
          interpolatePoint(startPoints[index], point, step / stepCount),
        );
        await dispatchTouches('touchMove', stepPoints);
      }
      // The browser holds moves back until the next frame.
      await frame.evaluate(() => new Promise(requestAnimationFrame));
    },
  };
}
