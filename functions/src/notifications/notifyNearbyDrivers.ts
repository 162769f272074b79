import {Timestamp} from 'firebase-admin/firestore';
import {
  calculateBoundingBox,
  calculateDistanceMeters,
  type Coordinates,
} from '@domain/geo';
import {DRIVER_PRESENCE_TIMEOUT_MS, NEARBY_RADIUS_METERS} from '@domain/limits';
import type {Order} from '@domain/order';
import {getCollections} from '../database/collections';
import type {
  DatabaseContext,
  TransactionContext,
} from '../database/transaction';
import {writeNotification} from './writeNotification';

const MAX_CANDIDATE_COUNT = 100;
const MAX_RECIPIENT_COUNT = 20;

export interface NearbyDriver {
  driverId: string;
  distanceMeters: number;
}

/**
 * Idle drivers within NEARBY_RADIUS_METERS of `pickup`, nearest first. Only an approved driver can
 * be online. The query is not transactional: it would lock profiles that location updates write.
 */
export async function findNearbyDrivers(
  {db, nowMs}: DatabaseContext,
  pickup: Coordinates,
): Promise<NearbyDriver[]> {
  const box = calculateBoundingBox(pickup, NEARBY_RADIUS_METERS);
  const {docs} = await getCollections(db)
    .driverProfiles.where('online', '==', true)
    .where('activeOrderId', '==', null)
    .where(
      'lastSeen',
      '>=',
      Timestamp.fromMillis(nowMs - DRIVER_PRESENCE_TIMEOUT_MS),
    )
    .where('lat', '>=', box.south)
    .where('lat', '<=', box.north)
    .where('lng', '>=', box.west)
    .where('lng', '<=', box.east)
    .orderBy('lastSeen', 'desc')
    .select('lat', 'lng')
    .limit(MAX_CANDIDATE_COUNT)
    .get();
  return docs
    .map(doc => ({
      driverId: doc.id,
      distanceMeters: calculateDistanceMeters(
        doc.data() as Coordinates,
        pickup,
      ),
    }))
    .filter(driver => driver.distanceMeters <= NEARBY_RADIUS_METERS)
    .sort((a, b) => a.distanceMeters - b.distanceMeters);
}

export function notifyNearbyDrivers(
  tx: TransactionContext,
  order: Pick<Order, 'id' | 'serviceType' | 'cancelledDriverIds'>,
  drivers: NearbyDriver[],
): void {
  const recipients = drivers
    .filter(({driverId}) => !order.cancelledDriverIds.includes(driverId))
    .slice(0, MAX_RECIPIENT_COUNT);
  for (const {driverId, distanceMeters} of recipients) {
    writeNotification(tx, driverId, {
      type: 'request_nearby',
      orderId: order.id,
      serviceType: order.serviceType,
      distanceMeters,
    });
  }
}
