import { CancellationError } from '../../../formats/taskControl.js';
import { computeDistance } from '../../../geodesy/greatCircle.js';
import gazetteerFile from '../../../map/generated/gazetteer.json';
import { createGeocoder } from '../../../map/services/geocoder.js';

const DALLAS = { lat: 32.78, lon: -96.8 };
const PARIS_TEXAS_OUTSKIRTS = { lat: 33.7, lon: -95.6 };

const geocoder = createGeocoder();

async function findFirstPlaceText(text, options) {
  const [place] = await geocoder.search(text, options);
  return `${place.name}; ${place.region}`;
}

describe('the bundled gazetteer', () => {
  const kinds = gazetteerFile.categoryIndexes
    .split('\n')
    .map((index) => gazetteerFile.categories[index].kind);

  test('holds at least 49,000 towns', () => {
    expect(kinds.filter((kind) => kind === 'town').length).toBeGreaterThanOrEqual(49_000);
  });

  test('holds at least 300 well-known places', () => {
    expect(kinds.filter((kind) => kind !== 'town').length).toBeGreaterThanOrEqual(300);
  });

  test.each([
    ['Sydney', { lat: -33.87, lon: 151.21 }],
    ['Quito', { lat: -0.23, lon: -78.52 }],
    ['Matterhorn', { lat: 45.976, lon: 7.658 }],
  ])('puts %s within 2 km of its published position', async (name, expected) => {
    const [place] = await geocoder.search(name);
    expect(computeDistance(place, expected)).toBeLessThan(2000);
  });
});

describe('matching', () => {
  test.each([
    ['case', 'lONDON', 'London; England, United Kingdom'],
    ['a missing accent', 'zurich', 'Zürich; Switzerland'],
    ['an added accent', 'Bérlin', 'Berlin; Germany'],
    ['a letter with a stroke', 'lodz', 'Łódź; Poland'],
    ['a missing hyphen', 'stratford upon avon', 'Stratford-upon-Avon; England, United Kingdom'],
    ['a missing apostrophe', 'giants causeway', "Giant's Causeway; United Kingdom"],
    ['an abbreviation in the name', 'saint louis', 'St. Louis; Missouri, United States'],
    ['an abbreviation in the query', 'Mt. Fuji', 'Mount Fuji; Japan'],
    ['a local name', 'München', 'Munich; Germany'],
    ['an unfinished word', 'yosem', 'Yosemite National Park; United States'],
    ['a later word alone', 'everest', 'Everest Base Camp; Nepal'],
    ['a country after the name', 'London, Canada', 'London; Ontario, Canada'],
    ['a state code after the name', 'springfield il', 'Springfield; Illinois, United States'],
  ])('allows %s', async (_, text, expected) => {
    expect(await findFirstPlaceText(text)).toBe(expected);
  });

  test.each(['', ' ', 'a', '.*', '| |', 'qqqzzz'])('finds nothing for "%s"', async (text) => {
    expect(await geocoder.search(text)).toEqual([]);
  });
});

describe('ranking', () => {
  test('prefers the larger of two distant towns of one name', async () => {
    expect(await findFirstPlaceText('Paris', { origin: { lat: 40.7, lon: -74 } })).toBe(
      'Paris; France',
    );
  });

  test('prefers a smaller town of the same name that is nearby', async () => {
    expect(await findFirstPlaceText('Paris', { origin: PARIS_TEXAS_OUTSKIRTS })).toBe(
      'Paris; Texas, United States',
    );
  });

  test('prefers the whole name to a larger town that contains it', async () => {
    expect(await findFirstPlaceText('York')).toBe('York; England, United Kingdom');
  });

  test('returns at most 20 places', async () => {
    expect(await geocoder.search('san', { origin: DALLAS })).toHaveLength(20);
  });
});

describe('loading', () => {
  test('loads nothing before the first search', () => {
    const loadGazetteerFile = jest.fn();
    createGeocoder({ loadGazetteerFile });
    expect(loadGazetteerFile).not.toHaveBeenCalled();
  });

  test('loads once for concurrent searches', async () => {
    const loadGazetteerFile = jest.fn().mockResolvedValue(gazetteerFile);
    const lazyGeocoder = createGeocoder({ loadGazetteerFile });
    await Promise.all([lazyGeocoder.search('Oslo'), lazyGeocoder.search('Lima')]);
    expect(loadGazetteerFile).toHaveBeenCalledTimes(1);
  });

  test('loads again after a failure', async () => {
    const loadGazetteerFile = jest
      .fn()
      .mockRejectedValueOnce(new Error('Unreadable file.'))
      .mockResolvedValue(gazetteerFile);
    const lazyGeocoder = createGeocoder({ loadGazetteerFile });
    await expect(lazyGeocoder.search('Oslo')).rejects.toThrow('Unreadable file.');
    expect((await lazyGeocoder.search('Oslo'))[0].region).toBe('Norway');
  });

  test('stops when its signal aborts', async () => {
    const controller = new AbortController();
    controller.abort();
    await expect(geocoder.search('san', { signal: controller.signal })).rejects.toThrow(
      CancellationError,
    );
  });
});
