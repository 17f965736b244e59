import { fillPath, strokePath } from './curves.js';
import {
  BEACH_PATH,
  BOUNDARY_PATH,
  BUILDING_PATH,
  CAR_PARK_PATH,
  DRIVEWAY_PATH,
  FOOTPATH_PATH,
  ISLAND_PATH,
  LAKE_PATH,
  MEADOW_PATH,
  STREAM_PATH,
  WOODLAND_PATH,
} from './parkFeatures.js';

/** The part of the park that lies under the relief. */
export function drawParkVegetation(context, palette) {
  fillPath(context, BOUNDARY_PATH, palette.park);
  fillPath(context, WOODLAND_PATH, palette.woodland);
  fillPath(context, MEADOW_PATH, palette.meadow);
  fillPath(context, BEACH_PATH, palette.beach);
}

export function drawParkWater(context, palette) {
  strokePath(context, STREAM_PATH, palette.shore, 17);
  strokePath(context, LAKE_PATH, palette.shore, 6);
  strokePath(context, STREAM_PATH, palette.water, 11);
  fillPath(context, LAKE_PATH, palette.water);
  strokePath(context, ISLAND_PATH, palette.shore, 6);
  fillPath(context, ISLAND_PATH, palette.woodland);
}

export function drawParkFacilities(context, palette) {
  strokePath(context, FOOTPATH_PATH, palette.footpath, 4.5, [12, 12]);
  strokePath(context, DRIVEWAY_PATH, palette.roadCasing, 24);
  strokePath(context, CAR_PARK_PATH, palette.roadCasing, 5);
  strokePath(context, DRIVEWAY_PATH, palette.road, 18);
  fillPath(context, CAR_PARK_PATH, palette.road);
  fillPath(context, BUILDING_PATH, palette.building);
}
