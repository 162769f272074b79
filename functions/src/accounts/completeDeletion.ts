import type {Firestore} from 'firebase-admin/firestore';
import type {Order} from '@domain/order';
import type {CallContext} from '../callable/context';
import {
  getCollections,
  getContactsRef,
  getParcelPhotoRef,
} from '../database/collections';
import {deleteAuthUser} from './authUsers';

async function erasePersonalDataCopies(
  db: Firestore,
  userId: string,
): Promise<void> {
  const {orders, offers, tickets} = getCollections(db);
  const [customerOrders, driverOrders, driverOffers, userTickets] =
    await Promise.all([
      orders.where('customerId', '==', userId).get(),
      orders.where('driverId', '==', userId).select().get(),
      offers.where('driverId', '==', userId).select().get(),
      tickets.where('userId', '==', userId).select().get(),
    ]);
  const writer = db.bulkWriter();

  function eraseCustomerOrder({
    id,
    customerName,
    stops,
  }: Order): Promise<unknown>[] {
    return [
      writer.update(orders.doc(id), {
        customerName: customerName === null ? null : '',
        hasParcelPhoto: false,
      }),
      writer.set(getContactsRef(db, id), {
        stops: stops.map(({seq}) => ({
          seq,
          contactName: '',
          contactPhone: '',
          note: null,
        })),
        customerPhone: null,
        driverPhone: null,
      }),
      writer.delete(getParcelPhotoRef(db, id)),
    ];
  }

  await Promise.all([
    ...customerOrders.docs.flatMap(doc => eraseCustomerOrder(doc.data())),
    ...driverOrders.docs.map(doc =>
      writer.update(doc.ref, {'driver.name': ''}),
    ),
    ...driverOffers.docs.map(doc =>
      writer.update(doc.ref, {'driver.name': '', driverPhotoUrl: null}),
    ),
    ...userTickets.docs.map(doc => writer.update(doc.ref, {userName: ''})),
    writer.close(),
  ]);
}

/** The idempotent steps after `deletedAt` is set. The sign-in goes last, so that an interrupted deletion can resume. */
export async function completeDeletion(
  {db, auth}: CallContext,
  userId: string,
): Promise<void> {
  await erasePersonalDataCopies(db, userId);
  await deleteAuthUser(auth, userId);
}
