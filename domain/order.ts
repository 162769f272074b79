import type {DriverLocation, DriverSummary} from './driver';
import type {Coordinates} from './geo';
import type {Role} from './user';

export const SERVICE_TYPES = [
  'delivery',
  'purchase',
  'parcel',
  'ride',
] as const;
export const PAYMENT_MODES = ['wallet_full', 'wallet_partial', 'cash'] as const;
export const PARCEL_SIZES = ['small', 'medium', 'large'] as const;
export const STOP_KINDS = ['pickup', 'dropoff'] as const;
export const ACTIVE_STATUSES = [
  'assigned',
  'driver_arriving',
  'in_progress',
] as const;
export const FINISHED_STATUSES = ['delivered', 'cancelled', 'expired'] as const;
export const ORDER_STATUSES = [
  'open',
  ...ACTIVE_STATUSES,
  ...FINISHED_STATUSES,
] as const;

export const ORDER_CODE_LENGTH = 6;
/** Omits 0, 1, I, L and O, which are ambiguous when read aloud or typed. */
export const ORDER_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export type ServiceType = (typeof SERVICE_TYPES)[number];
export type PaymentMode = (typeof PAYMENT_MODES)[number];
export type ParcelSize = (typeof PARCEL_SIZES)[number];
export type StopKind = (typeof STOP_KINDS)[number];
export type ActiveStatus = (typeof ACTIVE_STATUSES)[number];
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export interface Stop extends Coordinates {
  /** Starts at 1. */
  seq: number;
  kind: StopKind;
  address: string;
  items: string[];
  doneAt: number | null;
}

export interface StatusChange {
  status: OrderStatus;
  changedAt: number;
}

export interface AssignedDriver extends DriverSummary {
  plate: string;
}

export interface Order {
  id: string;
  orderCode: string;
  customerId: string;
  serviceType: ServiceType;
  status: OrderStatus;
  /** Derived from `status`, so that one query returns unfinished orders first. */
  isFinished: boolean;
  statusHistory: StatusChange[];
  stops: Stop[];
  /** Copy of stop 1's position for the nearby-requests range query. */
  pickup: Coordinates;
  goodsEstimate: number | null;
  passengerCount: number | null;
  parcelSize: ParcelSize | null;
  hasParcelPhoto: boolean;
  paymentMode: PaymentMode;
  requestedWalletAmount: number;
  createdAt: number;
  expiresAt: number;
  /** Null until the first offer since the order opened or reopened. */
  firstOfferAt: number | null;
  finishedAt: number | null;

  // Set at acceptance. Null or 0 before it, and again after a driver cancels.
  acceptedOfferId: string | null;
  acceptedAt: number | null;
  customerName: string | null;
  driverId: string | null;
  driver: AssignedDriver | null;
  etaMinutes: number | null;
  price: number;
  walletAmount: number;
  cashAmount: number;
  /** The driver's distance from stop 1 when they sent Arrived. */
  arrivalDistanceMeters: number | null;

  /** Wallet charges, including `cancellationFee`, plus the cash of a delivered order. */
  paidAmount: number;
  refundedAmount: number;
  cancellationFee: number;
  cancelledBy: Role | null;
  /** A preset reason code, or free text. */
  cancelReason: string | null;
  cancelledDriverIds: string[];
  ratingStars: number | null;
}

/** `orders/{id}`. The app stores `driverLocation` apart from the order, because it changes every 5 s. */
export interface OrderDocument extends Order {
  driverLocation: DriverLocation | null;
}

export interface StopContact {
  seq: number;
  contactName: string;
  contactPhone: string;
  note: string | null;
}

/** `orders/{id}/private/contacts`. Both parties' phones are null unless the order is active. */
export interface OrderContacts {
  stops: StopContact[];
  customerPhone: string | null;
  driverPhone: string | null;
}

/** `orders/{id}/photos/parcel` */
export interface ParcelPhoto {
  photoUrl: string;
}
