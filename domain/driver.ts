import type {Coordinates} from './geo';
import {LOCATION_STALE_TIMEOUT_MS} from './limits';

export const VEHICLE_TYPES = ['motorbike', 'car', 'van'] as const;

export type VehicleType = (typeof VEHICLE_TYPES)[number];

/** What a customer may know about a driver before acceptance. */
export interface DriverSummary {
  name: string;
  vehicleType: VehicleType;
  ratingAvg: number;
  ratingCount: number;
}

/** `driverProfiles/{userId}` */
export interface DriverProfile {
  userId: string;
  vehicleType: VehicleType;
  plate: string;
  approved: boolean;
  rejectedAt: number | null;
  /** The agent who last approved or rejected the driver, and why. */
  reviewedBy: string | null;
  reviewReason: string | null;
  online: boolean;
  lat: number | null;
  lng: number | null;
  lastSeen: number | null;
  activeOrderId: string | null;
  /** Integer sum of all stars, which keeps `ratingAvg` free of accumulated rounding. */
  ratingSum: number;
  ratingAvg: number;
  ratingCount: number;
  createdAt: number;
}

export interface DriverLocation extends Coordinates {
  heading: number | null;
  updatedAt: number;
}

export function isLocationDelayed(
  location: DriverLocation,
  nowMs: number,
): boolean {
  return nowMs - location.updatedAt >= LOCATION_STALE_TIMEOUT_MS;
}
