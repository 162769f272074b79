import MiniSearch from 'minisearch';
import type {Coordinates} from '@domain/geo';
import {estimateDistanceMeters} from './nearest';
import type {Place} from './place';
import {createSearchTerms} from './searchTerms';

const MAX_RESULT_COUNT = 20;
const MAX_QUERY_LENGTH = 100;
/** A shorter prefix matches so many places that filtering them is faster than scoring them. */
const MIN_INDEXED_PREFIX_LENGTH = 3;
const MIN_FUZZY_TERM_LENGTH = 4;
const MIN_TWO_EDIT_TERM_LENGTH = 6;
/** Words of an address that the name of a place may lack. */
const OPTIONAL_TERMS = new Set(
  createSearchTerms(
    'street st road rd square midan station شارع ش طريق ميدان محطة',
  ),
);

export interface PlaceIndex {
  /** Returns the best matches first, and the nearest to `origin` first among equal matches. */
  searchPlaces(query: string, origin: Coordinates): Place[];
}

interface PlaceDocument {
  id: number;
  place: Place;
  /** The name's terms in each language, from `joinTerms`. */
  names: string[];
  /** Two-word names such as "City Stars", which are also typed as one word. */
  compoundTerms: string[];
  /** All searchable terms, from `joinTerms`. */
  text: string;
}

interface PlaceMatch {
  place: Place;
  rank: number;
}

/** Surrounds every term with spaces, so that a substring can match at a word boundary. */
function joinTerms(terms: string[]): string {
  return ` ${terms.join(' ')} `;
}

function hasPrefixes(text: string, prefixes: string[]): boolean {
  return prefixes.every(prefix => text.includes(` ${prefix}`));
}

function createDocument(place: Place, id: number): PlaceDocument {
  const nameTerms = Object.values(place.name).map(createSearchTerms);
  const districtTerms = Object.values(place.district).flatMap(
    createSearchTerms,
  );
  const compoundTerms = nameTerms
    .filter(terms => terms.length === 2)
    .map(terms => terms.join(''));
  return {
    id,
    place,
    names: nameTerms.map(joinTerms),
    compoundTerms,
    text: joinTerms([...nameTerms.flat(), ...compoundTerms, ...districtTerms]),
  };
}

/** The returned function ranks a document by the first condition that one of its names meets. */
function createRanker(terms: string[]): (entry: PlaceDocument) => PlaceMatch {
  const phrase = joinTerms(terms);
  const partialPhrase = phrase.trimEnd();
  const conditions: ((name: string) => boolean)[] = [
    name => name === phrase,
    name => name.startsWith(phrase),
    name => name.startsWith(partialPhrase),
    name => hasPrefixes(name, terms),
    () => true,
  ];
  return ({place, names}) => ({
    place,
    rank: conditions.findIndex(condition => names.some(condition)),
  });
}

function getMaxEditDistance(term: string): number | false {
  if (term.length < MIN_FUZZY_TERM_LENGTH) {
    return false;
  }
  return term.length < MIN_TWO_EDIT_TERM_LENGTH ? 1 : 2;
}

function isRequiredTerm(term: string): boolean {
  return !OPTIONAL_TERMS.has(term) && !/^\d+$/.test(term);
}

/** Keeps a short sorted list, because one letter can match thousands of places. */
function selectBestPlaces(matches: PlaceMatch[], origin: Coordinates): Place[] {
  const bestMatches: (PlaceMatch & {distance: number})[] = [];
  for (const {place, rank} of matches) {
    const distance = estimateDistanceMeters(origin, place);
    const index =
      1 +
      bestMatches.findLastIndex(
        other => (other.rank - rank || other.distance - distance) <= 0,
      );
    if (index < MAX_RESULT_COUNT) {
      bestMatches.splice(index, 0, {place, rank, distance});
      bestMatches.splice(MAX_RESULT_COUNT);
    }
  }
  return bestMatches.map(({place}) => place);
}

export function createPlaceIndex(places: Place[]): PlaceIndex {
  const documents = places.map(createDocument);
  const miniSearch = new MiniSearch<PlaceDocument>({
    fields: ['text'],
    searchOptions: {combineWith: 'AND', prefix: true},
  });
  miniSearch.addAll(documents);

  function findPrefixMatches(terms: string[]): PlaceMatch[] {
    const selectiveTerm = terms.find(
      term => term.length >= MIN_INDEXED_PREFIX_LENGTH && isRequiredTerm(term),
    );
    const candidates = selectiveTerm
      ? miniSearch.search(selectiveTerm).flatMap(({id}) => documents[id] ?? [])
      : documents;
    return candidates
      .filter(({text}) => hasPrefixes(text, terms))
      .map(createRanker(terms));
  }

  function findFuzzyMatches(terms: string[]): PlaceMatch[] {
    return miniSearch
      .search(terms.filter(isRequiredTerm).join(' '), {
        fuzzy: getMaxEditDistance,
      })
      .flatMap(({id, terms: correctedTerms}) => {
        const entry = documents[id];
        return entry
          ? createRanker(
              correctedTerms.filter(
                term => !entry.compoundTerms.includes(term),
              ),
            )(entry)
          : [];
      });
  }

  return {
    searchPlaces(query, origin) {
      const terms = createSearchTerms(query.slice(0, MAX_QUERY_LENGTH));
      if (terms.length === 0) {
        return [];
      }
      const matches = findPrefixMatches(terms);
      return selectBestPlaces(
        matches.length > 0 ? matches : findFuzzyMatches(terms),
        origin,
      );
    },
  };
}
