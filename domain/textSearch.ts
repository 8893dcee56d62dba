/** Lower case without accents, with every run of other characters as one space. */
export function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/œ/g, 'oe')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/** Normalises each item's text once. The returned function finds items with every query word. */
export function createTextSearch<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
): (query: string) => Item[] {
  const index = items.map((item) => ({ item, text: normalizeText(getText(item)) }));
  return (query) => {
    const words = normalizeText(query).split(' ');
    return index
      .filter(({ text }) => words.every((word) => text.includes(word)))
      .map(({ item }) => item);
  };
}

/** A copy of `items` in alphabetical order, ignoring case and accents. */
export function sortByText<Item>(items: readonly Item[], getText: (item: Item) => string): Item[] {
  return items
    .map((item) => ({ item, text: normalizeText(getText(item)) }))
    .sort((first, second) => Number(first.text > second.text) - Number(first.text < second.text))
    .map(({ item }) => item);
}
