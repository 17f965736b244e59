// A space converts the app's points to world points: CSS pixels at zoom 0, with y downwards.
import { projectToMercator, unprojectFromMercator } from '../../geodesy/mercator.js';

export const WORLD_SIZE_PX = 256;
const WORLD_PX_PER_MERCATOR_M = WORLD_SIZE_PX / 2 / projectToMercator({ lat: 0, lon: 180 }).x;

const MAP_ZOOM_RANGE = { min: 1, max: 22 };
const MAX_IMAGE_ZOOM = 4;

export const MAP_SPACE = {
  isGeographic: true,
  convertToWorld(coordinate) {
    const { x, y } = projectToMercator(coordinate);
    return {
      x: WORLD_SIZE_PX / 2 + x * WORLD_PX_PER_MERCATOR_M,
      y: WORLD_SIZE_PX / 2 - y * WORLD_PX_PER_MERCATOR_M,
    };
  },
  convertFromWorld: ({ x, y }) =>
    unprojectFromMercator({
      x: (x - WORLD_SIZE_PX / 2) / WORLD_PX_PER_MERCATOR_M,
      y: (WORLD_SIZE_PX / 2 - y) / WORLD_PX_PER_MERCATOR_M,
    }),
  /** The shift that brings world x into the copy of the world nearest to `referenceX`. */
  computeWrapOffset: (x, referenceX) =>
    WORLD_SIZE_PX * Math.round((referenceX - x) / WORLD_SIZE_PX),
  computeLimits: () => ({
    x: { min: -Infinity, max: Infinity },
    y: { min: 0, max: WORLD_SIZE_PX },
    zoom: MAP_ZOOM_RANGE,
  }),
  defaultCameraRequest: { center: { lat: 25, lon: 0 }, zoom: 2 },
};

export function createImageSpace({ widthPx, heightPx }) {
  return {
    isGeographic: false,
    convertToWorld: ({ imgX, imgY }) => ({ x: imgX, y: imgY }),
    convertFromWorld: ({ x, y }) => ({ imgX: x, imgY: y }),
    computeWrapOffset: () => 0,
    computeLimits({ width, height }) {
      const fitZoom = Math.log2(Math.min(width / widthPx, height / heightPx));
      return {
        x: { min: 0, max: widthPx },
        y: { min: 0, max: heightPx },
        zoom: { min: Math.min(fitZoom - 1.5, 0), max: MAX_IMAGE_ZOOM },
      };
    },
    defaultCameraRequest: {
      fitPoints: [
        { imgX: 0, imgY: 0 },
        { imgX: widthPx, imgY: heightPx },
      ],
    },
  };
}
