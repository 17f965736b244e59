import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { createSeededRandom } from '../../../dev/seededRandom.js';
import { createByteSource } from '../../../formats/byteSource.js';
import { CancellationError } from '../../../formats/taskControl.js';
import { computeCrc32 } from '../../../formats/zip/crc32.js';
import { computeZipSize } from '../../../formats/zip/createZipWriter.js';
import { decodeEntryName } from '../../../formats/zip/entryName.js';
import { openZip } from '../../../formats/zip/openZip.js';
import { patchCentralHeader, writeZip } from '../../support/zipFiles.js';

const FIELD_OFFSETS = { flagsAndMethod: 8, crc32: 16, compressedSize: 20, size: 24 };
const TEXT = strToU8('The quick brown fox. '.repeat(100));

async function readAllEntries(bytes, options) {
  const zip = await openZip(createByteSource(bytes));
  const files = {};
  for (const entry of zip.entries) {
    files[entry.name] = await zip.readEntry(entry, { maxSize: 10_000_000, ...options });
  }
  return files;
}

function generateBytes(length, distinctValueCount) {
  const generateRandom = createSeededRandom(1);
  return Uint8Array.from({ length }, () => generateRandom() * distinctValueCount);
}

test('computeCrc32 gives the check value of the CRC-32 catalogue', async () => {
  expect(await computeCrc32(createByteSource(strToU8('123456789')))).toBe(0xcbf43926);
});

describe('the writer', () => {
  const files = { 'a.txt': TEXT, empty: new Uint8Array(0), 'd/b.bin': generateBytes(300_000, 256) };

  test('passes unzip -t', async () => {
    const directory = mkdtempSync(join(tmpdir(), 'groundsheet-'));
    const path = join(directory, 'test.zip');
    writeFileSync(path, await writeZip(files));
    const output = execFileSync('unzip', ['-t', path], { encoding: 'utf8' });
    rmSync(directory, { recursive: true });
    expect(output).toContain('No errors detected');
  });

  test('writes exactly the size that computeZipSize predicts', async () => {
    const entries = Object.entries(files).map(([name, { length }]) => ({ name, size: length }));
    expect(await writeZip(files)).toHaveLength(computeZipSize(entries));
  });

  test.each([
    ['fflate', unzipSync],
    ['openZip', readAllEntries],
  ])('writes any files so that %s reads them back', async (_, readZip) => {
    const arbitraryName = fc.stringMatching(/^[a-zé山]{1,9}\.bin$/);
    const arbitraryFiles = fc.dictionary(arbitraryName, fc.uint8Array(), { noNullPrototype: true });
    await fc.assert(
      fc.asyncProperty(arbitraryFiles, async (anyFiles) => {
        expect(await readZip(await writeZip(anyFiles))).toEqual(anyFiles);
      }),
      { seed: 1, numRuns: 40 },
    );
  });
});

describe('the reader', () => {
  test.each([4, 256])('inflates many chunks of data with %d byte values', async (valueCount) => {
    const content = generateBytes(700_000, valueCount);
    const { large } = await readAllEntries(zipSync({ large: content }));
    expect(Buffer.compare(large, content)).toBe(0);
  });

  test('reads a stored entry that is itself a zip', async () => {
    const files = { 'inner.zip': await writeZip({ a: TEXT }), after: TEXT };
    expect(await readAllEntries(await writeZip(files))).toEqual(files);
  });

  test('reads ZIP64 records', async () => {
    // Written by Info-ZIP 3.0: printf hello > a.txt; zip -X -fz out.zip a.txt
    const base64 =
      'UEsDBC0AAAAAAEIuKl6GphA2//////////8FABQAYS50eHQBABAABQAAAAAAAAAFAAAAAAAAAGhlbGxvUEsBAh4D' +
      'LQAAAAAAQi4qXoamEDYFAAAA/////wUADAAAAAAAAQAAAKSBAAAAAGEudHh0AQAIAAUAAAAAAAAAUEsGBiwAAAAA' +
      'AAAAHgMtAAAAAAAAAAAAAQAAAAAAAAABAAAAAAAAAD8AAAAAAAAAPAAAAAAAAABQSwYHAAAAAHsAAAAAAAAAAQAA' +
      'AFBLBQYAAAAAAQABAD8AAAD/////AAA=';
    const files = await readAllEntries(new Uint8Array(Buffer.from(base64, 'base64')));
    expect(strFromU8(files['a.txt'])).toBe('hello');
  });

  test('reads past bytes that follow the end record', async () => {
    const bytes = Uint8Array.from([...zipSync({ a: TEXT }), ...new Uint8Array(500)]);
    expect(await readAllEntries(bytes)).toEqual({ a: TEXT });
  });

  test('leaves out directories and desktop metadata', async () => {
    const names = ['d/', 'd/a.gpx', '__MACOSX/d/._a.gpx', 'd/._a.gpx', 'd/.DS_Store', 'Thumbs.db'];
    const bytes = await writeZip(Object.fromEntries(names.map((name) => [name, TEXT])));
    expect(Object.keys(await readAllEntries(bytes))).toEqual(['d/a.gpx']);
  });

  test.each([
    ['code page 437', [0x47, 0x72, 0x94, 0xe1, 0x65], 'Größe'],
    ['unflagged UTF-8', strToU8('Größe'), 'Größe'],
    ['backslashes', strToU8('.\\images\\a.png'), 'images/a.png'],
  ])('decodes a name in %s', (_, bytes, expectedName) => {
    expect(decodeEntryName(Uint8Array.from(bytes))).toBe(expectedName);
  });

  test('stops when cancelled', async () => {
    const controller = new AbortController();
    controller.abort();
    const result = readAllEntries(zipSync({ a: TEXT }), { signal: controller.signal });
    await expect(result).rejects.toThrow(CancellationError);
  });
});

describe('a refusal', () => {
  const zipBytes = zipSync({ 'a.txt': TEXT });

  test.each([
    ['a wrong checksum', 'crc32', 1, 'corruptZip'],
    ['more data than declared', 'size', 100, 'corruptZip'],
    ['less data than declared', 'size', TEXT.length + 1, 'corruptZip'],
    ['a size that DEFLATE cannot reach', 'size', 4e9, 'implausibleSize'],
    ['an entry larger than the file', 'compressedSize', 1e9, 'implausibleSize'],
    ['encryption', 'flagsAndMethod', 0x80001, 'encryptedZip'],
    ['bzip2', 'flagsAndMethod', 0xc0000, 'unsupportedCompression'],
  ])('names %s', async (_, field, value, code) => {
    const bytes = patchCentralHeader(zipBytes, 'a.txt', FIELD_OFFSETS[field], value);
    await expect(readAllEntries(bytes)).rejects.toMatchObject({ code });
  });

  test('names a truncated file', async () => {
    await expect(readAllEntries(zipBytes.slice(0, -30))).rejects.toMatchObject({
      code: 'truncatedZip',
    });
  });

  test('names an entry over maxSize', async () => {
    await expect(readAllEntries(zipBytes, { maxSize: 100 })).rejects.toMatchObject({
      code: 'zipTooLarge',
    });
  });
});
