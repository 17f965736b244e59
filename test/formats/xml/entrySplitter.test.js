import fc from 'fast-check';

import { createEntrySplitter } from '../../../formats/xml/entrySplitter.js';

function splitChunks(...chunks) {
  const splitter = createEntrySplitter({
    entryName: 'wpt',
    omittedNames: ['logs'],
    attributelessNames: ['cache'],
  });
  return [
    ...chunks.flatMap((chunk) => [...splitter.split(chunk, false)]),
    ...splitter.split('', true),
  ];
}

test('yields prefixed, plain and empty entries', () => {
  expect(splitChunks('<gpx><g:wpt>a</g:wpt> <wpt lat="1"/><wptExtension/></gpx>')).toEqual([
    '<g:wpt>a</g:wpt>',
    '<wpt lat="1"/>',
  ]);
});

test('an element of the same name in another namespace stays inside its entry', () => {
  const markup = '<wpt><x:wpt lat="1"/><x:wpt>a</x:wpt></wpt>';
  expect(splitChunks(markup)).toEqual([markup]);
});

test('cuts an omitted element, whatever it holds', () => {
  expect(splitChunks('<wpt>a<x:logs id="1"><br><![CDATA[</logs>]]></x:logs>b</wpt>')).toEqual([
    '<wpt>ab</wpt>',
  ]);
});

test('cuts the attributes of an element in attributelessNames', () => {
  expect(splitChunks('<wpt a="1"><x:cache id="1">b</x:cache></wpt>')).toEqual([
    '<wpt a="1"><x:cache>b</x:cache></wpt>',
  ]);
});

test('ignores entries inside a comment', () => {
  expect(splitChunks('<!-- <wpt>a</wpt><wpt>b</wpt> --><wpt>c</wpt>')).toEqual(['<wpt>c</wpt>']);
});

test('keeps a CDATA section that quotes entries inside its own entry', () => {
  const markup = '<wpt><![CDATA[<wpt>a</wpt><wpt>b</wpt>]]></wpt>';
  expect(splitChunks(markup)).toEqual([markup]);
});

test('gives the same entries wherever the chunks end', () => {
  const fragment = fc.constantFrom(
    ...['<wpt a="1">', '</wpt>', '<wpt/>', '<logs>', '</logs>', '<![CDATA[', ']]>', '<!--', '-->'],
    ...['text', '<name>', '</name>', '<', '>', '<wp', '<x:wpt>', '</x:wpt>'],
  );
  const property = fc.property(
    fc.array(fragment, { maxLength: 30, size: 'max' }),
    fc.integer({ min: 1, max: 20 }),
    (fragments, chunkLength) => {
      const text = fragments.join('');
      const chunks = text.match(new RegExp(`.{1,${chunkLength}}`, 'g')) ?? [];
      expect(splitChunks(...chunks)).toEqual(splitChunks(text));
    },
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
});
