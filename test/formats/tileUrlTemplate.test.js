import {
  createTileUrl,
  getTileHostName,
  validateTileUrlTemplate,
} from '../../formats/tileUrlTemplate.js';

const TEMPLATE = 'https://tiles.example/{z}/{x}/{y}.png?key=AbC';

test.each([
  TEMPLATE,
  `  ${TEMPLATE}\n`,
  'Https://tiles.example/{Z}/{X}/{Y}.png?key=AbC',
  'https://tiles.example/%7Bz%7D/%7bx%7d/%7By%7D.png?key=AbC',
  'https://tiles.example/${z}/${x}/${y}.png?key=AbC',
  'https://tiles.example/{zoom}/{x}/{y}.png?key=AbC',
])('reads %j as the clean template', (text) => {
  expect(validateTileUrlTemplate(text)).toEqual({ template: TEMPLATE });
});

test.each([
  ['', 'must start with https://'],
  ['file:///{z}/{x}/{y}', 'must start with https://'],
  ['http://tiles.example/{z}/{x}/{y}', 'unencrypted'],
  ['https:///{z}/{x}/{y}', 'server name'],
  ['https://tiles.example/{z}/{x} /{y}', 'spaces'],
  ['https://tiles.example/12/{x}/7.png', 'must contain {z}, {y}'],
  ['https://tiles.example/{z}/{x}/{y}?key={apikey}', 'Replace {apikey}'],
  ['https://tiles.example/{z}/{x}/{y', 'Replace {'],
  [`${TEMPLATE}${'a'.repeat(2000)}`, 'too long'],
])('names the cause of refusal %#', (text, cause) => {
  expect(validateTileUrlTemplate(text)).toEqual({ error: expect.stringContaining(cause) });
});

test('substitutes a subdomain, a southern row origin and a resolution suffix', () => {
  const { template } = validateTileUrlTemplate('https://{s}.tiles.example/{z}/{x}/{-y}{r}.png');
  expect(createTileUrl(template, { z: 3, x: 2, y: 1 })).toBe('https://a.tiles.example/3/2/6.png');
});

test('the host name holds no credentials', () => {
  expect(getTileHostName('https://ann:secret@{s}.tiles.example:8443/{z}/{x}/{y}?key=1')).toBe(
    'tiles.example',
  );
});
