const moveEventCount = 12;

/** The point at `xFraction` and `yFraction` of the element's width and height. */
export async function getPoint(locator, xFraction = 0.5, yFraction = 0.5) {
  // This also waits until the element has stopped moving.
  await locator.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width * xFraction, y: y + height * yFraction };
}

/** Puts a finger on `startPoint`. These are real touch events, which scroll and drive gesture handlers. */
export async function startTouch(page, startPoint) {
  const cdpSession = await page.context().newCDPSession(page);
  let currentPoint = startPoint;

  /** A touch screen sends one event per frame, and the app's animations react on the following frame. */
  async function dispatchTouchEvent(type, touchPoints) {
    await cdpSession.send('Input.dispatchTouchEvent', { type, touchPoints });
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }

  await dispatchTouchEvent('touchStart', [currentPoint]);
  return {
    async moveBy({ x = 0, y = 0 }) {
      for (let eventIndex = 0; eventIndex < moveEventCount; eventIndex++) {
        currentPoint = { x: currentPoint.x + x / moveEventCount, y: currentPoint.y + y / moveEventCount };
        await dispatchTouchEvent('touchMove', [currentPoint]);
      }
    },

    end: () => dispatchTouchEvent('touchEnd', []),
  };
}

/** Drags from the centre of the element by `offset`, which is `{x, y}` in points. */
export async function dragElement(locator, offset) {
  const touch = await startTouch(locator.page(), await getPoint(locator));
  await touch.moveBy(offset);
  await touch.end();
}
