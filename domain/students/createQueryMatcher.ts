import { normalizeText } from './names';

/** Returns a predicate for whether `searchText`, a result of `normalizeText`, has every word of `query`. */
export function createQueryMatcher(query: string): (searchText: string) => boolean {
  const words = normalizeText(query).split(' ');
  return (searchText) => words.every((word) => searchText.includes(word));
}
