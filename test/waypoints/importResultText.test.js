import { describeImportResult } from '../../waypoints/services/importResultText.js';

function listLines(fields) {
  const { title, details } = describeImportResult({
    importedCount: 1200,
    skippedCount: 0,
    skipCounts: {},
    ...fields,
  });
  return [title, ...details.map(({ text }) => text)];
}

test('reports the counts of updates and duplicates', () => {
  expect(listLines({ updatedCount: 4, duplicateCount: 1 })).toEqual([
    '1,200 imported, 0 skipped',
    '4 of those were updates',
    '1 of those was already saved',
  ]);
});

test('gives each reason for skipping', () => {
  expect(listLines({ skippedCount: 3, skipCounts: { malformed: 1, unknownPosition: 2 } })).toEqual([
    '1,200 imported, 3 skipped',
    '1 skipped: damaged or incomplete',
    '2 skipped: position not known yet (0, 0)',
  ]);
});

test.each([
  [{ isTruncated: true }, /ends early/],
  [{ garbledCount: 2 }, /letters in 2 waypoints could not be read/],
])('names the problem of %j', (fields, expected) => {
  expect(listLines(fields)[1]).toMatch(expected);
});
