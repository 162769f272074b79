import type {DriverSummary} from './driver';

export type OfferStatus = 'pending' | 'withdrawn' | 'accepted' | 'rejected';

/** Why an offer became `rejected` (the first three) or `withdrawn` (the others). */
export type OfferCloseReason =
  | 'other_offer_accepted'
  | 'order_cancelled'
  | 'order_expired'
  | 'driver_withdrew'
  | 'driver_offline'
  | 'driver_assigned_elsewhere'
  | 'driver_cancelled';

/** `offers/{id}` */
export interface Offer {
  id: string;
  orderId: string;
  customerId: string;
  driverId: string;
  driver: DriverSummary;
  driverPhotoUrl: string | null;
  distanceMeters: number;
  price: number;
  etaMinutes: number;
  status: OfferStatus;
  closeReason: OfferCloseReason | null;
  closedAt: number | null;
  createdAt: number;
}
