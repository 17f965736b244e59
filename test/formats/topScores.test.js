import fc from 'fast-check';

import { createTopScores } from '../../formats/topScores.js';

test('keeps the same items as a stable sort by descending score', () => {
  const scoreLists = fc.array(fc.integer({ min: -5, max: 5 }), { maxLength: 40 });
  fc.assert(
    fc.property(scoreLists, fc.integer({ min: 1, max: 10 }), (scores, limit) => {
      const topScores = createTopScores(limit);
      scores.forEach((score, index) => topScores.addItem(index, score));
      const expected = [...scores.keys()].sort((a, b) => scores[b] - scores[a]).slice(0, limit);
      expect(topScores.listItems()).toEqual(expected);
    }),
    { seed: 1 },
  );
});
