import { computeCorners } from '../../geodesy/transform.js';
import { escapeXmlText, formatXmlDecimal } from '../xml/xmlText.js';
import { CROP_DATA_NAME } from './groundOverlays.js';

function formatTuples(tuples) {
  return tuples.map((tuple) => tuple.map(formatXmlDecimal).join()).join(' ');
}

function formatCropData({ cropPolygon, widthPx, heightPx }) {
  if (!cropPolygon) return '';
  const value = formatTuples(
    cropPolygon.map(({ imgX, imgY }) => [imgX / widthPx, imgY / heightPx]),
  );
  return `\n    <ExtendedData><Data name="${CROP_DATA_NAME}"><value>${value}</value></Data></ExtendedData>`;
}

function formatKml(overlay, imagePath) {
  const alphaDigits = Math.round(overlay.opacity * 255)
    .toString(16)
    .padStart(2, '0');
  // gx:LatLonQuad runs anticlockwise from the bottom left corner.
  const corners = computeCorners(overlay.transform, overlay).reverse();
  return `<?xml version="1.0" encoding="UTF-8"?>
<kml xmlns="http://www.opengis.net/kml/2.2" xmlns:gx="http://www.google.com/kml/ext/2.2">
  <GroundOverlay>
    <name>${escapeXmlText(overlay.name)}</name>${formatCropData(overlay)}
    <color>${alphaDigits}ffffff</color>
    <Icon><href>${imagePath}</href></Icon>
    <gx:LatLonQuad>
      <coordinates>${formatTuples(corners.map(({ lat, lon }) => [lon, lat]))}</coordinates>
    </gx:LatLonQuad>
  </GroundOverlay>
</kml>
`;
}

/** Adds an aligned overlay's entries to `zipWriter` and finishes it. */
export async function writeKmz(zipWriter, { overlay, imageSource }, taskOptions = {}) {
  const imagePath = `files/overlay.${overlay.filePath.split('.').pop()}`;
  await zipWriter.addBytes('doc.kml', new TextEncoder().encode(formatKml(overlay, imagePath)));
  await zipWriter.addSource(imagePath, imageSource, { ...taskOptions, crc32: overlay.imageCrc32 });
  await zipWriter.finish();
}
