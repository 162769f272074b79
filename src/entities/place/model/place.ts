import type {Coordinates} from '@domain/geo';
import type {Language} from '@domain/user';

export type PlaceCategory =
  | 'airport'
  | 'club'
  | 'district'
  | 'education'
  | 'food'
  | 'hospital'
  | 'hotel'
  | 'landmark'
  | 'museum'
  | 'park'
  | 'shopping'
  | 'square'
  | 'station'
  | 'street'
  | 'worship';

export type LocalizedName = Record<Language, string>;

export interface Place extends Coordinates {
  id: string;
  name: LocalizedName;
  /** For a place that is itself a district, its city or the nearest other district. */
  district: LocalizedName;
  category: PlaceCategory;
}
