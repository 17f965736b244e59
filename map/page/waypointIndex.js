import Supercluster from 'supercluster';

import { WORLD_SIZE_PX } from './spaces.js';

// Generous over a region, which keeps the map readable, and a pin's width at walking scale.
function getClusterRadiusPx(zoom) {
  if (zoom < 14) return 72;
  return zoom < 17 ? 40 : 20;
}

function createFeature([id, lat, lon, symbol, name, group]) {
  const properties = { id, lat, lon, symbol, name, group };
  return { type: 'Feature', properties, geometry: { type: 'Point', coordinates: [lon, lat] } };
}

/**
 * The page's copy of the waypoints. Each zoom is clustered when it is first shown: clustering all
 * of them takes many times as long, and would be repeated after every edit.
 */
export function createWaypointIndex() {
  const featuresById = new Map();
  const clusterersByZoom = new Map();
  let shownFeatures = [];
  let hiddenGroups = [];

  function commitChanges() {
    const hiddenGroupSet = new Set(hiddenGroups);
    shownFeatures = [...featuresById.values()].filter(
      (feature) => !hiddenGroupSet.has(feature.properties.group),
    );
    clusterersByZoom.clear();
  }

  function getClusterer(zoom) {
    if (!clusterersByZoom.has(zoom)) {
      const radius = getClusterRadiusPx(zoom);
      const clusterer = new Supercluster({
        minZoom: zoom,
        maxZoom: zoom,
        radius,
        extent: WORLD_SIZE_PX,
      });
      // Only the neighbouring zooms stay, which bounds the memory.
      for (const otherZoom of clusterersByZoom.keys()) {
        if (Math.abs(otherZoom - zoom) > 2) clusterersByZoom.delete(otherZoom);
      }
      clusterersByZoom.set(zoom, clusterer.load(shownFeatures));
    }
    return clusterersByZoom.get(zoom);
  }

  return {
    commitChanges,
    putRows: (rows) => rows.forEach((row) => featuresById.set(row[0], createFeature(row))),
    removeIds: (ids) => ids.forEach((id) => featuresById.delete(id)),
    findWaypoint: (id) => featuresById.get(id)?.properties,
    getShownCount: () => shownFeatures.length,

    setHiddenGroups(groups) {
      hiddenGroups = groups;
      commitChanges();
    },

    /** Returns waypoints, and clusters with a `count`, within [west, south, east, north]. */
    listItems(boundingBox, zoom) {
      const clusterer = getClusterer(zoom);
      return clusterer.getClusters(boundingBox, zoom).map(({ properties, geometry }) => {
        if (!properties.cluster) return properties;
        const [lon, lat] = geometry.coordinates;
        const { cluster_id: clusterId, point_count: count } = properties;
        const listWaypoints = () =>
          clusterer.getLeaves(clusterId, Infinity).map((leaf) => leaf.properties);
        const countText = String(properties.point_count_abbreviated);
        return { id: `cluster ${clusterId}`, lat, lon, count, countText, listWaypoints };
      });
    },
  };
}
