// Splits a stream of XML text into its repeated elements ("entries"), so that a parser handles a
// few at a time and an entry with broken markup affects no other.

const PREFIX_SOURCE = '(?:[\\w.-]+:)?';
const SECTION_TERMINATORS = { '<![CDATA[': '\\]\\]>', '<!--': '-->' };
// The capture groups of a token that is a tag. A token that opens a section has none.
const SLASH_GROUP = 1;
const PREFIX_GROUP = 2;
const NAME_GROUP = 3;

/**
 * @typedef {object} SplitterOptions Element names have no namespace prefix.
 * @property {string} entryName
 * @property {string[]} [omittedNames] Descendants of an entry that are cut from its markup.
 * @property {string[]} [attributelessNames] Descendants of an entry whose attributes are cut.
 * @property {string[]} [trackedNames] Elements outside entries whose end tag is recorded.
 */

function createSectionPatterns(entryName) {
  return Object.fromEntries(
    Object.entries(SECTION_TERMINATORS).map(([opener, terminator]) => [
      opener,
      {
        terminatorOrEntryEnd: new RegExp(`(${terminator})|</${PREFIX_SOURCE}${entryName}>`, 'g'),
        terminatorOrOpener: new RegExp(`(${terminator})|${opener.replaceAll('[', '\\[')}`, 'g'),
      },
    ]),
  );
}

function matchFrom(pattern, text, index) {
  pattern.lastIndex = index;
  return pattern.exec(text);
}

/**
 * Returns the index at which markup resumes after a CDATA section or comment, or -1 when that
 * depends on text that has not arrived. A section can quote whole entries. One that runs past an
 * entry's end tag and is not terminated before the next section opens ends with that entry.
 */
function findSectionEnd(patterns, text, contentIndex, isFinal) {
  const first = matchFrom(patterns.terminatorOrEntryEnd, text, contentIndex);
  if (!first) return isFinal ? text.length : -1;
  if (first[1]) return first.index + first[1].length;
  const second = matchFrom(patterns.terminatorOrOpener, text, first.index);
  if (!second) return isFinal ? first.index : -1;
  return second[1] ? second.index + second[1].length : first.index;
}

function replaceTag(entry, text, token, replacement) {
  entry.markup += text.slice(entry.keptFromIndex, token.index) + replacement;
  entry.keptFromIndex = token.index + token[0].length;
}

function cutAttributes(entry, text, token) {
  const [tag, slash] = token;
  if (entry.omittedName !== null || slash || tag.endsWith('/>')) return;
  replaceTag(entry, text, token, tag.replace(/\s[^>]*/, ''));
}

/** Cuts an omitted element from the markup of `entry` when `token` is its start or end tag. */
function applyOmission(entry, text, token) {
  const [tag, slash, , name] = token;
  if (entry.omittedName === null && !slash) {
    replaceTag(entry, text, token, '');
    if (!tag.endsWith('/>')) entry.omittedName = name;
  } else if (entry.omittedName === name && slash) {
    entry.keptFromIndex = token.index + tag.length;
    entry.omittedName = null;
  }
}

/**
 * Returns the index of the end tag of the omitted element that `token` opens, or -1 when that tag
 * is missing or the content can hold a section or an entry tag. Without a JIT, these string
 * searches are several times as fast as the token pattern.
 */
function findPlainContentEnd(text, token, entryName) {
  const endIndex = text.indexOf(`</${token[PREFIX_GROUP]}${token[NAME_GROUP]}>`, token.index);
  if (endIndex === -1) return -1;
  const content = text.slice(token.index, endIndex);
  return content.includes('<!') || content.includes(entryName) ? -1 : endIndex;
}

function openEntry(startIndex, prefix) {
  return { startIndex, prefix, markup: '', keptFromIndex: startIndex, omittedName: null };
}

function closeEntry(entry, text, endIndex) {
  if (entry === null || entry.omittedName !== null) return null;
  return entry.markup + text.slice(entry.keptFromIndex, endIndex);
}

