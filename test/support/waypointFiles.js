// Builders of small GPX and LOC files.

import { createByteSource } from '../../formats/byteSource.js';
import { readWaypointFile } from '../../formats/waypoints/readWaypointFile.js';

const GPX_START = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.0" creator="Test" xmlns="http://www.topografix.com/GPX/1/0"
  xmlns:groundspeak="http://www.groundspeak.com/cache/1/0/1" xmlns:gsak="http://www.gsak.net/xmlv1/6">
`;

export function encodeText(text) {
  return new TextEncoder().encode(text);
}

export function createGpx(...entries) {
  return `${GPX_START}${entries.join('\n')}\n</gpx>\n`;
}

export function createWpt(content, { lat = 47.5, lon = 10.5 } = {}) {
  return `<wpt lat="${lat}" lon="${lon}">${content}</wpt>`;
}

/** An entry in the layout of a pocket query. */
export function createCacheWpt({ code = 'GC1ABCD', title = 'Hilltop Cache', ...fields } = {}) {
  const { sym = 'Geocache', hint = 'Under the flat stone', logText = 'Thanks!', lat, lon } = fields;
  const content = `
    <time>2020-05-01T07:00:00Z</time>
    <name>${code}</name>
    <desc>${title} by Marmot, Traditional Cache (2/3.5)</desc>
    <urlname>${title}</urlname>
    <sym>${sym}</sym>
    <type>Geocache|Traditional Cache</type>
    <groundspeak:cache id="1" available="True">
      <groundspeak:name>${title}</groundspeak:name>
      <groundspeak:type>Traditional Cache</groundspeak:type>
      <groundspeak:container>Small</groundspeak:container>
      <groundspeak:difficulty>2</groundspeak:difficulty>
      <groundspeak:terrain>3.5</groundspeak:terrain>
      <groundspeak:long_description html="True">&lt;p&gt;A short climb.&lt;/p&gt;</groundspeak:long_description>
      <groundspeak:encoded_hints>${hint}</groundspeak:encoded_hints>
      <groundspeak:logs>
        <groundspeak:log id="2">
          <groundspeak:type>Found it</groundspeak:type>
          <groundspeak:text>${logText}</groundspeak:text>
        </groundspeak:log>
      </groundspeak:logs>
    </groundspeak:cache>
  `;
  return createWpt(content, { lat, lon });
}

export function createLoc(...entries) {
  return `<?xml version="1.0" encoding="UTF-8"?>\n<loc version="1.0">\n${entries.join('\n')}\n</loc>\n`;
}

export function createLocWaypoint({ id = 'GC1ABCD', title = 'Hilltop Cache', details = '' } = {}) {
  return `<waypoint><name id="${id}"><![CDATA[${title}]]></name><coord lat="47.5" lon="10.5"/>${details}</waypoint>`;
}

/** Ten caches near `center`, with an entry that has an impossible latitude among them. */
export function createTenCacheFile(center) {
  const entries = Array.from({ length: 10 }, (_, index) =>
    createCacheWpt({
      code: `GC1AB${index}`,
      title: `Lake cache ${index + 1}`,
      lat: center.lat + 0.001 * (index + 1),
      lon: center.lon + 0.0005 * index,
    }),
  );
  entries.splice(4, 0, createCacheWpt({ code: 'GC9ZZZZ', lat: 147.5 }));
  return { name: 'Lake caches.gpx', bytes: encodeText(createGpx(...entries)) };
}

/** Reads `content`, text or bytes, with the app's reader. */
export function readWaypointContent(content, taskOptions) {
  const bytes = typeof content === 'string' ? encodeText(content) : content;
  return readWaypointFile(createByteSource(bytes), taskOptions);
}
