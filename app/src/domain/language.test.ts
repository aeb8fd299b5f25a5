import { pickLanguage } from './language';

describe('pickLanguage', () => {
  it.each([
    [['de-AT'], 'de'],
    [['pt-BR'], 'pt'],
    [['zh-HK'], 'zh-Hant'],
    [['fi-FI'], 'en'],
    [['fi-FI', 'sv-FI'], 'sv'],
    [[], 'en'],
  ])('maps %j to %s', (localeTags, expectedLanguage) => {
    expect(pickLanguage(localeTags)).toBe(expectedLanguage);
  });
});
