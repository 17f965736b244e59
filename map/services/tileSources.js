import { getTileHostName } from '../../formats/tileUrlTemplate.js';

/**
 * @typedef {object} TileSource
 * @property {string} template
 * @property {number} maxNativeZoom Tiles of this zoom are enlarged for every higher one.
 * @property {Array<{ text: string, url?: string }>} credits
 * @property {number} [minZoom]
 * @property {number[][]} [bounds] [[south, west], [north, east]]; no tile is requested outside.
 * @property {boolean} [isBlended] Lets the sources below it show through.
 */

const CUSTOM_MAX_NATIVE_ZOOM = 19;

const OPENSTREETMAP_CREDIT = {
  text: '© OpenStreetMap contributors',
  url: 'https://www.openstreetmap.org/copyright',
};

/** Bottom first. Hybrid has no entry: it blends the road sources over the satellite sources. */
const DEFAULT_SOURCES = {
  road: [
    {
      template: 'https://tile.openstreetmap.org/{z}/{x}/{y}.png',
      maxNativeZoom: 19,
      credits: [OPENSTREETMAP_CREDIT],
    },
  ],
  terrain: [
    {
      template: 'https://tile.openmaps.fr/opentopomap/{z}/{x}/{y}.png',
      maxNativeZoom: 17,
      credits: [{ text: 'OpenTopoMap-R', url: 'https://openmaps.fr' }, OPENSTREETMAP_CREDIT],
    },
  ],
  satellite: [
    {
      template: 'https://tiles.maps.eox.at/wmts/1.0.0/s2cloudless_3857/default/g/{z}/{y}/{x}.jpg',
      maxNativeZoom: 14,
      credits: [
        {
          text: 'EOxCloudless by EOX IT Services GmbH, with modified Copernicus Sentinel data 2016',
          url: 'https://s2maps.eu',
        },
      ],
    },
    {
      template:
        'https://basemap.nationalmap.gov/arcgis/rest/services/USGSImageryOnly/MapServer/tile/{z}/{y}/{x}',
      minZoom: 13,
      maxNativeZoom: 16,
      bounds: [
        [17.6, -179.2],
        [71.4, -64.5],
      ],
      credits: [{ text: 'U.S. Geological Survey', url: 'https://www.usgs.gov' }],
    },
  ],
};

// Expo inlines a variable only where its full name is written out.
function readBuildOverrides() {
  return {
    road: {
      template: process.env.EXPO_PUBLIC_ROAD_TILE_URL,
      attribution: process.env.EXPO_PUBLIC_ROAD_TILE_ATTRIBUTION,
      maxZoom: process.env.EXPO_PUBLIC_ROAD_TILE_MAX_ZOOM,
    },
    satellite: {
      template: process.env.EXPO_PUBLIC_SATELLITE_TILE_URL,
      attribution: process.env.EXPO_PUBLIC_SATELLITE_TILE_ATTRIBUTION,
      maxZoom: process.env.EXPO_PUBLIC_SATELLITE_TILE_MAX_ZOOM,
    },
    terrain: {
      template: process.env.EXPO_PUBLIC_TERRAIN_TILE_URL,
      attribution: process.env.EXPO_PUBLIC_TERRAIN_TILE_ATTRIBUTION,
      maxZoom: process.env.EXPO_PUBLIC_TERRAIN_TILE_MAX_ZOOM,
    },
    hybrid: {
      template: process.env.EXPO_PUBLIC_HYBRID_TILE_URL,
      attribution: process.env.EXPO_PUBLIC_HYBRID_TILE_ATTRIBUTION,
      maxZoom: process.env.EXPO_PUBLIC_HYBRID_TILE_MAX_ZOOM,
    },
  };
}

function createCustomSource({ template, attribution, maxZoom }) {
  return {
    template,
    maxNativeZoom: Number(maxZoom) || CUSTOM_MAX_NATIVE_ZOOM,
    credits: [{ text: attribution || `Tiles from ${getTileHostName(template)}` }],
  };
}

/**
 * A user's template takes precedence over the build's, and the build's over the default.
 * @returns {TileSource[]} Bottom first.
 */
export function listTileSources(baseView, userTemplates = {}) {
  if (userTemplates[baseView]) return [createCustomSource({ template: userTemplates[baseView] })];
  const buildOverride = readBuildOverrides()[baseView];
  if (buildOverride.template) return [createCustomSource(buildOverride)];
  if (baseView !== 'hybrid') return DEFAULT_SOURCES[baseView];
  return [
    ...listTileSources('satellite', userTemplates),
    ...listTileSources('road', userTemplates).map((source) => ({ ...source, isBlended: true })),
  ];
}
