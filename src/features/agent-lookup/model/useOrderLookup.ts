import type {Firestore, Query} from 'firebase/firestore';
import {normalizeCode} from '@domain/input/digits';
import {parsePhone} from '@domain/input/phone';
import {
  ORDER_CODE_ALPHABET,
  ORDER_CODE_LENGTH,
  type OrderDocument,
} from '@domain/order';
import type {User} from '@domain/user';
import {
  createLatestOrdersQuery,
  createOrderByCodeQuery,
} from '@/entities/order/api/agentOrderQueries';
import {createUserOrdersQuery} from '@/entities/order/api/orderQueries';
import {createUserByPhoneQuery} from '@/entities/user/api/userQueries';
import {useFirestore} from '@/shared/api/collections';
import {
  useLiveQuery,
  usePagedQuery,
  type PagedData,
} from '@/shared/api/liveData';

const ORDER_CODE_PATTERN = new RegExp(
  `^[${ORDER_CODE_ALPHABET}]{${ORDER_CODE_LENGTH}}$`,
);

type Lookup =
  | {kind: 'latest' | 'incomplete'}
  | {kind: 'code'; orderCode: string}
  | {kind: 'phone'; phone: string};

interface OrderLookup {
  kind: Lookup['kind'];
  /** The owner of the searched phone number. */
  user: User | undefined;
  orders: PagedData<OrderDocument>;
}

export function parseLookup(searchText: string): Lookup {
  const phone = parsePhone(searchText);
  if (phone !== null) {
    return {kind: 'phone', phone};
  }
  const orderCode = normalizeCode(searchText).replace(/^#/, '');
  if (ORDER_CODE_PATTERN.test(orderCode)) {
    return {kind: 'code', orderCode};
  }
  return {kind: orderCode === '' ? 'latest' : 'incomplete'};
}

function createLookupQuery(
  firestore: Firestore,
  lookup: Lookup,
  user: User | undefined,
): Query<OrderDocument> | null {
  switch (lookup.kind) {
    case 'latest':
      return createLatestOrdersQuery(firestore);
    case 'code':
      return createOrderByCodeQuery(firestore, lookup.orderCode);
    default:
      return user && user.role !== 'agent'
        ? createUserOrdersQuery(firestore, user.id, user.role)
        : null;
  }
}

export function useOrderLookup(searchText: string): OrderLookup {
  const firestore = useFirestore();
  const lookup = parseLookup(searchText);
  const users = useLiveQuery(
    lookup.kind === 'phone'
      ? createUserByPhoneQuery(firestore, lookup.phone)
      : null,
  );
  const user = users.data?.[0];
  const ordersQuery = createLookupQuery(firestore, lookup, user);
  const orders = usePagedQuery(ordersQuery);
  const isUserPending = lookup.kind === 'phone' && users.data === undefined;

  return {
    kind: lookup.kind,
    user,
    orders: ordersQuery
      ? orders
      : {
          ...orders,
          data: isUserPending ? undefined : [],
          error: users.error,
          retry: users.retry,
        },
  };
}
