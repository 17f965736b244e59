import { strToU8, zipSync } from 'fflate';

export function formatBoxOverlay({
  href = 'map.png',
  north = 47.01,
  south = 47,
  east = 10.02,
  west = 10,
  rotation = 0,
  markup = '',
} = {}) {
  return `<GroundOverlay>${markup}<Icon><href>${href}</href></Icon><LatLonBox>
    <north>${north}</north><south>${south}</south><east>${east}</east><west>${west}</west>
    <rotation>${rotation}</rotation></LatLonBox></GroundOverlay>`;
}

export function formatKml(content) {
  return `<?xml version="1.0" encoding="UTF-8"?>
<kml xmlns="http://www.opengis.net/kml/2.2" xmlns:gx="http://www.google.com/kml/ext/2.2">
<Document><name>Valley</name>${content}</Document></kml>`;
}

/** `files` maps entry names to bytes or text. */
export function createKmz(content, files = { 'map.png': 'image' }) {
  const entries = Object.entries({ 'doc.kml': formatKml(content), ...files });
  return zipSync(
    Object.fromEntries(
      entries.map(([name, data]) => [name, typeof data === 'string' ? strToU8(data) : data]),
    ),
  );
}
