// Long enough to read a row and reach for it after a scroll.
const SETTLE_MS = 2000;

/** Tracks whether the user is handling a list. `handlers` are props for its ScrollView. */
export function createTouchGate() {
  let isTouching = false;
  let isDragging = false;
  let settleTimer = null;
  let waiters = [];

  function releaseIfIdle() {
    if (isTouching || isDragging || settleTimer !== null) return;
    for (const resolve of waiters) resolve();
    waiters = [];
  }

  function restartTimer() {
    clearTimeout(settleTimer);
    settleTimer = setTimeout(() => {
      settleTimer = null;
      releaseIfIdle();
    }, SETTLE_MS);
  }

  function handleTouchEnd() {
    isTouching = false;
    restartTimer();
  }

  return {
    waitUntilIdle() {
      const idlePromise = new Promise((resolve) => waiters.push(resolve));
      releaseIfIdle();
      return idlePromise;
    },

    /** Forgets a touch whose end the list will not see, as when another screen covers it. */
    reset() {
      clearTimeout(settleTimer);
      [isTouching, isDragging, settleTimer] = [false, false, null];
      releaseIfIdle();
    },

    handlers: {
      onTouchStart() {
        isTouching = true;
      },
      onTouchEnd: handleTouchEnd,
      // The native scroll view cancels the touch when it starts to drag.
      onTouchCancel: handleTouchEnd,
      onScrollBeginDrag() {
        isDragging = true;
      },
      onScrollEndDrag() {
        isDragging = false;
        handleTouchEnd();
      },
      onScroll: restartTimer,
    },
  };
}
