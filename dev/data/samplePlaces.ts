import type {Coordinates} from '@domain/geo';
import type {Language} from '@domain/user';

export interface SamplePlace {
  position: Coordinates;
  address: Record<Language, string>;
}

/** All but `heliopolis` lie within 5 km of each other. */
export const SAMPLE_PLACES = {
  downtown: {
    position: {lat: 30.0476, lng: 31.2385},
    address: {
      en: 'Talaat Harb Square, Downtown',
      ar: 'ميدان طلعت حرب، وسط البلد',
    },
  },
  zamalek: {
    position: {lat: 30.0605, lng: 31.2213},
    address: {en: '26th of July Street, Zamalek', ar: 'شارع 26 يوليو، الزمالك'},
  },
  gardenCity: {
    position: {lat: 30.0365, lng: 31.2335},
    address: {
      en: 'Qasr El Eini Street, Garden City',
      ar: 'شارع القصر العيني، جاردن سيتي',
    },
  },
  dokki: {
    position: {lat: 30.0384, lng: 31.2122},
    address: {en: 'Tahrir Street, Dokki', ar: 'شارع التحرير، الدقي'},
  },
  mohandessin: {
    position: {lat: 30.0555, lng: 31.2015},
    address: {
      en: 'Gameat El Dewal Street, Mohandessin',
      ar: 'شارع جامعة الدول، المهندسين',
    },
  },
  heliopolis: {
    position: {lat: 30.0906, lng: 31.3227},
    address: {en: 'Baghdad Street, Heliopolis', ar: 'شارع بغداد، مصر الجديدة'},
  },
} satisfies Record<string, SamplePlace>;

export type SamplePlaceName = keyof typeof SAMPLE_PLACES;

/** Tahrir Square. */
export const DEFAULT_POSITION: Coordinates = {lat: 30.0444, lng: 31.2357};
