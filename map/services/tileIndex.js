/** The size and expiry time of each cached tile, by file name, least recently used first. */
export function createTileIndex() {
  const entries = new Map();
  let byteCount = 0;

  function deleteEntry(name) {
    byteCount -= entries.get(name)?.size ?? 0;
    entries.delete(name);
  }

  function appendEntry(name, entry) {
    deleteEntry(name);
    entries.set(name, entry);
    byteCount += entry.size;
  }

  return {
    appendEntry,
    deleteEntry,
    getEntry: (name) => entries.get(name),
    getByteCount: () => byteCount,
    getOldestName: () => entries.keys().next().value,

    clearEntries() {
      entries.clear();
      byteCount = 0;
    },

    serializeEntries: () =>
      JSON.stringify(Array.from(entries, ([name, entry]) => [name, entry.size, entry.expiresAtMs])),

    loadEntries(text) {
      for (const [name, size, expiresAtMs] of JSON.parse(text)) {
        if (!Number.isInteger(size)) throw new TypeError(`Entry ${name} has size ${size}.`);
        appendEntry(name, { size, expiresAtMs });
      }
    },

    /** Matches the entries to a directory listing. A file without an entry counts as expired. */
    reconcileEntries(files) {
      const fileNames = new Set(files.map((file) => file.name));
      [...entries.keys()].filter((name) => !fileNames.has(name)).forEach(deleteEntry);
      for (const { name, size } of [...files].sort((a, b) => a.modifiedAtMs - b.modifiedAtMs)) {
        if (entries.get(name)?.size !== size) appendEntry(name, { size, expiresAtMs: 0 });
      }
    },
  };
}
