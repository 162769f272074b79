import type {LucideIcon} from 'lucide-react-native';
import Car from 'lucide-react-native/icons/car';
import Motorbike from 'lucide-react-native/icons/motorbike';
import Van from 'lucide-react-native/icons/van';
import type {VehicleType} from '@domain/driver';

export const VEHICLE_ICONS: Record<VehicleType, LucideIcon> = {
  motorbike: Motorbike,
  car: Car,
  van: Van,
};
