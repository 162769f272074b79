import type {
  CollectionReference,
  DocumentReference,
  Firestore,
} from 'firebase-admin/firestore';
import type {Cancellation} from '@domain/cancellation';
import type {DriverProfile} from '@domain/driver';
import type {Message} from '@domain/message';
import type {UserNotification} from '@domain/notification';
import type {Offer} from '@domain/offer';
import type {OrderContacts, OrderDocument, ParcelPhoto} from '@domain/order';
import type {Rating} from '@domain/rating';
import type {Ticket, TicketMessage} from '@domain/ticket';
import type {User} from '@domain/user';
import type {Wallet, WalletTxn} from '@domain/wallet';
import {createConverter} from './converter';
import type {
  AuthCode,
  CustomerLinks,
  DriverLinks,
  IdempotencyRecord,
  OrderLinks,
} from './serverDocuments';

export interface Collections {
  users: CollectionReference<User>;
  driverProfiles: CollectionReference<DriverProfile>;
  orders: CollectionReference<OrderDocument>;
  offers: CollectionReference<Offer>;
  messages: CollectionReference<Message>;
  ratings: CollectionReference<Rating>;
  wallets: CollectionReference<Wallet>;
  walletTxns: CollectionReference<WalletTxn>;
  tickets: CollectionReference<Ticket>;
  cancellations: CollectionReference<Cancellation>;
  authCodes: CollectionReference<AuthCode>;
  idempotencyRecords: CollectionReference<IdempotencyRecord>;
  orderLinks: CollectionReference<OrderLinks>;
  driverLinks: CollectionReference<DriverLinks>;
  customerLinks: CollectionReference<CustomerLinks>;
}

function getCollection<Data extends object>(
  db: Firestore,
  path: string,
): CollectionReference<Data> {
  return db.collection(path).withConverter(createConverter<Data>());
}

/** The root collections. They read and write times as epoch milliseconds. */
export function getCollections(db: Firestore): Collections {
  return {
    users: getCollection(db, 'users'),
    driverProfiles: getCollection(db, 'driverProfiles'),
    orders: getCollection(db, 'orders'),
    offers: getCollection(db, 'offers'),
    messages: getCollection(db, 'messages'),
    ratings: getCollection(db, 'ratings'),
    wallets: getCollection(db, 'wallets'),
    walletTxns: getCollection(db, 'walletTxns'),
    tickets: getCollection(db, 'tickets'),
    cancellations: getCollection(db, 'cancellations'),
    authCodes: getCollection(db, 'authCodes'),
    idempotencyRecords: getCollection(db, 'idempotencyRecords'),
    orderLinks: getCollection(db, 'orderLinks'),
    driverLinks: getCollection(db, 'driverLinks'),
    customerLinks: getCollection(db, 'customerLinks'),
  };
}

export function getNotificationsCollection(
  db: Firestore,
  userId: string,
): CollectionReference<UserNotification> {
  return getCollection(db, `users/${userId}/notifications`);
}

export function getTicketMessagesCollection(
  db: Firestore,
  ticketId: string,
): CollectionReference<TicketMessage> {
  return getCollection(db, `tickets/${ticketId}/ticketMessages`);
}

export function getContactsRef(
  db: Firestore,
  orderId: string,
): DocumentReference<OrderContacts> {
  return getCollection<OrderContacts>(db, `orders/${orderId}/private`).doc(
    'contacts',
  );
}

export function getParcelPhotoRef(
  db: Firestore,
  orderId: string,
): DocumentReference<ParcelPhoto> {
  return getCollection<ParcelPhoto>(db, `orders/${orderId}/photos`).doc(
    'parcel',
  );
}
