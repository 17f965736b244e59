import { encodeCanvas } from '../browser/canvasBytes.js';
import { drawPaperMap } from './drawing/drawPaperMap.js';
import { drawTiltedPhoto } from './drawing/drawTiltedPhoto.js';
import { LANDMARKS } from './samplePark.js';

function encodeJpeg(context) {
  return encodeCanvas(context.canvas, 'image/jpeg', 0.9);
}

function createLandmarkGpx() {
  const entries = Object.values(LANDMARKS).map(
    ({ name, lat, lon }) =>
      `<wpt lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}"><name>${name}</name></wpt>`,
  );
  return new TextEncoder().encode(
    [
      '<?xml version="1.0" encoding="UTF-8"?>',
      '<gpx version="1.1" creator="Alder Lake Park" xmlns="http://www.topografix.com/GPX/1/1">',
      ...entries,
      '</gpx>',
    ].join('\n'),
  );
}

export const SAMPLE_FILES = {
  paperMap: { name: 'Alder Lake Park.jpg', createBytes: () => encodeJpeg(drawPaperMap()) },
  tiltedPhoto: { name: 'Alder Lake photo.jpg', createBytes: () => encodeJpeg(drawTiltedPhoto()) },
  landmarks: { name: 'Alder Lake landmarks.gpx', createBytes: createLandmarkGpx },
};

/** Resolves to `{ name, bytes }` for a key of SAMPLE_FILES. */
export async function createSampleFile(key) {
  const { name, createBytes } = SAMPLE_FILES[key];
  return { name, bytes: await createBytes() };
}
