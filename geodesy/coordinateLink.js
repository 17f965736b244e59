// Reads the position from a geo: URI (RFC 5870), a web map's address or a WKT point.
import { parseDegreePair } from './degreeParser.js';

const NUMBER = '([-+]?[\\d.]+)';
const PAIR = `${NUMBER}[ +]*,[ +]*${NUMBER}`;
const GEO_URI_PATTERN = new RegExp(
  `\\bgeo:(?://)? ?${PAIR}(?:,[-+]?[\\d.]+)?(?=$|[\\s;?#)>])`,
  'i',
);
const QUERY_PATTERN = new RegExp(
  `[?&](?:q|query|ll|coordinate|destination|daddr)=(?:loc:)?${PAIR}(?=$|[\\s&(+#])`,
  'i',
);
// A link's marker precedes its viewport centre.
const WEB_MAP_PATTERNS = [
  new RegExp(`!3d${NUMBER}!4d${NUMBER}`),
  new RegExp(`[?&]mlat=${NUMBER}&mlon=${NUMBER}`),
  QUERY_PATTERN,
  new RegExp(`/(?:place|search)/${PAIR}`),
  new RegExp(`/@${PAIR}`),
  new RegExp(`#map=[\\d.]+/${NUMBER}/${NUMBER}`),
];
const WKT_POINT_PATTERN = new RegExp(`^POINT ?\\( ?${NUMBER} ${NUMBER} ?\\)$`, 'i');

const NO_POSITION_ERROR = {
  error: 'This link holds no coordinates. Open it and copy the coordinates from there.',
};

function parseNumbers(latText, lonText) {
  return parseDegreePair(`lat ${latText}; lon ${lonText}`);
}

/** Unlike decodeURIComponent, this accepts a stray percent sign. */
function decodeAsciiEscapes(text) {
  return text.replace(/%([2-7][\da-f])/gi, (_, hex) => String.fromCharCode(parseInt(hex, 16)));
}

function parseGeoUri(text) {
  const crs = /;crs=([\w-]+)/i.exec(text)?.[1];
  if (crs && crs.toLowerCase() !== 'wgs84') {
    return { error: `This link uses the reference system “${crs}”. Only WGS 84 is supported.` };
  }
  const queryMatch = QUERY_PATTERN.exec(text);
  const match = queryMatch ?? GEO_URI_PATTERN.exec(text);
  if (!match) return NO_POSITION_ERROR;
  const result = parseNumbers(match[1], match[2]);
  // Android writes "geo:0,0?q=" before an address.
  const isAddress = !queryMatch && result.lat === 0 && result.lon === 0 && /[?&]q=/i.test(text);
  return isAddress ? NO_POSITION_ERROR : result;
}

/**
 * @returns {import('./greatCircle.js').Coordinate | { error: string } | null} Null when `text`
 *   holds no link.
 */
export function parseCoordinateLink(text) {
  const decodedText = decodeAsciiEscapes(text);
  if (/\bgeo:/i.test(decodedText)) return parseGeoUri(decodedText);
  if (/\bhttps?:\/\//i.test(decodedText)) {
    const match = WEB_MAP_PATTERNS.map((pattern) => pattern.exec(decodedText)).find(Boolean);
    return match ? parseNumbers(match[1], match[2]) : NO_POSITION_ERROR;
  }
  const pointMatch = WKT_POINT_PATTERN.exec(decodedText);
  return pointMatch && parseNumbers(pointMatch[2], pointMatch[1]);
}
