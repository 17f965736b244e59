// Reads the position from a geo: URI (RFC 5870), a web map's address or a WKT point.
import { parseDegreePair } from './degreeParser.js';

const NUMBER = '([-+]?[\\d.]+)';
const PAIR = `${NUMBER}[ +]*,[ +]*${NUMBER}`;
const GEO_URI_PATTERN = new RegExp(
  `\\bgeo:(?://)? ?${PAIR}(?:,[-+]?[\\d.]+)?(?=$|[\\s;?#)>])`,
  'i',
);
// Words after the pair make it the start of an address: "q=1,2+Main+Street".
const PAIR_END = '(?=$|[&#/?]|[ +]*[(@]| )';
const QUERY_PATTERN = new RegExp(
  `[?&](?:q|query|pin|coordinate|destination|daddr)=(?:loc:)?${PAIR}${PAIR_END}`,
  'i',
);
const createParameterPairPattern = (latName, lonName) =>
  new RegExp(`^(?=.*[?&]${latName}=${NUMBER})(?=.*[?&]${lonName}=${NUMBER})`);
// A link's marker precedes its viewport centre.
const WEB_MAP_PATTERNS = [
  // Google Maps lists the previously opened place first.
  new RegExp(`^.*!3d${NUMBER}!4d${NUMBER}`),
  createParameterPairPattern('mlat', 'mlon'),
  QUERY_PATTERN,
  new RegExp(`/(?:place|search)/${PAIR}${PAIR_END}`),
  new RegExp(`[?&#](?:ll|cp)=${NUMBER}[ +]*[,~][ +]*${NUMBER}${PAIR_END}`),
  createParameterPairPattern('lat', '(?:lon|lng)'),
  new RegExp(`/@${PAIR}`),
  new RegExp(`#map=[\\d.]+/${NUMBER}/${NUMBER}`),
];
// A route's viewport centre is none of its stops, and these sites put the longitude first.
const UNREADABLE_LINK_PATTERN = /\/maps\/dir\/(?!\?)|[/.](?:yandex|2gis|amap)\./i;
const WKT_POINT_PATTERN = new RegExp(`^POINT ?\\( ?${NUMBER} ${NUMBER} ?\\)$`, 'i');

const NO_POSITION_ERROR = {
  error: 'This link holds no coordinates. Open it and copy the coordinates from there.',
};

const UNREADABLE_LINK_ERROR = {
  error: 'This kind of link can’t be read. Open it and copy the coordinates from there.',
};

function parseNumbers(latText, lonText) {
  return parseDegreePair(`lat ${latText}; lon ${lonText}`);
}

/** Unlike decodeURIComponent, this accepts a stray percent sign. An escaped space becomes "+". */
function decodeAsciiEscapes(text) {
  return text
    .replace(/%20/g, '+')
    .replace(/%([2-7][\da-f])/gi, (_, hex) => String.fromCharCode(parseInt(hex, 16)));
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
    if (UNREADABLE_LINK_PATTERN.test(decodedText)) return UNREADABLE_LINK_ERROR;
    const match = WEB_MAP_PATTERNS.map((pattern) => pattern.exec(decodedText)).find(Boolean);
    return match ? parseNumbers(match[1], match[2]) : NO_POSITION_ERROR;
  }
  const pointMatch = WKT_POINT_PATTERN.exec(decodedText);
  return pointMatch && parseNumbers(pointMatch[2], pointMatch[1]);
}
