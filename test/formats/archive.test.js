import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';

import { identifyArchive, readArchive, verifyArchive } from '../../formats/archive.js';
import { createByteSource } from '../../formats/byteSource.js';
import { RefusalError } from '../../formats/RefusalError.js';
import { openZip } from '../../formats/zip/openZip.js';
import { createArchiveBytes } from '../support/archiveBytes.js';
import { createFullRecordSet } from '../support/fullRecordSet.js';
import { createWaypoints } from '../support/records.js';
import { editArchive } from '../support/zipFiles.js';
import { getMutationOptions } from '../support/mutationOptions.js';

const records = createFullRecordSet();
const openZipBytes = (bytes) => openZip(createByteSource(bytes));

let backupBytes;
beforeAll(async () => {
  backupBytes = await createArchiveBytes(records);
});

test.each([
  [{ version: 1, kind: 'backup', overlays: [{}] }, 'backup'],
  [{ version: 1, overlays: [{}], waypoints: [], settings: {} }, 'backup'],
  [{ version: 1, overlays: [{}] }, 'overlayPackage'],
  [{ version: 9 }, 'backup'],
  [{ name: 'A browser extension', version: '1.0' }, null],
  [null, null],
])('the manifest %j identifies %s', async (manifest, expectedKind) => {
  const zip = await openZipBytes(zipSync({ 'manifest.json': strToU8(JSON.stringify(manifest)) }));
  expect(await identifyArchive(zip)).toBe(expectedKind);
});

test('verifyArchive counts the overlays and waypoints', async () => {
  expect(await verifyArchive(createByteSource(backupBytes))).toEqual({
    overlayCount: 2,
    waypointCount: 5,
  });
});

test('an overlay package carries the crop, the extra points and their accuracies', async () => {
  const { controlPoints } = records;
  const [overlay] = records.overlays;
  const bytes = await createArchiveBytes({ overlays: [overlay], controlPoints }, 'overlayPackage');
  expect(await readArchive(await openZipBytes(bytes))).toMatchObject({
    kind: 'overlayPackage',
    records: { overlays: [{ cropPolygon: overlay.cropPolygon }], controlPoints, waypoints: [] },
  });
});

test('a manifest of several megabytes keeps its multi-byte text', async () => {
  const waypoints = createWaypoints(450, () => ({ note: '山🌲é'.repeat(600) }));
  const zip = await openZipBytes(await createArchiveBytes({ waypoints }));
  expect((await readArchive(zip)).records.waypoints).toEqual(waypoints);
});

test('a refusal names the record and its field', async () => {
  const bytes = editArchive(backupBytes, ({ manifest }) => delete manifest.waypoints[2].lon);
  await expect(verifyArchive(createByteSource(bytes))).rejects.toMatchObject({
    detail: 'Waypoint 3 has an invalid "lon".',
  });
});

describe('a mutated archive', () => {
  // Resolves to the verified content, or to null for a named refusal.
  async function readArchiveOrNull(bytes) {
    try {
      const zip = await openZipBytes(bytes);
      const archive = await readArchive(zip);
      const images = [];
      for (const { entry } of archive.images) {
        images.push(await zip.readEntry(entry, { maxSize: 1e6 }));
      }
      return { records: archive.records, images };
    } catch (error) {
      if (error instanceof RefusalError) return null;
      throw error;
    }
  }

  function overwriteBytes(bytes, offset, values) {
    const mutatedBytes = bytes.slice();
    mutatedBytes.set(values.subarray(0, bytes.length - offset), offset);
    return mutatedBytes;
  }
  const MUTATORS = [
    overwriteBytes,
    (bytes, offset, { length }) => bytes.slice().fill(0xff, offset, offset + length),
    (bytes, offset, { length }) => bytes.slice().fill(0, offset, offset + length),
    (bytes, offset) => bytes.slice(0, offset),
    (bytes, offset, values) =>
      Uint8Array.from([...bytes.slice(0, offset), ...values, ...bytes.slice(offset)]),
  ];

  test.each([
    ['stored', (bytes) => bytes],
    ['deflated', (bytes) => zipSync(unzipSync(bytes))],
  ])('of %s entries reads as the original or is refused by name', async (_, encode) => {
    const bytes = encode(backupBytes);
    const original = await readArchiveOrNull(bytes);
    expect(original?.records.waypoints).toEqual(records.waypoints);
    // The central directory is at the end, and holds most of the structure.
    const arbitraryOffset = fc.oneof(
      fc.nat(bytes.length - 1),
      fc.integer({ min: bytes.length - 300, max: bytes.length - 1 }),
    );
    const arbitraryValues = fc.uint8Array({ minLength: 1, maxLength: 8 });
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...MUTATORS),
        arbitraryOffset,
        arbitraryValues,
        async (mutate, offset, values) => {
          expect([null, original]).toContainEqual(
            await readArchiveOrNull(mutate(bytes, offset, values)),
          );
        },
      ),
      getMutationOptions(400),
    );
  });

  test('with any JSON value in any field of the manifest is read or refused by name', async () => {
    function replaceField(node, [choice, ...choices], value) {
      const keys = Object.keys(node);
      const key = keys[choice % keys.length];
      const hasChildren = typeof node[key] === 'object' && Object.keys(node[key] ?? {}).length > 0;
      if (hasChildren && choices.length > 0) replaceField(node[key], choices, value);
      else node[key] = value;
    }
    const arbitraryPath = fc.array(fc.nat(999), { minLength: 1, maxLength: 5 });
    const arbitraryValue = fc.oneof(fc.jsonValue({ maxDepth: 1 }), fc.double());
    await fc.assert(
      fc.asyncProperty(arbitraryPath, arbitraryValue, async (path, value) => {
        const bytes = editArchive(backupBytes, ({ manifest }) =>
          replaceField(manifest, path, value),
        );
        await expect(readArchiveOrNull(bytes)).resolves.toBeDefined();
      }),
      getMutationOptions(250),
    );
  });
});
