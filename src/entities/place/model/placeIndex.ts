import MiniSearch, {type SearchResult} from 'minisearch';
import type {Coordinates} from '@domain/geo';
import {estimateDistanceMeters, findNearest} from './nearest';
import type {Place} from './place';
import {createIndexTerms, createSearchTerms} from './searchTerms';

const MAX_RESULT_COUNT = 20;
const MAX_QUERY_LENGTH = 100;
const MAX_NEAREST_PLACE_METERS = 3000;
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
  /** Returns null when no place is within `MAX_NEAREST_PLACE_METERS` of `position`. */
  findNearestPlace(position: Coordinates): Place | null;
}

interface PlaceDocument {
  id: string;
  place: Place;
  /** The normalized name in each language, with a space before each term. */
  phrases: string[];
}

type PlaceMatch = SearchResult & PlaceDocument;

function joinTerms(terms: string[]): string {
  return ` ${terms.join(' ')}`;
}

/** Lower is better: the whole name, the start of it, a part of it, then any other match. */
function calculateMatchRank(phrases: string[], queryPhrase: string): number {
  if (phrases.includes(queryPhrase)) {
    return 0;
  }
  if (phrases.some(phrase => phrase.startsWith(queryPhrase))) {
    return 1;
  }
  return phrases.some(phrase => phrase.includes(queryPhrase)) ? 2 : 3;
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

function rankMatches(
  results: SearchResult[],
  origin: Coordinates,
  getQueryPhrase: (result: SearchResult) => string,
): Place[] {
  return (results as PlaceMatch[])
    .map(match => ({
      place: match.place,
      rank: calculateMatchRank(match.phrases, getQueryPhrase(match)),
      distance: estimateDistanceMeters(origin, match.place),
    }))
    .sort((a, b) => a.rank - b.rank || a.distance - b.distance)
    .slice(0, MAX_RESULT_COUNT)
    .map(({place}) => place);
}

export function createPlaceIndex(places: Place[]): PlaceIndex {
  const miniSearch = new MiniSearch<PlaceDocument & {text: string}>({
    fields: ['text'],
    storeFields: ['place', 'phrases'],
    tokenize: createIndexTerms,
    searchOptions: {
      combineWith: 'AND',
      prefix: true,
      tokenize: text => text.split(' '),
    },
  });
  miniSearch.addAll(
    places.map(place => {
      const names = Object.values(place.name);
      return {
        id: place.id,
        place,
        phrases: names.map(name => joinTerms(createSearchTerms(name))),
        text: [...names, ...Object.values(place.district)].join(' '),
      };
    }),
  );

  return {
    searchPlaces(query, origin) {
      const terms = createSearchTerms(query.slice(0, MAX_QUERY_LENGTH));
      const results = miniSearch.search(terms.join(' '));
      if (results.length > 0) {
        const queryPhrase = joinTerms(terms);
        return rankMatches(results, origin, () => queryPhrase);
      }
      const fuzzyResults = miniSearch.search(
        terms.filter(isRequiredTerm).join(' '),
        {fuzzy: getMaxEditDistance},
      );
      // `result.terms` are the indexed terms that matched, that is, the corrected query.
      return rankMatches(fuzzyResults, origin, result =>
        joinTerms(result.terms),
      );
    },
    findNearestPlace(position) {
      const place = findNearest(places, position);
      return place &&
        estimateDistanceMeters(position, place) <= MAX_NEAREST_PLACE_METERS
        ? place
        : null;
    },
  };
}
