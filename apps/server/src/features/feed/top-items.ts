/** Returns the `limit` items with the highest scores, highest first. */
export function listTopItems<Item>(items: Item[], getScore: (item: Item) => number, limit: number): Item[] {
  // Sorting a typed array is several times faster than sorting with a comparator, so it finds the cutoff.
  const minScore = new Float64Array(items.map(getScore)).sort().at(-limit) ?? -Infinity;
  return items
    .filter((item) => getScore(item) >= minScore)
    .sort((first, second) => getScore(second) - getScore(first))
    .slice(0, limit);
}
