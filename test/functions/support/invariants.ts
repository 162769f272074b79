import type {DriverProfile} from '@domain/driver';
import type {Offer} from '@domain/offer';
import type {Order} from '@domain/order';
import type {Wallet, WalletTxn} from '@domain/wallet';
import type {Backend} from './backend';
import {readAll} from './queries';

// The checks deliberately use no function of domain/, so that they cannot share its mistakes.

export interface MarketState {
  wallets: Wallet[];
  rows: WalletTxn[];
  orders: Order[];
  offers: Offer[];
  profiles: DriverProfile[];
}

type Checks = Record<string, boolean>;

export async function readMarketState(backend: Backend): Promise<MarketState> {
  const [wallets, rows, orders, offers, profiles] = await Promise.all([
    readAll(backend.wallets),
    readAll(backend.walletTxns),
    readAll(backend.orders),
    readAll(backend.offers),
    readAll(backend.driverProfiles),
  ]);
  return {wallets, rows, orders, offers, profiles};
}

function isActive({status}: Order): boolean {
  return ['assigned', 'driver_arriving', 'in_progress'].includes(status);
}

/** A kind is a row's `type`, or the `chargeKind` of a charge. */
function filterRows(rows: WalletTxn[], ...kinds: string[]): WalletTxn[] {
  return rows.filter(
    row =>
      row.status === 'succeeded' && kinds.includes(row.chargeKind ?? row.type),
  );
}

function sumRows(rows: WalletTxn[], ...kinds: string[]): number {
  return filterRows(rows, ...kinds).reduce((sum, row) => sum + row.amount, 0);
}

function checkWallet(wallet: Wallet, state: MarketState): Checks {
  const rows = state.rows.filter(row => row.userId === wallet.userId);
  const activeAmount = state.orders
    .filter(order => order.customerId === wallet.userId && isActive(order))
    .reduce((sum, order) => sum + order.walletAmount, 0);
  return {
    'balance equals the sum of the rows':
      wallet.balance ===
      sumRows(rows, 'topup', 'refund', 'adjustment') -
        sumRows(rows, 'order', 'cancellation_fee'),
    'held equals the sum of the rows':
      wallet.held === sumRows(rows, 'hold') - sumRows(rows, 'release', 'order'),
    'held equals the wallet amounts of the active orders':
      wallet.held === activeAmount,
    'every row has its own seq':
      new Set(rows.map(row => row.seq)).size === rows.length &&
      rows.length === wallet.lastTxnSeq,
  };
}

function areHoldsResolvedOnce(order: Order, rows: WalletTxn[]): boolean {
  const holdRows = filterRows(rows, 'hold', 'release', 'order').sort(
    (a, b) => a.seq - b.seq,
  );
  let heldAmount = 0;
  for (const {type, amount} of holdRows) {
    if (heldAmount !== (type === 'hold' ? 0 : amount)) {
      return false;
    }
    heldAmount = type === 'hold' ? amount : 0;
  }
  return heldAmount === (isActive(order) ? order.walletAmount : 0);
}

function checkOrder(order: Order, state: MarketState): Checks {
  const rows = state.rows.filter(row => row.orderId === order.id);
  const offers = state.offers.filter(offer => offer.orderId === order.id);
  const [acceptedOffer, ...otherAcceptedOffers] = offers.filter(
    offer => offer.status === 'accepted',
  );
  const isDelivered = order.status === 'delivered';
  return {
    'every hold ends in exactly one release or charge': areHoldsResolvedOnce(
      order,
      rows,
    ),
    "the split adds up to the accepted offer's price":
      !(isActive(order) || isDelivered) ||
      (order.walletAmount + order.cashAmount === order.price &&
        order.price === acceptedOffer?.price),
    'refundedAmount is at most paidAmount':
      order.refundedAmount <= order.paidAmount,
    'refundedAmount equals the refund rows':
      order.refundedAmount === sumRows(rows, 'refund'),
    'paidAmount equals the charges and the collected cash':
      order.paidAmount ===
      sumRows(rows, 'order', 'cancellation_fee') +
        (isDelivered ? order.cashAmount : 0),
    'at most one offer is accepted': otherAcceptedOffers.length === 0,
    'only an open order has pending offers':
      order.status === 'open' ||
      offers.every(offer => offer.status !== 'pending'),
    'isFinished and finishedAt follow the status':
      order.isFinished === !(isActive(order) || order.status === 'open') &&
      order.isFinished === (order.finishedAt !== null),
  };
}

function checkProfile(
  {userId, activeOrderId}: DriverProfile,
  state: MarketState,
): Checks {
  const activeOrderIds = state.orders
    .filter(order => order.driverId === userId && isActive(order))
    .map(order => order.id);
  return {
    'activeOrderId is the only active order':
      activeOrderIds.join() === (activeOrderId ?? ''),
    'an assigned driver has no pending offer':
      activeOrderId === null ||
      !state.offers.some(
        offer => offer.driverId === userId && offer.status === 'pending',
      ),
  };
}

function listFailures(path: string, checks: Checks): string[] {
  return Object.keys(checks)
    .filter(name => !checks[name])
    .map(name => `${path}: ${name}`);
}

export function findInvariantViolations(state: MarketState): string[] {
  return [
    ...state.wallets.flatMap(wallet =>
      listFailures(`wallets/${wallet.userId}`, checkWallet(wallet, state)),
    ),
    ...state.orders.flatMap(order =>
      listFailures(`orders/${order.id}`, checkOrder(order, state)),
    ),
    ...state.profiles.flatMap(profile =>
      listFailures(
        `driverProfiles/${profile.userId}`,
        checkProfile(profile, state),
      ),
    ),
  ];
}
