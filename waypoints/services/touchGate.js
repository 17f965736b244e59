// Long enough to read a row and reach for it after a scroll.
const IDLE_DELAY_MS = 2000;

/** Tracks whether a list is being touched or scrolled. `handlers` are props for its ScrollView. */
export function createTouchGate() {
  let isTouching = false;
  let isDragging = false;
  let idleTimerId = null;
  let pendingResolvers = [];

  function releaseIfIdle() {
    if (isTouching || isDragging || idleTimerId !== null) return;
    for (const resolve of pendingResolvers) resolve();
    pendingResolvers = [];
  }

  function restartTimer() {
    clearTimeout(idleTimerId);
    idleTimerId = setTimeout(() => {
      idleTimerId = null;
      releaseIfIdle();
    }, IDLE_DELAY_MS);
  }

  function handleTouchEnd() {
    isTouching = false;
    restartTimer();
  }

  return {
    waitUntilIdle() {
      const idlePromise = new Promise((resolve) => pendingResolvers.push(resolve));
      releaseIfIdle();
      return idlePromise;
    },

    /** Ends a touch whose end event will not arrive, as when another screen covers the list. */
    reset() {
      clearTimeout(idleTimerId);
      idleTimerId = null;
      isTouching = false;
      isDragging = false;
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
