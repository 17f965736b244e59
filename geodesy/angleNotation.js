// The notation of one angle, shared by coordinates and bearings.

const SYMBOL_REPLACEMENTS = [
  [/[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g, ''],
  [/[\u2010-\u2015\u2212\u02D7\uFE58\uFE63]/g, '-'],
  // U+00C2 precedes the sign when UTF-8 has been decoded as Latin-1. The reverse gives U+FFFD.
  [/\u00C2?[°º˚⁰∘◦ᵒ*^\uFFFD]|&deg;/g, '°'],
  [/[‘’‛′‵´`ʹʻʼˊ＇]/g, "'"],
  [/[“”„‟″‶ʺ˝¨〃]|' ?'/g, '"'],
];

const UNIT_REPLACEMENTS = [
  [/(\d) ?(?:degrees?|degs?|d|o(?= ?\d+(?:[.,]\d+)? ?'))(?![a-z])/gi, '$1°'],
  // "s" means seconds, not south, only after minutes that are marked with a letter of its case.
  [/(° ?\d+ ?m ?[\d.,]+)s(?![a-df-mo-rt-vx-z])/g, '$1"'],
  [/(° ?\d+ ?M ?[\d.,]+)S(?= ?[NSEW](?![A-Z]))/g, '$1"'],
  [/(° ?[\d.,]+) ?(?:minutes?|mins?|m)(?![a-z])/gi, "$1'"],
  [/(\d) ?(?:seconds?|secs?)(?![a-z])/gi, '$1"'],
  // Nautical style puts the mark before the fraction: 37'.230
  [/(\d)([°'"])(\.\d+)(?![\d.]*[°'"])/g, '$1$3$2'],
  [/(NORTH|SOUTH|EAST|WEST)(?![A-Z])/gi, (word) => word[0]],
];

// Matches tokens that are each followed by one space.
const NUMBER = '([\\d.]+(?:E-\\d+)?) ';
const ANGLE_PATTERN = new RegExp(
  `^(?:(LAT|LON) )?(?:([NSEW]) )?(?:([-+]) )?${NUMBER}(?:([°:]) )?` +
    `(?:${NUMBER}(?:([':]) )?(?:${NUMBER}(?:["'] )?)?)?(?:([NSEW]) )?(?:(LAT|LON) )?$`,
);
const TOKEN_PATTERN = /LAT|LON|[\d.]+(?:E-\d+(?![\d.]))?|\S/g;

/**
 * @typedef {object} Angle
 * @property {number[]} parts Degrees, then minutes and seconds where they are given.
 * @property {'+' | '-'} [sign]
 * @property {'N' | 'S' | 'E' | 'W'} [hemisphere]
 * @property {'LAT' | 'LON'} [label]
 * @property {boolean} hasUnitMark
 */

export function applyReplacements(text, replacements) {
  return replacements.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}

/** Replaces typographic dashes, marks, digits and spaces with their plain forms. */
export function normalizeSymbols(text) {
  // NFKC comes second because it decomposes several marks into letters or combining accents.
  return applyReplacements(text, SYMBOL_REPLACEMENTS).normalize('NFKC').replace(/\s+/g, ' ').trim();
}

/** Returns `text` in upper case, with unit words as marks and hemisphere words as letters. */
export function normalizeAngleText(text) {
  return applyReplacements(normalizeSymbols(text), UNIT_REPLACEMENTS).toUpperCase();
}

/** @param {string} text Normalised, with decimal points. */
export function splitAngleTokens(text) {
  return text.match(TOKEN_PATTERN) ?? [];
}

/** Rejects a fraction that a stray space has cut off: "37. 23", "37 .230" and "37 030". */
function hasValidParts(partTexts) {
  return (
    partTexts.every((text) => Number.isFinite(Number(text))) &&
    partTexts.slice(0, -1).every((text) => /^\d+$/.test(text)) &&
    partTexts.slice(1).every((text) => !/^(\.|0\d\d)/.test(text))
  );
}

/** @returns {Angle | null} Null when `tokens` are not exactly one angle. */
export function matchAngle(tokens) {
  const match = ANGLE_PATTERN.exec(`${tokens.join(' ')} `);
  if (!match) return null;
  const [, leadingLabel, leadingLetter, sign, degrees, degreeMark, minutes, minuteMark] = match;
  const [seconds, trailingLetter, trailingLabel] = match.slice(8);
  const partTexts = [degrees, minutes, seconds].filter(Boolean);
  const hemispheres = [leadingLetter, trailingLetter].filter(Boolean);
  const labels = [leadingLabel, trailingLabel].filter(Boolean);
  if (hemispheres.length > 1 || labels.length > 1 || !hasValidParts(partTexts)) return null;
  const parts = partTexts.map(Number);
  const hasUnitMark = Boolean(degreeMark ?? minuteMark);
  return { parts, sign, hemisphere: hemispheres[0], label: labels[0], hasUnitMark };
}

/** @returns {{ magnitudeDeg: number } | { error: string }} */
export function computeMagnitude({ parts: [degrees, minutes = 0, seconds = 0] }) {
  if (minutes >= 60) return { error: `Minutes must be less than 60, not ${minutes}.` };
  if (seconds >= 60) return { error: `Seconds must be less than 60, not ${seconds}.` };
  return { magnitudeDeg: degrees + minutes / 60 + seconds / 3600 };
}
