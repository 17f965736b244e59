// A code makes a later import replace the waypoint, so a name counts as one only when it is very
// unlikely to be an ordinary label such as "OCEAN" or the surveyor's control point "GCP12".

// Geocaching.com, and the national Opencaching sites.
const DISTINCTIVE_CODE_PATTERN = /^(?:GC(?!P\d{1,3}$)[\dA-Z]{3,7}|O[BCKPRUZ](?=.*\d)[\dA-F]{4,5})$/;
// These are trusted only on an entry that is marked as a cache.
const MAJOR_SITE_CODE_PATTERN = /^(?:GC|OC|TC|WM)[\dA-Z]{1,7}$/;
const MINOR_SITE_CODE_PATTERN = /^(?:O[A-Z]|AL|CC|EC|GA|GE|LC|SH|SU|TP|ZZ)(?=.*\d)[\dA-Z-]{2,40}$/;

const URL_CODE_PATTERN = /(?:[?&]wp=|coord\.info\/|\/geocache\/)([a-z]{2}[\da-z]{1,7})(?![\da-z])/i;

// A two-character prefix and the cache's code without "GC", whose base-31 digits lack I, L, O, S
// and U; or the cache's whole code and a number.
const CHILD_CODE_PATTERN = /^(?:(?!GC)\S{2}[\dA-HJKMNP-RTV-Z]{2,6}|[A-Z]{2}[\dA-Z]{2,7}-\w{1,4})$/;

export function isCacheCode(text, { isCache }) {
  if (DISTINCTIVE_CODE_PATTERN.test(text)) return true;
  return isCache && (MAJOR_SITE_CODE_PATTERN.test(text) || MINOR_SITE_CODE_PATTERN.test(text));
}

export function findUrlCode(url) {
  const code = URL_CODE_PATTERN.exec(url)?.[1].toUpperCase();
  return code && isCacheCode(code, { isCache: true }) ? code : null;
}

/**
 * Returns the code of a cache's parking, stage or final waypoint. A `label` such as "01" repeats
 * between caches, so it is qualified with `parentCode`, and yields null without one.
 */
export function deriveChildCode(label, parentCode) {
  if (label === '') return null;
  if (!isCacheCode(parentCode, { isCache: true })) {
    return CHILD_CODE_PATTERN.test(label) ? label : null;
  }
  const isQualified = label !== parentCode && label.includes(parentCode.slice(2));
  return isQualified ? label : `${parentCode}-${label}`;
}
