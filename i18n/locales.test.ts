import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';
import { pt } from './locales/pt';

function flatten(node, prefix = '') {
  if (typeof node === 'string') return [[prefix, node]];
  return Object.entries(node).flatMap(([key, child]) => flatten(child, `${prefix}.${key}`));
}

function listKeys(locale) {
  return flatten(locale)
    .map(([key]) => key)
    .sort();
}

function mapPlaceholders(locale) {
  return Object.fromEntries(
    flatten(locale).map(([key, text]) => [key, new Set(text.match(/{{\w+/g))]),
  );
}

describe.each(Object.entries({ es, pt, fr }))('%s', (_language, locale) => {
  test('has the same keys as English', () => {
    expect(listKeys(locale)).toEqual(listKeys(en));
  });

  test('has the same placeholders as English', () => {
    expect(mapPlaceholders(locale)).toEqual(mapPlaceholders(en));
  });
});
