const BATCH_SIZE = 2000;

/**
 * Compares by identity in one pass, which is minimal when kept records keep their order and new
 * ones are appended. A record that changed its index is removed and put again.
 */
function diffWaypoints(previousWaypoints, nextWaypoints) {
  const removedIds = [];
  const changedWaypoints = [];
  let nextIndex = 0;
  for (let index = 0; index < previousWaypoints.length; index += 1) {
    const previous = previousWaypoints[index];
    const next = nextWaypoints[nextIndex];
    if (previous === next) {
      nextIndex += 1;
    } else if (previous.id === next?.id) {
      changedWaypoints.push(next);
      nextIndex += 1;
    } else {
      removedIds.push(previous.id);
    }
  }
  return { removedIds, putWaypoints: changedWaypoints.concat(nextWaypoints.slice(nextIndex)) };
}

function* generateMessages({ removedIds, putWaypoints }) {
  for (let start = 0; start < removedIds.length; start += BATCH_SIZE) {
    yield { type: 'removeWaypoints', ids: removedIds.slice(start, start + BATCH_SIZE) };
  }
  for (let start = 0; start < putWaypoints.length; start += BATCH_SIZE) {
    const rows = putWaypoints
      .slice(start, start + BATCH_SIZE)
      .map(({ id, lat, lon, symbol, name, group }) => [id, lat, lon, symbol, name, group]);
    yield { type: 'putWaypoints', rows };
  }
}

/** Keeps one page's waypoints up to date, with one bounded message per turn of the event loop. */
export function createWaypointSender(postMessage) {
  let sentWaypoints = [];
  let latestWaypoints = sentWaypoints;
  let timeoutId = null;

  function sendBatches(messages, message) {
    postMessage(message);
    const next = messages.next();
    if (next.done) {
      postMessage({ type: 'commitWaypoints' });
      timeoutId = null;
      sendChanges();
    } else {
      timeoutId = setTimeout(() => sendBatches(messages, next.value), 0);
    }
  }

  function sendChanges() {
    if (timeoutId !== null || latestWaypoints === sentWaypoints) return;
    const messages = generateMessages(diffWaypoints(sentWaypoints, latestWaypoints));
    sentWaypoints = latestWaypoints;
    const first = messages.next();
    if (!first.done) sendBatches(messages, first.value);
  }

  return {
    setWaypoints(waypoints) {
      latestWaypoints = waypoints;
      sendChanges();
    },
    stop: () => clearTimeout(timeoutId),
  };
}
