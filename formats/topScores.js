/** Keeps the `limit` highest-scoring items, in one pass. Of equal scores the earlier item wins. */
export function createTopScores(limit) {
  const entries = [];
  return {
    addItem(item, score) {
      let index = entries.length;
      while (index > 0 && entries[index - 1].score < score) index -= 1;
      if (index === limit) return;
      entries.splice(index, 0, { item, score });
      if (entries.length > limit) entries.pop();
    },
    listItems: () => entries.map((entry) => entry.item),
  };
}
