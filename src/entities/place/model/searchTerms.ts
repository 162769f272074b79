import {normalizeDigits} from '@domain/input/digits';

/** Latin accents, Arabic vowel marks, the hamza and madda that NFD splits off, and tatweel. */
const DIACRITIC_PATTERN = /[\u0300-\u036F]|[\u064B-\u065F]|\u0670|\u0640/g;
const APOSTROPHE_PATTERN = /['`‘’ʻʼʾʿء]/g;
const SEPARATOR_PATTERN = /[^a-z0-9\u0621-\u06D3]+/;
const ARTICLE_PREFIX_PATTERN = /^(el|al|ال)/;

function splitWords(text: string): string[] {
  return normalizeDigits(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(DIACRITIC_PATTERN, '')
    .replace(APOSTROPHE_PATTERN, '')
    .replace(/عبد(?=ال)/g, 'عبد ')
    .replace(/\babd[eu]l/g, 'abd ')
    .split(SEPARATOR_PATTERN)
    .filter(word => word !== '');
}

/** Maps interchangeable spellings to one: ة/ه, ى/ي, Qasr/Kasr, Mohandessin/Mohandeseen. */
function normalizeSpelling(word: string): string {
  return word
    .replace(/ة/g, 'ه')
    .replace(/ى/g, 'ي')
    .replace(/q/g, 'k')
    .replace(/[ey]/g, 'i')
    .replace(/o/g, 'u')
    .replace(/([a-z])\1+/g, '$1');
}

function stripArticle(word: string): string {
  return word.replace(ARTICLE_PREFIX_PATTERN, '');
}

/**
 * Returns normalized terms without definite articles. A text of only an article gives one empty
 * term, which is a prefix of every name.
 */
export function createSearchTerms(text: string): string[] {
  const terms = splitWords(text).map(stripArticle).map(normalizeSpelling);
  return terms.length === 1 ? terms : terms.filter(term => term !== '');
}
