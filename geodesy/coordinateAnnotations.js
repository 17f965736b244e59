// Removes what people paste along with a position: a caption, a note, an accuracy or an elevation.
import { applyReplacements } from './angleNotation.js';

const CAPTION_PATTERN =
  /^(?:gps|co-?ord(?:inate)?s?|location|position|lat ?[/,]? ?lo?ng?|dd|ddm|dms)\b ?[:=]?/i;
// A caption or a note with one of these words can change what the numbers mean.
const MEANINGFUL_WORD_PATTERN =
  /\b(?:[nsewoxy]|xy|(?:lat|lo?ng?)(?:itud\w*|lat)?|north|south|east|west|geo|datum)\b/i;
const OTHER_DATUM_PATTERN = /\b(?:NAD|ED|OSGB|AGD|SAD|GCJ)[ -]?(?:19)?(?:27|50|36|66|69|84|02)\b/i;

function removeUnlessMeaningful(text) {
  return MEANINGFUL_WORD_PATTERN.test(text) ? text : '';
}

const ANNOTATION_REPLACEMENTS = [
  // Emoji, such as the pin that messaging apps put first.
  [/[\u2600-\u27BF\uFE0F\u{1F300}-\u{1FAFF}] ?/gu, ''],
  [CAPTION_PATTERN, ''],
  // NAD83 and ETRS89 are within about 2 m of WGS 84.
  [/\(?\b(?:WGS[ -]?84|NAD[ -]?83|ETRS[ -]?89)\b\)?:?/i, ''],
  [/^[^\d:+-]{2,}:/, removeUnlessMeaningful],
  [/[ ,;(]+(?:±|\+\/-|(?:elev|alt|acc)[a-z]*\.?:?) ?-?[\d.,]+ ?(?:m|ft)\)?/gi, ''],
  // A note has a word in it, unlike the formula of a puzzle: "20.9 (A+B)".
  [/ \((?=.*[a-z]{3})[^\d()]+\)$/, removeUnlessMeaningful],
];

/**
 * @param {string} text With its symbols normalised.
 * @returns {{ notation: string } | { error: string }}
 */
export function removeAnnotations(text) {
  const datum = OTHER_DATUM_PATTERN.exec(text)?.[0];
  if (datum) return { error: `These coordinates are on ${datum}. Convert them to WGS 84 first.` };
  return { notation: applyReplacements(text, ANNOTATION_REPLACEMENTS) };
}
