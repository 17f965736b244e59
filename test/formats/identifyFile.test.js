import { strToU8, zipSync } from 'fflate';

import { createByteSource } from '../../formats/byteSource.js';
import { identifyFile } from '../../formats/identifyFile.js';
import { createKmz, formatKml } from '../support/kmzFixtures.js';

const GPX_BYTES = strToU8('<?xml version="1.0"?><!-- %PDF- --><gpx version="1.1"></gpx>');

test.each([
  ['a JPEG', 'image', new Uint8Array([0xff, 0xd8, 0xff, 0xe0])],
  ['a PDF after a mail header', 'pdf', strToU8('X-Mailer: a\r\n\r\n%PDF-1.7')],
  ['a GPX', 'waypoints', GPX_BYTES],
  ['a LOC', 'waypoints', strToU8('\ufeff<loc version="1.0"></loc>')],
  ['a zipped pocket query', 'waypoints', zipSync({ '123.gpx': GPX_BYTES })],
  ['a KML', 'kml', strToU8(formatKml(''))],
  ['a KMZ', 'kmz', createKmz('')],
])('%s is identified as %s', async (_, kind, bytes) => {
  expect(await identifyFile(createByteSource(bytes))).toBe(kind);
});

test.each([
  ['an empty file', new Uint8Array(0)],
  ['a web page', strToU8('<!doctype html><html></html>')],
  ['a zip of other files', zipSync({ 'notes.txt': strToU8('a') })],
])('%s is unsupported', async (_, bytes) => {
  await expect(identifyFile(createByteSource(bytes))).rejects.toThrow('Unsupported file');
});
