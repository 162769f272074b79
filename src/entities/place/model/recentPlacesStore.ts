import type {Coordinates} from '@domain/geo';
import {createUserStore} from '@/shared/lib/userStore';

const MAX_RECENT_PLACE_COUNT = 8;

export interface RecentPlace extends Coordinates {
  address: string;
}

/** Newest first. */
export const useRecentPlacesStore = createUserStore<{places: RecentPlace[]}>(
  'recentPlaces',
  {places: []},
);

/** Replaces an earlier entry with the same `address`. */
export function addRecentPlace({address, lat, lng}: RecentPlace): void {
  useRecentPlacesStore.setState(({places}) => ({
    places: [
      {address, lat, lng},
      ...places.filter(place => place.address !== address),
    ].slice(0, MAX_RECENT_PLACE_COUNT),
  }));
}
