import { strToU8 } from 'fflate';

import { createByteSource } from '../../../formats/byteSource.js';
import { readKmz } from '../../../formats/kml/readKmz.js';
import { measureCornerErrorM } from '../../support/cornerErrors.js';
import { createKmz, formatBoxOverlay, formatKml } from '../../support/kmzFixtures.js';

const BOX_CORNERS = [
  [47.01, 10],
  [47.01, 10.02],
  [47, 10.02],
  [47, 10],
];
const REGION = '<Region><Lod><minLodPixels>128</minLodPixels></Lod></Region>';

function readContent(content, files) {
  return readKmz(createByteSource(createKmz(content, files)));
}

async function expectOneOverlay(content, expectedCorners, toleranceM = 0.01) {
  const { overlays } = await readContent(content);
  expect(overlays).toHaveLength(1);
  const errorM = measureCornerErrorM(overlays[0].georeference.corners, expectedCorners);
  expect(errorM).toBeLessThan(toleranceM);
  return overlays[0];
}

describe('position', () => {
  test('a LatLonBox gives the four corners', async () => {
    await expectOneOverlay(formatBoxOverlay(), BOX_CORNERS);
  });

  test('a rotation of 90° moves the top edge to the west, keeping ground lengths', async () => {
    const box = { north: 60.01, south: 59.99, east: 10.04, west: 9.96, rotation: 90 };
    await expectOneOverlay(formatBoxOverlay(box), [
      [59.98, 9.98],
      [60.02, 9.98],
      [60.02, 10.02],
      [59.98, 10.02],
    ]);
  });

  test('the rotation of KML 2.0, outside the box, applies', async () => {
    const content = formatBoxOverlay({ rotation: '', markup: '<rotation>180</rotation>' });
    await expectOneOverlay(content, [...BOX_CORNERS.slice(2), ...BOX_CORNERS.slice(0, 2)]);
  });

  test('a LatLonBox can cross the antimeridian', async () => {
    await expectOneOverlay(formatBoxOverlay({ west: 179.99, east: -179.99 }), [
      [47.01, 179.99],
      [47.01, -179.99],
    ]);
  });

  test('decimal commas give the same box', async () => {
    await expectOneOverlay(formatBoxOverlay({ north: '47,01', east: '10,02' }), BOX_CORNERS);
  });

  test.each([
    '10,47 10.02,47 10.02,47.01 10,47.01',
    '\n 10, 47, 0\n 10.02, 47, 0\n 10.02, 47.01, 0\n 10, 47.01, 0\n',
    '10,47 10.02,47 10.02,47.01 10,47.01 10,47',
  ])('a LatLonQuad starts at the bottom left: %j', async (coordinates) => {
    const content = `<GroundOverlay><Icon><href>map.png</href></Icon>
      <gx:LatLonQuad><coordinates>${coordinates}</coordinates></gx:LatLonQuad></GroundOverlay>`;
    await expectOneOverlay(content, BOX_CORNERS);
  });
});

describe('tiles', () => {
  const westTile = { east: 10.015 };
  const eastTile = { west: 10.015 };

  test('adjacent tiles become one overlay', async () => {
    const content = [westTile, eastTile].map(formatBoxOverlay).join('');
    const { tiles } = await expectOneOverlay(content, BOX_CORNERS);
    const spans = tiles.map(({ region }) =>
      [region.x, region.width].map((value) => value.toFixed(6)),
    );
    expect(spans.sort()).toEqual([
      ['0.000000', '0.750000'],
      ['0.750000', '0.250000'],
    ]);
  });

  test('rotated tiles become one rotated overlay', async () => {
    const content = [
      { north: 0, south: -0.01, east: 0.005, west: -0.005, rotation: 90 },
      { north: 0.01, south: 0, east: 0.005, west: -0.005, rotation: 90 },
    ];
    await expectOneOverlay(content.map(formatBoxOverlay).join(''), [
      [-0.01, -0.005],
      [0.01, -0.005],
      [0.01, 0.005],
    ]);
  });

  test('a coarse level that finer tiles cover is left out', async () => {
    const content = [{}, westTile, eastTile].map(formatBoxOverlay).join('');
    expect((await expectOneOverlay(content, BOX_CORNERS)).tiles).toHaveLength(2);
  });

  test('a pyramid with an omitted fine tile still uses its finest level', async () => {
    const content = [{}, westTile].map((box) => formatBoxOverlay({ ...box, markup: REGION }));
    await expectOneOverlay(content.join(''), [BOX_CORNERS[0], [47.01, 10.015]]);
  });

  test.each([
    ['an inset on top of a map', { east: 10.005, north: 47.005 }],
    ['two floors of one building', {}],
    ['maps of different areas', { west: 11, east: 11.02 }],
  ])('separate overlays are kept for %s', async (_, secondBox) => {
    const { overlays } = await readContent([{}, secondBox].map(formatBoxOverlay).join(''));
    expect(overlays.map(({ tiles }) => tiles.length)).toEqual([1, 1]);
  });
});

