import SearchX from 'lucide-react-native/icons/search-x';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Coordinates} from '@domain/geo';
import {searchPlaces} from '@/entities/place/model/placeSearch';
import {PlaceRow} from '@/entities/place/ui/PlaceRow';
import {getMappedPosition} from '@/entities/position/model/mappedPosition';
import {useLanguage} from '@/shared/i18n/useLanguage';
import {Card} from '@/shared/ui/Card';
import {IconTile} from '@/shared/ui/Icon';
import {ListRow} from '@/shared/ui/ListRow';
import {formatPlaceAddress} from '../model/addressText';
import type {SelectPosition} from '../model/usePinPicker';

interface PlaceResultsProps {
  query: string;
  origin: Coordinates;
  onSelect: SelectPosition;
}

export function PlaceResults({
  query,
  origin,
  onSelect,
}: PlaceResultsProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const [userPosition] = useState(getMappedPosition);
  const places = searchPlaces(query, userPosition ?? origin);

  return (
    <Card>
      {places.map(place => (
        <PlaceRow
          key={place.id}
          place={place}
          userPosition={userPosition}
          onPress={() => onSelect(place, formatPlaceAddress(place, language))}
        />
      ))}
      {places.length === 0 && (
        <ListRow
          leading={<IconTile icon={SearchX} />}
          title={t('stopEditor.noResultsTitle')}
          subtitle={t('stopEditor.noResultsBody')}
        />
      )}
    </Card>
  );
}
