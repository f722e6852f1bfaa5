import { flattenObject, uniq } from 'es-toolkit';
import { RESOURCES } from '../../locales/i18n.js';

const PLURAL_SUFFIX_PATTERN = /_(one|other)$/;
const englishTexts = flattenObject(RESOURCES.en);
const chineseTexts = flattenObject(RESOURCES['zh-TW']);

function listPlaceholders(text) {
  return uniq(String(text).match(/{{\w+/g) ?? []).sort();
}

test('Chinese has exactly the English keys, without plural suffixes', () => {
  const expectedKeys = uniq(Object.keys(englishTexts).map((key) => key.replace(PLURAL_SUFFIX_PATTERN, '')));

  expect(Object.keys(chineseTexts).sort()).toEqual(expectedKeys.sort());
});

test('both languages use the same placeholders for each key', () => {
  const mismatchedKeys = Object.keys(chineseTexts).filter((key) => {
    const englishText = englishTexts[key] ?? englishTexts[`${key}_other`];
    return listPlaceholders(englishText).join() !== listPlaceholders(chineseTexts[key]).join();
  });

  expect(mismatchedKeys).toEqual([]);
});

test('each error code is defined in one namespace', () => {
  const errorCodes = Object.values(RESOURCES.en).flatMap(({ errors = {} }) => Object.keys(errors));

  expect(errorCodes).toEqual(uniq(errorCodes));
});
