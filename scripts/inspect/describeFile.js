import { verifyArchive } from '../../formats/archive.js';
import { readGeoPdfPages } from '../../formats/geopdf/readGeoPdf.js';
import { identifyFile } from '../../formats/identifyFile.js';
import { readKmz } from '../../formats/kml/readKmz.js';
import { readWaypointFile } from '../../formats/waypoints/readWaypointFile.js';

async function describeWaypoints(byteSource) {
  const { waypoints, skippedCount } = await readWaypointFile(byteSource);
  return { waypoints, skippedCount };
}

async function describeKmz(byteSource, fileStem) {
  const { overlays } = await readKmz(byteSource);
  // Reading an image verifies its checksum.
  for (const tile of overlays.flatMap(({ tiles }) => tiles)) await tile.readBytes();
  return {
    overlays: overlays.map(({ name, georeference }) => ({
      name: name || fileStem,
      pdfPage: null,
      corners: georeference.corners,
    })),
  };
}

async function describePdf(byteSource, fileStem) {
  const georeferences = await readGeoPdfPages(await byteSource.read(0, byteSource.size));
  return {
    overlays: georeferences.flatMap((georeference, index) =>
      georeference ? { name: fileStem, pdfPage: index + 1, corners: georeference.corners } : [],
    ),
  };
}

const DESCRIBERS = {
  waypoints: describeWaypoints,
  kmz: describeKmz,
  kml: describeKmz,
  pdf: describePdf,
  image: () => ({ overlays: [] }),
  backup: verifyArchive,
  overlayPackage: verifyArchive,
};

export async function describeFile(byteSource, fileStem) {
  return DESCRIBERS[await identifyFile(byteSource)](byteSource, fileStem);
}
