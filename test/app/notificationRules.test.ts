import {
  getNotificationRoute,
  isShownOnRoute,
} from '@/features/notifications/model/notificationRoutes';
import {buildLocalNotification} from '@/features/notifications/model/notificationText';
import {findNewNotifications} from '@/shared/api/firestorePushService';
import {i18n} from '@/shared/i18n/i18n';

const orderId = 'order-1';
const PAYLOADS = {
  request: {
    type: 'request_nearby',
    orderId,
    serviceType: 'parcel',
    distanceMeters: 1_200,
  },
  offer: {type: 'offer_received', orderId, price: 25_050, etaMinutes: 2},
  acceptance: {type: 'offer_accepted', orderId, price: 25_000},
  delivery: {
    type: 'status_changed',
    orderId,
    serviceType: 'parcel',
    status: 'delivered',
  },
  rideEnd: {
    type: 'status_changed',
    orderId,
    serviceType: 'ride',
    status: 'delivered',
  },
  cancellation: {type: 'order_cancelled', orderId, cancelledBy: 'agent'},
  refund: {type: 'refund_issued', orderId, amount: 1_000},
  debit: {type: 'wallet_adjusted', amount: -500},
  message: {type: 'message_received', orderId},
  reply: {type: 'ticket_replied', ticketId: 'ticket-1'},
  rejection: {type: 'approval_changed', approved: false},
} as const;

describe('buildLocalNotification', () => {
  it.each([
    ['request', 'en', 'New request nearby', 'Parcel, 1.2 km away'],
    ['offer', 'en', 'New offer: 250.50 EGP', 'in 2 min'],
    ['offer', 'ar', 'عرض جديد: 250.50 ج.م', 'في دقيقتين'],
    ['acceptance', 'en', 'Your offer was accepted', '250 EGP'],
    ['delivery', 'en', 'Your order was delivered', 'rate your captain'],
    ['rideEnd', 'en', 'You’ve arrived', 'rate your captain'],
    ['cancellation', 'en', 'Support cancelled the order', 'details'],
    ['refund', 'en', 'You got a refund', '10 EGP was added'],
    ['debit', 'en', 'Support adjusted your wallet', '5 EGP was taken'],
    ['message', 'en', 'New message', 'reply'],
    ['reply', 'en', 'Support replied', 'read'],
    ['rejection', 'en', 'Your account wasn’t approved', 'Contact support'],
  ])('translates the %s into %s', async (name, language, title, bodyPart) => {
    await i18n.changeLanguage(language);

    expect(buildLocalNotification(PAYLOADS[name])).toMatchObject({
      title,
      body: expect.stringContaining(bodyPart),
    });
  });

  it.each([
    ['offer', 'order:order-1'],
    ['cancellation', 'order:order-1'],
    ['refund', 'refund_issued:order-1'],
    ['message', 'message_received:order-1'],
  ])('gives the %s the tray id %s', (name, expectedId) => {
    expect(buildLocalNotification(PAYLOADS[name]).id).toBe(expectedId);
  });
});

describe('getNotificationRoute', () => {
  it.each([
    ['request', 'driver', 'Quote', {orderId}],
    ['acceptance', 'driver', 'DriverTabs', {screen: 'Active'}],
    ['cancellation', 'driver', 'DriverTabs', {screen: 'Active'}],
    ['rejection', 'driver', 'DriverTabs', {screen: 'Requests'}],
    ['message', 'driver', 'Chat', {orderId}],
    ['cancellation', 'customer', 'OrderDetail', {orderId}],
    ['refund', 'customer', 'OrderDetail', {orderId}],
    ['debit', 'customer', 'CustomerTabs', {screen: 'Wallet'}],
    ['reply', 'customer', 'Ticket', {ticketId: 'ticket-1'}],
  ] as const)(
    'routes the %s of a %s to %s',
    (payloadName, role, name, params) => {
      expect(getNotificationRoute(PAYLOADS[payloadName], role, [])).toEqual({
        name,
        params,
      });
    },
  );

  it.each([
    ['open', 'Offers'],
    ['assigned', 'Tracking'],
    ['delivered', 'Rate'],
    ['expired', 'Offers'],
    ['cancelled', 'OrderDetail'],
  ] as const)('routes an offer whose order is now %s to %s', (status, name) => {
    expect(
      getNotificationRoute(PAYLOADS.offer, 'customer', [
        {id: orderId, status, ratingStars: null},
      ]).name,
    ).toBe(name);
  });
});

describe('isShownOnRoute', () => {
  it.each([
    ['message', 'Chat', {orderId}, true],
    ['message', 'Chat', {orderId: 'order-2'}, false],
    ['message', 'Tracking', {orderId}, false],
    ['offer', 'Offers', {orderId}, true],
    ['offer', 'Home', undefined, false],
    ['delivery', 'Rate', {orderId}, true],
    ['request', 'Requests', undefined, true],
    ['cancellation', 'Active', undefined, true],
    ['debit', 'Wallet', undefined, true],
    ['reply', 'Ticket', {ticketId: 'ticket-1'}, true],
    ['reply', 'Ticket', {ticketId: 'ticket-2'}, false],
  ])(
    'for the %s on %s with %j is %s',
    (payloadName, name, params, expected) => {
      expect(isShownOnRoute(PAYLOADS[payloadName], {name, params})).toBe(
        expected,
      );
    },
  );
});

describe('findNewNotifications', () => {
  function buildSnapshot(creationTimes) {
    return creationTimes.map(createdAt => ({id: `id-${createdAt}`, createdAt}));
  }

  it.each([
    ['returns additions oldest first', [1], [3, 2, 1], [2, 3]],
    ['returns one that was written late', [5], [5, 4], [4]],
    [
      'ignores one that a deletion moved into the snapshot',
      [11, 10, 9, 8, 7, 6, 5, 4, 3, 2],
      [11, 10, 9, 8, 7, 6, 5, 4, 3, 1],
      [],
    ],
  ])('%s', (_title, previous, current, expected) => {
    expect(
      findNewNotifications(buildSnapshot(previous), buildSnapshot(current)),
    ).toEqual(buildSnapshot(expected));
  });
});
