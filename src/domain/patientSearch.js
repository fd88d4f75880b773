import Fuse from 'fuse.js';

import { memoizeByObject } from './memoizeByObject';
import { removeSeparators } from './parsing';

/** A shorter query word would match across unrelated words, as "ani" does in "Dian Irma". */
const MIN_COMPOUND_LENGTH = 6;
const MIN_FUZZY_LENGTH = 4;
const MAX_FUZZY_LENGTH_DIFFERENCE = 3;
/** About one wrong letter in four. */
const FUSE_OPTIONS = { threshold: 0.3, distance: 20, shouldSort: false };

/** Returns `text` in lower case, without accents and punctuation: "Nur'aini" is "nuraini". */
export function normalizeSearchText(text) {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/['`\u2018\u2019\u0300-\u036f]/g, '')
    .replace(/[\s.,/()-]+/g, ' ')
    .trim();
}

/** Returns the searched forms of a caseload entry. `name` has a space before each word. */
export const getSearchItem = memoizeByObject((entry) => {
  const { patient } = entry.episode;
  const name = normalizeSearchText(patient.name);
  const words = name.split(' ');
  return { entry, nik: patient.nik, name: ` ${name}`, words, compoundName: words.join('') };
});

const getSearchItems = memoizeByObject((entries) => entries.map(getSearchItem));

function filterByWord(items, word) {
  return word.length < MIN_COMPOUND_LENGTH
    ? items.filter((item) => item.name.includes(word))
    : items.filter((item) => item.compoundName.includes(word));
}

function searchNames(items, query) {
  const words = normalizeSearchText(query).split(' ');
  const wordStart = ` ${words[0]}`;
  const prefixMatches = [];
  const infixMatches = [];
  words.reduce(filterByWord, items).forEach(({ name, entry }) => {
    (name.includes(wordStart) ? prefixMatches : infixMatches).push(entry);
  });
  return prefixMatches.concat(infixMatches);
}

/**
 * Returns the `entries` whose NIK contains the digits of `query`, or whose name
 * contains each of its words. Matches at the start of a word come first, in their given order.
 */
export function searchPatients(entries, query) {
  const items = getSearchItems(entries);
  const digits = removeSeparators(query);
  return /^\d+$/.test(digits)
    ? items.filter(({ nik }) => nik.includes(digits)).map(({ entry }) => entry)
    : searchNames(items, query);
}

/** Fuse reads the distinct words of about that length, which are far fewer than the names. */
function findSimilarWords(items, queryWord) {
  if (queryWord.length < MIN_FUZZY_LENGTH) return new Set();
  const candidates = Array.from(new Set(items.flatMap(({ words }) => words))).filter(
    (word) => Math.abs(word.length - queryWord.length) <= MAX_FUZZY_LENGTH_DIFFERENCE,
  );
  return new Set(new Fuse(candidates, FUSE_OPTIONS).search(queryWord).map(({ item }) => item));
}

function filterBySimilarWord(items, queryWord) {
  const exactMatches = new Set(filterByWord(items, queryWord));
  const similarWords = findSimilarWords(items, queryWord);
  return items.filter(
    (item) => exactMatches.has(item) || item.words.some((word) => similarWords.has(word)),
  );
}

/**
 * Returns the entries whose name is spelt nearly as `query` and that `searchPatients` misses.
 * A query with a digit has none, because a similar NIK is another woman's. Debounce the calls.
 */
export function searchSimilarNames(entries, query) {
  if (/\d/.test(query)) return [];
  const items = getSearchItems(entries);
  const exactMatches = new Set(searchNames(items, query));
  return normalizeSearchText(query)
    .split(' ')
    .reduce(filterBySimilarWord, items)
    .map(({ entry }) => entry)
    .filter((entry) => !exactMatches.has(entry));
}
