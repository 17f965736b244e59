import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { loadAsync } from 'expo-font';

import { encodeCanvas } from '../browser/canvasBytes.js';
import { drawPaperMap } from './drawing/drawPaperMap.js';
import { drawTiltedPhoto } from './drawing/drawTiltedPhoto.js';
import { LANDMARKS } from './samplePark.js';

async function createJpeg(drawImage) {
  // A sample can be requested before the app has loaded its fonts.
  await loadAsync({ Inter_600SemiBold, Inter_700Bold, Inter_800ExtraBold });
  return encodeCanvas(drawImage().canvas, 'image/jpeg', 0.9);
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

const SAMPLE_FILES = {
  paperMap: { name: 'Alder Lake Park.jpg', createBytes: () => createJpeg(drawPaperMap) },
  tiltedPhoto: { name: 'Alder Lake photo.jpg', createBytes: () => createJpeg(drawTiltedPhoto) },
  landmarks: { name: 'Alder Lake landmarks.gpx', createBytes: createLandmarkGpx },
};

/** Resolves to `{ name, bytes }` for a key of SAMPLE_FILES. */
export async function createSampleFile(key) {
  const { name, createBytes } = SAMPLE_FILES[key];
  return { name, bytes: await createBytes() };
}
