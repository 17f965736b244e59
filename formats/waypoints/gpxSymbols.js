/** The `sym` written for each symbol: Garmin's name, which most apps recognise. */
export const GPX_SYMBOL_NAMES = {
  pin: 'Waypoint',
  cache: 'Geocache',
  parking: 'Parking Area',
  flag: 'Flag, Red',
  fish: 'Fishing Area',
  hole: 'Golf Course',
};

export const FOUND_CACHE_SYMBOL_NAME = 'Geocache Found';

// The first match wins: "Stages of a Multicache" is a flag.
const SYMBOL_PATTERNS = [
  ['parking', /parking|car ?park|^car$|^truck stop$/i],
  ['flag', /flag|stage|question to answer|final location|trail ?head|summit/i],
  ['cache', /cache|letterbox/i],
  ['fish', /fish|angling/i],
  ['hole', /golf|^hole\b|^tee\b/i],
];

/** Returns the app's symbol for a `sym` or `type` value, or null when none fits. */
export function matchSymbol(text) {
  if (text === '') return null;
  for (const [symbol, pattern] of SYMBOL_PATTERNS) {
    if (pattern.test(text)) return symbol;
  }
  return null;
}