describe('images', () => {
  test.each(['files/My Map.png', 'files\\my map.PNG', './files/My%20Map.png'])(
    'the href %s finds its entry',
    async (href) => {
      const files = { 'files/My Map.png': new Uint8Array([7]) };
      const { overlays } = await readContent(formatBoxOverlay({ href }), files);
      expect([...(await overlays[0].tiles[0].readBytes())]).toEqual([7]);
    },
  );

  test('an href is relative to its own linked document', async () => {
    const files = { '1/0/0.kml': formatKml(formatBoxOverlay({ href: '0.png' })), '1/0/0.png': 'a' };
    expect((await readContent('', files)).overlays).toHaveLength(1);
  });

  test('an overlay with a web image becomes a warning beside a usable one', async () => {
    const boxes = [{}, { href: 'https://example.com/a.png' }];
    const { warnings } = await readContent(boxes.map(formatBoxOverlay).join(''));
    expect(warnings).toEqual(['Part of this file was left out. The map image is a web link.']);
  });
});

describe('malformed markup', () => {
  const DAMAGE_WARNING = 'Part of this file was left out. The KML in this file is damaged.';

  /** Overlays with different `west` values lie apart. */
  const formatNamedOverlay = (name, west) =>
    formatBoxOverlay({ west, east: west + 0.02, markup: `<name>${name}</name>` });
  const readBetweenIntactOverlays = (markup) =>
    readContent(`${formatNamedOverlay('A', 11)}${markup}${formatNamedOverlay('C', 12)}`);

  describe.each([
    ['an unclosed child', formatBoxOverlay({ markup: '<name>B' })],
    ['an unclosed child that is not read', formatBoxOverlay({ markup: '<altitude>0' })],
    ['an unclosed description', formatBoxOverlay({ markup: '<description>B' })],
    ['stray end tags', formatBoxOverlay({ markup: '</name></name></name>' })],
    ['a stray end tag before its rotation', formatBoxOverlay({ west: '10</west>', rotation: 30 })],
    ['a misspelt start tag', formatBoxOverlay().replace('<GroundOverlay>', '<GroundOverlya>')],
  ])('in an overlay with %s', (_, markup) => {
    test('leaves its siblings readable', async () => {
      const { overlays } = await readBetweenIntactOverlays(markup);
      expect(overlays.map(({ name }) => name)).toEqual(['A', 'C']);
    });

    test('gives a warning', async () => {
      expect((await readBetweenIntactOverlays(markup)).warnings).toEqual([DAMAGE_WARNING]);
    });
  });

  test('that hides an intact overlay gives a warning', async () => {
    const { warnings } = await readBetweenIntactOverlays('<Folder><name>B');
    expect(warnings).toEqual([DAMAGE_WARNING]);
  });

  test.each([
    ['the only overlay', formatBoxOverlay({ markup: '<name>B' })],
    ['the end tag of an overlay', formatBoxOverlay().replace('</GroundOverlay>', '')],
  ])('in %s is refused as damaged', async (_, content) => {
    await expect(readContent(content)).rejects.toMatchObject({ code: 'damagedKml' });
  });

  test.each([
    ['HTML in a description', formatBoxOverlay({ markup: '<description>A<br>B</description>' })],
    ['an overlay in a comment', `<!-- ${formatBoxOverlay()} -->${formatBoxOverlay()}`],
    [
      'a tour that animates an overlay',
      `${formatBoxOverlay()}<gx:Tour><Update><Change><GroundOverlay targetId="a"/></Change></Update></gx:Tour>`,
    ],
    ['an id attribute', formatBoxOverlay().replace('<GroundOverlay>', '<GroundOverlay id="a">')],
    ['a namespace prefix', formatBoxOverlay().replaceAll('GroundOverlay', 'k:GroundOverlay')],
  ])('is not reported for %s', async (_, content) => {
    expect((await readContent(content)).warnings).toEqual([]);
  });
});

test('a GroundOverlay can be the root element', async () => {
  const files = { 'doc.kml': formatBoxOverlay(), 'map.png': 'image' };
  expect((await readContent('', files)).overlays).toHaveLength(1);
});

test.each([
  ['<name>North loop</name>', 'North loop'],
  ['<name>map</name>', 'Valley'],
  ['', 'Valley'],
])('the name for %j is %s', async (markup, name) => {
  expect((await readContent(formatBoxOverlay({ markup }))).overlays[0].name).toBe(name);
});

test.each([
  ['remoteImage', formatBoxOverlay({ href: 'http://example.com/map.png' })],
  ['missingKmzImage', formatBoxOverlay({ href: 'other.png' })],
  ['invalidGeoreference', formatBoxOverlay({ north: 'abc' })],
  ['invalidGeoreference', formatBoxOverlay({ north: 46 })],
  ['noGroundOverlay', '<Placemark><name>Gate</name></Placemark>'],
  ['kmzTooLarge', formatBoxOverlay().repeat(5001)],
  ['kmzTooLarge', '<Folder/>'.repeat(200_001)],
])('an unusable file is refused as %s', async (code, content) => {
  await expect(readContent(content)).rejects.toMatchObject({ code });
});

test('a stack of images is refused before every pair is compared', async () => {
  await expect(readContent(formatBoxOverlay().repeat(700))).rejects.toMatchObject({
    detail: expect.stringMatching(/on top of each other/),
  });
});

test('a bare KML is refused because its image is elsewhere', async () => {
  const byteSource = createByteSource(strToU8(formatKml(formatBoxOverlay())));
  await expect(readKmz(byteSource)).rejects.toMatchObject({ code: 'missingKmzImage' });
});
