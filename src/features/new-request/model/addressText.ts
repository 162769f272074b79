import type {Coordinates} from '@domain/geo';
import type {Language} from '@domain/user';
import type {Place} from '@/entities/place/model/place';
import {findNearestPlace} from '@/entities/place/model/placeSearch';
import {i18n} from '@/shared/i18n/i18n';

export function formatPlaceAddress(place: Place, language: Language): string {
  return i18n.t('stopEditor.placeAddress', {
    name: place.name[language],
    district: place.district[language],
  });
}

export function formatNearAddress(
  position: Coordinates,
  language: Language,
): string {
  const place = findNearestPlace(position);
  return place
    ? i18n.t('stopEditor.nearAddress', {
        address: formatPlaceAddress(place, language),
      })
    : i18n.t('stopEditor.pinAddress');
}

/** False for a blank `address` and for one that this module generates at `position`. */
export function isCustomAddress(
  address: string,
  position: Coordinates,
  language: Language,
): boolean {
  const place = findNearestPlace(position);
  return ![
    '',
    formatNearAddress(position, language),
    place && formatPlaceAddress(place, language),
  ].includes(address.trim());
}