/** @param {SplitterOptions} options */
export function createEntrySplitter({
  entryName,
  omittedNames = [],
  attributelessNames = [],
  trackedNames = [],
}) {
  const nameSource = [entryName, ...omittedNames, ...attributelessNames, ...trackedNames].join('|');
  const tokenPattern = new RegExp(
    `<(?:(/?)(${PREFIX_SOURCE})(${nameSource})(?:>|[\\s/][^<>]*>?)|!\\[CDATA\\[|!--)`,
    'g',
  );
  const sectionPatterns = createSectionPatterns(entryName);
  const closedNames = new Set();
  let pendingText = '';
  let minScanLength = 0;
  let entry = null;
  // A failed search can run to the end of the text, so each scan allows only one.
  let canSkipContent = true;

  function* handleEntryTag(text, token) {
    const [tag, slash, prefix] = token;
    // Another namespace can use the same name inside an entry, as TerraCaching's logs do.
    if (entry !== null && prefix !== entry.prefix) return;
    if (slash) yield closeEntry(entry, text, token.index + tag.length);
    else if (entry !== null) yield null;
    const isEmptyElement = !slash && tag.endsWith('/>');
    if (isEmptyElement) yield tag;
    entry = slash || isEmptyElement ? null : openEntry(token.index, prefix);
  }

  /** Returns the index at which scanning continues. */
  function handleOmittedTag(text, token) {
    const tag = token[0];
    const tagEndIndex = token.index + tag.length;
    const isOpening = entry.omittedName === null && !token[SLASH_GROUP] && !tag.endsWith('/>');
    const endIndex = isOpening && canSkipContent ? findPlainContentEnd(text, token, entryName) : -1;
    if (endIndex === -1) {
      if (isOpening) canSkipContent = false;
      applyOmission(entry, text, token);
      return tagEndIndex;
    }
    entry.markup += text.slice(entry.keptFromIndex, token.index);
    entry.keptFromIndex = text.indexOf('>', endIndex) + 1;
    return entry.keptFromIndex;
  }

  /** Returns the index at which scanning continues. */
  function handleOtherTag(text, token) {
    const name = token[NAME_GROUP];
    if (entry !== null && omittedNames.includes(name)) return handleOmittedTag(text, token);
    if (entry !== null && attributelessNames.includes(name)) cutAttributes(entry, text, token);
    else if (token[SLASH_GROUP]) closedNames.add(name);
    return token.index + token[0].length;
  }

  /** Returns the index up to which `text` is scanned. */
  function* scanText(text, isFinal) {
    // The last tag can be incomplete until more text arrives.
    const limitIndex = isFinal ? text.length : Math.max(text.lastIndexOf('<'), 0);
    let index = 0;
    for (;;) {
      const token = matchFrom(tokenPattern, text, index);
      if (!token || token.index >= limitIndex) return Math.max(index, limitIndex);
      index = tokenPattern.lastIndex;
      if (token[NAME_GROUP] === entryName) yield* handleEntryTag(text, token);
      else if (token[NAME_GROUP]) index = handleOtherTag(text, token);
      else index = findSectionEnd(sectionPatterns[token[0]], text, index, isFinal);
      if (index === -1) return token.index;
    }
  }

  return {
    /** Has each of `trackedNames` whose end tag has been seen. */
    closedNames,

    /** Yields the markup of each entry that `text` completes, or null for a broken one. */
    *split(text, isFinal) {
      pendingText += text;
      if (pendingText.length < minScanLength && !isFinal) return;
      canSkipContent = true;
      const scannedIndex = yield* scanText(pendingText, isFinal);
      if (isFinal && entry !== null) yield null;
      // An open entry is scanned again from its start. Waiting until the text has doubled keeps
      // the total linear for an entry of any length.
      pendingText = pendingText.slice(entry?.startIndex ?? scannedIndex);
      minScanLength = pendingText.length * 2;
      entry = null;
    },
  };
}
