import Clock from 'lucide-react-native/icons/clock';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Search from 'lucide-react-native/icons/search';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {isInsideBoundingBox, type Coordinates} from '@domain/geo';
import {useRecentPlacesStore} from '@/entities/place/model/recentPlacesStore';
import {useLanguage} from '@/shared/i18n/useLanguage';
import {MAP_METADATA} from '@/shared/map/mapMetadata';
import {Card} from '@/shared/ui/Card';
import {Icon, IconTile} from '@/shared/ui/Icon';
import {ListRow} from '@/shared/ui/ListRow';
import {Screen, ScrollContent} from '@/shared/ui/Screen';
import {TextField} from '@/shared/ui/TextField';
import {formatNearAddress} from '../model/addressText';
import {useMyLocation} from '../model/useMyLocation';
import type {SelectPosition} from '../model/usePinPicker';
import {ClearButton} from './ClearButton';
import {PlaceResults} from './PlaceResults';

interface PlaceSearchProps {
  title: string;
  pinPosition: Coordinates;
  onSelect: SelectPosition;
}

function MyLocationRow({onSelect}: {onSelect: SelectPosition}): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const {status, selectMyLocation} = useMyLocation(position =>
    onSelect(position, formatNearAddress(position, language)),
  );
  return (
    <ListRow
      leading={<IconTile icon={LocateFixed} tone="info" />}
      title={t('stopEditor.myLocation')}
      subtitle={
        status !== 'available' && t(`stopEditor.locationHint.${status}`)
      }
      onPress={selectMyLocation}
    />
  );
}

function RecentPlaces({
  onSelect,
}: {
  onSelect: SelectPosition;
}): ReactElement | null {
  const {t} = useTranslation();
  const places = useRecentPlacesStore(state => state.places);
  return places.length === 0 ? null : (
    <Card title={t('stopEditor.recentPlaces')}>
      {places.map(place => (
        <ListRow
          key={place.address}
          leading={<IconTile icon={Clock} />}
          title={place.address}
          onPress={() => onSelect(place, place.address)}
        />
      ))}
    </Card>
  );
}

export function PlaceSearch({
  title,
  pinPosition,
  onSelect,
}: PlaceSearchProps): ReactElement {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const hasQuery = query.trim() !== '';
  const origin = isInsideBoundingBox(pinPosition, MAP_METADATA.bounds)
    ? pinPosition
    : MAP_METADATA.center;

  return (
    <Screen
      title={title}
      headerContent={
        <TextField
          label={t('stopEditor.search')}
          isLabelHidden
          placeholder={t('stopEditor.searchPlaceholder')}
          value={query}
          onChangeText={setQuery}
          autoFocus
          autoCorrect={false}
          enterKeyHint="search"
          leading={<Icon icon={Search} color="textSecondary" />}
          trailing={
            hasQuery && (
              <ClearButton
                label={t('stopEditor.clearSearch')}
                onPress={() => setQuery('')}
              />
            )
          }
        />
      }>
      <ScrollContent>
        {hasQuery && (
          <PlaceResults query={query} origin={origin} onSelect={onSelect} />
        )}
        <Card>
          {!hasQuery && <MyLocationRow onSelect={onSelect} />}
          <ListRow
            leading={<IconTile icon={MapPinned} tone="accent" />}
            title={t('stopEditor.chooseOnMap')}
            onPress={() => onSelect(origin)}
          />
        </Card>
        {!hasQuery && <RecentPlaces onSelect={onSelect} />}
      </ScrollContent>
    </Screen>
  );
}
