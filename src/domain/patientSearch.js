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

/** Returns the forms of the patient's name that are searched. `text` has a space before each word. */
export const getSearchName = memoizeByObject(({ name }) => {
  const text = normalizeSearchText(name);
  const words = text.split(' ');
  return { words, text: ` ${text}`, compoundText: words.join('') };
});

function containsWord({ text, compoundText }, word) {
  return text.includes(word) || (word.length >= MIN_COMPOUND_LENGTH && compoundText.includes(word));
}

function searchNames(entries, query) {
  const words = normalizeSearchText(query).split(' ');
  const wordStart = ` ${words[0]}`;
  const matches = words.reduce(
    (candidates, word) =>
      candidates.filter(({ episode }) => containsWord(getSearchName(episode.patient), word)),
    entries,
  );
  const prefixMatches = [];
  const infixMatches = [];
  matches.forEach((entry) => {
    const isPrefix = getSearchName(entry.episode.patient).text.includes(wordStart);
    (isPrefix ? prefixMatches : infixMatches).push(entry);
  });
  return prefixMatches.concat(infixMatches);
}

/**
 * Returns the `entries` whose NIK contains the digits of `query`, or whose name contains each of
 * its words. Matches at the start of a word come first; otherwise the order is kept.
 */
export function searchPatients(entries, query) {
  const digits = removeSeparators(query);
  return /^\d+$/.test(digits)
    ? entries.filter(({ episode }) => episode.patient.nik.includes(digits))
    : searchNames(entries, query);
}

/** Fuse reads the distinct words of about that length, which are far fewer than the names. */
function findSimilarWords(entries, queryWord) {
  if (queryWord.length < MIN_FUZZY_LENGTH) return new Set();
  const words = new Set(entries.flatMap(({ episode }) => getSearchName(episode.patient).words));
  const candidates = Array.from(words).filter(
    (word) => Math.abs(word.length - queryWord.length) <= MAX_FUZZY_LENGTH_DIFFERENCE,
  );
  return new Set(new Fuse(candidates, FUSE_OPTIONS).search(queryWord).map(({ item }) => item));
}

function filterBySimilarWord(entries, queryWord) {
  const similarWords = findSimilarWords(entries, queryWord);
  return entries.filter(({ episode }) => {
    const name = getSearchName(episode.patient);
    return containsWord(name, queryWord) || name.words.some((word) => similarWords.has(word));
  });
}

/**
 * Returns the `entries` whose name is spelt nearly as `query` and that `searchPatients` misses.
 * A query with a digit has none, because a similar NIK is another woman's. Debounce the calls.
 */
export function searchSimilarNames(entries, query) {
  if (/\d/.test(query)) return [];
  const exactMatches = new Set(searchNames(entries, query));
  const words = normalizeSearchText(query).split(' ');
  return words.reduce(filterBySimilarWord, entries).filter((entry) => !exactMatches.has(entry));
}
