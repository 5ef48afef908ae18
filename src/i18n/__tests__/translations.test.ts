import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { en } from '../translations/en';
import { es } from '../translations/es';

function flattenTranslations(translations, prefix = '') {
  return Object.entries(translations).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[`${prefix}${key}`, value]]
      : flattenTranslations(value, `${prefix}${key}.`),
  );
}

function listPlaceholdersByKey(translations) {
  return Object.fromEntries(
    flattenTranslations(translations).map(([key, text]) => [
      key,
      [...new Set(text.match(/(?<={{)\w+/g))].sort(),
    ]),
  );
}

function readSourceText() {
  const sourceDirectory = path.resolve(__dirname, '../..');
  return readdirSync(sourceDirectory, { recursive: true })
    .filter((file) => /\.tsx?$/.test(file) && !/__tests__|translations/.test(file))
    .map((file) => readFileSync(path.join(sourceDirectory, file), 'utf8'))
    .join('\n');
}

test('Spanish has the same keys and placeholders as English', () => {
  expect(listPlaceholdersByKey(es)).toEqual(listPlaceholdersByKey(en));
});

test('the source uses every key, literally or through a template prefix', () => {
  const sourceText = readSourceText();
  const templatePrefixes = sourceText.match(/(?<=`)[\w.]+\.(?=\$\{)/g);

  const unusedKeys = flattenTranslations(en)
    .map(([key]) => key.replace(/_(zero|one|other)$/, ''))
    .filter((key) => !sourceText.includes(`'${key}'`) && !sourceText.includes(`"${key}"`))
    .filter((key) => !templatePrefixes.some((prefix) => key.startsWith(prefix)));

  expect(unusedKeys).toEqual([]);
});
