import { listTileSources } from '../../../map/services/tileSources.js';

const USER_TEMPLATE = 'https://mine.example/{z}/{x}/{y}?key=secret';
const BUILD_TEMPLATE = 'https://publisher.example/{z}/{x}/{y}';

const BUILD_VARIABLES = {
  EXPO_PUBLIC_TERRAIN_TILE_URL: BUILD_TEMPLATE,
  EXPO_PUBLIC_TERRAIN_TILE_ATTRIBUTION: '© Publisher',
  EXPO_PUBLIC_TERRAIN_TILE_MAX_ZOOM: '20',
};

beforeAll(() => Object.assign(process.env, BUILD_VARIABLES));
afterAll(() => Object.keys(BUILD_VARIABLES).forEach((name) => delete process.env[name]));

test('build variables replace a default source', () => {
  expect(listTileSources('terrain')).toEqual([
    { template: BUILD_TEMPLATE, maxNativeZoom: 20, credits: [{ text: '© Publisher' }] },
  ]);
});

test("a user's template replaces the build's", () => {
  expect(listTileSources('terrain', { terrain: USER_TEMPLATE })).toMatchObject([
    { template: USER_TEMPLATE },
  ]);
});

test("a user's template is credited by its host name alone", () => {
  const [source] = listTileSources('terrain', { terrain: USER_TEMPLATE });
  expect(source.credits).toEqual([{ text: 'Tiles from mine.example' }]);
});

test("hybrid blends the road tiles over the user's satellite tiles", () => {
  expect(listTileSources('hybrid', { satellite: USER_TEMPLATE })).toMatchObject([
    { template: USER_TEMPLATE },
    { template: 'https://tile.openstreetmap.org/{z}/{x}/{y}.png', isBlended: true },
  ]);
});
