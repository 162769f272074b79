import type {LucideIcon} from 'lucide-react-native';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Building from 'lucide-react-native/icons/building';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Hospital from 'lucide-react-native/icons/hospital';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plane from 'lucide-react-native/icons/plane';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Signpost from 'lucide-react-native/icons/signpost';
import TrainFront from 'lucide-react-native/icons/train-front';
import Trees from 'lucide-react-native/icons/trees';
import Trophy from 'lucide-react-native/icons/trophy';
import Utensils from 'lucide-react-native/icons/utensils';
import type {ReactElement} from 'react';
import {calculateDistanceMeters, type Coordinates} from '@domain/geo';
import {formatDistance, joinDetails} from '@/shared/i18n/format';
import {useLanguage} from '@/shared/i18n/useLanguage';
import {IconTile} from '@/shared/ui/Icon';
import {ListRow} from '@/shared/ui/ListRow';
import type {Place, PlaceCategory} from '../model/place';

const CATEGORY_ICONS: Record<PlaceCategory, LucideIcon> = {
  airport: Plane,
  club: Trophy,
  district: Building,
  education: GraduationCap,
  food: Utensils,
  hospital: Hospital,
  hotel: BedDouble,
  landmark: Landmark,
  museum: Landmark,
  park: Trees,
  shopping: ShoppingBag,
  square: MapPin,
  station: TrainFront,
  street: Signpost,
  worship: Landmark,
};

interface PlaceRowProps {
  place: Place;
  /** Null omits the distance. */
  userPosition: Coordinates | null;
  onPress: () => void;
}

export function PlaceRow({
  place,
  userPosition,
  onPress,
}: PlaceRowProps): ReactElement {
  const language = useLanguage();
  return (
    <ListRow
      leading={<IconTile icon={CATEGORY_ICONS[place.category]} />}
      title={place.name[language]}
      subtitle={joinDetails(
        place.district[language],
        userPosition &&
          formatDistance(calculateDistanceMeters(userPosition, place)),
      )}
      onPress={onPress}
    />
  );
}
