import type {Coordinates} from '@domain/geo';
import {createUserStore} from '@/shared/lib/userStore';

export interface RecentPlace extends Coordinates {
  address: string;
}

/** Newest first. */
export const useRecentPlacesStore = createUserStore<{places: RecentPlace[]}>(
  'recentPlaces',
  {places: []},
);
