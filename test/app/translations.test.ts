import {i18n} from '@/shared/i18n/i18n';
import {RESOURCES} from '@/shared/i18n/locales';

function flattenTexts(section, prefix = '') {
  return Object.entries(section).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenTexts(value, `${prefix}${key}.`),
  );
}

/** The singular and dual forms spell their number out, so only `_other` is compared. */
function getPlaceholdersByKey(language) {
  const texts = flattenTexts(RESOURCES[language].translation).filter(
    ([key]) => !/_(zero|one|two|few|many)$/.test(key),
  );
  return Object.fromEntries(
    texts.map(([key, text]) => [key, new Set(text.match(/{{\w+}}/g))]),
  );
}

it('has the same keys and placeholders in Arabic and English', () => {
  expect(getPlaceholdersByKey('ar')).toEqual(getPlaceholdersByKey('en'));
});

it('shows digits as 0–9 in Arabic', () => {
  expect(
    flattenTexts(RESOURCES.ar.translation).filter(([, text]) =>
      /[٠-٩]/.test(text),
    ),
  ).toEqual([]);
});

it.each([
  [1, 'دقيقة'],
  [2, 'دقيقتين'],
  [6, '6 دقايق'],
  [11, '11 دقيقة'],
])('uses the Arabic plural form for %i minutes', (count, expectedText) => {
  expect(i18n.t('common.minutes', {count, lng: 'ar'})).toBe(expectedText);
});
