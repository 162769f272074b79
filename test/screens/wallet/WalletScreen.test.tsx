import {screen, userEvent} from '@testing-library/react-native';
import {DAY_MS} from '@domain/limits';
import {useWalletHistoryStore} from '@/entities/wallet/model/walletStore';
import {WalletScreen} from '@/features/wallet/ui/WalletScreen';
import {useConnectionStore} from '@/shared/lib/connection';
import {NOW_MS} from '../../factories/models';
import {
  buildHoldTxn,
  buildPendingTopUpTxn,
  buildTopUpTxn,
} from '../../factories/walletTxns';
import {getCurrentRoute, renderScreen} from '../renderScreen';

function renderWallet(txns, options = {}) {
  useWalletHistoryStore.setState({items: txns});
  return renderScreen(WalletScreen, {otherRoutes: ['OrderDetail'], ...options});
}

it('splits the balance into available and held', () => {
  renderWallet([], {wallet: {balance: 20_000, held: 15_000}});

  expect(
    screen.getByText('50 available · 150 held for your orders'),
  ).toBeOnTheScreen();
});

it.each([
  {balance: -1_000, held: 0},
  {balance: 19_000, held: 20_000},
])('shows a debt of 10 EGP at balance=$balance and held=$held', wallet => {
  renderWallet([], {wallet});

  expect(screen.getByText(/^You owe 10 EGP/)).toBeOnTheScreen();
});

it('groups the history by day', () => {
  renderWallet([
    buildHoldTxn(),
    buildTopUpTxn(),
    buildTopUpTxn({id: 'txn-0', createdAt: NOW_MS - DAY_MS}),
  ]);

  expect(screen.getAllByRole('heading', {name: 'Today'})).toHaveLength(1);
  expect(screen.getAllByRole('heading', {name: 'Yesterday'})).toHaveLength(1);
});

it('opens the order that a row names', async () => {
  renderWallet([buildHoldTxn()]);

  await userEvent.press(screen.getByRole('button', {name: /Order K7M2QX/}));

  expect(getCurrentRoute()).toMatchObject({
    name: 'OrderDetail',
    params: {orderId: 'order-1'},
  });
});

it('checks a pending top-up with its stored key', async () => {
  const callFunction = jest.fn().mockResolvedValue({status: 'pending'});
  renderWallet([buildPendingTopUpTxn()], {callFunction});

  await userEvent.press(screen.getByRole('button', {name: 'Check again'}));

  expect(callFunction).toHaveBeenCalledWith('topUp', {
    idempotencyKey: 'key-1',
    amount: 20_000,
  });
  expect(screen.getByText(/^Still no answer/)).toBeOnTheScreen();
});

it('stays readable offline, with Top up disabled', () => {
  useConnectionStore.setState({isDeviceConnected: false});

  renderWallet([buildTopUpTxn()]);

  expect(screen.getByText('+200 EGP')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Top up'})).toBeDisabled();
});
