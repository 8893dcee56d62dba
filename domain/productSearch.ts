import type { ApplicationMethod, ProductResponse } from '@/store/api/generated/publicApi';

import { getElementSymbol, PRIMARY_NUTRIENTS } from './nutrients';
import { formatGrade, getNutrientPercent } from './productGrade';
import { normalizeText, sortByText } from './textSearch';

const APPLICATION_METHODS: readonly ApplicationMethod[] = ['soil', 'foliar', 'fertigation', 'seed'];

/** A term of up to this length may be a chemical symbol: `P` must not find potassium. */
const MAX_SYMBOL_LENGTH = 2;
/** A run of numbers, such as a grade, or else one word. */
const TERM_PATTERN = /\d+(?: \d+)*(?= |$)|\S+/g;

export interface ProductGroup {
  method: ApplicationMethod;
  products: ProductResponse[];
}

export type ProductSearch = (query: string) => ProductGroup[];

interface IndexEntry {
  product: ProductResponse;
  /** Name, line, grade and formulas, with a space before every word. */
  keywords: string;
  /** `keywords` and the names of the nutrients. */
  fullText: string;
}

function buildEntry(
  product: ProductResponse,
  getNutrientName: (code: string) => string,
): IndexEntry {
  const { name, line, composition } = product;
  const codes = composition.map(({ nutrient }) => nutrient);
  const grade = formatGrade(composition, 'en');
  const isNpk = PRIMARY_NUTRIENTS.every((code) => getNutrientPercent(composition, code) > 0);
  const formulas = [
    grade.replace(' ', ''),
    isNpk ? 'npk' : '',
    ...codes,
    ...codes.map(getElementSymbol),
  ];
  // The separator keeps the numbers of adjacent fields from matching as one grade.
  const keywords = [name, line, grade, formulas.join(' ')]
    .map((field) => ` ${normalizeText(field)}`)
    .join(' |');
  return {
    product,
    keywords,
    fullText: `${keywords} ${normalizeText(codes.map(getNutrientName).join(' '))}`,
  };
}

function createTermMatcher(term: string): (entry: IndexEntry) => boolean {
  const wordPrefix = ` ${term}`;
  return term.length <= MAX_SYMBOL_LENGTH || /^\d/.test(term)
    ? ({ keywords }) => keywords.includes(wordPrefix)
    : ({ fullText }) => fullText.includes(term);
}

/**
 * Sorts, groups and indexes `products` once. The returned function gives the non-empty groups of
 * products that match every term of a query by name, line, grade or nutrient.
 */
export function createProductSearch(
  products: readonly ProductResponse[],
  getNutrientName: (code: string) => string,
): ProductSearch {
  const entries = sortByText(products, ({ name }) => name).map((product) =>
    buildEntry(product, getNutrientName),
  );
  const index = APPLICATION_METHODS.map((method) => ({
    method,
    entries: entries.filter(({ product }) => product.applicationMethod === method),
  }));

  return (query) => {
    const terms = new Set(normalizeText(query).match(TERM_PATTERN));
    const matchers = [...terms].map(createTermMatcher);
    return index
      .map((group) => ({
        method: group.method,
        products: group.entries
          .filter((entry) => matchers.every((matches) => matches(entry)))
          .map(({ product }) => product),
      }))
      .filter((group) => group.products.length > 0);
  };
}
