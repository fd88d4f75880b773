import * as en from './en';
import * as id from './id';
import { setLanguage, t } from './index';

/** Returns "path: placeholders" for each message. The plural forms of a message count as one. */
function listSignatures(node, path = '') {
  const isPlural = typeof node === 'object' && 'one' in node && 'other' in node;
  const message = isPlural ? node.other : node;
  if (typeof message === 'string') {
    return [`${path}: ${[...new Set(message.match(/%\{\w+\}/g))].sort()}`];
  }
  return Object.entries(node).flatMap(([key, child]) => listSignatures(child, `${path}.${key}`));
}

test('both languages have the same keys and placeholders', () => {
  expect(listSignatures(id).sort()).toEqual(listSignatures(en).sort());
});

test('no error code is defined by two features', () => {
  const codes = Object.values(en).flatMap((feature) => Object.keys(feature.errors ?? {}));

  expect(codes).toEqual([...new Set(codes)]);
});

test('a language other than English selects Indonesian', () => {
  setLanguage('jv');

  expect(t('common.save')).toBe('Simpan');
});

test('a parameter with replacement patterns is inserted literally', () => {
  setLanguage('en');

  expect(t('common.clear', { label: "$& $' <b>" })).toBe("Clear $& $' <b>");
});
