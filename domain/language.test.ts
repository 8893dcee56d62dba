import { findSupportedLanguage, selectTranslation } from './language';

test('text is shown in the chosen language', () => {
  expect(selectTranslation({ en: 'Olive', pt: 'Olival' }, 'pt')).toBe('Olival');
});

test.each([{ en: 'Olive' }, { en: 'Olive', fr: '' }])('%j falls back to English', (languageMap) => {
  expect(selectTranslation(languageMap, 'fr')).toBe('Olive');
});

test('the first supported device language is used', () => {
  expect(findSupportedLanguage(['ca', 'es', 'en'])).toBe('es');
});
