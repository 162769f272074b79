import {act, fireEvent, screen, userEvent} from '@testing-library/react-native';
import {DomainError} from '@domain/errors';
import {useWalletHistoryStore} from '@/entities/wallet/model/walletStore';
import {TopUpSheet} from '@/features/wallet/ui/TopUpSheet';
import {useConnectionStore} from '@/shared/lib/connection';
import {buildPendingTopUpTxn, buildTopUpTxn} from '../../factories/walletTxns';
import {getCurrentRoute, renderScreen} from '../renderScreen';

const NETWORK_ERROR = new DomainError(
  'NETWORK_UNAVAILABLE',
  'The reply was lost',
);

function renderTopUp(status = 'succeeded', options = {}) {
  const callFunction = jest.fn().mockResolvedValue({status});
  renderScreen(TopUpSheet, {callFunction, ...options});
  return callFunction;
}

function pressButton(name) {
  return userEvent.press(screen.getByRole('button', {name}));
}

async function submitAmount(text) {
  fireEvent.changeText(screen.getByLabelText('Amount'), text);
  await pressButton(/^Top up/);
}

function getSentKeys(callFunction) {
  return callFunction.mock.calls.map(([, input]) => input.idempotencyKey);
}

describe('typed amounts', () => {
  it.each([
    ['200', 20_000],
    ['٢٠٠', 20_000],
    ['1,000', 100_000],
    ['99.5', 9_950],
    ['٩٩٫٥', 9_950],
  ])('sends %s as %i piastres', async (text, amount) => {
    const callFunction = renderTopUp();

    await submitAmount(text);

    expect(callFunction.mock.calls).toEqual([
      ['topUp', {amount, idempotencyKey: expect.any(String)}],
    ]);
  });

  it.each([
    ['', 'This is required.'],
    ['0', 'The minimum is 10 EGP.'],
    ['-5', 'The amount can’t be negative.'],
    ['1.234', 'Use at most two digits after the dot.'],
    ['12,5', 'Use a dot for piastres, as in 12.5. A comma is for thousands.'],
    ['50001', 'The maximum is 50,000 EGP.'],
  ])('rejects "%s" with "%s"', async (text, message) => {
    const callFunction = renderTopUp();

    await submitAmount(text);

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(callFunction).not.toHaveBeenCalled();
  });

  it.each([
    [5_050, '50.50'],
    [300, '10'],
  ])('prefills a suggestion of %i piastres as %s', (suggestedAmount, text) => {
    renderTopUp('succeeded', {params: {suggestedAmount}});

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue(text);
  });

  it('shows the balance that remains after a debt', () => {
    renderTopUp('succeeded', {wallet: {balance: -1_000, held: 0}});

    fireEvent.changeText(screen.getByLabelText('Amount'), '200');

    expect(screen.getByText('Balance after top-up: 190 EGP')).toBeOnTheScreen();
  });
});

describe('outcomes', () => {
  it.each([
    ['succeeded', '200 EGP added'],
    ['failed', 'The payment failed'],
    ['cancelled', 'Top-up cancelled'],
    ['pending', 'Waiting for the payment'],
  ])('reports a %s top-up', async (status, name) => {
    renderTopUp(status);

    await submitAmount('200');

    expect(screen.getByRole('heading', {name})).toBeOnTheScreen();
  });

  it('returns to the previous route when done', async () => {
    renderTopUp();
    await submitAmount('200');

    await pressButton('Done');

    expect(getCurrentRoute().name).toBe('Previous');
  });
});

describe('a lost reply', () => {
  async function submitWithLostReply(txn) {
    const callFunction = renderTopUp().mockRejectedValue(NETWORK_ERROR);
    await submitAmount('200');
    const [idempotencyKey] = getSentKeys(callFunction);
    act(() => {
      useConnectionStore.setState({areFunctionsReachable: true});
      useWalletHistoryStore.setState({items: [{...txn, idempotencyKey}]});
    });
    return callFunction;
  }

  it.each([
    ['200 EGP added', buildTopUpTxn()],
    ['Waiting for the payment', buildPendingTopUpTxn()],
  ])('takes "%s" from the ledger row', async (name, txn) => {
    await submitWithLostReply(txn);

    expect(screen.getByRole('heading', {name})).toBeOnTheScreen();
  });

  it('stays pending while Check again is in flight', async () => {
    const callFunction = await submitWithLostReply(buildPendingTopUpTxn());
    callFunction.mockReturnValue(new Promise(() => {}));

    await pressButton('Check again');

    expect(screen.getByRole('button', {name: 'Check again'})).toBeBusy();
  });
});

describe('idempotency', () => {
  it('sends one call for two presses before the next render', async () => {
    const callFunction = renderTopUp('succeeded', {
      params: {suggestedAmount: 20_000},
    }).mockReturnValue(new Promise(() => {}));
    const button = screen.getByRole('button', {name: 'Top up 200 EGP'});

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(callFunction).toHaveBeenCalledTimes(1);
  });

  it('reuses the key after a lost reply', async () => {
    const callFunction = renderTopUp().mockRejectedValueOnce(NETWORK_ERROR);
    await submitAmount('200');
    const [firstKey] = getSentKeys(callFunction);
    act(() => useConnectionStore.setState({areFunctionsReachable: true}));

    await pressButton('Top up 200 EGP');

    expect(getSentKeys(callFunction)).toEqual([firstKey, firstKey]);
  });

  it('reuses the key to check a pending top-up', async () => {
    const callFunction = renderTopUp('pending');
    await submitAmount('200');
    const [firstKey] = getSentKeys(callFunction);

    await pressButton('Check again');

    expect(getSentKeys(callFunction)).toEqual([firstKey, firstKey]);
  });

  it('uses a new key after a failed payment', async () => {
    const callFunction = renderTopUp('failed');
    await submitAmount('200');
    await pressButton('Try again');

    await pressButton('Top up 200 EGP');

    expect(new Set(getSentKeys(callFunction)).size).toBe(2);
  });
});
