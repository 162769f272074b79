import type {DocumentData} from 'firebase/firestore';

export const ROLES_BY_USER_ID = {
  customer: 'customer',
  otherCustomer: 'customer',
  driver: 'driver',
  otherDriver: 'driver',
  offlineDriver: 'driver',
  unapprovedDriver: 'driver',
  agent: 'agent',
};

export type Caller =
  keyof typeof ROLES_BY_USER_ID | 'withoutAccount' | 'signedOut';

export const CALLERS = [
  ...Object.keys(ROLES_BY_USER_ID),
  'withoutAccount',
  'signedOut',
] as Caller[];

const users = Object.entries(ROLES_BY_USER_ID).map(([id, role]) => [
  `users/${id}`,
  {
    id,
    role,
    phone: '+201000000001',
    name: 'Nour',
    photoUrl: null,
    language: 'en',
    deletedAt: null,
  },
]);

export const CONVERSATION = {
  orderId: 'assigned',
  customerId: 'customer',
  driverId: 'driver',
};

/** Each document has only the fields that the rules read. */
export const DOCUMENTS: Record<string, DocumentData> = {
  ...Object.fromEntries(users),
  'users/customer/notifications/first': {},
  'driverProfiles/driver': {approved: true, online: true},
  'driverProfiles/otherDriver': {approved: true, online: true},
  'driverProfiles/offlineDriver': {approved: true, online: false},
  'driverProfiles/unapprovedDriver': {approved: false, online: false},
  'orders/open': {
    id: 'open',
    status: 'open',
    customerId: 'customer',
    driverId: null,
  },
  'orders/open/private/contacts': {},
  'orders/open/photos/parcel': {},
  'orders/assigned': {
    id: 'assigned',
    status: 'assigned',
    customerId: 'customer',
    driverId: 'driver',
  },
  'orders/assigned/private/contacts': {},
  'orders/assigned/photos/parcel': {},
  'offers/first': {orderId: 'open', customerId: 'customer', driverId: 'driver'},
  'messages/fromCustomer': {
    ...CONVERSATION,
    senderId: 'customer',
    readAt: null,
  },
  'messages/fromDriver': {...CONVERSATION, senderId: 'driver', readAt: null},
  'ratings/assigned': {customerId: 'customer', driverId: 'driver'},
  'wallets/customer': {},
  'walletTxns/first': {userId: 'customer'},
  'tickets/fromCustomer': {userId: 'customer'},
  'tickets/fromCustomer/ticketMessages/first': {},
  'tickets/fromDriver': {userId: 'driver'},
  'tickets/fromDriver/ticketMessages/first': {},
  'cancellations/first': {customerId: 'customer', driverId: 'driver'},
  'authCodes/first': {},
  'unlisted/first': {},
};
