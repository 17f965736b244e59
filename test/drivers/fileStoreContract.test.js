import { DRIVER_IMPLEMENTATIONS } from './driverImplementations.js';

let fileStore;
let controls;
let uri;
let otherUri;

function setUpFileStore(createDrivers) {
  const implementation = createDrivers();
  ({ controls } = implementation);
  ({ fileStore } = implementation.drivers);
  uri = fileStore.getDocumentUri('images/deep/map.jpg');
  otherUri = fileStore.getCacheUri('staging/map.jpg');
}

describe.each(DRIVER_IMPLEMENTATIONS)('%s fileStore content', (_name, createDrivers) => {
  beforeEach(() => setUpFileStore(createDrivers));

  test('text survives a write into a directory that did not exist', async () => {
    await fileStore.writeFile(uri, 'Forêt 森 🌲');
    expect(await fileStore.readText(uri)).toBe('Forêt 森 🌲');
  });

  test('a shorter write leaves nothing of the previous content', async () => {
    await fileStore.writeFile(uri, Uint8Array.of(1, 2, 3));
    await fileStore.writeFile(uri, Uint8Array.of(9));
    expect([...(await fileStore.readBytes(uri))]).toEqual([9]);
  });

  test('a name with reserved characters is listed as it was written', async () => {
    const name = 'Plot [7] 50% #2 é?.gpx';
    await fileStore.writeFile(fileStore.getCacheUri(`share/${name}`), 'x');
    const entries = await fileStore.listDirectory(fileStore.getCacheUri('share'));
    expect(entries.map((entry) => entry.name)).toEqual([name]);
  });

  test('a directory URI has no trailing slash', () => {
    expect(`${fileStore.getDocumentUri('')}/images/deep/map.jpg`).toBe(uri);
  });

  test('file info gives the size in bytes', async () => {
    await fileStore.writeFile(uri, 'abc');
    expect((await fileStore.getFileInfo(uri)).size).toBe(3);
  });

  test('file info gives the modification time in milliseconds', async () => {
    const startMs = Date.now();
    await fileStore.writeFile(uri, 'abc');
    expect((await fileStore.getFileInfo(uri)).modifiedAtMs).toBeGreaterThanOrEqual(startMs);
  });

  test.each(['images/missing.jpg', 'images/deep'])('%s has no file info', async (path) => {
    await fileStore.writeFile(uri, 'abc');
    expect(await fileStore.getFileInfo(fileStore.getDocumentUri(path))).toBeNull();
  });

  test('a listing holds the direct children only', async () => {
    await fileStore.writeFile(uri, 'abc');
    await fileStore.writeFile(fileStore.getDocumentUri('images/top.jpg'), 'ab');
    const entries = await fileStore.listDirectory(fileStore.getDocumentUri('images'));
    expect(entries.map(({ name, isDirectory, size }) => [name, isDirectory, size]).sort()).toEqual([
      ['deep', true, 0],
      ['top.jpg', false, 2],
    ]);
  });

  test('a missing directory lists as empty', async () => {
    expect(await fileStore.listDirectory(fileStore.getDocumentUri('missing'))).toEqual([]);
  });

  test.each(['readBytes', 'readText', 'openReader'])('%s rejects a missing file', async (name) => {
    await expect(fileStore[name](uri)).rejects.toThrow();
  });

  test('a reader has the size of its file', async () => {
    await fileStore.writeFile(uri, Uint8Array.of(0, 1, 2, 3, 4));
    expect((await fileStore.openReader(uri)).size).toBe(5);
  });

  test('a reader returns the bytes of each range that lie inside the file', async () => {
    await fileStore.writeFile(uri, Uint8Array.of(0, 1, 2, 3, 4));
    const reader = await fileStore.openReader(uri);
    const chunks = [await reader.read(3, 10), await reader.read(1, 2), await reader.read(5, 1)];
    expect(chunks.map((chunk) => [...chunk])).toEqual([[3, 4], [1, 2], []]);
  });

  test('a closed reader rejects', async () => {
    await fileStore.writeFile(uri, 'abc');
    const reader = await fileStore.openReader(uri);
    await reader.close();
    await expect(reader.read(0, 1)).rejects.toThrow();
  });

  test('a writer replaces the file with its chunks in order', async () => {
    await fileStore.writeFile(uri, 'previous content');
    const writer = await fileStore.openWriter(uri);
    await writer.write(Uint8Array.of(1, 2));
    await writer.write(Uint8Array.of(0, 3, 0).subarray(1, 2));
    await writer.close();
    expect([...(await fileStore.readBytes(uri))]).toEqual([1, 2, 3]);
  });
});

describe.each(DRIVER_IMPLEMENTATIONS)('%s fileStore operations', (_name, createDrivers) => {
  beforeEach(() => setUpFileStore(createDrivers));

  test('a move creates the destination directory', async () => {
    await fileStore.writeFile(otherUri, 'abc');
    await fileStore.moveFile(otherUri, uri);
    expect(await fileStore.readText(uri)).toBe('abc');
  });

  test('a move overwrites the destination', async () => {
    await fileStore.writeFile(otherUri, 'new');
    await fileStore.writeFile(uri, 'old');
    await fileStore.moveFile(otherUri, uri);
    expect(await fileStore.readText(uri)).toBe('new');
  });

  test('a move removes the source', async () => {
    await fileStore.writeFile(otherUri, 'abc');
    await fileStore.moveFile(otherUri, uri);
    expect(await fileStore.getFileInfo(otherUri)).toBeNull();
  });

  test('moving a missing file leaves the destination intact', async () => {
    await fileStore.writeFile(uri, 'kept');
    await expect(fileStore.moveFile(otherUri, uri)).rejects.toThrow();
    expect(await fileStore.readText(uri)).toBe('kept');
  });

  test('removing a directory keeps a sibling that has its name as a prefix', async () => {
    const siblingUri = fileStore.getDocumentUri('images2/map.jpg');
    await Promise.all([uri, siblingUri].map((fileUri) => fileStore.writeFile(fileUri, 'abc')));
    await fileStore.remove(fileStore.getDocumentUri('images'));
    const entries = await fileStore.listDirectory(fileStore.getDocumentUri(''));
    expect(entries.map((entry) => entry.name)).toEqual(['images2']);
  });

  test('removing a missing file resolves', async () => {
    await expect(fileStore.remove(uri)).resolves.toBeUndefined();
  });

  test('the free space is reported in bytes', async () => {
    controls.setFreeByteCount(2);
    expect(await fileStore.getFreeByteCount()).toBe(2);
  });

  test('a write larger than the free space rejects', async () => {
    controls.setFreeByteCount(2);
    await expect(fileStore.writeFile(uri, 'abc')).rejects.toThrow('No space left');
  });
});
