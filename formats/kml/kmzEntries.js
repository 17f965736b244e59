const REMOTE_HREF_PATTERN = /^(https?|ftp):/i;
const PERCENT_ESCAPES_PATTERN = /(%[\da-f]{2})+/gi;

export function listKmlEntries(zip) {
  return zip.entries.filter(({ name }) => /\.kml$/i.test(name));
}

export function isRemoteHref(href) {
  return REMOTE_HREF_PATTERN.test(href);
}

function decodePercentEscapes(href) {
  return href.replace(PERCENT_ESCAPES_PATTERN, (escapes) =>
    new TextDecoder().decode(
      Uint8Array.from(escapes.slice(1).split('%'), (digits) => parseInt(digits, 16)),
    ),
  );
}

/** Paths compare as on Windows and macOS: in any case, and with either separator. */
function normalizePath(path) {
  const segments = [];
  for (const segment of path.normalize().toLowerCase().split(/[/\\]/)) {
    if (segment === '..') segments.pop();
    else if (segment !== '' && segment !== '.') segments.push(segment);
  }
  return segments.join('/');
}

/** Returns the function that finds the entry that `href`, written in `kmlPath`, refers to. */
export function createEntryResolver(entries) {
  const entriesByPath = new Map(entries.map((entry) => [normalizePath(entry.name), entry]));
  return function resolveHref(href, kmlPath) {
    return [href, decodePercentEscapes(href)]
      .flatMap((path) => [`${kmlPath}/../${path}`, path])
      .map((path) => entriesByPath.get(normalizePath(path)))
      .find(Boolean);
  };
}
