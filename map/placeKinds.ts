import type {PlaceCategory} from '@/entities/place/model/place';

/** The Protomaps `kind` values of each category. The overview map's tiles use the first one. */
export const KINDS_BY_CATEGORY: Record<PlaceCategory, [string, ...string[]]> = {
  airport: ['aerodrome'],
  club: ['sports_centre', 'stadium', 'golf_course', 'fitness_centre'],
  district: ['neighbourhood', 'macrohood', 'locality'],
  education: ['university', 'college', 'school', 'library'],
  food: ['restaurant', 'cafe', 'fast_food', 'bakery'],
  hospital: ['hospital', 'clinic', 'pharmacy'],
  hotel: ['hotel', 'hostel'],
  landmark: ['attraction', 'cinema', 'theatre', 'townhall', 'post_office'],
  museum: ['museum'],
  park: ['park', 'garden', 'zoo'],
  shopping: ['mall', 'marketplace', 'supermarket', 'department_store'],
  square: ['square'],
  station: ['station', 'bus_station', 'ferry_terminal'],
  street: ['minor_road', 'major_road', 'highway'],
  worship: ['place_of_worship'],
};

export function findCategory(kind: string): PlaceCategory | undefined {
  const categories = Object.keys(KINDS_BY_CATEGORY) as PlaceCategory[];
  return categories.find(category =>
    KINDS_BY_CATEGORY[category].includes(kind),
  );
}
