import { createTileRequestHandler } from './tileRequestHandler.js';
import { createWaypointSender } from './waypointSender.js';

/** Remembers what one loaded page has received, so that only changes are sent to it. */
export function createPageConnection({ tileCache, postMessage }) {
  const sentProps = new Map();
  const waypointSender = createWaypointSender(postMessage);
  const tileRequestHandler = createTileRequestHandler({ tileCache, postMessage });
  const unsubscribeFromAvailability = tileCache.availabilityStore.subscribe((state, previous) => {
    const hasRecovered =
      state.isConnected &&
      (!previous.isConnected || state.failingTemplates.length < previous.failingTemplates.length);
    if (hasRecovered) postMessage({ type: 'retryTiles' });
  });

  // Equal JSON counts as unchanged, so that a prop can be an object literal.
  function selectChangedProps(props) {
    const changedProps = {};
    for (const [name, value] of Object.entries(props)) {
      const sent = sentProps.get(name) ?? {};
      if (sent.value === value) continue;
      const json = JSON.stringify(value);
      if (json !== sent.json) changedProps[name] = value;
      sentProps.set(name, { value, json });
    }
    return changedProps;
  }

  return {
    messageHandlers: tileRequestHandler.messageHandlers,

    sendState({ waypoints, ...props }, cameraRequest) {
      const changedProps = selectChangedProps(props);
      if (cameraRequest || Object.keys(changedProps).length > 0) {
        postMessage({ type: 'update', props: changedProps, cameraRequest });
      }
      waypointSender.setWaypoints(waypoints);
    },

    close() {
      waypointSender.stop();
      tileRequestHandler.cancelAllTiles();
      unsubscribeFromAvailability();
    },
  };
}
