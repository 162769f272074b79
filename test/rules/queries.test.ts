import {getDocs, type Firestore, type Query} from 'firebase/firestore';
import * as cancellations from '@/entities/cancellation/api/cancellationQueries';
import {createApprovalQueueQuery} from '@/entities/driver/api/approvalQueries';
import * as messages from '@/entities/message/api/messageQueries';
import * as driverOffers from '@/entities/offer/api/driverOfferQueries';
import * as offers from '@/entities/offer/api/offerQueries';
import * as agentOrders from '@/entities/order/api/agentOrderQueries';
import * as earnings from '@/entities/order/api/earningsQueries';
import * as orders from '@/entities/order/api/orderQueries';
import * as tickets from '@/entities/ticket/api/ticketQueries';
import {createUserByPhoneQuery} from '@/entities/user/api/userQueries';
import * as wallets from '@/entities/wallet/api/walletQueries';
import {CONVERSATION, type Caller} from './rulesData';
import {
  findAllowedCallers,
  setUpRulesEnvironment,
  updateDocument,
} from './rulesEnvironment';

setUpRulesEnvironment();

const OPEN_ORDER = {id: 'open', customerId: 'customer'};

function createCase<Args extends unknown[]>(
  expectedCallers: Caller[],
  createQuery: (firestore: Firestore, ...args: Args) => Query<unknown>,
  ...args: NoInfer<Args>
) {
  return {
    queryName: createQuery.name,
    expectedCallers,
    runQuery: (firestore: Firestore) =>
      getDocs(createQuery(firestore, ...args)),
  };
}

const CUSTOMER: Caller[] = ['customer', 'agent'];
const DRIVER: Caller[] = ['driver', 'agent'];
const PARTICIPANTS: Caller[] = ['customer', 'driver', 'agent'];
const ONLINE_DRIVERS: Caller[] = ['driver', 'otherDriver', 'agent'];
const AGENT: Caller[] = ['agent'];

it.each([
  createCase(CUSTOMER, orders.createUserOrdersQuery, 'customer', 'customer'),
  createCase(CUSTOMER, offers.createPendingOffersQuery, OPEN_ORDER),
  createCase(CUSTOMER, wallets.createWalletHistoryQuery, 'customer'),
  createCase(CUSTOMER, wallets.createOrderLedgerQuery, 'customer', 'assigned'),
  createCase(CUSTOMER, tickets.createUserTicketsQuery, 'customer'),
  createCase(CUSTOMER, tickets.createTicketMessagesQuery, 'fromCustomer'),
  createCase(DRIVER, orders.createUserOrdersQuery, 'driver', 'driver'),
  createCase(DRIVER, driverOffers.createDriverPendingOffersQuery, 'driver'),
  createCase(DRIVER, driverOffers.createDriverRejectedOffersQuery, 'driver'),
  createCase(DRIVER, tickets.createUserTicketsQuery, 'driver'),
  createCase(ONLINE_DRIVERS, orders.createNearbyOrdersQuery, {
    lat: 30,
    lng: 31,
  }),
  createCase(
    PARTICIPANTS,
    offers.createCancelledOfferQuery,
    OPEN_ORDER,
    'driver',
  ),
  createCase(PARTICIPANTS, messages.createChatQuery, CONVERSATION),
  createCase(PARTICIPANTS, messages.createUnreadQuery, CONVERSATION, 'driver'),
  createCase(AGENT, messages.createTranscriptQuery, 'assigned'),
  createCase(AGENT, agentOrders.createLatestOrdersQuery),
  createCase(AGENT, agentOrders.createOrderByCodeQuery, 'K7M2QX'),
  createCase(AGENT, createUserByPhoneQuery, '+201000000001'),
  createCase(AGENT, createApprovalQueueQuery),
  createCase(AGENT, tickets.createTicketQueueQuery, 'open'),
  createCase(AGENT, cancellations.createReviewQueueQuery),
  createCase(AGENT, cancellations.createOrderCancellationsQuery, 'assigned'),
])(
  '$queryName is allowed only for $expectedCallers',
  async ({runQuery, expectedCallers}) => {
    expect(await findAllowedCallers(runQuery)).toEqual(expectedCallers);
  },
);

it('allows the earnings aggregation only for its driver and an agent', async () => {
  const callers = await findAllowedCallers(firestore =>
    earnings.fetchEarningsTotals(firestore, 'driver', {
      startMs: 0,
      endMs: 1_000,
    }),
  );

  expect(callers).toEqual(['driver', 'agent']);
});

it("denies a replaced driver's chat query to both drivers", async () => {
  await updateDocument('orders/assigned', {driverId: 'otherDriver'});

  const callers = await findAllowedCallers(firestore =>
    getDocs(messages.createChatQuery(firestore, CONVERSATION)),
  );

  expect(callers).toEqual(['customer', 'agent']);
});
